import type { Domain } from '../domain';

export const leaveDomain: Domain = {};
