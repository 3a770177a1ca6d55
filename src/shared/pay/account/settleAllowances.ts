import { groupBy, sumOf } from '../../lists';
import { isWithin } from '../../time';
import { allowancesOn, minutesOf } from '../../work/wages/calculation';
import type { AllowanceLine } from '../salaries/payLines';
import { NEVER, onLine, unpaidOf, type Entry } from './entries';
import { allowanceRoundingCents, roundTo } from './rounding';
import { arrearsOf, payAhead, payArrears, payDue, type Settlement } from './settlement';

/**
 * An allowance goes to what is due. What is left is, in this order of likelihood: the month's share
 * for engagements that still run, an allowance that was held, back pay, or a payment on account.
 */
export function settleAllowance(
  settlement: Settlement,
  earlier: readonly Settlement[],
  line: AllowanceLine,
  cents: number,
): void {
  const tolerance = toleranceOn(settlement, line);
  let left = payDue(settlement, line, cents, tolerance);
  if (left === 0) return;

  const payable = onLine(settlement.payable, line);
  const margin = marginOn(settlement, earlier, line);
  const accrued = accruedOn(settlement, line);
  const share = unpaidOf(accrued);
  const isMonthly = share > 0 && left >= share - tolerance && left <= share + margin + tolerance;
  const arrears = arrearsOf(earlier, line);
  const isBackPay = Math.abs(left - arrears) <= 2 * tolerance;

  if (isMonthly && !isBackPay) {
    if (left <= share + tolerance) roundTo(accrued, left);
    left = payEarly(settlement, accrued, left);
  } else {
    const surplus = left;
    if (!isBackPay) left = payHeld(settlement, payable, left, tolerance);
    const closes = left < surplus || onLine(settlement.due, line).length > 0;
    const unchecked =
      closes && !isBackPay && left <= margin + arrears + tolerance ? Math.min(left, margin) : 0;
    settlement.spare[line] += unchecked;
    left = payArrears(settlement, earlier, line, left - unchecked, tolerance);
  }
  const onAccount = payable.filter(({ heldBy }) => heldBy !== 'pending' && heldBy !== 'savings');
  left = payEarly(settlement, onAccount, left);
  settlement.spare[line] += payEarly(settlement, payable, left);
}

/** Earned by the run's end, not due yet, and not put to the worker's choice. */
export function accruedOn({ payable, run }: Settlement, line: AllowanceLine): Entry[] {
  return onLine(payable, line).filter(
    ({ date, heldBy }) => date <= run.to && (heldBy === null || heldBy === 'sequel'),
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

/** An IFM that might have been forfeit, and was paid, earns its ICCP: that is due with the rest. */
export function recallLeave(settlement: Settlement, later: readonly Settlement[]): void {
  const { due, payable, run } = settlement;
  const inDoubt = payable.filter(({ heldBy, dueOn }) => heldBy === 'sequel' && dueOn === NEVER);
  for (const [engagement, entries] of groupBy(inDoubt, (entry) => entry.engagement)) {
    const closes = onLine(due, 'iccpCents').some((entry) => entry.engagement === engagement);
    if (!closes || unpaidOf(onLine(entries, 'ifmCents')) > 0) continue;
    const leave = onLine(entries, 'iccpCents');
    for (const entry of leave) entry.dueOn = run.to;
    due.push(...leave);
    for (const one of [settlement, ...later])
      one.payable = one.payable.filter((entry) => !leave.includes(entry));
  }
}

/** The most that gross which matches no entry can have added to this run's allowance. */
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
  const unmatched = sumOf(
    [...earlier, settlement].filter((one) => one.run.to >= since),
    ({ spare }) => spare.grossCents + spare.premiumsCents,
  );
  return allowancesOn(Math.max(0, unmatched), entries[0].rules)[line];
}

/** What an engagement that is over still holds is paid whole: the one of that size, or the soonest due. */
function payHeld(
  settlement: Settlement,
  payable: readonly Entry[],
  cents: number,
  tolerance: number,
): number {
  const held = payable
    .filter(({ engagement }) => engagement.to <= settlement.run.to)
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  const wholes = [...groupBy(held, ({ engagement }) => engagement).values()];
  const meant = wholes.filter((whole) => Math.abs(unpaidOf(whole) - cents) <= tolerance);
  let left = cents;
  for (const whole of [...meant, ...wholes]) {
    if (Math.abs(unpaidOf(whole) - left) <= tolerance) roundTo(whole, left);
    if (left >= unpaidOf(whole)) left = payEarly(settlement, whole, left);
    // Part of a payout that was asked for is likelier than all of an allowance that was not.
    else if (whole.some(({ heldBy }) => heldBy === 'payout')) break;
  }
  return left;
}

function payEarly(settlement: Settlement, entries: readonly Entry[], cents: number): number {
  let left = cents;
  for (const entry of entries) {
    const part = left - payAhead(settlement, [entry], left);
    left -= part;
    if (entry.engagement.to <= settlement.run.to) continue;
    entry.aheadCents += part;
    settlement.ahead[entry.line] += part;
  }
  return left;
}
