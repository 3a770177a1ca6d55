import { groupBy, sumOf } from '../../lists';
import { mondayOf, shiftDay, type Day } from '../../time';
import { allowancesOn, centsOf } from '../../work/wages/calculation';
import type { Engagement } from './engagements';
import { hoursOf, type Entry, type Hours } from './entries';
import { roundingCents } from './rounding';
import type { PayRun } from './runs';

/** What payroll may put off to the next salary, of a week that the period's end cuts in two. */
const CUT_WEEK_HABITS = {
  byDay: () => false,
  upliftWaits: ({ kind }: Entry) => kind === 'uplift',
  overtimeWaits: ({ kind }: Entry) => ['uplift', 'overtime', 'possibleOvertime'].includes(kind),
  weekWaits: () => true,
};
type CutWeekHabit = keyof typeof CUT_WEEK_HABITS;

/** From the one that puts off least. */
export const HABITS = Object.keys(CUT_WEEK_HABITS) as CutWeekHabit[];

/** One way to treat a cut week: the entries that wait, if any, and the hours among them. */
export interface Wait extends Hours {
  habit: CutWeekHabit;
  /** Whose week it is: that of all work that goes on, of one assignment alone, or of work that has ended too. */
  scope: 'running' | 'one' | 'ended';
  /** The run pays the leave of that very week, as if its assignment were settled. */
  isClosed: boolean;
  entries: Entry[];
}

/** What a run may leave to the next, under each habit. */
export function possibleWaits(run: PayRun, own: readonly Entry[]): Wait[] {
  const monday = mondayOf(shiftDay(run.to, 1));
  const cut = own.filter(({ date }) => date >= monday);
  const running = cut.filter(({ engagement }) => engagement.to > run.to);
  const renewed = cut.filter(({ engagement }) => engagement.job.to > run.to);

  const waits = waitsOf('running', running);
  if (renewed.length > running.length) waits.push(...waitsOf('running', renewed));
  for (const entries of groupBy(running, ({ engagement }) => engagement).values()) {
    if (entries.length < running.length) waits.push(...waitsOf('one', entries));
  }
  if (cut.length > renewed.length)
    waits.push({ ...waitOf('weekWaits', 'ended', cut), isClosed: paysLeaveFrom(monday, run, own) });
  return waits;
}

/** The leave that the run pays is nearer to what its engagements earned with their cut week than without. */
function paysLeaveFrom(monday: Day, run: PayRun, own: readonly Entry[]): boolean {
  const engagements = [...groupBy(own, ({ engagement }) => engagement)];
  const earned = (counts: (date: Day, engagement: Engagement) => boolean): number =>
    sumOf(engagements, ([engagement, [{ rules }]]) => {
      const gross = engagement.lines.filter(
        ({ date, kind }) => kind !== 'expense' && counts(date, engagement),
      );
      return allowancesOn(centsOf(gross), rules).iccpCents;
    });
  const without = earned((date) => date < monday);
  const closed = earned((date, { job }) => date < monday || job.to <= run.to);
  return run.paid.iccpCents > (without + closed) / 2 + roundingCents(run.paid.minutes);
}

export function isWholeWeek({ habit, cents }: Wait): boolean {
  return habit === 'weekWaits' && cents > 0;
}

function waitsOf(scope: Wait['scope'], cut: readonly Entry[]): Wait[] {
  const waits = HABITS.map((habit) => waitOf(habit, scope, cut));
  const proven = cut.filter(({ kind }) => kind !== 'possibleOvertime');
  return proven.length < cut.length ? [...waits, waitOf('overtimeWaits', scope, proven)] : waits;
}

/** Premiums only wait with their hours. */
function waitOf(habit: CutWeekHabit, scope: Wait['scope'], cut: readonly Entry[]): Wait {
  const entries = cut.filter(CUT_WEEK_HABITS[habit]);
  const { minutes, cents } = hoursOf(entries);
  return { habit, scope, isClosed: false, entries: cents > 0 ? entries : [], minutes, cents };
}
