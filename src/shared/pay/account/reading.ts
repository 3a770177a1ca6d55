import { daysBetween } from '../../time';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import { mixesOf, type Doubt } from './doubt';
import { goesOnAfter, type Engagement } from './engagements';
import type { Entry } from './entries';
import {
  hoursOf,
  NO_WAIT,
  type CutWeekHabit,
  type Hours,
  type Levelling,
  type Wait,
} from './habits';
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
    { brought, levelling, paidDoubts }: Omit<Reading, 'wait'>,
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
      return mayAddTime || minutes >= (levelling ? 0 : -ROUNDING_MINUTES);
    });
  }

  for (const paidDoubts of mixesOf(doubts)) {
    for (const backPayCents of new Set([0, owedCents])) {
      for (const brought of leftovers) {
        for (const levelling of levels) {
          const wait = waitThatFits({ brought, levelling, paidDoubts }, backPayCents);
          if (wait) return { brought, wait, levelling, paidDoubts };
        }
      }
    }
  }
  return null;
}

/** For a run that no habit makes right: the most that may be waiting, so that the rest is proven. */
export function cautiousReading(evidence: Evidence): Reading {
  const { run, gap, doubts, waits, leftovers, knownHabit } = evidence;
  const [brought] = leftovers;
  const levelling = likelyLevelling(evidence);
  const parts = [gap, brought, levelling ?? NO_WAIT];
  const minutes = minutesOf(parts);
  const unstatedCents = minutes < 0 ? (-minutes * run.paid.grossCents) / run.paid.minutes : 0;
  const cents = centsOf(parts) + unstatedCents;
  const tolerance = roundingCents(run.paid.minutes);

  const isRunning = ({ entries }: Wait): boolean =>
    entries.every(({ engagement }) => goesOnAfter(engagement, run.to));
  // A doubt that was paid narrows the gap, and by more than Jalon reckons if the day was a long one.
  const fits = (wait: Wait): boolean =>
    wait.habit === knownHabit ||
    (wait.cents <= cents + 2 * centsOf(doubts) + tolerance &&
      wait.minutes <= Math.max(0, minutes + 2 * minutesOf(doubts)) + ROUNDING_MINUTES);
  const wait =
    (cents > tolerance && waits.filter((one) => isRunning(one) && fits(one)).at(-1)) || NO_WAIT;
  return { brought, wait, levelling, paidDoubts: [] };
}

/** Level pay shows in its odd 40 minutes, which stay when whole quarters of an hour go missing. */
function likelyLevelling(evidence: Evidence): Entry | null {
  const { run, own, gap, waits, levellings, leftovers, knownLevel } = evidence;
  const byTheHour = leftovers.flatMap((brought) =>
    waits.map((wait) => gap.minutes + brought.minutes - wait.minutes),
  );
  const unpaid = leftovers.flatMap((brought) =>
    waits
      .filter(({ habit }) => habit !== 'weekWaits')
      .map((wait) => gap.minutes + brought.minutes - wait.minutes),
  );
  const isRound = (minutes: number): boolean => minutes % 15 === 0;
  if (byTheHour.includes(0)) return null;

  for (const { engagement, levelMinutes, flat, lessAbsences } of levellings) {
    const ways = [flat, lessAbsences].sort((a, b) => a.cents - b.cents);
    const matching = ways.find(({ minutes }) => unpaid.includes(-minutes));
    if (matching) return matching;

    const worked = hoursOf(own.filter((entry) => entry.engagement === engagement)).minutes;
    const fillsRun =
      daysBetween(run.from, engagement.from) <= 2 && daysBetween(engagement.to, run.to) <= 2;
    if (!fillsRun && worked - gap.minutes < levelMinutes) continue;
    const round = ways.find(({ minutes }) => isRound(unpaid[0]! + minutes));
    if (knownLevel.has(engagement)) return round ?? ways[0]!;
    if (round && !byTheHour.some(isRound)) return round;
  }
  return null;
}
