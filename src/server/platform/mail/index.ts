import { sweepJob } from '../jobs/sweep';
import { mailJob, noticeMailJob } from './outbox';
import { outbox } from './tables';

export const mailDomain = { jobs: [mailJob, noticeMailJob, sweepJob(outbox)] };
