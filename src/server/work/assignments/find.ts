import { inArray } from 'drizzle-orm';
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
