import type { SourceRow } from './rows';

const IN_FIGURES = /(\d\d?)\/(\d\d?)\/\d\d(?:\d\d)?/;
const WHOLE_CELL = new RegExp(`^\\s*${IN_FIGURES.source}[\\d\\s:apm]*$`, 'i');

export function hasDateInFigures(text: string): boolean {
  return IN_FIGURES.test(text);
}

/**
 * Dates are read day first. A file from an American spreadsheet would have its 1/4/2027 taken for
 * April, so it is refused whole, before anything is written, if its other dates give it away.
 */
export async function refuseMonthFirst(rows: AsyncIterable<SourceRow>): Promise<void> {
  let telltale: string | null = null;
  for await (const { number, cells } of rows) {
    for (const cell of cells) {
      const [, first, second] = WHOLE_CELL.exec(cell) ?? [];
      if (Number(first) > 12) return;
      if (Number(second) > 12) telltale ??= `${cell.trim()} on row ${number}`;
    }
  }
  if (telltale) {
    throw new Error(
      `The dates put the month first (${telltale}). Write them as 31/01/2027 or 2027-01-31.`,
    );
  }
}
