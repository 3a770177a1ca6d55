import type { Context } from '../context';
import { found } from '../db/rows';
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
