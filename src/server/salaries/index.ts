import { agencySalaryRoutes } from '@shared/salaries/agencyRoutes';
import { salaryRoutes } from '@shared/salaries/routes';
import { salarySchema } from '@shared/salaries/salary';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { addImportCommand } from '../imports';
import { workerRowsAs } from '../workers/personalData';
import { serveWorkerRecordReads } from '../workers/records';
import { salaryImport } from './import';
import { listSalaries, readSalary } from './reads';
import { putSalary } from './summaries';
import { salaries } from './tables';

export const salariesDomain: Domain = {
  endpoints: [
    serve(salaryRoutes.list, (ctx, { query }) => listSalaries(ctx, query.cursor)),
    serve(salaryRoutes.read, (ctx, { params }) => readSalary(ctx, params.id)),
    serve(
      agencySalaryRoutes.put,
      async (ctx, { params, body }) => (await putSalary(ctx, params, body)).row,
    ),
    ...serveWorkerRecordReads(agencySalaryRoutes, salaries, (_, rows) => rows),
  ],
  commands: (program, run) =>
    addImportCommand(
      program.command('salaries').description('Salary summaries'),
      run,
      salaryImport,
    ),
  personalData: workerRowsAs('salaries', salaries, salarySchema),
};
