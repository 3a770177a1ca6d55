import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { allowanceSchema } from '@shared/pay/allowances/allowance';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { only } from '../../platform/db/rows';
import { workerRowsAs } from '../../work/workers/personalData';
import { serveWorkerRecordReads } from '../../work/workers/records';
import { placeAllowance, putAllowance } from './allowances';
import { allowanceImport } from './import';
import { allowanceQueue } from './queue';
import { listAllowances, presentAllowances } from './reads';
import { allowances } from './tables';

export const allowancesDomain: Domain = {
  endpoints: [
    serve(allowanceRoutes.list, (ctx, { query }) => listAllowances(ctx, query.cursor)),
    serve(allowanceRoutes.choose, placeAllowance),
    serve(agencyAllowanceRoutes.put, async (ctx, { params, body }) => {
      const { row } = await putAllowance(ctx, params, body);
      return only(await presentAllowances(ctx, [row]));
    }),
    ...serveWorkerRecordReads(agencyAllowanceRoutes, allowances, presentAllowances),
  ],
  imports: [allowanceImport],
  queue: allowanceQueue,
  personalData: workerRowsAs('allowances', allowances, allowanceSchema.partial()),
};
