import type { Domain } from '../domain';

export const salariesDomain: Domain = {};
