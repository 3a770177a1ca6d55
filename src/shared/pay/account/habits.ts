import type { ContractType } from '../../hiring/offers/offer';
import { groupBy } from '../../lists';
import { daysBetween, daysFromTo, isWeekday, isWithin, mondayOf, shiftDay } from '../../time';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { PayRules } from '../../work/wages/rules';
import { goesOnAfter, type Engagement } from './engagements';
import { entryOf, onLine, type Entry } from './entries';
import type { PayRun } from './runs';

/** What payroll may put off to the next salary, of a week that the period's end cuts in two. */
const CUT_WEEK_HABITS = {
  upliftWaits: ({ kind }: Entry) => kind === 'uplift',
  overtimeWaits: ({ kind }: Entry) => kind === 'uplift' || kind === 'overtime',
  weekWaits: () => true,
};
export type CutWeekHabit = keyof typeof CUT_WEEK_HABITS;

/** Those that may be paid the same each month, whatever its number of days (L3242-1). */
const MONTHLY_PAID: readonly ContractType[] = ['CDD', 'CDI', 'ALTERNANCE', 'APPRENTISSAGE'];

export interface Hours {
  minutes: number;
  cents: number;
}

/** One way to treat a cut week: the entries that wait, and the hours among them. */
export interface Wait extends Hours {
  habit: CutWeekHabit | null;
  entries: Entry[];
}

export const NO_WAIT: Wait = { habit: null, entries: [], minutes: 0, cents: 0 };

/** What a run may leave to the next, from nothing to the most. `known` was seen on earlier runs. */
export function possibleWaits(
  run: PayRun,
  own: readonly Entry[],
  known: CutWeekHabit | null,
): Wait[] {
  const monday = mondayOf(shiftDay(run.to, 1));
  const cut = own.filter(({ date }) => date >= monday);
  const running = cut.filter(({ engagement }) => engagement.to > run.to);
  const renewed = cut.filter(({ engagement }) => goesOnAfter(engagement, run.to));
  const waits = [
    running,
    renewed,
    ...groupBy(running, ({ engagement }) => engagement).values(),
  ].flatMap((entries) =>
    (Object.keys(CUT_WEEK_HABITS) as CutWeekHabit[]).map((habit) => waitOf(habit, entries)),
  );
  // A salary that pays an assignment's leave has closed it, so its last week cannot wait.
  if (run.paid.iccpCents === 0 || known === 'weekWaits') waits.push(waitOf('weekWaits', cut));
  return [NO_WAIT, ...waits.filter(({ cents }) => cents > 0).sort((a, b) => a.cents - b.cents)];
}

/** Whether all that waits is from work that goes on, and so has a next salary to wait for. */
export function outlasts({ entries }: Wait, run: PayRun): boolean {
  return entries.every(({ engagement }) => goesOnAfter(engagement, run.to));
}

function waitOf(habit: CutWeekHabit, cut: readonly Entry[]): Wait {
  const entries = cut.filter(CUT_WEEK_HABITS[habit]);
  return { habit, entries, ...hoursOf(entries) };
}

export function hoursOf(entries: readonly Entry[]): Hours {
  const time = onLine(entries, 'grossCents');
  return { minutes: minutesOf(time), cents: centsOf(time) };
}

/** The entries that would bring one engagement's month to a level 151.67 h. */
export interface Levelling {
  engagement: Engagement;
  levelMinutes: number;
  /** Whatever was worked. */
  flat: Entry;
  /** With the days not worked taken off. */
  lessAbsences: Entry;
}

export function levelMinutesOf({ normalMinutes }: PayRules): number {
  return Math.round((normalMinutes * 52) / 12);
}

export function possibleLevellings(run: PayRun, own: readonly Entry[]): Levelling[] {
  const plain = own.filter(
    ({ kind, engagement }) =>
      (kind === 'hours' || kind === 'holiday') &&
      MONTHLY_PAID.includes(engagement.postings[0].contractType),
  );
  if (plain.length === 0 || daysBetween(run.from, run.to) < 27) return [];

  const weekdays = daysFromTo(run.from, run.to).filter(isWeekday).length;
  return [
    ...groupBy(
      plain.filter(({ date }) => date >= run.from),
      ({ engagement }) => engagement,
    ),
  ].map(([engagement, entries]) => {
    const { rules, date } = entries[Math.floor(entries.length / 2)]!;
    const levelMinutes = levelMinutesOf(rules);
    const rates = engagement.lines
      .filter((line) => line.minutes > 0 && isWithin(run, line.date))
      .map((line) => line.hourlyRateCents);

    function from(workedMinutes: number): Entry {
      const minutes = levelMinutes - workedMinutes;
      // In the month of a raise, either rate may have been used: take the one that claims less.
      const cents = Math.round(Math.min(...rates.map((rate) => rate * minutes)) / 60);
      return entryOf(engagement, rules, { kind: 'levelling', date, minutes, cents });
    }
    return {
      engagement,
      levelMinutes,
      flat: from(minutesOf(entries)),
      lessAbsences: from(Math.round((weekdays * rules.normalMinutes) / 5)),
    };
  });
}
