import type { TypedShift } from '@shared/work/shifts/hours';
import { rotated } from '@shared/work/shifts/pattern';

export const TEAMS = ['morning', 'afternoon', 'night'] as const;
export type Team = (typeof TEAMS)[number];

const USUAL_HOURS: Record<Team | 'day', TypedShift> = {
  day: { start: '08:00', end: '16:00', breakMinutes: '60' },
  morning: { start: '05:00', end: '13:00', breakMinutes: '30' },
  afternoon: { start: '13:00', end: '21:00', breakMinutes: '30' },
  night: { start: '21:00', end: '05:00', breakMinutes: '30' },
};

/** What the form offers for a turn of that many weeks, to be corrected where a site differs. */
export function usualWeeks(count: number, first: Team = 'morning'): TypedShift[] {
  if (count === 1) return [USUAL_HOURS.day];
  return rotated(TEAMS.slice(0, count), TEAMS.indexOf(first)).map((team) => USUAL_HOURS[team]);
}

export function teamOf({ start }: TypedShift): Team | null {
  return TEAMS.find((team) => USUAL_HOURS[team].start === start) ?? null;
}
