import { and, eq, gte, inArray, isNull } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import { dayIn, monthOf, monthRange, shiftMonth, type Day } from '@shared/time';
import type { CalendarEntry } from '@shared/work/availability/calendar';
import type { availabilityRoutes } from '@shared/work/availability/routes';
import { STANDING_LEAVE_STATUSES } from '@shared/work/leave/leave';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { prepared } from '../../platform/db/prepared';
import { assignments } from '../assignments/tables';
import { leaveRequests } from '../leave/tables';
import { availability } from './tables';

const rangesSince = prepared(['workerRef', 'day'], (db, { workerRef, day }) =>
  db
    .select()
    .from(availability)
    .where(and(eq(availability.workerRef, workerRef), gte(availability.to, day))),
);

export const assignmentsSince = prepared(['workerRef', 'day'], (db, { workerRef, day }) =>
  db
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.workerRef, workerRef),
        gte(assignments.endAt, day),
        isNull(assignments.cancelledAt),
      ),
    )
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

export async function readCalendar(
  ctx: WorkerContext,
): Promise<RouteOutput<typeof availabilityRoutes.calendar>> {
  const { from } = monthRange(shiftMonth(monthOf(todayOf(ctx)), -1));
  return { from, entries: await entriesSince(ctx, from) };
}

/** Whatever ends on that day or later, earliest first. */
export async function entriesSince(
  { db, workerRef, profile }: WorkerContext,
  day: Day,
): Promise<CalendarEntry[]> {
  const [ranges, work, leave] = await Promise.all([
    rangesSince(db, { workerRef, day }),
    assignmentsSince(db, { workerRef, day }),
    leaveSince(db, { workerRef, day }),
  ]);
  return [
    ...ranges.map((range): CalendarEntry => ({ ...range, title: null, pending: false })),
    ...work.map(({ id, title, startAt, endAt }): CalendarEntry => ({
      id,
      title,
      kind: 'assignment',
      from: dayIn(profile.timeZone, startAt),
      to: endAt,
      pending: false,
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
