import { mixesOf } from './doubt';
import { onLine, payOff, unpaidOf } from './entries';
import { isWholeWeek } from './habits';
import { isNear, roundingCents } from './rounding';
import { arrearsOf, payAhead, payArrears, payDue, type Settlement } from './settlement';

export const EXTRA_LINES = ['premiumsCents', 'expensesCents'] as const;
type ExtraLine = (typeof EXTRA_LINES)[number];

/** Premiums or expenses. What is left over has no terms, so it never pays for a later run. */
export function settleExtras(
  settlement: Settlement,
  earlier: readonly Settlement[],
  line: ExtraLine,
): void {
  const { paid, doubts, to, wait } = settlement.run;
  const tolerance = roundingCents(paid.minutes);
  const payable = onLine(settlement.payable, line);
  let left = payDue(settlement, line, paid[line], tolerance);
  if (left === 0) return;

  // A sum is taken for what it comes nearest to, and for back pay if nothing is nearer.
  const fromArrears = Math.abs(left - arrearsOf(earlier, line));
  const isPaid = (debts: readonly { unpaidCents: number }[]): boolean =>
    isNear(left, unpaidOf(debts), Math.min(tolerance, fromArrears));

  // Some payslips list the second pay of 1 May, or a top-up to the guarantee, among the premiums.
  const meant = mixesOf(doubts).find(isPaid);
  if (line === 'premiumsCents' && meant) {
    payOff(meant, Infinity);
    settlement.spare.grossCents += left;
    return;
  }
  const earned = payable.filter(({ date }) => date <= to);
  const ahead = [earned, payable].find(isPaid);
  if (!ahead) left = payArrears(settlement, earlier, line, left, tolerance);
  settlement.spare[line] += payAhead(settlement, ahead ?? (isWholeWeek(wait) ? [] : payable), left);
}

/**
 * The sums listed for a cut week wait whole or not at all. Once the next run is in, those of a run
 * that shows no such wait are due with it, so that they cannot hide a shortfall month after month.
 */
export function recallSums(settlement: Settlement, next: Settlement, line: ExtraLine): void {
  const { run, due, payable } = settlement;
  const sums = onLine(payable, line).filter(
    (entry) => entry.date <= run.to && next.due.includes(entry),
  );
  if (sums.length === 0 || isWholeWeek(run.wait)) return;
  if (isNear(run.paid[line], unpaidOf(onLine(due, line)), roundingCents(run.paid.minutes))) return;
  due.push(...sums);
  settlement.payable = payable.filter((entry) => !sums.includes(entry));
  next.due = next.due.filter((entry) => !sums.includes(entry));
}
