import { minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import type { Engagement } from './engagements';
import type { Entry, Hours } from './entries';
import { fitOf, STRAIN } from './fit';
import { HABITS, isWholeWeek, type Wait } from './habits';
import type { LevelMonth } from './levelling';
import { ROUNDING_MINUTES } from './rounding';
import type { RatedRun } from './unstatedHours';

/** What is known of a run before its habits are. */
export interface Evidence {
  run: RatedRun;
  /** The hours that its own days earned, less those paid. */
  gap: Hours;
  /** The sets of doubts that it may have paid. */
  mixes: Doubt[][];
  waits: Wait[];
  months: LevelMonth[];
  isLast: boolean;
}

/** The habits that one run may have followed. */
export interface Way {
  wait: Wait;
  levelling: Entry | null;
}

/** A summary does not say which habits payroll followed. This is one way to read it and all before it. */
export interface Reading extends Way {
  before: Reading | null;
  paidDoubts: Doubt[];
  strain: number;
  /** What is left unpaid, or negative if this run paid too much. */
  owedCents: number;
  /** A salary has been seen to pay a whole week that waited for it. */
  weeksWait: boolean;
  /** How the last month that could tell was counted. */
  counted: { engagement: Engagement; isLevel: boolean } | null;
}

/**
 * The likeliest reading of each run, in the light of all the others. For each way to read a run, only
 * the likeliest past that leads to it is kept (Viterbi's algorithm).
 */
export function likeliestReadings(runs: readonly Evidence[]): Reading[] {
  let open: (Reading | null)[] = [null];
  for (const evidence of runs) {
    const pasts = open;
    open = waysOf(evidence)
      .map((way) => likeliest(pasts.map((before) => readAs(way, evidence, before))))
      .filter((reading) => reading !== null);
  }
  const readings = [];
  for (let reading = likeliest(open); reading; reading = reading.before) readings.push(reading);
  return readings.reverse();
}

function waysOf({ waits, months }: Evidence): Way[] {
  const ways: Way[] = waits.map((wait) => ({ wait, levelling: null }));
  for (const levelling of months.flatMap((month) => month.ways))
    ways.push(...waits.filter((wait) => !isWholeWeek(wait)).map((wait) => ({ wait, levelling })));
  return ways;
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
  if (!isPossible(way, evidence, before, unpaid)) return null;

  const owedCents = before?.owedCents ?? 0;
  const fit = fitOf(run, mixes, {
    unpaid,
    owedCents,
    lacksCutWeek:
      unpaid.minutes + wait.minutes === waits.find((one) => one.habit === 'weekWaits')?.minutes,
    hoursNewlyWait: wait.minutes > 0 && !before?.weeksWait,
  });
  const counted = countedBy(way, evidence);
  const known = before?.counted ?? null;
  const changesLevel =
    known?.engagement === counted?.engagement && known?.isLevel !== counted?.isLevel;
  // Level pay shows in its odd 40 minutes, which stay when quarters of an hour go missing.
  const isOdd = evidence.months.some(({ inQuarters }) => inQuarters) && unpaid.minutes % 15 !== 0;
  return {
    wait,
    levelling,
    before,
    paidDoubts: fit.paidDoubts,
    strain:
      (before?.strain ?? 0) +
      fit.strain +
      strainOfWait(wait, before, evidence.isLast && fit.lackCents > 0) +
      (changesLevel ? STRAIN.changeOfLevel : 0) +
      (isOdd ? STRAIN.oddMinutes : 0),
    owedCents: owedAfter(owedCents, fit.lackCents),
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

/** The rarer habits are only believed of a summary that lists their very hours. */
function isPossible(
  { wait, levelling }: Way,
  { run, months }: Evidence,
  before: Reading | null,
  unpaid: Hours,
): boolean {
  // A salary that pays an assignment's leave has closed it, so its last week is not likely to wait.
  if (wait.scope === 'ended' && run.paid.iccpCents > 0 && !hasWaited(before)) return false;
  if (wait.scope !== 'running' && Math.abs(unpaid.minutes) > ROUNDING_MINUTES) return false;
  if (months.length === 0 || unpaid.minutes === 0) return true;

  // Hours that are right one way are not counted another.
  const byTheHour = unpaid.minutes - (levelling?.minutes ?? 0);
  if (months.some(({ ways }) => ways.some(({ minutes }) => byTheHour + minutes === 0)))
    return false;
  if (!levelling) return true;
  return (
    Math.abs(byTheHour) > ROUNDING_MINUTES &&
    months.some(({ ways, isWhole }) => isWhole && ways[0] === levelling)
  );
}

function countedBy({ levelling }: Way, { months }: Evidence): Reading['counted'] {
  const { engagement } = levelling ?? months.find(({ isOrdinary }) => isOrdinary) ?? {};
  return engagement ? { engagement, isLevel: levelling !== null } : null;
}

/** A short salary that none has followed yet has the benefit of the doubt, for all that may be waiting. */
function strainOfWait({ habit, scope }: Wait, before: Reading | null, isInDoubt: boolean): number {
  const change = HABITS.indexOf(habit) - HABITS.indexOf(before?.wait.habit ?? habit);
  const isFree = change === 0 || (isInDoubt && change > 0);
  return (isFree ? 0 : STRAIN.changeOfHabit) + (scope === 'running' ? 0 : STRAIN.unevenWait);
}
