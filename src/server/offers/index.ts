import type { Domain } from '../domain';

export const offersDomain: Domain = {};
