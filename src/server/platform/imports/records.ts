import type { ImportKind } from './kind';
import { attempt, type Rejected } from './report';
import type { SourceRow } from './rows';

/** A record, or why there is none, with the numbers of the rows that it comes from. */
export type Entry = { rows: number[] } & ({ record: unknown } | Rejected);

type Values = Record<string, unknown>;

/** The first row of each key in the file, rejected rows included. */
export type FirstRows = Map<string, number>;

export function keyText(parts: unknown[]): string {
  return JSON.stringify(parts);
}

/** As much of the key as can be read. */
function keyOf({ key }: ImportKind, values: Values): unknown[] {
  const parts: unknown[] = [];
  for (const part of key) {
    const value = typeof part === 'string' ? values[part] : workOut(part, values);
    if (value === undefined) break;
    parts.push(value);
  }
  return parts;
}

/** Undefined if it needs a cell that could not be read. */
function workOut(part: (row: Values) => unknown, values: Values): unknown {
  const unread = new Error();
  const guarded = new Proxy(values, {
    get(row, name: string) {
      if (row[name] === undefined) throw unread;
      return row[name];
    },
  });
  try {
    return part(guarded);
  } catch (error) {
    if (error === unread) return undefined;
    throw error;
  }
}

/** Turns rows into entries: `add` gives those that a row completes, and `end` the rest. */
export interface Collector {
  add(row: SourceRow): Entry[];
  end(): Entry[];
}

export function collectorFor(kind: ImportKind, firstRows: FirstRows): Collector {
  return 'fromRow' in kind
    ? oneRowEach(kind, kind.fromRow, firstRows)
    : severalRowsEach(kind, kind.fromRows);
}

function oneRowEach(
  kind: ImportKind,
  fromRow: (row: Values) => unknown,
  firstRows: FirstRows,
): Collector {
  return {
    add(row) {
      const rows = [row.number];
      const { values, problem } = kind.layout.read(row);
      const key = keyText(keyOf(kind, values));
      const first = firstRows.get(key);
      if (!first) firstRows.set(key, row.number);
      if (problem) return [{ rows, reason: problem }];
      if (first) return [{ rows, reason: `${key.slice(1, -1)} is already on row ${first}.` }];
      return [{ rows, ...attempt(() => ({ record: fromRow(values) })) }];
    },
    end: () => [],
  };
}

function severalRowsEach(
  kind: ImportKind,
  fromRows: (rows: [Values, ...Values[]]) => unknown,
): Collector {
  const groups = new Map<string, { parts: unknown[]; rows: number[]; values: Values[] }>();
  // A week with a day left out would be wrong pay, so a bad row takes with it every record that it may belong to.
  const spoiled = new Map<string, number>();

  return {
    add(row) {
      const { values, problem } = kind.layout.read(row);
      const parts = keyOf(kind, values);
      const key = keyText(parts);
      if (problem) {
        spoiled.set(key, row.number);
        return [{ rows: [row.number], reason: problem }];
      }
      const group = groups.get(key) ?? { parts, rows: [], values: [] };
      group.rows.push(row.number);
      group.values.push(values);
      groups.set(key, group);
      return [];
    },
    end: () =>
      [...groups.values()].map(({ parts, rows, values }) => {
        const bad = parts
          .map((_, last) => spoiled.get(keyText(parts.slice(0, last + 1))))
          .find(Boolean);
        if (bad) return { rows, reason: `It may belong with row ${bad}, which was rejected.` };
        return { rows, ...attempt(() => ({ record: fromRows(values as [Values, ...Values[]]) })) };
      }),
  };
}
