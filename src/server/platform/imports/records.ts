import type { Translated } from '@shared/language';
import { charactersIn } from '../sheets/rows';
import type { Values } from './columns';
import { attempt, type Entry } from './entry';
import { keyOf, keyText } from './keys';
import type { ImportKind } from './kind';
import type { Line } from './lines';

/** What was met on the way through a file. */
export interface Trail {
  /** The first row of each key, rejected rows included. */
  firstRows: Map<string, number>;
  damagedRow: number | null;
}

/** The entries of a file in which each row is a record. */
export async function* oneRowEach(
  kind: ImportKind,
  lines: AsyncIterable<Line>,
  fromRow: (row: Values) => unknown,
  trail: Trail,
): AsyncGenerator<Entry> {
  for await (const { row, values, problem, owner } of lines) {
    const key = keyOf(kind, values);
    const first = trail.firstRows.get(keyText(key));
    if (!first) trail.firstRows.set(keyText(key), row.number);
    const reason = problem ?? (first ? repeated(key, first) : null);
    const result = reason
      ? { reason }
      : attempt(() => ({ record: fromRow(values), owner, characters: charactersIn(row) }));
    if ('reason' in result && (row.damage || row.unended)) trail.damagedRow ??= row.number;
    yield { rows: [row.number], ...result };
  }
}

function repeated(key: unknown[], row: number): Translated {
  const quoted = JSON.stringify(key.filter((part) => part !== null)).slice(1, -1);
  return {
    fr: `${quoted} figure déjà à la ligne ${row}.`,
    en: `${quoted} is already on row ${row}.`,
  };
}
