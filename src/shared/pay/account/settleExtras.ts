import type { ExtraLine } from '../salaries/payLines';
import { doubtOf, mixesOf } from './doubt';
import { onLine, payOff, unpaidOf } from './entries';
import { isWholeWeek } from './habits';
import { isNear, ROUNDING_MINUTES, roundingCents } from './rounding';
import { arrearsOf, payAhead, payArrears, payDue, type Settlement } from './settlement';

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
  const arrears = arrearsOf(earlier, line);
  const isPaid = (debts: readonly { unpaidCents: number }[]): boolean =>
    isNear(left, unpaidOf(debts), Math.min(tolerance, Math.abs(left - arrears)));

  // Some payslips list the second pay of 1 May, or a top-up to the guarantee, among the premiums.
  const meant = mixesOf(doubts).find(isPaid);
  if (line === 'premiumsCents' && meant && (arrears === 0 || left > arrears + tolerance)) {
    payOff(meant, Infinity);
    settlement.spare.grossCents += left;
    return;
  }
  const earned = payable.filter(({ date }) => date <= to);
  const ahead = isWholeWeek(wait) && arrears > 0 ? undefined : [earned, payable].find(isPaid);
  if (!ahead) left = payArrears(settlement, earlier, line, left, tolerance);
  settlement.spare[line] += payAhead(settlement, ahead ?? (isWholeWeek(wait) ? [] : payable), left);
  for (const entry of payable) {
    if (ahead?.includes(entry)) entry.dueOn = to;
    else if (line === 'premiumsCents') settlement.partSumsCents += entry.cents - entry.unpaidCents;
  }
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
  for (const sum of sums) sum.dueOn = run.to;
  due.push(...sums);
  settlement.payable = payable.filter((entry) => !sums.includes(entry));
  next.due = next.due.filter((entry) => !sums.includes(entry));
}

/** A line that lacks just what a public holiday's hours earn has taken them for a day off. That is only to check. */
export function doubtHolidayExtras(
  { run, due, missingMinutes }: Settlement,
  line: ExtraLine,
): void {
  // A missing day takes just as much with it.
  if (missingMinutes > ROUNDING_MINUTES) return;
  const owed = onLine(due, line);
  const onHolidays = owed.filter(({ restsOnHoliday }) => restsOnHoliday);
  const lack = unpaidOf(owed) - run.paid[line];
  const tolerance = roundingCents(run.paid.minutes);
  if (lack <= tolerance || !isNear(lack, unpaidOf(onHolidays), tolerance)) return;
  for (const entry of onHolidays) {
    const { engagement, date, cents } = entry;
    const rules =
      line === 'expensesCents' ? { ...entry.rules, ifmPercent: 0, iccpPercent: 0 } : entry.rules;
    run.doubts.push(...doubtOf(engagement, 'holiday_worked', date, { cents, rules }));
    entry.cents = entry.unpaidCents = 0;
  }
}
