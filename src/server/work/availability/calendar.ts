import { and, eq, gte, inArray } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import {
  dayIn,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  type Day,
  type DayRange,
} from '@shared/time';
import {
  assignmentStage,
  hasKnownHours,
  lastDayOf,
  shiftsWithin,
} from '@shared/work/assignments/schedule';
import type { CalendarEntry } from '@shared/work/availability/calendar';
import type { availabilityRoutes } from '@shared/work/availability/routes';
import { STANDING_LEAVE_STATUSES } from '@shared/work/leave/leave';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { prepared } from '../../platform/db/prepared';
import { assignments, type AssignmentRow } from '../assignments/tables';
import { leaveRequests } from '../leave/tables';
import { availability } from './tables';

/** More than the 18 months that an assignment can last. A permanent contract has no such bound. */
const DAYS_PLANNED = 2 * 366;

const rangesSince = prepared(['workerRef', 'day'], (db, { workerRef, day }) =>
  db
    .select()
    .from(availability)
    .where(and(eq(availability.workerRef, workerRef), gte(availability.to, day))),
);

const assignmentsEndingSince = prepared(['workerRef', 'day'], (db, { workerRef, day }) =>
  db
    .select()
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), gte(assignments.endAt, day)))
    .orderBy(assignments.startAt),
);

const leaveSince = prepared(['workerRef', 'day'], (db, { workerRef, day }) =>
  db
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.workerRef, workerRef),
        gte(leaveRequests.to, day),
        inArray(leaveRequests.status, STANDING_LEAVE_STATUSES),
      ),
    ),
);

/** Those that end on that day or later. One that was cancelled counts only while its notice runs. */
export async function assignmentsSince(
  { db, workerRef, profile, now }: WorkerContext,
  day: Day,
): Promise<AssignmentRow[]> {
  const rows = await assignmentsEndingSince(db, { workerRef, day });
  return rows.filter((row) => assignmentStage(row, profile.timeZone, now) !== 'cancelled');
}

export async function readCalendar(
  ctx: WorkerContext,
): Promise<RouteOutput<typeof availabilityRoutes.calendar>> {
  const { from } = monthRange(shiftMonth(monthOf(todayOf(ctx)), -1));
  return {
    from,
    entries: await entriesSince(ctx, from, { from, to: shiftDay(from, DAYS_PLANNED) }),
  };
}

/** Whatever ends on that day or later, earliest first. Days of work are given within `planned`. */
export async function entriesSince(
  ctx: WorkerContext,
  day: Day,
  planned?: DayRange,
): Promise<CalendarEntry[]> {
  const { db, workerRef, profile } = ctx;
  const [ranges, work, leave] = await Promise.all([
    rangesSince(db, { workerRef, day }),
    assignmentsSince(ctx, day),
    leaveSince(db, { workerRef, day }),
  ]);
  return [
    ...ranges.map((range): CalendarEntry => ({ ...range, title: null, pending: false })),
    ...work.map((row): CalendarEntry => ({
      id: row.id,
      title: row.title,
      kind: 'assignment',
      from: dayIn(profile.timeZone, row.startAt),
      to: lastDayOf(row),
      pending: false,
      workDays:
        planned && hasKnownHours(row)
          ? shiftsWithin(row, profile.timeZone, planned).map(({ date }) => date)
          : undefined,
    })),
    ...leave.map(({ id, from, to, status }): CalendarEntry => ({
      id,
      from,
      to,
      kind: 'leave',
      title: null,
      pending: status === 'pending',
    })),
  ].sort((a, b) => a.from.localeCompare(b.from));
}
