import { sweepJob } from '../jobs/sweep';
import { mailJob } from './outbox';
import { outbox } from './tables';

export const mailDomain = { jobs: [mailJob, sweepJob(outbox)] };
