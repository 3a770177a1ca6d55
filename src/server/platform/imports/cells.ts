import type { z } from 'zod';
import type { Translated } from '@shared/language';
import { parseEuros } from '@shared/money';
import { plainWords } from '@shared/plainWords';
import { DEFAULT_TIME_ZONE, instantAt, shiftDay, type Day, type Instant } from '@shared/time';
import { RowError } from '../sheets/faults';
import { isClockLike, type ColumnSurvey } from '../sheets/survey';
import { hasTime, parseDay, parseInstant, parseMonth, parseTime } from './dates';
import type { ImportContext } from './kind';
import { questionOf, type Interview, type Question } from './questions';

/** Reads a trimmed cell that is not empty, or throws a `RowError`. The header may give the unit. */
export interface CellReader<Value> {
  (cell: string, header: string, interview?: Interview): Value;
  /** What the operator must say before this column can be read. */
  doubt?(header: string, found: ColumnSurvey): Question | null;
  /** For a reference: gives the one that the owner's record is stored under. */
  findHeld?(ctx: ImportContext): (given: string, owner: string) => Promise<string>;
}

const QUOTED_CHARACTERS = 60;

export function reject(cell: string, why: Translated): never {
  const quoted = JSON.stringify(cell.slice(0, QUOTED_CHARACTERS));
  throw new RowError({ fr: `${quoted} ${why.fr}.`, en: `${quoted} ${why.en}.` });
}

/** For `reject`: "is not a month such as 01/2027 or 2027-01". */
export function isNot(what: Translated, ...examples: string[]): Translated {
  return {
    fr: `n’est pas ${what.fr} comme ${examples.join(' ou ')}`,
    en: `is not ${what.en} such as ${examples.join(' or ')}`,
  };
}

const A_DATE = { fr: 'une date', en: 'a date' };
const A_COUNT_OF_DAYS = {
  fr: 'semble être une date affichée en nombre : mettez la colonne au format Date',
  en: 'seems to be a date shown as a number: format the column as dates',
};

/** A spreadsheet's count of days is not read: "40127" may also be 04/01/27, without its first zero. */
export function rejectDate(cell: string, why: Translated): never {
  return reject(cell, /^[45]\d{4}([.,]\d+)?$|^[45]\.\d+e\+4$/.test(cell) ? A_COUNT_OF_DAYS : why);
}

export function text(cell: string): string {
  return cell.normalize();
}

/** Text on one line, however it was wrapped in its cell. */
export function line(cell: string): string {
  return text(cell).replace(/\s+/g, ' ');
}

export function day(cell: string): Day {
  return parseDay(cell) ?? rejectDate(cell, isNot(A_DATE, '31/01/2027', '2027-01-31'));
}

export function instant(cell: string): Instant {
  return (
    parseInstant(cell) ??
    rejectDate(cell, isNot(A_DATE, '31/01/2027 08:30', '2027-01-31T07:30:00Z'))
  );
}

/** An instant, where a day with no time lasts until its end. */
export function deadline(cell: string): Instant {
  return hasTime(cell) ? instant(cell) : instantAt(DEFAULT_TIME_ZONE, shiftDay(day(cell), 1));
}

/** Gives `YYYY-MM`. */
export function month(cell: string): string {
  return (
    parseMonth(cell) ??
    rejectDate(cell, isNot({ fr: 'un mois', en: 'a month' }, '01/2027', '2027-01'))
  );
}

/** Gives `HH:mm`. */
export function time(cell: string): string {
  return parseTime(cell) ?? reject(cell, isNot({ fr: 'une heure', en: 'a time' }, '08:30', '8h30'));
}

/** Accounting software writes a negative as "(45,50)" or "45,50-". */
function signFirst(cell: string): string {
  return cell.replace(/^\((.+)\)$|^(.+)[-−]$/, '-$1$2');
}

export function decimal(cell: string): number {
  const figure = signFirst(cell).replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(figure)
    ? Number(figure)
    : reject(cell, { fr: 'n’est pas un nombre', en: 'is not a number' });
}

export function integer(cell: string): number {
  // "1.000" is one or a thousand.
  return /^[-−+]?[\d\s]+([.,]00?)?$/.test(signFirst(cell))
    ? decimal(cell)
    : reject(cell, { fr: 'n’est pas un nombre entier', en: 'is not a whole number' });
}

/** Gives cents. The cell is in euros, unless its header says cents. */
export function money(cell: string, header: string): number {
  if (/cent(ime)?s\W*$/i.test(header)) return integer(cell);
  // A workbook's formula may give fractions of a cent.
  const [, digits, exponent] = /^(-?\d(?:\.\d+)?)e([-+]\d+)$/i.exec(cell) ?? [];
  if (digits) return Math.round(Number(`${digits}e${Number(exponent) + 2}`));
  return (
    // Payroll prints a rate as "12,5000".
    parseEuros(signFirst(cell).replace(/([.,]\d\d)00+(?!\d)/, '$1')) ??
    reject(
      cell,
      isNot(
        { fr: 'un montant clair en euros,', en: 'a clear amount in euros,' },
        '1200',
        '1 200,50',
      ),
    )
  );
}

