import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { addImportCommand } from '../../platform/imports';
import { salaryImport } from './import';
import { putSalary } from './summaries';

export const payrollDomain: Domain = {
  endpoints: [
    serve(
      agencySalaryRoutes.put,
      async (ctx, { params, body }) => (await putSalary(ctx, params, body)).row,
    ),
  ],
  commands: (program, run) =>
    addImportCommand(
      program.command('salaries').description('Salary summaries'),
      run,
      salaryImport,
    ),
};
