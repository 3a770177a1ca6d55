import { workerRecordRoutes } from '../../work/workers/recordRoutes';
import { allowanceInputSchema, allowanceSchema } from './allowance';

export const agencyAllowanceRoutes = workerRecordRoutes(
  'allowances',
  allowanceInputSchema,
  allowanceSchema,
);
