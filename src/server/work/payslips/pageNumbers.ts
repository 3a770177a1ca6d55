import { cells } from '../../platform/imports';

const MAX_PAGES_A_PAYSLIP = 50;

/** Empty if no payslip could run from the one to the other. */
function span(first: number, last: number): number[] {
  const possible = first >= 1 && last - first < MAX_PAGES_A_PAYSLIP;
  return possible ? Array.from({ length: last - first + 1 }, (_, index) => first + index) : [];
}

/** "3", "3-4", "3 à 4", "3, 4". */
export function pagesCell(cell: string): number[] {
  const spans = cell.split(/[,;+]| et /, MAX_PAGES_A_PAYSLIP + 1).map((part) => {
    const [, first, last = first] =
      /^\s*(\d+)(?:\.0+|\s*(?:[-–à]|to)\s*(\d+))?\s*$/.exec(part) ?? [];
    return span(Number(first), Number(last));
  });
  if (spans.some((pages) => pages.length === 0) || spans.flat().length > MAX_PAGES_A_PAYSLIP) {
    cells.reject(
      cell,
      cells.isNot({ fr: 'une liste de pages', en: 'a list of pages' }, '3', '3-4'),
    );
  }
  return [...new Set(spans.flat())].sort((a, b) => a - b);
}

export interface PageCells {
  pages?: number[] | null;
  lastPage?: number | null;
}

/** Null for a row that gives its whole file. */
export function pagesOf({ pages, lastPage }: PageCells): number[] | null {
  return lastPage == null ? (pages ?? null) : span(pages?.[0] ?? 0, lastPage);
}
