import {
  dayIn,
  isWithin,
  mondayOf,
  shiftDay,
  wallClockIn,
  type DayRange,
  type Instant,
} from '../../time';
import { byStart, endOf, startOf } from '../shifts/hours';
import type { PlannedShift } from '../wages/shifts';
import type { Assignment } from './assignment';
import { assignmentAtHand } from './atHand';
import { isStanding, lastDayOf, shiftsWithin, type Schedule } from './schedule';

const DAYS_AHEAD = 6 * 7;

/** What the phone knows of a worker's time. */
export interface Agenda<Item = Assignment> {
  assignments: readonly Item[];
  leave: readonly DayRange[];
  timeZone: string;
  now: Instant;
}

export type AssignedShift<Item = Assignment> = PlannedShift & { assignment: Item };

/** The shifts of every assignment on those days, less approved leave, earliest first. */
export function shiftsOn<Item extends Schedule>(
  { assignments, leave, timeZone }: Agenda<Item>,
  days: DayRange,
): AssignedShift<Item>[] {
  return assignments
    .flatMap((assignment) =>
      shiftsWithin(assignment, timeZone, days).map((shift) => ({ ...shift, assignment })),
    )
    .filter(({ date }) => !leave.some((range) => isWithin(range, date)))
    .sort(byStart);
}

/** The shift under way, and those of the next six weeks. */
export function shiftsAhead<Item extends Schedule>(agenda: Agenda<Item>): AssignedShift<Item>[] {
  const { timeZone, now } = agenda;
  const today = dayIn(timeZone, now);
  const clock = wallClockIn(timeZone, now);
  const assignments = agenda.assignments.filter((one) => isStanding(one, timeZone, now));
  const days = { from: shiftDay(today, -1), to: shiftDay(today, DAYS_AHEAD) };
  return shiftsOn({ ...agenda, assignments }, days).filter((shift) => endOf(shift) > clock);
}

export interface NextWork<Item = Assignment> {
  assignment: Item;
  /** Null where its hours are not known. */
  shift: PlannedShift | null;
  following: AssignedShift<Item> | null;
}

/** What the home leads with: the next shift, unless an assignment with unknown hours comes before. */
export function nextWork<Item extends Schedule>(agenda: Agenda<Item>): NextWork<Item> | null {
  const { assignments, timeZone, now } = agenda;
  const ahead = shiftsAhead(agenda);
  const [first = null, second = null] = ahead;
  const unplanned = assignments.filter(
    (one) => !isPlannedToItsEnd(one) && !ahead.some((shift) => shift.assignment === one),
  );
  const other = assignmentAtHand(unplanned, timeZone, now);

  const comesFirst = (shift: PlannedShift): boolean =>
    !other ||
    shift.date <= dayIn(timeZone, now) ||
    startOf(shift) <= wallClockIn(timeZone, other.startAt);
  if (first && comesFirst(first))
    return { assignment: first.assignment, shift: first, following: second };

  const assignment = other ?? assignmentAtHand(assignments, timeZone, now);
  return assignment && { assignment, shift: null, following: first };
}

/** An agency may send its shifts week by week. */
export function isPlannedToItsEnd(schedule: Schedule): boolean {
  const { shifts, shiftPattern } = schedule;
  const lastWeek = mondayOf(lastDayOf(schedule));
  return shifts.length > 0 ? shifts.some(({ date }) => date >= lastWeek) : shiftPattern !== null;
}
