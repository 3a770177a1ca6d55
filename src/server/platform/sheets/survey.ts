import { FileError, rowTooLong } from './faults';
import { charactersIn, MAX_ROW_CHARACTERS, TOTAL_LABEL, type Sheet, type SourceRow } from './rows';

const MAX_ROWS = 1_000_000;
const MAX_COLUMNS = 1000;
/** A longer cell is neither a figure nor a date. */
const SHORT = 30;

const DATE_IN_FIGURES = /^(\d\d?)\/(\d\d?)\/\d\d(?:\d\d)?[\d\s:apm]*$/i;
const FIGURE =
  /^[-−+(€\s]*(eur\s?)?\d[\d\s.,'’]*(e[-+]\d+|[h:€]\s?\d\d(:\d\d)?)?\s?(€|eur(os?)?|h|heures?|hours?|mi?n)?[-−)]?$/i;
/** A code, a phone number or a date with dots. */
const LOOKS_LIKE_A_FIGURE = /^(0\d[\d\s]*|\d{5,}|\+?[\d\s]{10,}|\d+\.\d\d\.[\d.]+)$/;

/** What a column's cells turned out to be. */
export interface ColumnSurvey {
  filled: boolean;
  /** Its first figure other than zero. */
  figure: string | null;
  /** Its largest figure if all are bare whole numbers, as a count would be. Otherwise `Infinity`. */
  largestCount: number;
  /** Its first figure that, as hours, could end in minutes or in hundredths: "7,30". */
  clockLike: string | null;
}

export interface Survey {
  rowCount: number;
  columns: Map<string, ColumnSurvey>;
}

/** A spreadsheet saves a typed "7,30" as "7,3". */
export function isClockLike(cell: string): boolean {
  return /[.,](15|30?|45)\D*$/.test(cell);
}

/** Reads a sheet to its end, so that one which must be refused is refused before anything is written. */
export async function surveyOf(sheet: Sheet): Promise<Survey> {
  const survey: Survey = { rowCount: 0, columns: new Map() };
  for (const header of sheet.headers) columnIn(survey, header);
  let dayFirst = false;
  let monthFirst: { cell: string; row: number } | undefined;

  for await (const row of sheet.rows()) {
    if (++survey.rowCount > MAX_ROWS) throw tooManyRows();
    if (charactersIn(row) > MAX_ROW_CHARACTERS) throw rowTooLong();
    for (const [index, header] of row.headers.entries()) {
      const cell = row.cells[index]?.trim();
      if (!cell) continue;
      const column = columnIn(survey, header);
      column.filled = true;
      if (cell.length > SHORT) continue;
      noteFigure(column, cell, row);
      const [, first, second] = DATE_IN_FIGURES.exec(cell) ?? [];
      dayFirst ||= Number(first) > 12;
      if (Number(second) > 12) monthFirst ??= { cell, row: row.number };
    }
  }
  // Dates are read day first, so an American spreadsheet's 1/4/2027 would be taken for April.
  if (monthFirst && !dayFirst) throw americanDates(monthFirst);
  return survey;
}

function columnIn({ columns }: Survey, header: string): ColumnSurvey {
  if (!columns.has(header)) {
    if (columns.size === MAX_COLUMNS) throw tooManyColumns();
    columns.set(header, { filled: false, figure: null, largestCount: 0, clockLike: null });
  }
  return columns.get(header)!;
}

function noteFigure(column: ColumnSurvey, cell: string, row: SourceRow): void {
  if (!FIGURE.test(cell) || !/[1-9]/.test(cell) || LOOKS_LIKE_A_FIGURE.test(cell)) return;
  const count = /^\d+$/.test(cell) ? Number(cell) : Infinity;
  // The total of a column of small counts does not make them large.
  const isTotal = (): boolean =>
    count < Infinity &&
    column.figure !== null &&
    row.cells.some((other) => TOTAL_LABEL.test(other));
  if (count > column.largestCount && !isTotal()) column.largestCount = count;
  column.figure ??= cell;
  if (isClockLike(cell)) column.clockLike ??= cell;
}

function tooManyRows(): FileError {
  return new FileError({
    fr: 'Le fichier dépasse un million de lignes. Scindez-le.',
    en: 'The file has over a million rows. Split it.',
  });
}

function tooManyColumns(): FileError {
  return new FileError({
    fr: 'Le fichier dépasse mille colonnes.',
    en: 'The file has over a thousand columns.',
  });
}

function americanDates({ cell, row }: { cell: string; row: number }): FileError {
  return new FileError({
    fr: `Les dates commencent par le mois (${cell} à la ligne ${row}). Écrivez-les 31/01/2027 ou 2027-01-31.`,
    en: `The dates put the month first (${cell} on row ${row}). Write them as 31/01/2027 or 2027-01-31.`,
  });
}
