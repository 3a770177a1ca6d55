import { keyText } from './keys';
import type { Line, Lines } from './lines';

/** The file is read again for each lot of this many rows. */
const ROWS_HELD = 40_000;
export const MAX_GROUP_ROWS = 1000;

/** Brings together rows that may be anywhere in a file, without holding them all. */
export interface Gatherer {
  /** Gives false if that group is full. */
  add(key: string, rowNumber: number): boolean;
  /** Once every row is added. Groups come in the order of their first rows. */
  groups(lines: Lines): AsyncGenerator<[Line, ...Line[]]>;
}

export function gatherer(): Gatherer {
  const groupOfKey = new Map<string, number>();
  const groupOfRow: number[] = [];
  const sizes: number[] = [];
  return {
    add(key, rowNumber) {
      const group = groupOfKey.get(key) ?? sizes.length;
      if (sizes[group] === MAX_GROUP_ROWS) return false;
      groupOfKey.set(key, group);
      groupOfRow[rowNumber] = group;
      sizes[group] = (sizes[group] ?? 0) + 1;
      return true;
    },
    async *groups(lines) {
      groupOfKey.clear();
      for (const { from, to } of lotsOf(sizes)) {
        const held = Array.from({ length: to - from }, (): Line[] => []);
        const groupOf = (row: number): Line[] | undefined => {
          const group = groupOfRow[row] ?? to;
          return from <= group && group < to ? held[group - from] : undefined;
        };
        for await (const line of lines.read((row) => groupOf(row) !== undefined)) {
          groupOf(line.row.number)!.push(line);
        }
        yield* held as [Line, ...Line[]][];
      }
    },
  };
}

/** Runs of groups that fit in memory together. `to` is excluded. */
function* lotsOf(sizes: number[]): Generator<{ from: number; to: number }> {
  for (let to = 0; to < sizes.length;) {
    const from = to;
    for (let rows = 0; to < sizes.length && rows < ROWS_HELD; to++) rows += sizes[to]!;
    yield { from, to };
  }
}

/** A file's lines, with each owner's next to one another. */
export async function* byOwner(lines: Lines): AsyncGenerator<Line> {
  const owners = gatherer();
  for await (const line of lines.read())
    if (!owners.add(keyText([line.owner]), line.row.number)) yield line;
  for await (const group of owners.groups(lines)) yield* group;
}
