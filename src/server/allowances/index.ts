import { agencyAllowanceRoutes, allowanceRoutes } from '@shared/allowances/routes';
import { only } from '../db/rows';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { serveWorkerRecordReads } from '../workers/records';
import { placeAllowance, putAllowance } from './allowances';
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
};
