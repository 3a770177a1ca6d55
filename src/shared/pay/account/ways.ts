import { minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import type { Entry, Hours } from './entries';
import type { ExtrasGap } from './extrasFit';
import { isWholeWeek, type Wait } from './habits';
import type { LevelMonth } from './levelling';
import { ROUNDING_MINUTES } from './rounding';
import type { RatedRun } from './unstatedHours';

/** What is known of a run before its habits are. */
export interface Evidence {
  run: RatedRun;
  /** The hours that its own days earned, less those paid. */
  gap: Hours;
  extras: ExtrasGap[];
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

export function waysOf({ waits, months }: Evidence): Way[] {
  const ways: Way[] = waits.map((wait) => ({ wait, levelling: null }));
  for (const levelling of months.flatMap((month) => month.ways))
    ways.push(...waits.filter((wait) => !isWholeWeek(wait)).map((wait) => ({ wait, levelling })));
  return ways;
}

/** The rarer waits are believed of a summary that lists their very hours, back pay and top-ups aside. */
export function mayWait(
  { scope, isClosed }: Wait,
  { run }: Evidence,
  unpaid: Hours,
  past: { owedMinutes: number; hasWaited: boolean },
): boolean {
  if (scope === 'running') return true;
  const mayAdd = run.isToppedUp ? Infinity : past.owedMinutes;
  const isListed = Math.max(unpaid.minutes, -unpaid.minutes - mayAdd) <= ROUNDING_MINUTES;
  // Of three signs that an assignment's last week waits, it takes two.
  return scope === 'one'
    ? isListed
    : [isListed, past.hasWaited, !isClosed].filter(Boolean).length > 1;
}

/** Hours that are right by the hour, or as a level month, are not counted another way. */
export function mayCount(
  levelling: Entry | null,
  { months, mixes }: Evidence,
  unpaid: Hours,
): boolean {
  if (months.length === 0 || unpaid.minutes === 0) return true;
  const byTheHour = unpaid.minutes - (levelling?.minutes ?? 0);
  if (months.some(({ ways }) => ways.some(({ minutes }) => byTheHour + minutes === 0)))
    return false;
  if (!levelling) return true;
  return (
    mixes.every((doubts) => Math.abs(byTheHour + minutesOf(doubts)) > ROUNDING_MINUTES) &&
    months.some(({ ways, isWhole }) => isWhole && ways[0] === levelling)
  );
}
