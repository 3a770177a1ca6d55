import { daysBetween } from '../../time';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { Entry } from './entries';
import { hoursOf, NO_WAIT, outlasts, type Wait } from './habits';
import type { Evidence, Reading } from './reading';
import { ROUNDING_MINUTES, roundingCents } from './rounding';

/** For a run that no habit makes right: what its hours or earlier runs suggest is waiting. */
export function cautiousReading(evidence: Evidence): Reading {
  const { run, gap, doubts, waits, leftovers, knownHabit } = evidence;
  const [brought] = leftovers;
  const levelling = likelyLevelling(evidence);
  const parts = [gap, brought, levelling ?? NO_WAIT];
  const minutes = minutesOf(parts);
  const unstatedCents = minutes < 0 ? (-minutes * run.paid.grossCents) / run.paid.minutes : 0;
  const cents = centsOf(parts) + unstatedCents;
  const tolerance = roundingCents(run.paid.minutes);

  const possible = waits.filter((wait) => outlasts(wait, run));
  // A doubt that was paid narrows the gap, and by more than Jalon reckons if the day was a long one.
  const fitting = possible.filter(
    (wait) =>
      wait.cents <= cents + 2 * centsOf(doubts) + tolerance &&
      wait.minutes <= Math.max(0, minutes + 2 * minutesOf(doubts)) + ROUNDING_MINUTES,
  );
  const isShort = cents > tolerance;
  const cancelsDoubts = (wait: Wait): boolean =>
    Math.abs(wait.cents - cents - centsOf(doubts)) < centsOf(doubts) / 2;
  const likely =
    fitting.find((wait) => minutes > 0 && wait.minutes === minutes) ??
    possible
      .filter((wait) => wait.habit && wait.habit === knownHabit && (isShort || cancelsDoubts(wait)))
      .at(-1) ??
    fitting.find((wait) => wait.cents + tolerance >= cents);
  const wait = likely ?? fitting.filter(({ habit }) => habit === 'weekWaits').at(-1) ?? NO_WAIT;
  return { brought, wait, isGuess: !likely, levelling, paidDoubts: [] };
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
