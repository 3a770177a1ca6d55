import type { Domain } from '../domain';
import { sweepJob } from '../jobs/sweep';
import { codes } from './tables';

export const codesDomain: Domain = { jobs: [sweepJob(codes)] };
