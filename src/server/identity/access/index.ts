import { sweepJob } from '../../platform/jobs/sweep';
import type { Domain } from './domain';
import { storedAnswers } from './tables';

export const accessDomain: Domain = { jobs: [sweepJob(storedAnswers)] };
