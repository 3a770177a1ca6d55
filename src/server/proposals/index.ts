import type { Domain } from '../domain';

export const proposalsDomain: Domain = {};
