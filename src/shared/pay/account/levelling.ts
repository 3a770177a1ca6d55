import type { ContractType } from '../../hiring/offers/offer';
import { groupBy, sumOf } from '../../lists';
import {
  daysBetween,
  daysFromTo,
  isWeekday,
  isWithin,
  mondayOf,
  type Day,
  type DayRange,
} from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import { priceOf, type WageLine } from '../../work/wages/lines';
import { rateOn } from '../../work/wages/rates';
import type { PayRules } from '../../work/wages/rules';
import { entryOf, type Entry } from './entries';
import type { PayRun } from './runs';

/** Those that may be paid the same each month, whatever its number of days (L3242-1). */
const MONTHLY_PAID: readonly ContractType[] = ['CDD', 'CDI', 'ALTERNANCE', 'APPRENTISSAGE'];

const PLAIN: readonly Entry['kind'][] = ['hours', 'possibleOvertime', 'holiday'];

/** The entries that would bring one job's month to a level 151.67 h. */
export interface LevelMonth {
  job: DayRange;
  /** The first also serves for a month whose hours are wrong. */
  ways: Entry[];
  /** The run is one month, and the contract covers it all. */
  isWhole: boolean;
  /** A whole month with no raise, and not the last: a payroll that levels any month levels this one. */
  isOrdinary: boolean;
  /** The statements count in quarters of an hour. */
  inQuarters: boolean;
}

export function levelMinutesOf({ normalMinutes }: PayRules): number {
  return Math.round((normalMinutes * 52) / 12);
}

export function levelMonthsOf(run: PayRun, own: readonly Entry[]): LevelMonth[] {
  const plain = own.filter(
    ({ kind, date, engagement }) =>
      PLAIN.includes(kind) &&
      date >= run.from &&
      MONTHLY_PAID.includes(engagement.postings[0].contractType),
  );
  if (plain.length === 0 || daysBetween(run.from, run.to) < 27) return [];

  return [...groupBy(plain, ({ engagement }) => engagement.job)].map(([job, entries]) => {
    const { engagement, rules, date } = entries[Math.floor(entries.length / 2)]!;
    const days = [...new Set(entries.map((entry) => entry.engagement))].flatMap(({ lines }) =>
      lines.filter((line) => line.minutes > 0 && isWithin(run, line.date)),
    );
    const rates = days.map((line) => line.hourlyRateCents);
    const ways = countsOf(run, rules, entries, days)
      .map((countedMinutes) => {
        const minutes = levelMinutesOf(rules) - countedMinutes;
        // In the month of a raise, either rate may have been used: take the one that claims less.
        const cents = Math.min(...rates.map((rate) => priceOf(minutes, rate)));
        return entryOf(engagement, rules, { kind: 'levelling', date, minutes, cents });
      })
      // No payroll takes off so many absences that most of what was worked goes unpaid.
      .filter(({ minutes }) => -minutes < minutesOf(entries) / 2);
    const isWhole = daysBetween(run.from, run.to) < 31 && job.from <= run.from && run.to <= job.to;
    const hasRaise =
      new Set(rates).size > 1 ||
      engagement.postings.some(
        ({ terms }) => rateOn(terms.rates, run.from) !== rateOn(terms.rates, run.to),
      );
    const isOrdinary = isWhole && run.to < job.to && !hasRaise;
    const inQuarters = [...days, ...own].every(({ minutes }) => minutes % 15 === 0);
    return { job, ways, isWhole, isOrdinary, inQuarters };
  });
}

/**
 * The time that 151.67 h may stand for: whatever was worked, or a full month, so that absences come
 * off, the greater first. Then with each week's absences, whatever other weeks add, and with a
 * holiday's overtime on top.
 */
function countsOf(
  run: PayRun,
  { normalMinutes }: PayRules,
  plain: readonly Entry[],
  days: readonly WageLine[],
): number[] {
  const weekdays = daysFromTo(run.from, run.to).filter(isWeekday);
  const fullTime = (some: Day[]): number => Math.round((some.length * normalMinutes) / 5);
  const worked = groupBy(days, ({ date }) => mondayOf(date));
  const absent = sumOf([...groupBy(weekdays, mondayOf)], ([monday, week]) =>
    Math.max(0, fullTime(week) - minutesOf(worked.get(monday) ?? [])),
  );
  const proven = plain.filter(({ kind }) => kind !== 'possibleOvertime');
  const byMonth = [minutesOf(plain), fullTime(weekdays)].sort((a, b) => b - a);
  return [...new Set([...byMonth, minutesOf(plain) + absent, minutesOf(proven) + absent])];
}
