import type { Domain } from '../domain';

export const documentsDomain: Domain = {};
