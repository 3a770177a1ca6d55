import type { ContractType } from '../../hiring/offers/offer';
import { groupBy } from '../../lists';
import { daysBetween, daysFromTo, isWeekday, isWithin } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import { priceOf } from '../../work/wages/lines';
import type { PayRules } from '../../work/wages/rules';
import type { Engagement } from './engagements';
import { entryOf, type Entry } from './entries';
import type { PayRun } from './runs';

/** Those that may be paid the same each month, whatever its number of days (L3242-1). */
const MONTHLY_PAID: readonly ContractType[] = ['CDD', 'CDI', 'ALTERNANCE', 'APPRENTISSAGE'];

/** The entries that would bring one engagement's month to a level 151.67 h. */
export interface LevelMonth {
  engagement: Engagement;
  /** Whatever was worked, or with the days not worked taken off. The one that owes less is first. */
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
      (kind === 'hours' || kind === 'holiday') &&
      date >= run.from &&
      MONTHLY_PAID.includes(engagement.postings[0].contractType),
  );
  if (plain.length === 0 || daysBetween(run.from, run.to) < 27) return [];

  const weekdays = daysFromTo(run.from, run.to).filter(isWeekday).length;
  return [...groupBy(plain, ({ engagement }) => engagement)].map(([engagement, entries]) => {
    const { rules, date } = entries[Math.floor(entries.length / 2)]!;
    const days = engagement.lines.filter((line) => line.minutes > 0 && isWithin(run, line.date));
    const rates = days.map((line) => line.hourlyRateCents);
    const ways = [minutesOf(entries), Math.round((weekdays * rules.normalMinutes) / 5)]
      .sort((a, b) => b - a)
      .map((countedMinutes) => {
        const minutes = levelMinutesOf(rules) - countedMinutes;
        // In the month of a raise, either rate may have been used: take the one that claims less.
        const cents = Math.min(...rates.map((rate) => priceOf(minutes, rate)));
        return entryOf(engagement, rules, { kind: 'levelling', date, minutes, cents });
      })
      // No payroll takes off so many absences that most of what was worked goes unpaid.
      .filter(({ minutes }) => -minutes < minutesOf(entries) / 2);
    const isWhole =
      daysBetween(run.from, run.to) < 31 && engagement.from <= run.from && run.to <= engagement.to;
    const isOrdinary = isWhole && run.to < engagement.to && new Set(rates).size === 1;
    const inQuarters = [...days, ...own].every(({ minutes }) => minutes % 15 === 0);
    return { engagement, ways, isWhole, isOrdinary, inQuarters };
  });
}
