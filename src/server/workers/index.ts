import type { Domain } from '../domain';

export const workersDomain: Domain = {};
