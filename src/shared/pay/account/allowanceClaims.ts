import { sumOf } from '../../lists';
import { isWithin } from '../../time';
import { allowancesOn, minutesOf } from '../../work/wages/calculation';
import type { AllowanceLine } from '../salaries/payLines';
import { NEVER, onLine, type Entry } from './entries';
import { allowanceRoundingCents } from './rounding';
import type { Settlement } from './settlement';

/** Earned by the run's end, not due yet, and not put to the worker's choice. */
export function accruedOn({ payable, run }: Settlement, line: AllowanceLine): Entry[] {
  return onLine(payable, line).filter(
    ({ date, heldBy }) => date <= run.to && (heldBy === null || heldBy === 'sequel'),
  );
}

/** What the sums of a cut week earn, where the run paid them before they fell due. */
export function onSumsPaidAhead({ payable }: Settlement, line: AllowanceLine): number {
  return sumOf(
    onLine(payable, 'premiumsCents'),
    ({ cents, unpaidCents, rules }) => allowancesOn(cents - unpaidCents, rules)[line],
  );
}

/** A share paid earlier has had its rounding, but for the half cent that a last salary may set right. */
export function toleranceOn({ due, payable, run }: Settlement, line: AllowanceLine): number {
  const ended = payable.filter(({ engagement }) => isWithin(run, engagement.to));
  const shares = onLine([...due, ...ended], line);
  const open = shares.filter(({ unpaidCents }) => unpaidCents > 0);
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
  if (!since || !entries[0]) return 0;
  const spares = [...earlier, settlement]
    .filter((one) => one.run.to >= since)
    .map(({ spare }) => spare);
  const { rules } = entries[0];
  return spares.reduce((margin, spare) => {
    const earned = allowancesOn(spare.grossCents + spare.premiumsCents, rules)[line];
    return Math.max(0, margin + earned - spare[line]);
  }, 0);
}
