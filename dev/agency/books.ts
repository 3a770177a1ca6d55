import type { Advance } from '@shared/advances/advance';
import { agencyAdvanceRoutes } from '@shared/advances/agencyRoutes';
import { agencyAllowanceRoutes } from '@shared/allowances/agencyRoutes';
import type { Allowance } from '@shared/allowances/allowance';
import { agencyAssignmentRoutes } from '@shared/assignments/agencyRoutes';
import type { Assignment } from '@shared/assignments/assignment';
import { agencyStatementRoutes } from '@shared/statements/agencyRoutes';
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
