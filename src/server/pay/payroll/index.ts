import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { salaryImport } from './import';
import { putSalary } from './summaries';

export const payrollDomain: Domain = {
  endpoints: [
    serve(
      agencySalaryRoutes.put,
      async (ctx, { params, body }) => (await putSalary(ctx, params, body)).row,
    ),
  ],
  imports: [salaryImport],
};
