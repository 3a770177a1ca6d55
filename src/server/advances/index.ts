import type { Domain } from '../domain';

export const advancesDomain: Domain = {};
