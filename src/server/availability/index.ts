import type { Domain } from '../domain';

export const availabilityDomain: Domain = {};
