import { agencyAllowanceRoutes } from '@shared/allowances/agencyRoutes';
import { allowanceSchema } from '@shared/allowances/allowance';
import { allowanceRoutes } from '@shared/allowances/routes';
import { only } from '../db/rows';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { addImportCommand } from '../imports';
import { workerRowsAs } from '../workers/personalData';
import { serveWorkerRecordReads } from '../workers/records';
import { placeAllowance, putAllowance } from './allowances';
import { allowanceImport } from './import';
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
  commands: (program, run) =>
    addImportCommand(
      program.command('allowances').description('End-of-assignment allowances'),
      run,
      allowanceImport,
    ),
  personalData: workerRowsAs('allowances', allowances, allowanceSchema.partial()),
};
