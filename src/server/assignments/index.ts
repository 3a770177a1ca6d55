import type { Domain } from '../domain';

export const assignmentsDomain: Domain = {};
