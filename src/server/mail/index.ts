import type { Domain } from '../domain';
import { mailJob } from './outbox';

export const mailDomain: Domain = { jobs: [mailJob] };
