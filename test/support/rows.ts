import { sql } from 'drizzle-orm';
import type { Database } from '@server/platform/db/client';

/** The rows of all of Jalon's tables that match a regular expression, as sorted text. */
export async function everyRow(db: Database, pattern = '') {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const selects = tables.rows.map(
    ({ tablename }) => `select '${tablename} ' || t::text as line from "${tablename}" t`,
  );
  const { rows } = await db.execute(sql`
    select line from (${sql.raw(selects.join(' union all '))}) lines
    where line ~ ${pattern} order by line`);
  return rows.map(({ line }) => line as string);
}
