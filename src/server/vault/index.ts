import type { Domain } from '../domain';

export const vaultDomain: Domain = {};
