import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import { salarySchema } from '@shared/pay/salaries/salary';
import type { Domain } from '../../identity/access/domain';
import { workerRowsAs } from '../../work/workers/personalData';
import { serveWorkerRecordReads } from '../../work/workers/records';
import { salaries } from './tables';

export const salariesDomain: Domain = {
  endpoints: [...serveWorkerRecordReads(agencySalaryRoutes, salaries, (_, rows) => rows)],
  personalData: workerRowsAs('salaries', salaries, salarySchema),
};
