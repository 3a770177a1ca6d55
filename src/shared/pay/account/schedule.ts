import { groupBy } from '../../lists';
import { daysBetween, mondayOf, shiftDay } from '../../time';
import { centsOf } from '../../work/wages/calculation';
import { cautiousReading } from './cautiousReading';
import type { Doubt } from './doubt';
import type { Engagement } from './engagements';
import type { Entry } from './entries';
import { hoursOf, NO_WAIT, outlasts, possibleLevellings, possibleWaits, type Wait } from './habits';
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
  // The runs whose wait the next one may disprove, latest first.
  let unsure: ScheduledRun[] = [];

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
    const usual = waits.filter(
      (wait) => wait.habit && wait.habit === memory.knownHabit && outlasts(wait, run),
    );
    const exact =
      exactReading({ ...evidence, waits: usual, leftovers: [memory.leftovers[0]], owedCents: 0 }) ??
      keepGuess(unsure[0], evidence) ??
      exactReading(evidence);
    const current = { ...run, ...(exact ?? cautiousReading(evidence)), doubts };
    scheduled.push(current);

    const revises = unsure[0] !== undefined && unsure[0].wait !== current.brought;
    if (revises) revise(unsure, current.brought);
    if (exact?.levelling) knownLevel.add(exact.levelling.engagement);
    // A week that waits can cancel out with a doubt that was paid, or with the week brought forward.
    const mayCancel: boolean =
      revises || (current.paidDoubts.length > 0 && current.wait !== NO_WAIT);
    if (!exact || mayCancel) unsure = [current];
    else unsure = unsure.length > 0 && passesOn(current, run) ? [current, ...unsure] : [];
    const left = current.isGuess ? NO_WAIT : current.wait;
    memory = {
      leftovers: unsure.length > 0 ? [left, ...waits] : [left, NO_WAIT],
      owedCents: owedAfter({ ...current, wait: left }, evidence),
      knownHabit: exact?.wait.habit ?? exact?.brought.habit ?? memory.knownHabit,
    };
  }

  for (const { wait, to } of scheduled) {
    for (const entry of wait.entries) entry.dueOn = shiftDay(to, 1);
  }
  return scheduled;
}

/** What a run pays shows, with hindsight, what those before it had really put off. */
function revise(unsure: readonly ScheduledRun[], wait: Wait): void {
  for (const run of wait === NO_WAIT ? unsure : unsure.slice(0, 1))
    Object.assign(run, { wait, paidDoubts: [] });
}

/** A run that puts off as much as it was left reads the same if nothing waited at all. */
function passesOn({ brought, wait }: Reading, { paid }: PayRun): boolean {
  return wait !== NO_WAIT && Math.abs(wait.cents - brought.cents) <= roundingCents(paid.minutes);
}

/** A run that cuts its week on the same day, for the same sum, cannot disprove that one was waiting. */
function keepGuess(previous: ScheduledRun | undefined, evidence: Evidence): Reading | null {
  if (!previous?.isGuess || daysBetween(previous.to, evidence.run.to) % 7 !== 0) return null;
  const reading = exactReading({ ...evidence, leftovers: [previous.wait], owedCents: 0 });
  return reading && passesOn(reading, evidence.run) ? reading : null;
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
