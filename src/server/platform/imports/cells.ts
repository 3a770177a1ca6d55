import { parseEuros } from '@shared/money';
import { plainWords } from '@shared/plainWords';
import { DEFAULT_TIME_ZONE, instantAt, shiftDay, type Day, type Instant } from '@shared/time';
import { hasTime, parseDay, parseInstant, parseMonth } from './dates';
import { RowError } from './rows';

/** Reads a trimmed cell that is not empty, or throws a `RowError`. The header may give the unit. */
export type CellReader<Value> = (cell: string, header: string) => Value;

const QUOTED_CHARACTERS = 60;

export function reject(cell: string, why: string): never {
  throw new RowError(`${JSON.stringify(cell.slice(0, QUOTED_CHARACTERS))} ${why}.`);
}

export function text(cell: string): string {
  return cell.normalize();
}

/** Text on one line, however it was wrapped in its cell. */
export function line(cell: string): string {
  return text(cell).replace(/\s+/g, ' ');
}

export function day(cell: string): Day {
  return parseDay(cell) ?? reject(cell, 'is not a date such as 31/01/2027 or 2027-01-31');
}

export function instant(cell: string): Instant {
  return (
    parseInstant(cell) ??
    reject(cell, 'is not a date such as 31/01/2027 08:30 or 2027-01-31T07:30:00Z')
  );
}

/** An instant, where a day with no time lasts until its end. */
export function deadline(cell: string): Instant {
  return hasTime(cell) ? instant(cell) : instantAt(DEFAULT_TIME_ZONE, shiftDay(day(cell), 1));
}

/** Gives `YYYY-MM`. */
export function month(cell: string): string {
  return parseMonth(cell) ?? reject(cell, 'is not a month such as 01/2027 or 2027-01');
}

/** Accounting software writes a negative as "(45,50)" or "45,50-". */
function signFirst(cell: string): string {
  return cell.replace(/^\((.+)\)$|^(.+)[-−]$/, '-$1$2');
}

export function decimal(cell: string): number {
  const figure = signFirst(cell).replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(figure)
    ? Number(figure)
    : reject(cell, 'is not a number');
}

export function integer(cell: string): number {
  // "1.000" is one or a thousand.
  return /^[-−+]?[\d\s]+([.,]00?)?$/.test(signFirst(cell))
    ? decimal(cell)
    : reject(cell, 'is not a whole number');
}

/** Gives cents. The cell is in euros, unless its header says cents. */
export function money(cell: string, header: string): number {
  if (/cent(ime)?s\W*$/i.test(header)) return integer(cell);
  return (
    parseEuros(signFirst(cell)) ??
    reject(cell, 'is not a clear amount in euros, such as 1200 or 1 200,50')
  );
}

/** Gives minutes. The cell is in hours ("7,5", "7h30", "7:30"), unless its header says minutes. */
export function duration(cell: string, header: string): number {
  const clock = /^([-−])?(\d+)\s?[h:]\s?(?:([0-5]\d)(?::00|\s?mi?n)?)?$/i.exec(signFirst(cell));
  if (clock) return (clock[1] ? -1 : 1) * (Number(clock[2]) * 60 + Number(clock[3] ?? 0));
  if (/minutes|\bmi?n\b/i.test(header)) return integer(cell);

  const figure = signFirst(cell).replace(/\s?(h|heures?|hours?)$/i, '');
  if (/[.,](15|30|45)$/.test(figure)) {
    reject(cell, 'could end in minutes or in hundredths of an hour: write it as 7h30 or 7,5');
  }
  return Math.round(decimal(figure) * 60);
}

/** A postcode or INSEE's code, with the leading zero that a spreadsheet drops put back. */
export function placeCode(cell: string): string {
  const code = cell.replace(/\s|[.,]0+$/g, '').toUpperCase();
  return /^(\d{4,5}|2[AB]\d{3})$/.test(code)
    ? code.padStart(5, '0')
    : reject(cell, 'is not a five-digit code');
}

/** One of a list of values, each known by its own name and by the other words given for it. */
export function choice<const Value extends string>(
  words: Record<Value, string[]>,
): CellReader<Value> {
  const values = Object.keys(words) as Value[];
  const known = new Map(
    values.flatMap((value) =>
      [value, ...words[value]].map((word) => [plainWords(word), value] as const),
    ),
  );
  return (cell) =>
    values.find((value) => value === cell) ??
    known.get(plainWords(cell)) ??
    reject(cell, `is not one of ${values.join(', ')}`);
}
