import type { Domain } from '../domain';
import { sweepJob } from '../jobs/sweep';
import { mailJob } from './outbox';
import { outbox } from './tables';

export const mailDomain: Domain = { jobs: [mailJob, sweepJob(outbox)] };
