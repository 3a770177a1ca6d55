import { isFilled, TOTAL_LABEL, type SourceRow } from '../sheets/rows';
import { parseDay } from './dates';
import type { ReadRow } from './readRow';
import type { Fit } from './recognise';

const BARE_LABEL = new RegExp(String.raw`${TOTAL_LABEL.source}( g[eé]n[eé]ra\w+)?\W*$`, 'iu');
/** Whose total it is, its label and its sum. */
const FEW_CELLS = 3;

/**
 * Whether a row sums up others. "Total" is also a company's name, so unless the word stands in
 * place of a reference, the row must be no valid record and have no date.
 */
export function isTotalRow(
  { kind, headings }: Fit,
  row: SourceRow,
  { values, problem }: ReadRow,
): boolean {
  if (kind.key.some((part) => typeof part === 'string' && BARE_LABEL.test(String(values[part])))) {
    return true;
  }
  if (!problem || row.damage) return false;
  const filled = row.cells.filter(isFilled);
  const inKnownColumns = row.cells.filter((_, index) => headings.nameOf(row.headers[index] ?? ''));
  if (filled.length > FEW_CELLS && !kind.totals) return false;
  const places = filled.length > FEW_CELLS ? [filled[0], ...inKnownColumns] : filled;
  return (
    places.some((cell) => TOTAL_LABEL.test(String(cell))) &&
    !filled.some((cell) => parseDay(cell.trim()))
  );
}
