import { plainWords } from '@shared/plainWords';
import type { CellReader } from './cells';
import { RowError, type SourceRow } from './rows';

export interface Column<Value> {
  read: CellReader<Value>;
  required: boolean;
  /** Its other headers. Case, accents, punctuation and a unit in brackets do not count. */
  aliases: string[];
}

export type Columns = Record<string, Column<unknown>>;

export type RowOf<Of extends Columns> = { [Name in keyof Of]: ReturnType<Of[Name]['read']> };

export function required<Value>(read: CellReader<Value>, ...aliases: string[]): Column<Value> {
  return { read, aliases, required: true };
}

/** Null where the cell is empty or the file has no such column. */
export function optional<Value>(
  read: CellReader<Value>,
  ...aliases: string[]
): Column<Value | null> {
  return { read, aliases, required: false };
}

export interface Layout {
  countKnown(headers: string[]): number;
  /** The required columns that these headers lack, worded for a message. */
  missing(headers: string[]): string[];
  /** A cell that cannot be read is left out of `values`, and the first such is the `problem`. */
  read(row: SourceRow): { values: Record<string, unknown>; problem: string | null };
}

/** How exports from databases and data tools write an empty cell. */
const NO_VALUE = /^(NULL|null|NaN|N\/?A|n\/a)$/;

function headerKey(header: string): string {
  return plainWords(header.replace(/[([][^([]*[)\]]\s*$/, '')).replaceAll(' ', '');
}

export function layoutOf(columns: Columns): Layout {
  const entries = Object.entries(columns);
  const names = new Map(
    entries.flatMap(([name, { aliases }]) =>
      [name, name.replace(/Cents$/, ''), ...aliases].map(
        (header) => [headerKey(header), name] as const,
      ),
    ),
  );
  // In JSON, every row brings its own headers.
  const met = new Map<string, string | undefined>();

  function nameOf(header: string): string | undefined {
    if (!met.has(header)) met.set(header, names.get(headerKey(header)));
    return met.get(header);
  }

  return {
    countKnown: (headers) => headers.filter(nameOf).length,
    missing: (headers) =>
      entries
        .filter(([name, column]) => column.required && !headers.map(nameOf).includes(name))
        .map(([name, { aliases }]) => (aliases[0] ? `${name} (or "${aliases[0]}")` : name)),

    read({ headers, cells, damage }) {
      const values: Record<string, unknown> = {};
      let problem = damage;
      for (const [index, header] of headers.entries()) {
        const name = nameOf(header);
        const cell = name && cells[index]?.trim();
        if (!name || !cell || (!columns[name]!.required && NO_VALUE.test(cell))) continue;
        try {
          const value = columns[name]!.read(cell, header);
          if (name in values && values[name] !== value) {
            throw new RowError(`another column gives a different ${name}.`);
          }
          values[name] = value;
        } catch (error) {
          if (!(error instanceof RowError)) throw error;
          values[name] = undefined;
          problem ??= `${header.trim()}: ${error.message}`;
        }
      }
      for (const [name, column] of entries) {
        if (name in values) continue;
        if (!column.required) values[name] = null;
        else
          problem ??= `${headers.find((header) => nameOf(header) === name)?.trim() ?? name} is empty.`;
      }
      return { values, problem };
    },
  };
}
