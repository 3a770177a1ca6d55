import { sumOf } from '../../lists';
import {
  daysBetween,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  type Day,
  type Month,
} from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import { netOf } from '../../work/wages/net';
import type { Account } from '../account/account';
import { onLine, unpaidOf, type Entry } from '../account/entries';
import type { PaidSalary } from '../account/records';
import type { PayRun } from '../account/runs';
import { isAllowance } from '../salaries/payLines';
import type { NextPay } from './nextPay';

/** The salaries that the agency has sent for the nearest pay day, until that day is over. */
export function sentPay({ settlements }: Account, today: Day): NextPay | null {
  const coming = settlements
    .flatMap(({ run }) => run.salaries)
    .filter(({ paidOn }) => paidOn >= today)
    .sort((a, b) => a.paidOn.localeCompare(b.paidOn));
  const [first] = coming;
  if (!first) return null;

  const together = coming.filter(({ paidOn }) => paidOn === first.paidOn);
  const total = (name: keyof PaidSalary & `${string}Cents`): number =>
    sumOf(together, (salary) => salary[name]);
  const allowancesCents = total('ifmCents') + total('iccpCents');
  const grossCents = total('grossCents') + total('premiumsCents') + allowancesCents;
  return {
    period: first.period,
    salaryId: first.id,
    expectedOn: first.paidOn,
    minutes: minutesOf(together),
    grossCents,
    premiumsCents: total('premiumsCents'),
    allowancesCents,
    expensesCents: total('expensesCents'),
    deductionsCents:
      grossCents + total('expensesCents') - total('advancesCents') - total('netCents'),
    advancesCents: total('advancesCents'),
    netCents: total('netCents'),
  };
}

/**
 * What the first salary not sent yet should pay, or null if nothing waits for it. What earlier ones
 * left short is not in it, since the agency has not agreed to that.
 */
export function estimateNextPay({ entries, settlements }: Account, today: Day): NextPay | null {
  const lastRun = settlements.at(-1)?.run;
  const from = lastRun ? shiftDay(lastRun.to, 1) : firstUnpaidDay(entries, today);
  const open = entries.filter(({ dueOn, unpaidCents }) => dueOn >= from && unpaidCents > 0);
  const period = payMonthOf(workedDays(open)[0] ?? (from > today ? from : today), lastRun, today);
  const { to } = monthRange(period);
  const due = open.filter(({ line, date, dueOn }) => (isAllowance(line) ? dueOn : date) <= to);
  if (due.length === 0) return null;

  const expensesCents = unpaidOf(onLine(due, 'expensesCents'));
  const grossCents = unpaidOf(due) - expensesCents;
  const overtimeCents = unpaidOf(
    due.filter(({ kind }) => kind === 'overtime' || kind === 'uplift'),
  );
  const netCents = netOf({ grossCents, overtimeCents, expensesCents });
  const payDay = lastRun && isMonthly(lastRun) ? payDayAfter(to, lastRun.latest) : null;
  return {
    period,
    salaryId: null,
    expectedOn: payDay && payDay >= today ? payDay : null,
    minutes: minutesOf(onLine(due, 'grossCents')),
    grossCents,
    premiumsCents: unpaidOf(onLine(due, 'premiumsCents')),
    allowancesCents: unpaidOf(due.filter(({ line }) => isAllowance(line))),
    expensesCents,
    deductionsCents: grossCents + expensesCents - netCents,
    advancesCents: 0,
    netCents,
  };
}

/** With no salary to go by, older months were probably paid without Jalon hearing of it. */
function firstUnpaidDay(entries: readonly Entry[], today: Day): Day {
  const lastWorked = monthOf(workedDays(entries).at(-1) ?? today);
  const lastMonth = shiftMonth(monthOf(today), -1);
  return monthRange(lastWorked < lastMonth ? lastWorked : lastMonth).from;
}

function workedDays(entries: readonly Entry[]): Day[] {
  return entries
    .filter(({ line }) => !isAllowance(line))
    .map(({ date }) => date)
    .sort();
}

/** Days that a month's salary left out, or whose month got no salary, go with the next one. */
function payMonthOf(day: Day, lastRun: PayRun | undefined, today: Day): Month {
  if (!lastRun) return monthOf(day);
  const afterLast = shiftMonth(lastRun.latest.period, isMonthly(lastRun) ? 1 : 0);
  return [monthOf(day), afterLast, shiftMonth(monthOf(today), -1)].sort().at(-1)!;
}

function payDayAfter(monthEnd: Day, { period, paidOn }: PaidSalary): Day {
  return shiftDay(monthEnd, daysBetween(monthRange(period).to, paidOn));
}

/** Pay by the week or by the assignment comes before the month is over, and sets no pay day. */
function isMonthly(run: PayRun): boolean {
  return (
    daysBetween(run.from, run.to) >= 21 ||
    run.salaries.some(({ paidOn, period }) => monthOf(paidOn) > period)
  );
}
