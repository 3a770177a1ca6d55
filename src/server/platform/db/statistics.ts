import type { Database } from './client';

/**
 * Call it after writing so many rows, and before looking them up by `key`. A table that was vacuumed
 * while nearly empty passes for empty however it grows, and each lookup, a foreign key's too, may
 * then read the whole of any index that holds the key.
 */
export async function recountIfOutgrown(
  db: Database,
  { table, key }: { table: string; key: string },
  written: number,
): Promise<void> {
  // A table that was never counted has -1, and is rightly judged by its size.
  const { rowCount } = await db.$client.query(
    'select from pg_class where oid = $1::regclass and reltuples >= 0 and reltuples * 2 < $2',
    [table, written],
  );
  if (rowCount) await db.$client.query(`analyze (skip_locked) ${table} (${key})`);
}
