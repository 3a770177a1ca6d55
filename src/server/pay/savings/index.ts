import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { movementSchema } from '@shared/pay/savings/movement';
import { savingsRoutes } from '@shared/pay/savings/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../../work/workers/personalData';
import { serveWorkerRecordReads } from '../../work/workers/records';
import { readSavings } from './account';
import { movementImport } from './import';
import { putMovement } from './movements';
import { movements } from './tables';

export const savingsDomain: Domain = {
  endpoints: [
    serve(savingsRoutes.list, (ctx, { query }) => readSavings(ctx, query.cursor)),
    serve(
      agencySavingsRoutes.put,
      async (ctx, { params, body }) => (await putMovement(ctx, params, body)).row,
    ),
    ...serveWorkerRecordReads(agencySavingsRoutes, movements, (_ctx, rows) => rows),
  ],
  imports: [movementImport],
  personalData: workerRowsAs('savings', movements, movementSchema),
};
