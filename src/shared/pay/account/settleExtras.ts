import { mixesOf } from './doubt';
import { onLine, payOff, unpaidOf } from './entries';
import { roundingCents } from './rounding';
import { payAhead, payArrears, payDue, type Settlement } from './settlement';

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

  // Some payslips list the second pay of 1 May, or a top-up to the guarantee, among the premiums.
  const meant = mixesOf(doubts).find((mix) => Math.abs(left - unpaidOf(mix)) <= tolerance);
  if (line === 'premiumsCents' && meant) {
    payOff(meant, Infinity);
    settlement.spare.grossCents += left;
    return;
  }
  const earned = payable.filter(({ date }) => date <= to);
  const ahead = [earned, payable].find(
    (entries) => Math.abs(left - unpaidOf(entries)) <= tolerance,
  );
  if (!ahead) left = payArrears(settlement, earlier, line, left, tolerance);
  settlement.spare[line] += payAhead(
    settlement,
    ahead ?? (wait.habit === 'weekWaits' ? [] : payable),
    left,
  );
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
  if (sums.length === 0 || run.wait.habit === 'weekWaits') return;
  if (Math.abs(run.paid[line] - unpaidOf(onLine(due, line))) <= roundingCents(run.paid.minutes))
    return;
  due.push(...sums);
  settlement.payable = payable.filter((entry) => !sums.includes(entry));
  next.due = next.due.filter((entry) => !sums.includes(entry));
}
