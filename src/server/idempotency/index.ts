import type { Domain } from '../domain';
import { sweepJob } from '../jobs/sweep';
import { storedAnswers } from './tables';

export const idempotencyDomain: Domain = { jobs: [sweepJob(storedAnswers)] };
