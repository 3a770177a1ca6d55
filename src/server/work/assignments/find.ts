import { and, eq, gte, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { DEFAULT_TIME_ZONE, instantAt, shiftDay, type Day, type DayRange } from '@shared/time';
import type { Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
import { hasKey } from '../workers/records';
import { assignments, type AssignmentRow } from './tables';

/** The assignment that a body names in `assignmentRef`. */
export async function namedAssignment(
  { db }: Context,
  workerRef: string,
  ref: string,
): Promise<AssignmentRow> {
  return found(
    await db.select().from(assignments).where(hasKey(assignments, { workerRef, ref })),
    'assignmentRef',
  );
}

export type WithAssignment<Row> = Row & { assignmentRef: string; assignment: AssignmentRow };

/** Gives each row its assignment, in one query. */
export async function withAssignments<Row extends { assignmentId: string }>(
  { db }: Context,
  rows: Row[],
): Promise<WithAssignment<Row>[]> {
  const ids = rows.map((row) => row.assignmentId);
  const named = await db.select().from(assignments).where(inArray(assignments.id, ids));
  const byId = new Map(named.map((assignment) => [assignment.id, assignment]));
  return rows.map((row) => {
    const assignment = byId.get(row.assignmentId)!;
    return { ...row, assignment, assignmentRef: assignment.ref };
  });
}

/** The last day of a cancelled assignment, and null for any other. */
export const CANCELLED_AFTER = sql`(${assignments.cancellation} ->> 'lastDay')::date`;

/** The assignments that hold this day or a later one. One that was cancelled with notice holds them until its last. */
export function holdsDaysFrom(day: Day): SQL | undefined {
  const { endAt, cancelledAt } = assignments;
  const cancelledOn = sql`(${cancelledAt} at time zone ${DEFAULT_TIME_ZONE})::date`;
  return and(
    gte(endAt, day),
    or(
      isNull(cancelledAt),
      sql`${CANCELLED_AFTER} >= ${day} and ${CANCELLED_AFTER} > ${cancelledOn}`,
    ),
  );
}

/** The assignments that hold any of these days. */
export function holdsDaysIn({ from, to }: DayRange): SQL | undefined {
  return and(
    lt(assignments.startAt, instantAt(DEFAULT_TIME_ZONE, shiftDay(to, 1))),
    holdsDaysFrom(from),
  );
}

export function assignmentsDuring(
  { db }: Context,
  workerRef: string,
  days: DayRange,
): Promise<AssignmentRow[]> {
  return db
    .select()
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), holdsDaysIn(days)));
}
