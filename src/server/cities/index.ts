import type { Domain } from '../domain';

export const citiesDomain: Domain = {};
