import { groupBy } from '../../lists';
import { shiftDay } from '../../time';
import { centsOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import type { Engagement } from './engagements';
import type { Entry } from './entries';
import { hoursOf, NO_WAIT, possibleLevellings, possibleWaits } from './habits';
import { cautiousReading, exactReading, type Evidence, type Reading } from './reading';
import { roundingCents } from './rounding';
import { rankOfRun, type PayRun } from './runs';

export interface ScheduledRun extends PayRun, Reading {
  doubts: Doubt[];
}

type Memory = Pick<Evidence, 'leftovers' | 'owedCents' | 'knownHabit'>;

/**
 * Reads payroll's habits off each run, and moves the due day of what they put off. A habit only
 * ever says which of two salaries owes an entry: a wrong reading cannot make a debt go away.
 */
export function schedule(
  runs: readonly PayRun[],
  entries: readonly Entry[],
  allDoubts: readonly Doubt[],
): ScheduledRun[] {
  const entriesByRun = groupBy(entries, ({ dueOn }) => rankOfRun(runs, dueOn));
  const doubtsByRun = groupBy(allDoubts, ({ date }) => rankOfRun(runs, date));
  const scheduled: ScheduledRun[] = [];
  const knownLevel = new Set<Engagement>();
  let memory: Memory = { leftovers: [NO_WAIT], owedCents: 0, knownHabit: null };
  let unsure: ScheduledRun | null = null;

  for (const [rank, run] of runs.entries()) {
    const own = entriesByRun.get(rank) ?? [];
    const doubts = doubtsByRun.get(rank) ?? [];
    const earned = hoursOf(own);
    const gap = {
      minutes: earned.minutes - run.paid.minutes,
      cents: earned.cents - run.paid.grossCents,
    };
    const waits = possibleWaits(run, own, memory.knownHabit);
    const evidence = {
      run,
      own,
      gap,
      doubts,
      waits,
      levellings: possibleLevellings(run, own),
      knownLevel,
      ...memory,
    };
    const usual = waits.filter(({ habit }) => habit && habit === memory.knownHabit);
    const exact =
      exactReading({ ...evidence, waits: usual, leftovers: [memory.leftovers[0]], owedCents: 0 }) ??
      exactReading(evidence);
    const current = { ...run, ...(exact ?? cautiousReading(evidence)), doubts };
    scheduled.push(current);

    // What this run pays shows, with hindsight, what the one before had really put off.
    if (unsure && unsure.wait !== current.brought) {
      unsure.wait = current.brought;
      unsure.paidDoubts = [];
    }
    if (exact?.levelling) knownLevel.add(exact.levelling.engagement);
    // A doubt that was paid and a week that waits can cancel out, so neither is sure yet.
    unsure = exact?.paidDoubts.length === 0 ? null : current;
    memory = {
      leftovers: exact ? [current.wait, NO_WAIT] : [current.wait, ...waits],
      owedCents: owedAfter(current, evidence),
      knownHabit: exact?.wait.habit ?? exact?.brought.habit ?? memory.knownHabit,
    };
  }

  for (const { wait, to } of scheduled) {
    for (const entry of wait.entries) entry.dueOn = shiftDay(to, 1);
  }
  return scheduled;
}

function owedAfter(
  { wait, levelling, paidDoubts, paid }: ScheduledRun,
  { gap, leftovers, owedCents }: Evidence,
): number {
  const unpaid = centsOf([gap, leftovers[0], levelling ?? NO_WAIT, ...paidDoubts]) - wait.cents;
  const before = Math.max(0, owedCents);
  return Math.abs(unpaid) > roundingCents(paid.minutes) ? before + unpaid : before;
}
