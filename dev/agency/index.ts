import type { Desk } from './desk';
import { offersDesk } from './offers';

export const DESKS: Desk[] = [offersDesk];
