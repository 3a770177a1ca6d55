import type { Domain } from '../domain';

export const savingsDomain: Domain = {};
