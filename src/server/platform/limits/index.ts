import { sweepJob } from '../jobs/sweep';
import { rateWindows } from './tables';

export const limitsDomain = { jobs: [sweepJob(rateWindows)] };
