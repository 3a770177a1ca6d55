import { groupBy } from '../../lists';
import { mondayOf, shiftDay } from '../../time';
import { goesOnAfter } from './engagements';
import { hoursOf, type Entry, type Hours } from './entries';
import type { PayRun } from './runs';

/** What payroll may put off to the next salary, of a week that the period's end cuts in two. */
const CUT_WEEK_HABITS = {
  byDay: () => false,
  upliftWaits: ({ kind }: Entry) => kind === 'uplift',
  overtimeWaits: ({ kind }: Entry) => kind === 'uplift' || kind === 'overtime',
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
  entries: Entry[];
}

/** What a run may leave to the next, under each habit. */
export function possibleWaits(run: PayRun, own: readonly Entry[]): Wait[] {
  const monday = mondayOf(shiftDay(run.to, 1));
  const cut = own.filter(({ date }) => date >= monday);
  const running = cut.filter(({ engagement }) => engagement.to > run.to);
  const renewed = cut.filter(({ engagement }) => goesOnAfter(engagement, run.to));

  const waits = waitsOf('running', running);
  if (renewed.length > running.length) waits.push(...waitsOf('running', renewed));
  for (const entries of groupBy(running, ({ engagement }) => engagement).values()) {
    if (entries.length < running.length) waits.push(...waitsOf('one', entries));
  }
  if (cut.length > renewed.length) waits.push(waitOf('weekWaits', 'ended', cut));
  return waits;
}

export function isWholeWeek({ habit, cents }: Wait): boolean {
  return habit === 'weekWaits' && cents > 0;
}

function waitsOf(scope: Wait['scope'], cut: readonly Entry[]): Wait[] {
  return HABITS.map((habit) => waitOf(habit, scope, cut));
}

/** Premiums only wait with their hours. */
function waitOf(habit: CutWeekHabit, scope: Wait['scope'], cut: readonly Entry[]): Wait {
  const entries = cut.filter(CUT_WEEK_HABITS[habit]);
  const { minutes, cents } = hoursOf(entries);
  return { habit, scope, entries: cents > 0 ? entries : [], minutes, cents };
}
