import type { Context } from '../context';
import type { PutOutcome } from '../db/rows';
import { layoutOf, type Columns, type Layout, type RowOf } from './columns';

export interface ImportContext extends Context {
  /** The transaction will be rolled back, so nothing must be stored outside the database. */
  dryRun: boolean;
  /** The path of the file being imported. */
  file: string;
}

/** Either may throw a `Refusal` or a `RowError`. */
type Reading<Row, Item> =
  /** A later row with the same key is rejected as a duplicate. */
  | { fromRow(row: Row): Item }
  /** All the rows with one key, wherever they are in the file. One bad row rejects them all. */
  | { fromRows(rows: [Row, ...Row[]]): Item };

type Writing<Item> =
  /** A record that is refused is rolled back alone. */
  | { write(ctx: ImportContext, record: Item): Promise<{ outcome: PutOutcome }> }
  /** For records that nothing in the database can refuse. */
  | { writeBatch(ctx: ImportContext, records: Item[]): Promise<PutOutcome[]> };

/** The name gives the unit, as it does everywhere. */
type TotalName = `${string}Cents` | `${string}Minutes` | 'minutes';

type Definition<Of extends Columns, Item> = Reading<RowOf<Of>, Item> &
  Writing<NoInfer<Item>> & {
    /** A column's own name is also a header, with or without its `Cents`. */
    columns: Of;
    /** What identifies a record, widest first: columns, or values worked out from the row. */
    key: ((keyof NoInfer<Of> & string) | ((row: RowOf<Of>) => unknown))[];
    /** Summed over the records accepted, to be checked against the system that wrote the file. */
    totals?: { [Name in TotalName]?: (record: NoInfer<Item>) => number };
  };

export type ImportKind = Definition<Columns, unknown> & { layout: Layout };

/** Declares one kind of file. `importFile` and `addImportCommand` do the rest. */
export function defineImport<Of extends Columns, Item>(
  definition: Definition<Of, Item>,
): ImportKind {
  return { ...(definition as Definition<Columns, unknown>), layout: layoutOf(definition.columns) };
}
