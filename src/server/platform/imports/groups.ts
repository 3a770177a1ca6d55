import type { Translated } from '@shared/language';
import { sumOf } from '@shared/lists';
import { charactersIn } from '../sheets/rows';
import type { Values } from './columns';
import { attempt, type Entry } from './entry';
import { gatherer } from './gather';
import { keyOf, keyText } from './keys';
import type { ImportKind } from './kind';
import type { Lines } from './lines';

const TOO_MANY_ROWS = {
  fr: 'Plus de mille lignes ont la même référence.',
  en: 'Over a thousand rows have the same reference.',
};

/** The number of a rejected row, under as much of its key as could be read. */
type BadRows = Map<string, number>;

/** The entries of a file in which all the rows with one key make a record. */
export async function* severalRowsEach(
  kind: ImportKind,
  lines: Lines,
  fromRows: (rows: [Values, ...Values[]]) => unknown,
): AsyncGenerator<Entry> {
  const badRows: BadRows = new Map();
  const records = gatherer();
  for await (const { row, values, problem } of lines.read()) {
    const key = keyText(keyOf(kind, values));
    if (!problem && records.add(key, row.number)) continue;
    badRows.set(key, row.number);
    yield { rows: [row.number], reason: problem ?? TOO_MANY_ROWS };
  }

  for await (const group of records.groups(lines)) {
    const [{ values, owner }] = group;
    const rows = group.map(({ row }) => row.number);
    const characters = sumOf(group, ({ row }) => charactersIn(row));
    const all = group.map((line) => line.values) as [Values, ...Values[]];
    const reason = spoiledBy(badRows, keyOf(kind, values));
    if (reason) yield { rows, reason };
    else yield { rows, ...attempt(() => ({ record: fromRows(all), owner, characters })) };
  }
}

/** A week with a day left out would be wrong pay, so a bad row takes with it every record that it may belong to. */
function spoiledBy(badRows: BadRows, key: unknown[]): Translated | null {
  const withOnePartUnread = key.length > 1 ? key.map((_, part) => key.with(part, undefined)) : [];
  const row = [key, ...withOnePartUnread].map((parts) => badRows.get(keyText(parts))).find(Boolean);
  if (!row) return null;
  return {
    fr: `Elle va peut-être avec la ligne ${row}, qui a été rejetée.`,
    en: `It may belong with row ${row}, which was rejected.`,
  };
}
