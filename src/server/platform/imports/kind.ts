import type { Format } from '@shared/format';
import type { Translated } from '@shared/language';
import type { Context } from '../context';
import type { PutOutcome } from '../db/rows';
import type { Columns, RowOf } from './columns';
import type { Interview } from './questions';

export interface ImportContext extends Context {
  /** Each transaction is then rolled back, and no file is stored. */
  dryRun: boolean;
  /** The path of the file being imported. */
  file: string;
  /** The values of the importer's own options, and the desk's `keepAddresses` and `forgetAnswers`. */
  options: Record<string, string | boolean | undefined>;
}

/** Something that was accepted, and that the agency should look at before a worker does. */
export interface Warning {
  code: string;
  workerRef: string;
  cents?: number;
  text(format: Format): Translated;
}

export interface Written {
  outcome: PutOutcome;
  warnings?: Warning[];
}

/** The name gives the unit, as it does everywhere. */
type TotalName = `${string}Cents` | `${string}Minutes` | 'minutes';

export type Writing<Item> = {
  /** Summed over the records accepted, to be checked against the system that wrote the file. */
  totals?: { [Name in TotalName]?: { label: Translated; of(record: Item): number } };
  /** For a dry run: looks at a record once all of its owner's are written. */
  review?(ctx: ImportContext, record: Item): Promise<Warning[]>;
} &
  /** A record that is refused is rolled back alone. It may be stored as several, or as none. */
  (
    | { write(ctx: ImportContext, record: Item): Promise<Written | Written[]> }
    /** For records that nothing in the database can refuse. */
    | { writeBatch(ctx: ImportContext, records: Item[]): Promise<PutOutcome[]> }
  );

/** Either may throw a `Refusal` or a `RowError`. */
type Reading<Row, Facts, Item> =
  /** A later row with the same key is rejected as a duplicate. */
  | { fromRow(row: Row, facts: Facts): Item }
  /** All the rows with one key, wherever they are in the file. One bad row rejects them all. */
  | { fromRows(rows: [Row, ...Row[]], facts: Facts): Item };

export interface Study<Row> {
  ctx: ImportContext;
  rows: AsyncIterable<Partial<Row>>;
  interview: Interview;
  /** The file's header for one of the kind's columns. */
  headerOf(name: string): string | undefined;
}

/** What the whole file came to. */
export interface Outcome {
  accepted: number;
  /** Whether a row, even a rejected one, has this key. For kinds with one row per record. */
  mentions(...key: unknown[]): boolean;
  /** A row past which the file cannot be taken to be whole. */
  damagedRow: number | null;
}

type Definition<Of extends Columns, Facts, Item> = {
  /** A column's own name is also a header, with or without its `Cents`. */
  columns: Of;
  /**
   * The columns to blame when the API refuses a field and the file has none of that name. A list
   * that holds the name itself shares the blame with it.
   */
  madeFrom?: Record<string, string[]>;
  /** What identifies a record, widest first: columns, or values worked out from the row. */
  key: ((keyof NoInfer<Of> & string) | ((row: RowOf<Of>) => unknown))[];
  /** Looks at every row, the bad ones too, before any is written. It may ask the operator. */
  study?(study: Study<RowOf<Of>>): Promise<Facts>;
  /** Runs last. If it withdraws what the file no longer lists, it says how many, or throws a `FileError`. */
  finish?(ctx: ImportContext, outcome: Outcome): Promise<number | undefined>;
} & Reading<RowOf<Of>, Facts, Item> &
  Writing<NoInfer<Item>>;

/** One layout of file, and what becomes of its rows. */
export type ImportKind = Definition<Columns, unknown, unknown>;

export function defineImport<Of extends Columns, Facts, Item>(
  definition: Definition<Of, Facts, Item>,
): ImportKind {
  return definition as ImportKind;
}
