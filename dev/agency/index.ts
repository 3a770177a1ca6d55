import type { Desk } from './desk';

export const DESKS: Desk[] = [];
