import type { Domain } from '../domain';

export const searchDomain: Domain = {};
