import { and, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy } from '@shared/lists';
import { plainWords } from '@shared/plainWords';
import type { Context } from '../../platform/context';
import { workers } from './tables';

type Names = Partial<Record<'firstName' | 'lastName', unknown>>;

export function withoutZeros(ref: string): string {
  return ref.replace(/^0+/, '');
}

function fullName({ firstName, lastName }: Names): string {
  return [firstName, lastName].join(' ');
}

/** Whether each word of those names is in the text, whatever their case, accents and order. */
export function holdsNames(text: string, names: Names): boolean {
  const words = new Set(['', ...plainWords(text).split(' ')]);
  return plainWords(fullName(names))
    .split(' ')
    .every((word) => words.has(word));
}

/**
 * A spreadsheet turns 001001 into 1001. In a file, the two are one worker if there is no 1001, only
 * one worker matches, and the row's names, if it has any, are that worker's.
 */
export async function workerFinder({
  db,
}: Context): Promise<(row: Names & { workerRef?: unknown }) => string> {
  const { workerRef, firstName, lastName } = workers;
  const twins = alias(workers, 'twins');
  const twin = db
    .select()
    .from(twins)
    .where(eq(twins.workerRef, sql`ltrim(${workerRef}, '0')`));
  const padded = await db
    .select({ workerRef, firstName, lastName })
    .from(workers)
    .where(and(sql`${workerRef} ~ '^0[0-9]+$'`, notExists(twin)));
  const byShortRef = groupBy(padded, (worker) => withoutZeros(worker.workerRef));

  return (row) => {
    const given = String(row.workerRef);
    const [worker, another] = byShortRef.get(given) ?? [];
    return worker && !another && holdsNames(fullName(worker), row) ? worker.workerRef : given;
  };
}
