import { and, eq, gte, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { DEFAULT_TIME_ZONE, instantAt, shiftDay, type DayRange } from '@shared/time';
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

/** The assignments that hold any of these days. One that was cancelled with notice holds them until its last. */
export function holdsDaysIn({ from, to }: DayRange): SQL | undefined {
  const { startAt, endAt, cancelledAt, cancellation } = assignments;
  const lastDay = sql`(${cancellation} ->> 'lastDay')::date`;
  const cancelledOn = sql`(${cancelledAt} at time zone ${DEFAULT_TIME_ZONE})::date`;
  return and(
    lt(startAt, instantAt(DEFAULT_TIME_ZONE, shiftDay(to, 1))),
    gte(endAt, from),
    or(isNull(cancelledAt), sql`${lastDay} >= ${from} and ${lastDay} > ${cancelledOn}`),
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
