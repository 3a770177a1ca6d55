import type { Domain } from '../domain';

export const applicationsDomain: Domain = {};
