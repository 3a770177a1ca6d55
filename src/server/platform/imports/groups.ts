import type { Translated } from '@shared/language';
import { sumOf } from '@shared/lists';
import { charactersIn } from '../sheets/rows';
import type { Values } from './columns';
import { attempt, type Entry } from './entry';
import { keyOf, keyText } from './keys';
import type { ImportKind } from './kind';
import type { Line, Lines } from './lines';

/** A record's rows may be anywhere, so the file is read again for each lot of this many. */
const ROWS_HELD = 40_000;
const MAX_ROWS_A_RECORD = 1000;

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
  const { groupOfRow, sizes } = yield* numberGroups(kind, lines, badRows);

  for (const { from, to } of lotsOf(sizes)) {
    const held = Array.from({ length: to - from }, (): Line[] => []);
    const groupOf = (row: number): Line[] | undefined => held[(groupOfRow[row] ?? -1) - from];
    for await (const line of lines.read((row) => groupOf(row) !== undefined)) {
      groupOf(line.row.number)!.push(line);
    }
    for (const group of held) {
      const { values, owner } = group[0]!;
      const rows = group.map(({ row }) => row.number);
      const characters = sumOf(group, ({ row }) => charactersIn(row));
      const all = group.map((line) => line.values) as [Values, ...Values[]];
      const reason = spoiledBy(badRows, keyOf(kind, values));
      yield {
        rows,
        ...(reason ? { reason } : attempt(() => ({ record: fromRows(all), owner, characters }))),
      };
    }
  }
}

/** Rejects the bad rows, and gives each other row the number of its group. */
async function* numberGroups(
  kind: ImportKind,
  lines: Lines,
  badRows: BadRows,
): AsyncGenerator<Entry, { groupOfRow: number[]; sizes: number[] }> {
  const groups = new Map<string, number>();
  const groupOfRow: number[] = [];
  const sizes: number[] = [];
  for await (const { row, values, problem } of lines.read()) {
    const key = keyText(keyOf(kind, values));
    const group = groups.get(key) ?? sizes.length;
    const reason = problem ?? (sizes[group] === MAX_ROWS_A_RECORD ? TOO_MANY_ROWS : null);
    if (reason) {
      badRows.set(key, row.number);
      yield { rows: [row.number], reason };
    } else {
      groups.set(key, group);
      groupOfRow[row.number] = group;
      sizes[group] = (sizes[group] ?? 0) + 1;
    }
  }
  return { groupOfRow, sizes };
}

/** Runs of groups that fit in memory together. `to` is excluded. */
function* lotsOf(sizes: number[]): Generator<{ from: number; to: number }> {
  for (let to = 0; to < sizes.length;) {
    const from = to;
    for (let rows = 0; to < sizes.length && rows < ROWS_HELD; to++) rows += sizes[to]!;
    yield { from, to };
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
