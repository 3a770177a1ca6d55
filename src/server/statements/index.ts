import type { Domain } from '../domain';

export const statementsDomain: Domain = {};
