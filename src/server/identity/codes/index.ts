import { sweepJob } from '../../platform/jobs/sweep';
import type { Domain } from '../access/domain';
import { codes } from './tables';

export const codesDomain: Domain = { jobs: [sweepJob(codes)] };
