import { groupBy } from '../../lists';
import { isWithin } from '../../time';
import { allowancesOn, minutesOf } from '../../work/wages/calculation';
import type { AllowanceLine } from '../salaries/payLines';
import { NEVER, onLine, type Entry } from './entries';
import { allowanceRoundingCents } from './rounding';
import type { Settlement } from './settlement';

/** It depends on whether a job that the worker ended, or that led to a hire, was one assignment. */
export function mayBeForfeit({ heldBy, dueOn }: Entry): boolean {
  return heldBy === 'sequel' && dueOn === NEVER;
}

/** Earned by the run's end and sure to fall due, though not yet, and not put to the worker's choice. */
export function accruedOn({ payable, run }: Settlement, line: AllowanceLine): Entry[] {
  return onLine(payable, line).filter(
    ({ date, dueOn, heldBy }) => date <= run.to && dueOn !== NEVER && heldBy !== 'payout',
  );
}

/** What each engagement that is over still holds. */
export function heldWholes({ payable, run }: Settlement, line: AllowanceLine): Entry[][] {
  const held = onLine(payable, line).filter(
    (entry) => entry.engagement.to <= run.to && !mayBeForfeit(entry),
  );
  return [...groupBy(soonestFirst(held), ({ engagement }) => engagement).values()];
}

export function isPayout(whole: readonly Entry[]): boolean {
  return whole.some(({ heldBy }) => heldBy === 'payout');
}

export function soonestFirst(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => a.dueOn.localeCompare(b.dueOn));
}

/** A share that was paid whole has had its rounding, but for the half cent that a last salary may set right. */
export function toleranceOn({ due, payable, run }: Settlement, line: AllowanceLine): number {
  const ended = payable.filter(({ engagement }) => isWithin(run, engagement.to));
  const shares = onLine([...due, ...ended], line);
  const open = shares.filter(({ oddCents }) => oddCents === null);
  return (
    allowanceRoundingCents(Math.max(run.paid.minutes, minutesOf(open))) +
    Math.floor((shares.length - open.length) / 2)
  );
}

/** The most that gross which matches no entry can have added to this run's allowance, and to no earlier one's. */
export function marginOn(
  settlement: Settlement,
  earlier: readonly Settlement[],
  line: AllowanceLine,
): number {
  const { run, due, payable } = settlement;
  const open = payable.filter(
    ({ engagement, dueOn }) => engagement.to >= run.from || dueOn !== NEVER,
  );
  const entries = onLine([...due, ...open], line);
  const [since] = entries.map(({ engagement }) => engagement.from).sort();
  if (!since) return 0;
  // A run that paid its share has paid all that its own gross added.
  const settled = earlier.findLastIndex(({ paidShares }) => paidShares.has(line));
  const unsettled = [...earlier.slice(settled + 1), settlement].filter(
    (one) => one.run.to >= since,
  );
  const allRules = [...new Set(entries.map(({ rules }) => rules))];
  return unsettled.reduce((margin, { spare, partSumsCents }) => {
    const gross = spare.grossCents + spare.premiumsCents + partSumsCents;
    const earned = Math.max(...allRules.map((rules) => allowancesOn(gross, rules)[line]));
    return Math.max(0, margin + earned - spare[line]);
  }, 0);
}
