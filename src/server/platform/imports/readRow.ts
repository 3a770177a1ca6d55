import type { Translated } from '@shared/language';
import { RowError } from '../sheets/faults';
import type { SourceRow } from '../sheets/rows';
import { blaming } from './blame';
import { reject } from './cells';
import type { Column, Columns, Values } from './columns';
import type { Headings } from './headers';
import type { Interview } from './questions';

/** How exports from databases and data tools write an empty cell. */
const NO_VALUE = /^(NULL|null|[-–—](\s+€)?)$/;
/** These may also stand for a figure that was lost, so they do not pass where one is needed. */
const UNKNOWN_VALUE = /^(NaN|N\/?A|n\/a)$/;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** A cell that cannot be read is left out of `values`, and the first such is the `problem`. */
export interface ReadRow {
  values: Values;
  problem: Translated | null;
}

export function rowReader(
  columns: Columns,
  { nameOf }: Headings,
  interview: Interview,
): (row: SourceRow) => ReadRow {
  const entries = Object.entries(columns);

  return ({ headers, cells, damage }) => {
    const values: Values = {};
    const headerOf = (name: string): string => headers.find((one) => nameOf(one) === name) ?? name;
    let problem = damage;
    for (const [index, header] of headers.entries()) {
      const name = nameOf(header);
      const cell = name && cells[index]?.trim();
      const column = columns[name ?? ''];
      if (!name || !column || !cell || standsForEmpty(cell, column)) continue;
      try {
        if (FORMULA_ERROR.test(cell)) {
          reject(cell, { fr: 'est une formule sans résultat', en: 'is a formula with no result' });
        }
        const value = column.read(cell, header, interview);
        const addsUp = Boolean(column.offeredAs) && headers.indexOf(header) === index;
        values[name] =
          name in values ? combined(headerOf(name), values[name], value, addsUp) : value;
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        values[name] = undefined;
        problem ??= blaming(header, error.text);
      }
    }
    for (const [name, column] of entries) {
      if (name in values) continue;
      if (column.required) problem ??= isEmpty(headerOf(name));
      else values[name] = null;
    }
    return { values, problem };
  };
}

function standsForEmpty(cell: string, { required, or }: Column<unknown>): boolean {
  return !required && (NO_VALUE.test(cell) || (!or && UNKNOWN_VALUE.test(cell)));
}

function isEmpty(column: string): Translated {
  return { fr: `${column} est vide.`, en: `${column} is empty.` };
}

/** Two of a file's columns stand for one of ours. */
function combined(first: string, held: unknown, value: unknown, addsUp: boolean): unknown {
  if (addsUp) return typeof value === 'number' ? Number(held) + value : [held, value].flat();
  if (JSON.stringify(held) === JSON.stringify(value)) return value;
  throw new RowError({
    fr: `la colonne "${first}" donne une autre valeur.`,
    en: `the column "${first}" gives a different value.`,
  });
}
