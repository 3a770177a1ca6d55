import type { Translated } from '@shared/language';

/** One row of a CSV file or of a workbook, or one object of a JSON list. */
export interface SourceRow {
  /** As a spreadsheet shows it. In JSON, the place in the list, from 1. */
  number: number;
  headers: string[];
  cells: string[];
  /** Why its cells cannot be trusted. Such a row may have swallowed others, or be the last of a cut file. */
  damage: Translated | null;
  /** The last row of a CSV file, if no line end follows it. */
  unended?: boolean;
}

/** A table, which can be read from its start any number of times. */
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name: string | null;
  headers: string[];
  /** Later rows may have other headers. */
  headersVary?: true;
  rows(): AsyncIterable<SourceRow>;
}

/** How many of these cells name a column that the reader knows. */
export type CountKnown = (cells: string[]) => number;

export const MAX_ROW_CHARACTERS = 1_000_000;
export const MAX_TITLE_ROWS = 30;

export const TOTAL_LABEL =
  /^\W*((sous|ss|s|sub|grand)\W?)?(total|totaux|totals|cumuls?)(?![\p{L}\d_-])/iu;

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function charactersIn({ cells }: SourceRow): number {
  return cells.reduce((sum, cell) => sum + cell.length, 0);
}

/** The header is the row that names the most columns. What is above it is a title. */
export function likeliestHeader<Row extends { cells: string[] }>(
  rows: Row[],
  countKnown: CountKnown,
): Row {
  return rows.reduce((best, row) => (countKnown(row.cells) > countKnown(best.cells) ? row : best));
}

/** A column with no header is named by its place, so that a report can name it too. */
export function headersFrom(cells: string[]): string[] {
  return cells.map((cell, index) => cell.trim().replace(/\s+/g, ' ') || `#${index + 1}`);
}

export function isNameless(header: string): boolean {
  return /^#\d+$/.test(header);
}

/** Neither an empty row, nor the header again, as in files that were joined end to end. */
export function holdsData(cells: string[], headerCells: string[]): boolean {
  return cells.some((cell, index) => isFilled(cell) && cell.trim() !== headerCells[index]?.trim());
}
