import type { Domain } from '../domain';

export const alertsDomain: Domain = {};
