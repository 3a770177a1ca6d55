import { centsOf, minutesOf } from '../../work/wages/calculation';
import { mixesOf, type Doubt } from './doubt';
import type { Engagement } from './engagements';
import type { Entry } from './entries';
import { NO_WAIT, type CutWeekHabit, type Hours, type Levelling, type Wait } from './habits';
import { ROUNDING_MINUTES, roundingCents } from './rounding';
import type { PayRun } from './runs';

/** What is known when a run's habits are read. */
export interface Evidence {
  run: PayRun;
  /** What its own days earned. */
  own: Entry[];
  /** Their hours, less those paid. */
  gap: Hours;
  doubts: Doubt[];
  waits: Wait[];
  levellings: Levelling[];
  /** What the previous run may have left to it, likeliest first. */
  leftovers: [Wait, ...Wait[]];
  /** What earlier runs left unpaid, or negative if the last one paid too much. */
  owedCents: number;
  knownHabit: CutWeekHabit | null;
  knownLevel: ReadonlySet<Engagement>;
}

/** A summary does not say which habits payroll followed. This is what its figures show of them. */
export interface Reading {
  brought: Wait;
  wait: Wait;
  /** Nothing shows that it waits, but the gap is wide enough: it has until the next run. */
  isGuess: boolean;
  levelling: Entry | null;
  paidDoubts: Doubt[];
}

/** The simplest mix of habits under which the run's hours are right, if there is one. */
export function exactReading(evidence: Evidence): Reading | null {
  const { run, gap, doubts, waits, levellings, leftovers, owedCents } = evidence;
  if (waits.length === 0) return null;
  const tolerance = roundingCents(run.paid.minutes);
  const levels = [null, ...levellings.flatMap(({ flat, lessAbsences }) => [flat, lessAbsences])];

  function waitThatFits(
    { brought, levelling, paidDoubts }: Omit<Reading, 'wait' | 'isGuess'>,
    backPayCents: number,
  ): Wait | undefined {
    const parts = [gap, brought, ...paidDoubts, levelling ?? NO_WAIT];
    const cents = centsOf(parts) + backPayCents;
    // Back pay may come with hours or without, and so may what is paid for a doubt.
    const mayAddTime =
      backPayCents > 0 || paidDoubts.some(({ code }) => code === 'below_guarantee');
    return waits.find((wait) => {
      const minutes = minutesOf(parts) - wait.minutes;
      if (Math.abs(wait.cents - cents) > tolerance) return false;
      if (levelling && (wait.habit === 'weekWaits' || minutes > minutesOf(paidDoubts)))
        return false;
      // Unpaid time with the right money is a coincidence, not a habit.
      if (minutes > minutesOf(paidDoubts) + ROUNDING_MINUTES) return false;
      return mayAddTime || minutes >= (levelling ? 0 : -ROUNDING_MINUTES);
    });
  }

  for (const paidDoubts of mixesOf(doubts)) {
    for (const backPayCents of new Set([0, owedCents])) {
      for (const brought of leftovers) {
        // A salary that forgets what the last one left to it is not one that pays doubts.
        if (paidDoubts.length > 0 && brought === NO_WAIT && brought !== leftovers[0]) continue;
        for (const levelling of levels) {
          const wait = waitThatFits({ brought, levelling, paidDoubts }, backPayCents);
          if (wait) return { brought, wait, isGuess: false, levelling, paidDoubts };
        }
      }
    }
  }
  return null;
}
