import type { Domain } from '../domain';

export const diaryDomain: Domain = {};
