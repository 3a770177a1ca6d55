import { groupBy } from '../../lists';
import { mondayOf, shiftDay } from '../../time';
import { centsOf } from '../../work/wages/calculation';
import { cautiousReading } from './cautiousReading';
import type { Doubt } from './doubt';
import type { Engagement } from './engagements';
import type { Entry } from './entries';
import { hoursOf, NO_WAIT, possibleLevellings, possibleWaits } from './habits';
import { exactReading, type Evidence, type Reading } from './reading';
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
      doubts: [...doubtsLeftBy(scheduled.at(-1)), ...doubts],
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
    const revises: boolean = unsure !== null && unsure.wait !== current.brought;
    if (unsure && revises) Object.assign(unsure, { wait: current.brought, paidDoubts: [] });
    if (exact?.levelling) knownLevel.add(exact.levelling.engagement);
    // A week that waits can cancel out with a doubt that was paid, or with the week brought forward.
    const mayCancel: boolean =
      revises || (current.paidDoubts.length > 0 && current.wait !== NO_WAIT);
    unsure = exact && !mayCancel ? null : current;
    const left = current.isGuess ? NO_WAIT : current.wait;
    memory = {
      leftovers: unsure ? [left, ...waits] : [left, NO_WAIT],
      owedCents: owedAfter({ ...current, wait: left }, evidence),
      knownHabit: exact?.wait.habit ?? exact?.brought.habit ?? memory.knownHabit,
    };
  }

  for (const { wait, to } of scheduled) {
    for (const entry of wait.entries) entry.dueOn = shiftDay(to, 1);
  }
  return scheduled;
}

/** Those of a cut week may be paid with either salary. */
function doubtsLeftBy(run: ScheduledRun | undefined): Doubt[] {
  if (!run || run.doubts.length === 0) return [];
  const monday = mondayOf(shiftDay(run.to, 1));
  return run.doubts.filter((doubt) => doubt.date >= monday && !run.paidDoubts.includes(doubt));
}

function owedAfter(
  { wait, levelling, paidDoubts, paid }: ScheduledRun,
  { gap, leftovers, owedCents }: Evidence,
): number {
  const unpaid = centsOf([gap, leftovers[0], levelling ?? NO_WAIT, ...paidDoubts]) - wait.cents;
  const before = Math.max(0, owedCents);
  return Math.abs(unpaid) > roundingCents(paid.minutes) ? before + unpaid : before;
}
