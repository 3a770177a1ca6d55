import {
  daysBetween,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  type Day,
  type Month,
} from '../../time';
import { checkRuns } from './check';
import { centsOf, NO_PAY } from './figures';
import { workedDays, type Ledger, type PayRun } from './ledger';
import { afterAdvance, type NextPay } from './nextPay';

/** What the check would expect of the coming salary. Null when nothing is waiting to be paid. */
export function estimateNextPay(
  { work, runs }: Ledger,
  advancesCents: number,
  today: Day,
): NextPay | null {
  const lastRun = runs.at(-1);
  const lastMonthStart = monthRange(shiftMonth(monthOf(today), -1)).from;
  const from =
    lastRun && lastRun.to >= shiftDay(lastMonthStart, -7)
      ? shiftDay(lastRun.to, 1)
      : lastMonthStart;
  const unpaid = work.filter((one) => one.to >= from);
  const period = payMonthOf(
    workedDays(unpaid).find((day) => day >= from) ?? (from > today ? from : today),
    lastRun,
  );
  const { to } = monthRange(period);

  const coming = checkRuns({ work, runs: [...runs, { from, to, salaries: [] }] }).at(-1);
  const expected = coming?.check.expected ?? NO_PAY;
  const grossCents = centsOf(expected);
  if (grossCents === 0) return null;

  const last = lastRun?.salaries[0];
  return {
    period,
    expectedOn:
      last && isMonthly(lastRun)
        ? shiftDay(to, daysBetween(monthRange(last.period).to, last.paidOn))
        : null,
    minutes: expected.minutes,
    grossCents,
    allowancesCents: grossCents - expected.grossCents,
    advancesCents,
    afterAdvancesCents: afterAdvance(grossCents, advancesCents),
  };
}

/** Days that a month's salary left out, because its period stopped on a Sunday, go with the next. */
function payMonthOf(day: Day, lastRun: PayRun | undefined): Month {
  const month = monthOf(day);
  return lastRun?.salaries[0]?.period === month && isMonthly(lastRun)
    ? shiftMonth(month, 1)
    : month;
}

/** Pay by the week or by the assignment comes before the month is over, and sets no pay day. */
function isMonthly(run: PayRun): boolean {
  return (
    daysBetween(run.from, run.to) >= 21 ||
    run.salaries.some(({ paidOn, period }) => monthOf(paidOn) > period)
  );
}
