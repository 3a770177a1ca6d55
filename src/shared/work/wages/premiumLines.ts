import { plainWords } from '../../plainWords';
import { shiftDay, type Day } from '../../time';
import { daysInOrder, rateOf, type PricedDay, type WageLine, type WorkedWeek } from './lines';
import type { Extra, Premium, PremiumUnit } from './premiums';

const MINUTES_PER: Record<PremiumUnit, (day: PricedDay, week: WorkedWeek) => number> = {
  day: ({ minutes }) => minutes,
  hour: ({ minutes }) => minutes,
  nightHour: ({ nightMinutes }) => nightMinutes ?? 0,
  sundayHour: ({ date, minutes }, { weekStart }) => (date === shiftDay(weekStart, 6) ? minutes : 0),
  holidayHour: ({ date, minutes }, { terms }) => (terms.holidays.has(date) ? minutes : 0),
};

/** One week's premiums, bonuses and expenses: its statements' sums, and the contract's for the rest. */
export function premiumLinesOf(statements: readonly WorkedWeek[]): WageLine[] {
  const lines = contractLinesOf(statements).filter(
    (line) => extrasFor(line, statements).length === 0,
  );
  for (const week of statements) {
    for (const extra of week.extras) lines.push(lineOf(week, lastDayOf(week), extra, extra.cents));
  }
  return lines;
}

/** What the contract's terms give for one week, whatever sums its statements list. */
export function contractLinesOf(statements: readonly WorkedWeek[]): WageLine[] {
  const lines: WageLine[] = [];
  const soFar = new Map<Premium, number>();
  for (const { day, week } of daysInOrder(
    statements.filter(({ terms }) => terms.premiums.length > 0),
  )) {
    for (const premium of week.terms.premiums) {
      const before = soFar.get(premium) ?? 0;
      const after = before + exactCents(premium, day, week);
      soFar.set(premium, after);
      const cents = halfUp(after) - halfUp(before);
      if (cents > 0) lines.push(lineOf(week, day.date, premium, cents));
    }
  }
  return lines;
}

/** The sums, on a week's statements, that stand for the premium of this line. */
export function extrasFor({ week, source }: WageLine, statements: readonly WorkedWeek[]): Extra[] {
  return statements
    .filter(({ terms, extras }) => terms === week.terms && extras.length > 0)
    .flatMap(({ extras }) => extras)
    .filter(({ label }) => source && labelKey(label) === labelKey(source.label));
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

function lastDayOf(week: WorkedWeek): Day {
  return (
    daysInOrder([week])
      .filter(({ day }) => day.minutes > 0)
      .at(-1)?.day.date ?? week.weekStart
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
    cents,
  };
}
