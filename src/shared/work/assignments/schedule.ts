import {
  agencyDay,
  dayIn,
  HOUR_MS,
  instantAt,
  isWithin,
  shiftDay,
  shiftInstant,
  wallClockIn,
  type Day,
  type DayRange,
  type Instant,
} from '../../time';
import { byStart, endOf } from '../shifts/hours';
import { shiftsOfPattern } from '../shifts/pattern';
import type { PlannedShift } from '../wages/shifts';
import type { Assignment } from './assignment';

/** What says when an assignment is worked. */
export type Schedule = Pick<
  Assignment,
  'startAt' | 'endAt' | 'cancelledAt' | 'cancellation' | 'shifts' | 'shiftPattern'
>;

export type AssignmentStage = 'upcoming' | 'current' | 'ended' | 'cancelled';

const LONGEST_SHIFT_MS = 10 * HOUR_MS;

export function lastDayOf({ endAt, cancellation }: Pick<Schedule, 'endAt' | 'cancellation'>): Day {
  return cancellation && cancellation.lastDay < endAt ? cancellation.lastDay : endAt;
}

export function hasKnownHours({ shifts, shiftPattern }: Schedule): boolean {
  return shifts.length > 0 || shiftPattern !== null;
}

/** The agency's shifts on those days, or else the worker's pattern, earliest first. */
export function shiftsWithin(schedule: Schedule, timeZone: string, days: DayRange): PlannedShift[] {
  const { shifts, shiftPattern, startAt } = schedule;
  const lastDay = lastDayOf(schedule);
  const to = lastDay < days.to ? lastDay : days.to;
  if (shifts.length > 0 || !shiftPattern)
    return shifts.filter(({ date }) => isWithin({ ...days, to }, date)).sort(byStart);

  const firstDay = dayIn(timeZone, startAt);
  return shiftsOfPattern(shiftPattern, { from: firstDay > days.from ? firstDay : days.from, to });
}

export function assignmentStage(
  schedule: Schedule,
  timeZone: string,
  now: Instant,
): AssignmentStage {
  if (schedule.cancelledAt && !hasDaysLeft(schedule, timeZone, now)) return 'cancelled';
  if (now < schedule.startAt) return 'upcoming';
  return isPast(schedule.endAt, schedule, timeZone, now) ? 'ended' : 'current';
}

/** Whether the worker is still expected on the site, now or later. */
export function isStanding(schedule: Schedule, timeZone: string, now: Instant): boolean {
  return ['current', 'upcoming'].includes(assignmentStage(schedule, timeZone, now));
}

/** Whether a cancellation came with notice, which has not run out. */
export function hasDaysLeft(schedule: Schedule, timeZone: string, now: Instant): boolean {
  const { startAt, cancelledAt, cancellation } = schedule;
  if (!cancellation) return false;
  const { lastDay } = cancellation;
  const withNotice = lastDay > agencyDay(cancelledAt ?? now);
  return (
    withNotice && lastDay >= dayIn(timeZone, startAt) && !isPast(lastDay, schedule, timeZone, now)
  );
}

/** A day of work lasts until midnight, or until its night shift ends. */
function isPast(day: Day, schedule: Schedule, timeZone: string, now: Instant): boolean {
  const today = dayIn(timeZone, now);
  if (today !== shiftDay(day, 1)) return today > day;

  if (hasKnownHours(schedule)) {
    const shifts = shiftsWithin(schedule, timeZone, { from: day, to: day });
    return shifts.every((shift) => endOf(shift) <= wallClockIn(timeZone, now));
  }
  // With nothing else known, every day is taken to start at the hour of the first.
  const start = wallClockIn(timeZone, schedule.startAt).slice(-5);
  return shiftInstant(instantAt(timeZone, day, start), LONGEST_SHIFT_MS) <= now;
}
