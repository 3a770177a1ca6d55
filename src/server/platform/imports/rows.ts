/** One row of a CSV file, or one object of a JSON list. */
export interface SourceRow {
  /** As a spreadsheet shows it. In JSON, the place in the list, from 1. */
  number: number;
  headers: string[];
  cells: string[];
  /** Why its cells cannot be trusted. Such a row may have swallowed others, or be the last of a cut file. */
  damage: string | null;
  /** The last row of a CSV file, if no line end follows it. */
  unended?: boolean;
}

/** Rejects a row, and lets the import go on. A `Refusal` does the same. */
export class RowError extends Error {}

export const MAX_ROW_CHARACTERS = 1_000_000;