const IN_MINUTES = /minutes|\bmi?n\b/i;
const IN_HUNDREDTHS = /cent(i[eè]|[eé]si)|100\s?[eè]|d[eé]cimal|hundredth/i;
const DECIMALS = questionOf(
  'decimals',
  { fr: 'Dans les heures, après la virgule', en: 'In hours, after the comma' },
  {
    hundredths: { fr: 'Des centièmes : 7,30 fait 7 h 18', en: 'Hundredths: 7,30 is 7 h 18' },
    minutes: { fr: 'Des minutes : 7,30 fait 7 h 30', en: 'Minutes: 7,30 is 7 h 30' },
  },
);

/**
 * Gives minutes. The cell is in hours ("7,5", "7h30", "7:30"), unless its header says minutes.
 * "7,30" needs the header or the operator to say whether it ends in hundredths.
 */
export function duration(cell: string, header: string, interview?: Interview): number {
  const clock = /^([-−])?(\d+)\s?[h:]\s?(?:([0-5]\d)(?::00|\s?mi?n)?)?$/i.exec(signFirst(cell));
  if (clock) return (clock[1] ? -1 : 1) * (Number(clock[2]) * 60 + Number(clock[3] ?? 0));
  if (IN_MINUTES.test(header)) return integer(cell);

  const hours = decimal(signFirst(cell).replace(/\s?(h|heures?|hours?)$/i, ''));
  const decimals = saysHundredths(header) ? 'hundredths' : interview?.recall(DECIMALS);
  if (decimals === 'minutes') {
    const minutes = Math.round((hours % 1) * 100);
    if (Math.abs(minutes) < 60) return Math.trunc(hours) * 60 + minutes;
    reject(cell, { fr: 'ne finit pas par des minutes', en: 'does not end in minutes' });
  }
  if (decimals !== 'hundredths' && isClockLike(cell)) {
    reject(cell, {
      fr: 'peut finir par des minutes ou par des centièmes : écrivez 7h30 ou 7,5',
      en: 'could end in minutes or in hundredths of an hour: write it as 7h30 or 7,5',
    });
  }
  return Math.round(hours * 60);
}

function saysHundredths(header: string): boolean {
  return IN_HUNDREDTHS.test(header.normalize());
}

duration.doubt = (header: string, { clockLike }: ColumnSurvey): Question | null =>
  clockLike && !saysHundredths(header) && !IN_MINUTES.test(header)
    ? {
        ...DECIMALS,
        text: {
          fr: `Dans "${header}", ${clockLike} finit-il par des centièmes d’heure ou par des minutes ?`,
          en: `In "${header}", does ${clockLike} end in hundredths of an hour or in minutes?`,
        },
      }
    : null;

/** A postcode or INSEE's code, with the leading zero that a spreadsheet drops put back. */
export function placeCode(cell: string): string {
  const code = cell.replace(/\s|[.,]0+$/g, '').toUpperCase();
  return /^(\d{4,5}|2[AB]\d{3})$/.test(code)
    ? code.padStart(5, '0')
    : reject(cell, { fr: 'n’est pas un code à cinq chiffres', en: 'is not a five-digit code' });
}

/** Puts back the leading zero, or the plus of +33, that a spreadsheet drops. */
export function phone(cell: string): string {
  return cell
    .replace(/\s/g, ' ')
    .replace(/^(\d{9,})[.,]00?$/, '$1')
    .replace(/^[1-9]( ?\d){8}$/, (figure) => `0${figure.replaceAll(' ', '')}`)
    .replace(/^33[1-9]\d{8}$/, '+$&');
}

/** One of a list of values, each known by its own name and by the other words given for it. */
export function choice<const Value extends string>(
  words: Record<Value, string[]>,
): (cell: string) => Value {
  const values = Object.keys(words) as Value[];
  const known = new Map(
    values.flatMap((value) =>
      [value, ...words[value]].map((word) => [plainWords(word), value] as const),
    ),
  );
  const list = values.join(', ');
  return (cell) =>
    values.find((value) => value === cell) ??
    known.get(plainWords(cell)) ??
    // "Transport / Logistique" says the same thing twice.
    soleValue(cell.split(/[/,&]| - | et /).map((part) => known.get(plainWords(part)))) ??
    reject(cell, { fr: `n’est pas parmi ${list}`, en: `is not one of ${list}` });
}

function soleValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Items separated by semicolons, bars or line ends, or else the API's own JSON list. */
export function list<Item>(
  readItem: (item: string) => Item | Item[],
  schema: z.ZodType<Item>,
): (cell: string) => Item[] {
  return (cell) => {
    if (!cell.startsWith('[')) {
      const items = cell.split(/[;|\n]/).map((item) => line(item).trim());
      return items.filter(Boolean).flatMap(readItem);
    }
    try {
      return schema.array().parse(JSON.parse(cell));
    } catch {
      return reject(cell, {
        fr: 'n’est pas une liste JSON que l’API accepte',
        en: 'is not a JSON list that the API takes',
      });
    }
  };
}

/** Gives cents, from an amount that may end in "/h" or "brut". */
export function hourlyRate(cell: string, header: string): number {
  return money(cell.replace(/(\s?(bruts?|(\/|par |de l['’])\s?h(eure|our)?)){1,2}$/i, ''), header);
}
