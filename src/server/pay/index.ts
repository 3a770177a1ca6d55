import type { Domain } from '../domain';

export const payDomain: Domain = {};
