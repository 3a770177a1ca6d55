import type { Domain } from '../domain';
import { sweepJob } from '../jobs/sweep';
import { rateWindows } from './tables';

export const limitsDomain: Domain = { jobs: [sweepJob(rateWindows)] };
