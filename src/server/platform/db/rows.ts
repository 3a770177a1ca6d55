import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { commonRefusals } from '@shared/api/refusals';
import type { Instant } from '@shared/time';
import type { Database } from './client';

/** What an upsert did. */
export type PutOutcome = 'created' | 'updated' | 'unchanged';

/** The row that a query was to find. No row is a 404, at `field` if the body named it. */
export function found<Row>(rows: Row[], field?: string): Row {
  const [row] = rows;
  if (row === undefined) throw commonRefusals.not_found().at(field);
  return row;
}

/** The row of a statement that always returns one, such as an insert. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

type TrackedTable = PgTable & Record<'id' | 'updatedAt', PgColumn>;

/** Changes one row and stamps it, so that the agency's `updatedSince` finds the change. */
export async function changeRow<Table extends TrackedTable>(
  { db, now }: { db: Database; now: Instant },
  table: Table,
  id: string,
  changes: Partial<Table['$inferInsert']>,
): Promise<Table['$inferSelect']> {
  const anyTable: TrackedTable = table;
  return only(
    await db
      .update(anyTable)
      .set({ ...changes, updatedAt: now })
      .where(eq(table.id, id))
      .returning(),
  );
}
