import { dayField, instantField, monthField } from '@shared/api/fields';
import { plainWords } from '@shared/plainWords';
import {
  agencyDay,
  DEFAULT_TIME_ZONE,
  instantAt,
  mondayOf,
  shiftDay,
  type Day,
  type Instant,
} from '@shared/time';

const MONTH_NAMES = [
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  'january february march april may june july august september october november december',
].flatMap((names) => names.split(' '));

const WEEKDAY = /^((lun|mar|mercre|jeu|vendre|same)di|dimanche|[a-z]+day) /;

const TIME =
  /(?:T|,? (?:à )?)(?<hours>\d\d?)(?: ?h|(?::| ?h ?)(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d(?:\.\d+)?))?) ?(?<half>[ap]m)? ?(?<zone>Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

function twoDigits(figure: string | number): string {
  return String(figure).padStart(2, '0');
}

function fullYear(year: string): string {
  return year.length === 2 ? `20${year}` : year;
}

function monthNumber(word: string): string {
  const numbers = MONTH_NAMES.flatMap((name, index) =>
    name.startsWith(word) ? [(index % 12) + 1] : [],
  );
  return twoDigits(new Set(numbers).size === 1 ? numbers[0]! : word);
}

/** "2027-02-01", "01/02/2027", "1er févr. 27", "Feb 1, 2027". In figures, the day comes before the month. */
export function parseDay(typed: string): Day | null {
  if (/^\d{4}-\d\d-\d\d$/.test(typed)) return dayField.safeParse(typed).data ?? null;
  if (isMidnightInUtc(typed)) return agencyDay(typed);
  const parts = plainWords(typed.replace(TIME, ''))
    .replace(WEEKDAY, '')
    .replace(/(\d)(er|st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(' ');
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;
  const [year, month, date] = /^\d{4}$/.test(first)
    ? [first, second, third]
    : /^\d/.test(first)
      ? [third, second, first]
      : [third, first, second];
  return (
    dayField.safeParse(`${fullYear(year)}-${monthNumber(month)}-${twoDigits(date)}`).data ?? null
  );
}

/** Programs write the start of 1 February in Paris as "2027-01-31T23:00:00Z". */
function isMidnightInUtc(typed: string): boolean {
  const instant = inUtc(typed);
  return instant !== null && instant === instantAt(DEFAULT_TIME_ZONE, agencyDay(instant));
}

function inUtc(typed: string): Instant | null {
  return (typed.endsWith('Z') && instantField.safeParse(typed).data) || null;
}

/** A day and perhaps a time. With no offset, it is read on the clocks of mainland France. */
export function parseInstant(typed: string): Instant | null {
  // Reading the standard spelling first spares a large feed all the rest.
  const standard = inUtc(typed);
  if (standard) return standard;
  const day = parseDay(typed);
  const {
    hours = '0',
    minutes = '00',
    seconds = '00',
    half,
    zone,
  } = TIME.exec(typed)?.groups ?? {};
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  if (!day || hour > 23) return null;
  const time = `${twoDigits(hour)}:${minutes}`;
  const spelled = zone
    ? `${day}T${time}:${seconds}${offsetOf(zone)}`
    : instantAt(DEFAULT_TIME_ZONE, day, time).replace('00.000Z', `${seconds}Z`);
  return instantField.safeParse(spelled).data ?? null;
}

function offsetOf(zone: string): string {
  if (!/\d/.test(zone)) return 'Z';
  return `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`;
}

export function hasTime(typed: string): boolean {
  return TIME.test(typed);
}

/** "2027-02", "02/2027", "févr.-27", or any day of it, since spreadsheets turn a month into its first day. */
export function parseMonth(typed: string): string | null {
  const parts = plainWords(typed)
    .replace(/^(\d{4})(\d\d)$/, '$1 $2')
    .split(' ');
  if (parts.length !== 2) return parseDay(typed)?.slice(0, 7) ?? null;
  const [first = '', second = ''] = parts;
  const [year, month] = /^\d{4}$/.test(first) ? [first, second] : [second, first];
  // "03/04" could be a day, or either way round.
  const named = /^[a-z]/.test(month);
  return (
    monthField.safeParse(`${named ? fullYear(year) : year}-${monthNumber(month)}`).data ?? null
  );
}

/** "8h", "8h30", "08:30:00". Gives `HH:mm`. */
export function parseTime(typed: string): string | null {
  const [, hours, minutes = '00'] = /^(\d\d?) ?[h:] ?([0-5]\d)?(?::00)?$/i.exec(typed) ?? [];
  return Number(hours) <= 24 ? `${twoDigits(Number(hours) % 24)}:${minutes}` : null;
}

/** The Monday of an ISO week ("2026-S52", "2026-W52", "S52 2026", "52/2026"), or of any of its days. */
export function parseWeek(typed: string): Day | null {
  const figures = plainWords(typed)
    .replace(/(?<![a-z])(s|w|sem|semaine|week)(?![a-z])/, ' ')
    .trim();
  const { year, week } =
    (
      /^(?<year>20\d\d) *(?<week>\d\d?)$/.exec(figures) ??
      /^(?<week>\d\d?) +(?<year>20\d\d)$/.exec(figures)
    )?.groups ?? {};
  if (!year) {
    const day = parseDay(typed.replace(/^(semaine )?du | au .*/gi, ''));
    return day && mondayOf(day);
  }
  // The first week holds 4 January, and a week belongs to the year of its Thursday.
  const monday = shiftDay(mondayOf(`${year}-01-04`), 7 * (Number(week) - 1));
  return shiftDay(monday, 3).startsWith(year) ? monday : null;
}
