import type { Domain } from '../domain';

export const contractsDomain: Domain = {};
