import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { fileOpenings, files } from './tables';

/** Notes that the agency's files among these have gone to the worker who holds them. */
export async function noteOpened({ db, now }: Context, which: SQL): Promise<void> {
  const { storageKey, workerRef, purpose } = files;
  await db
    .insert(fileOpenings)
    .select(
      sql`select ${storageKey}, ${workerRef}, ${now}::timestamptz from ${files}
      where ${and(which, eq(purpose, 'agency'))} and ${workerRef} is not null`,
    )
    .onConflictDoUpdate({
      target: [fileOpenings.storageKey, fileOpenings.workerRef],
      set: { openedAt: now },
      setWhere: isNull(fileOpenings.openedAt),
    });
}
