import Holidays from 'date-holidays';
import type { Day } from '@shared/time';

/** The departments that have holidays of their own, with the library's name for each. */
const STATES: Record<string, string> = {
  '57': '57',
  '67': '67',
  '68': '68',
  '971': 'GP',
  '972': 'MQ',
  '973': 'GF',
  '974': 'RE',
  '976': 'YT',
  '977': 'BL',
  '978': 'MF',
};

// Working a year out takes milliseconds, and every day of every statement asks.
const calendars = new Map<string, ReadonlySet<Day>>();

/** A year's public holidays in a department, or with null, those of all France. */
function publicHolidays(department: string | null, year: number): ReadonlySet<Day> {
  const state = STATES[department ?? ''];
  const key = `${state} ${year}`;
  let days = calendars.get(key);
  if (!days) {
    const holidays = new Holidays({ country: 'FR', state }, { types: ['public'] });
    days = new Set(holidays.getHolidays(year).map(({ date }) => date.slice(0, 10)));
    calendars.set(key, days);
  }
  return days;
}

export function isPublicHoliday(department: string | null, day: Day): boolean {
  return publicHolidays(department, Number(day.slice(0, 4))).has(day);
}

/** The public holidays of every year that these weeks touch. */
export function holidaysOfWeeks(
  department: string | null,
  mondays: readonly Day[],
): ReadonlySet<Day> {
  const years = new Set<number>();
  for (const monday of mondays) {
    const year = Number(monday.slice(0, 4));
    years.add(year).add(monday.slice(5) > '12-25' ? year + 1 : year);
  }
  const ofYears = [...years].map((year) => publicHolidays(department, year));
  return ofYears.length === 1 ? ofYears[0]! : new Set(ofYears.flatMap((days) => [...days]));
}
