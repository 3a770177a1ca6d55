import type { Advance } from '@shared/pay/advances/advance';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import type { Allowance } from '@shared/pay/allowances/allowance';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import type { Statement } from '@shared/pay/statements/statement';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import type { Assignment } from '@shared/work/assignments/assignment';
import type { Worker } from '@shared/work/workers/worker';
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
