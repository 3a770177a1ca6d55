import type { Domain } from '../domain';

export const cvsDomain: Domain = {};
