import type { Domain } from '../domain';

export const allowancesDomain: Domain = {};
