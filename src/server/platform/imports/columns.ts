import type { Translated } from '@shared/language';
import type { Context } from '../context';
import type { CellReader } from './cells';

export type Values = Record<string, unknown>;

export interface Column<Value> {
  read: CellReader<Value>;
  required: boolean;
  /** Its other headers. Case, accents, punctuation and a unit in brackets do not count. */
  aliases: string[];
  /** Set if the file must have this column, or else one of those, though its cells may be empty. */
  or?: string[];
  /**
   * Makes it a choice for a column of figures that the importer does not know, under this name.
   * Where several of a file's columns stand for it, their figures or their lists add up.
   */
  offeredAs?: Translated;
  /** Set on the column that says whose record a row is. It gives the name that they are stored under. */
  findOwners?(ctx: Context): Promise<(row: Values) => string>;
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

/** Leaves out a row's empty cells, so that a schema gives them its defaults. */
export function filledIn(row: Values): Values {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}
