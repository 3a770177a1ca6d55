import { shiftDay, type Day, type DayRange } from '../../time';

const DAYS_AHEAD = 365;

/**
 * Why a range looks like a slip of the finger, if it does: it starts before `earliest`, or ends more
 * than a year from today. That is a reason to ask, and never to refuse.
 */
export function oddityOf({ from, to }: DayRange, today: Day, earliest: Day): 'past' | 'far' | null {
  if (to > shiftDay(today, DAYS_AHEAD)) return 'far';
  return from < earliest ? 'past' : null;
}
