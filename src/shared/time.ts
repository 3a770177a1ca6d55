import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day, `YYYY-MM-DD`. It has no zone, so it never shifts. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A moment, as `Date.toISOString` writes it. Two of them compare as strings. */
export type Instant = string;

export const DEFAULT_TIME_ZONE = 'Europe/Paris';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function shiftInstant(instant: Instant, ms: number): Instant {
  return new Date(Date.parse(instant) + ms).toISOString();
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(new Date(Date.parse(day) + days * DAY_MS));
}

/** Several times quicker than `toISOString`, and a worker's pay account needs thousands. */
function dayOf(date: Date): Day {
  const pad = (part: number, width = 2): string => String(part).padStart(width, '0');
  return `${pad(date.getUTCFullYear(), 4)}-${pad(date.getUTCMonth() + 1)}-${pad(date.getUTCDate())}`;
}

export function latestOf(days: readonly Day[]): Day {
  return days.reduce((last, day) => (day > last ? day : last));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(dayOf(first));
}

/** Only to compare days with: it may be a 31 February. */
export function monthsAfter(day: Day, months: number): string {
  return shiftMonth(monthOf(day), months) + day.slice(7);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every day from `from` to `to`, both included. */
export function daysFromTo(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

/** From 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function isWeekday(day: Day): boolean {
  return weekdayOf(day) <= 5;
}

/** What a calendar and a clock in `timeZone` show at that moment: `YYYY-MM-DDTHH:mm`. */
export function wallClockIn(timeZone: string, instant: Instant): string {
  return shiftInstant(instant, tzOffset(timeZone, new Date(instant)) * MINUTE_MS).slice(0, 16);
}

export function dayIn(timeZone: string, instant: Instant): Day {
  return wallClockIn(timeZone, instant).slice(0, 10);
}

/** The day on the agency's calendar, for what it and a user abroad must read alike. */
export function agencyDay(instant: Instant): Day {
  return dayIn(DEFAULT_TIME_ZONE, instant);
}

/** The moment at which clocks in `timeZone` show `time` (`HH:mm`) on that day. */
export function instantAt(timeZone: string, day: Day, time = '00:00'): Instant {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, timeZone)).toISOString();
}

/** Both bounds are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function rangesOverlap(a: DayRange, b: DayRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

export function isWithin({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

export function monthRange(month: Month): DayRange {
  return { from: `${month}-01`, to: shiftDay(`${shiftMonth(month, 1)}-01`, -1) };
}
