import type { Domain } from '../domain';
import { eraseJob } from './files';

export const filesDomain: Domain = { jobs: [eraseJob] };
