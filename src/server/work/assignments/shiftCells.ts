import { unaccented } from '@shared/plainWords';
import { daysBetween, daysFromTo, mondayOf, type Day } from '@shared/time';
import { plannedShiftSchema, type PlannedShift } from '@shared/work/wages/shifts';
import { cells, RowError } from '../../platform/imports';
import { hasTime } from '../../platform/imports/dates';

const WEEKDAYS = [
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'monday tuesday wednesday thursday friday saturday sunday',
].flatMap((names) => names.split(' '));

/** In "12h 14h-17h" and "16h 30 min", the second figure is not the minutes of the first. */
const TIME = String.raw`\d\d? ?[h:](?: ?\d\d(?! ?[h:m]))?`;
const HOURS = new RegExp(`(${TIME}) ?[-–à] ?(${TIME})`, 'gi');
const SHIFTS = new RegExp(
  String.raw`^(?<days>.{1,60}?)(?: ?:| de)? (?<hours>${HOURS.source}(?:[ ,/]+(?:et )?(?:de )?${HOURS.source})?)(?:[ ,(]+(?:(?:pause|break) (?<longPause>${TIME})|(?:pause |break )?(?<pause>\d+)(?: ?mi?n)?)\)?)?$`,
  'i',
);
/** Three years, which is longer than any assignment. */
const MAX_DAYS = 1100;

/** One shift, or one on each of some days of every week, from 0 for Monday. */
export type ShiftItem = PlannedShift | (Omit<PlannedShift, 'date'> & { weekdays: number[] });

function unclear(item: string): never {
  return cells.reject(
    item,
    cells.isNot(
      { fr: 'un horaire', en: 'a shift' },
      '"lun-ven 8h-16h pause 60"',
      '"04/01/2027 06:00-13:30"',
    ),
  );
}

/** "lun-ven 8h-16h pause 60", "04/01/2027 8h-12h 14h-17h". */
function shiftItems(item: string): ShiftItem[] {
  const { days, hours, longPause, pause = '0' } = SHIFTS.exec(item)?.groups ?? {};
  if (!days || !hours || hasTime(days)) return unclear(item);
  const when = /\d/.test(days)
    ? { date: cells.day(days) }
    : { weekdays: spansIn(days).flatMap((span) => weekdaysIn(span) ?? unclear(item)) };
  const breakMinutes = longPause ? cells.duration(longPause, '') : Number(pause);
  return Array.from(hours.matchAll(HOURS), ([, start, end], index) => ({
    ...when,
    start: cells.time(start!),
    end: cells.time(end!),
    breakMinutes: index === 0 ? breakMinutes : 0,
  }));
}

export const shiftsCell = cells.list<ShiftItem>(shiftItems, plannedShiftSchema);

function spansIn(days: string): string[] {
  return unaccented(days)
    .replace(/^du /, '')
    .split(/,| et /);
}

/** "sam", "lun-ven", "dimanche au jeudi". */
function weekdaysIn(span: string): number[] | null {
  const bounds = span
    .split(/[-–]| au? | to /)
    .map((word) => word.replace('.', '').trim())
    .map((word) => WEEKDAYS.findIndex((name) => word.length > 2 && name.startsWith(word)) % 7);
  const [first = -1, last = first] = bounds;
  if (bounds.length > 2 || bounds.includes(-1)) return null;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
}

/** Repeats the weekly items from the first day to the last. A dated item replaces them on its day. */
export function shiftsFrom(items: ShiftItem[] | null, from: Day, to: Day | null): PlannedShift[] {
  const weekly = (items ?? []).filter((item) => 'weekdays' in item);
  const dated = (items ?? []).filter((item) => 'date' in item);
  if (weekly.length === 0) return dated;
  if (!to || daysBetween(from, to) > MAX_DAYS) {
    throw new RowError({
      fr: 'Un horaire hebdomadaire demande une date de fin, à trois ans au plus.',
      en: 'Weekly shifts need an end date, within three years.',
    });
  }
  const repeated = daysFromTo(from, to)
    .filter((date) => !dated.some((shift) => shift.date === date))
    .flatMap((date) =>
      weekly
        .filter(({ weekdays }) => weekdays.includes(daysBetween(mondayOf(date), date)))
        .map(({ start, end, breakMinutes }) => ({ date, start, end, breakMinutes })),
    );
  return [...repeated, ...dated].sort((a, b) => a.date.localeCompare(b.date));
}
