import type { Advance } from '@shared/advances/advance';
import { agencyAdvanceRoutes } from '@shared/advances/routes';
import type { Allowance } from '@shared/allowances/allowance';
import { agencyAllowanceRoutes } from '@shared/allowances/routes';
import type { Assignment } from '@shared/assignments/assignment';
import { agencyAssignmentRoutes } from '@shared/assignments/routes';
import { agencyStatementRoutes } from '@shared/statements/routes';
import type { Statement } from '@shared/statements/statement';
import type { Worker } from '@shared/workers/worker';
import { everyItem, type Client } from '../client';

/** What one worker's pay is worked out from. */
export interface Books {
  assignments: Assignment[];
  statements: Statement[];
  allowances: Allowance[];
  advances: Advance[];
}

export async function readBooks(agency: Client, worker: Worker): Promise<Books> {
  const advances = await everyItem(agency, agencyAdvanceRoutes.list);
  return {
    assignments: await everyItem(agency, agencyAssignmentRoutes.listForWorker, worker),
    statements: await everyItem(agency, agencyStatementRoutes.listForWorker, worker),
    allowances: await everyItem(agency, agencyAllowanceRoutes.listForWorker, worker),
    advances: advances.filter(({ workerRef }) => workerRef === worker.workerRef),
  };
}
