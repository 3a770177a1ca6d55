import { groupBy } from '../../lists';
import type { DayRange } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import { strainOfExtras } from './extrasFit';
import { fitOf, STRAIN } from './fit';
import { HABITS, isWholeWeek, type Wait } from './habits';
import { mayCount, mayWait, waysOf, type Evidence, type Way } from './ways';

/** A summary does not say which habits payroll followed. This is one way to read it and all before it. */
export interface Reading extends Way {
  before: Reading | null;
  paidDoubts: Doubt[];
  strain: number;
  /** What is left unpaid, or negative if this run paid too much. */
  owedCents: number;
  owedMinutes: number;
  /** A salary has been seen to pay a whole week that waited for it. */
  weeksWait: boolean;
  /** How the last month that could tell was counted. */
  counted: { job: DayRange; isLevel: boolean } | null;
}

/**
 * The likeliest reading of each run, in the light of all the others. For each way to read a run, only
 * the likeliest past with arrears is kept, and the likeliest without (Viterbi's algorithm).
 */
export function likeliestReadings(runs: readonly Evidence[]): Reading[] {
  let open: (Reading | null)[] = [null];
  for (const evidence of runs) {
    const pasts = open;
    open = waysOf(evidence).flatMap((way) => {
      const readings = pasts.flatMap((before) => readAs(way, evidence, before) ?? []);
      return [...groupBy(readings, ({ owedCents }) => owedCents > 0).values()].map(likeliest);
    });
  }
  const readings = [];
  for (let reading = likeliest(open); reading; reading = reading.before) readings.push(reading);
  return readings.reverse();
}

function likeliest(readings: readonly (Reading | null)[]): Reading | null {
  return readings.reduce((best, one) => (one && (!best || compare(one, best) < 0) ? one : best));
}

/** Of two that are as likely, the one that claims less, or claims it later. */
function compare(a: Reading, b: Reading): number {
  const claim = (reading: Reading | null): number => Math.max(0, reading?.owedCents ?? 0);
  return a.strain - b.strain || claim(a) - claim(b) || claim(a.before) - claim(b.before);
}

function readAs(way: Way, evidence: Evidence, before: Reading | null): Reading | null {
  const { wait, levelling } = way;
  const { run, gap, mixes, waits } = evidence;
  const unpaid = {
    minutes: gap.minutes + (before?.wait.minutes ?? 0) + (levelling?.minutes ?? 0) - wait.minutes,
    cents: gap.cents + (before?.wait.cents ?? 0) + (levelling?.cents ?? 0) - wait.cents,
  };
  const { owedCents = 0, owedMinutes = 0 } = before ?? {};
  if (!mayWait(wait, evidence, unpaid, { owedMinutes, hasWaited: hasWaited(before) })) return null;
  if (!mayCount(levelling, evidence, unpaid)) return null;

  const fit = fitOf(run, mixes, {
    unpaid,
    owedCents,
    owedMinutes,
    lacksCutWeek:
      !levelling &&
      unpaid.minutes + wait.minutes === waits.find((one) => one.habit === 'weekWaits')?.minutes,
    hoursNewlyWait: wait.minutes > 0 && !before?.weeksWait,
  });
  const counted = countedBy(way, evidence);
  const known = before?.counted ?? null;
  const changesLevel = known?.job === counted?.job && known?.isLevel !== counted?.isLevel;
  // Level pay shows in its odd 40 minutes, which stay when quarters of an hour go missing.
  const isOdd = evidence.months.some(({ inQuarters }) => inQuarters) && unpaid.minutes % 15 !== 0;
  const owed = owedAfter(owedCents, fit.lackCents);
  return {
    wait,
    levelling,
    before,
    paidDoubts: fit.paidDoubts,
    strain:
      (before?.strain ?? 0) +
      fit.strain +
      strainOfWait(wait, before, evidence.isLast && fit.lackCents > 0) +
      strainOfExtras(evidence.extras, [before?.wait, wait], fit.lackCents > 0) +
      (changesLevel ? STRAIN.changeOfLevel : 0) +
      (isOdd ? STRAIN.oddMinutes : 0),
    owedCents: owed,
    owedMinutes: owed > 0 ? Math.max(0, owedMinutes + (fit.lackCents && unpaid.minutes)) : 0,
    weeksWait:
      unpaid.minutes + minutesOf(fit.paidDoubts) === 0
        ? hasWaited(before)
        : (before?.weeksWait ?? false),
    counted: counted ?? known,
  };
}

function hasWaited(reading: Reading | null): boolean {
  return reading !== null && (reading.weeksWait || isWholeWeek(reading.wait));
}

/** Too much paid by one run is only ever set against the next. */
function owedAfter(owedCents: number, lackCents: number): number {
  return lackCents > 0 ? Math.max(0, owedCents + lackCents) : Math.max(0, owedCents) + lackCents;
}

function countedBy({ levelling }: Way, { months }: Evidence): Reading['counted'] {
  const job = levelling?.engagement.job ?? months.find(({ isOrdinary }) => isOrdinary)?.job;
  return job ? { job, isLevel: levelling !== null } : null;
}

/** A short salary that none has followed yet has the benefit of the doubt, for all that may be waiting. */
function strainOfWait({ habit, scope }: Wait, before: Reading | null, isInDoubt: boolean): number {
  const change = HABITS.indexOf(habit) - HABITS.indexOf(before?.wait.habit ?? habit);
  const isFree = change === 0 || (isInDoubt && change > 0);
  const isUneven = scope !== 'running' && !isInDoubt;
  return (isFree ? 0 : STRAIN.changeOfHabit) + (isUneven ? STRAIN.unevenWait : 0);
}
