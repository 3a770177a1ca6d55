import { plainWords } from '../../plainWords';
import { daysBetween, type Day } from '../../time';
import { rateOf, type PricedDay, type WageLine, type WorkedWeek } from './lines';
import type { Extra, Premium, PremiumUnit } from './premiums';

const MINUTES_PER: Record<PremiumUnit, (day: PricedDay, week: WorkedWeek) => number> = {
  day: ({ minutes }) => minutes,
  hour: ({ minutes }) => minutes,
  nightHour: ({ nightMinutes }) => nightMinutes ?? 0,
  sundayHour: ({ date, minutes }, { weekStart }) =>
    daysBetween(weekStart, date) === 6 ? minutes : 0,
  holidayHour: ({ date, minutes }, { terms }) => (terms.holidays.has(date) ? minutes : 0),
};

/** One week's premiums, bonuses and expenses: its statements' sums, and the contract's for the rest. */
export function premiumLinesOf(statements: readonly WorkedWeek[]): WageLine[] {
  const lines = contractLinesOf(
    statements,
    (premium, week) => extrasFor(premium, week, statements).length === 0,
  );
  for (const week of statements) {
    for (const extra of week.extras) lines.push(lineOf(week, lastDayOf(week), extra, extra.cents));
  }
  return lines;
}

/** What the contract's terms give for one week, whatever sums its statements list. */
export function contractLinesOf(
  statements: readonly WorkedWeek[],
  counts: (premium: Premium, week: WorkedWeek) => boolean = () => true,
): WageLine[] {
  const lines: WageLine[] = [];
  for (const week of statements) {
    for (const premium of week.terms.premiums) {
      if (!counts(premium, week)) continue;
      // It is the statement's total that is rounded, so a day takes what it adds to that.
      let total = 0;
      for (const day of week.days) {
        const before = halfUp(total);
        total += exactCents(premium, day, week);
        if (halfUp(total) > before)
          lines.push(lineOf(week, day.date, premium, halfUp(total) - before));
      }
    }
  }
  return lines;
}

/** The sums that stand for a premium, on its assignment's statements of that week. */
export function extrasFor(
  { label }: Pick<Premium, 'label'>,
  { terms }: WorkedWeek,
  statements: readonly WorkedWeek[],
): Extra[] {
  return statements.flatMap((week) =>
    week.terms === terms
      ? week.extras.filter(
          (extra) => extra.label === label || labelKey(extra.label) === labelKey(label),
        )
      : [],
  );
}

/** "PANIERS" and "Panier" are one label. */
function labelKey(label: string): string {
  return plainWords(label).replace(/s\b/g, '');
}

function exactCents({ per, cents, percent }: Premium, day: PricedDay, week: WorkedWeek): number {
  const hours = MINUTES_PER[per](day, week) / 60;
  if (hours === 0) return 0;
  if (cents == null) return (hours * rateOf(week, day) * (percent ?? 0)) / 100;
  return per === 'day' ? cents : hours * cents;
}

/** Floating point can leave an exact half cent just under it. */
function halfUp(cents: number): number {
  return Math.round(cents + 1e-7);
}

function lastDayOf({ days, weekStart }: WorkedWeek): Day {
  return days.reduce(
    (last, { date, minutes }) => (minutes > 0 && date > last ? date : last),
    weekStart,
  );
}

function lineOf(week: WorkedWeek, date: Day, source: Premium | Extra, cents: number): WageLine {
  return {
    week,
    date,
    kind: source.kind,
    source,
    minutes: 0,
    hourlyRateCents: 0,
    overtimePercent: 0,
    mayBeOvertime: false,
    cents,
  };
}
