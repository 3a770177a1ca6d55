import { workerRecordRoutes } from '../../work/workers/recordRoutes';
import { salaryInputSchema, salarySchema } from './salary';

export const agencySalaryRoutes = workerRecordRoutes(
  'salary-summaries',
  salaryInputSchema,
  salarySchema,
);
