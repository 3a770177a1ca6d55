import { mondayOf, shiftDay, type DayRange } from '../../time';
import { NO_PAY, type PayFigures } from './figures';
import { earnedIn, totalOf, type PayRun, type Work } from './ledger';

/** Payroll software rounds hours and rates in its own way. A rate one cent too low still shows. */
const ROUNDING_CENTS_AN_HOUR = 0.6;

type Hours = Pick<PayFigures, 'minutes' | 'grossCents'>;

export interface HoursDue {
  expected: Hours;
  toleranceCents: number;
  broughtForwardCents: number;
  deferred: Hours;
}

/** What the previous run left unpaid on purpose, and what it paid in excess. */
interface Before {
  deferred: Hours;
  surplus: Hours;
}

/**
 * What a run owes for hours. Agencies differ on a week that the period's end cuts in two, so a gap
 * of exactly the size that one of their habits gives is no shortfall yet: the next run owes it.
 */
export function hoursDue(work: readonly Work[], run: PayRun, before: Before): HoursDue {
  const paid = totalOf(run.salaries);
  const own = earnedIn(work, run);
  const prepaid = { minutes: 0, grossCents: prepaidOvertime(work, run, before.surplus) };
  const due = less(totalOf([own, { ...NO_PAY, ...before.deferred }]), prepaid);

  const toleranceCents = roundingCents(due.minutes);
  const gap = due.grossCents - paid.grossCents;
  const explainsGap = ({ grossCents }: Hours): boolean =>
    paid.grossCents > 0 && gap > toleranceCents && Math.abs(gap - grossCents) <= toleranceCents;
  const takenBack = [less(before.surplus, prepaid)].find(explainsGap);
  const deferred =
    takenBack || gap <= toleranceCents
      ? NO_PAY
      : (deferrable(work, run).find(explainsGap) ?? NO_PAY);

  const expected = less(due, takenBack ?? deferred);
  const broughtForwardCents = expected.grossCents + deferred.grossCents - own.grossCents;
  return { expected, toleranceCents, broughtForwardCents, deferred };
}

export function roundingCents(minutes: number): number {
  return Math.ceil((minutes / 60) * ROUNDING_CENTS_AN_HOUR) + 2;
}

/** Of the cut week: the overtime's extra, the overtime, or all of it if the week is not over. */
function deferrable(work: readonly Work[], { to }: DayRange): Hours[] {
  const monday = mondayOf(shiftDay(to, 1));
  const head = { from: monday, to };
  const tail = { from: shiftDay(to, 1), to: shiftDay(monday, 6) };
  const running = work.filter((one) => one.to > to);
  return [
    { minutes: 0, grossCents: overtimeExtra(running, head) },
    earnedIn(running, head, (stretches) => stretches.filter((one) => one.overtimePercent > 0)),
    earnedIn(
      running.filter((one) => earnedIn([one], tail).minutes > 0),
      head,
    ),
  ];
}

/** The previous run may have paid the extra for overtime that falls after the cut. */
function prepaidOvertime(work: readonly Work[], { from }: DayRange, surplus: Hours): number {
  if (surplus.grossCents === 0 || surplus.minutes > 0) return 0;
  const tail = { from, to: shiftDay(mondayOf(shiftDay(from, -1)), 6) };
  return Math.min(surplus.grossCents, overtimeExtra(work, tail));
}

function overtimeExtra(work: readonly Work[], range: DayRange): number {
  const plain = earnedIn(work, range, (stretches) =>
    stretches.map((one) => ({ ...one, overtimePercent: 0 })),
  );
  return earnedIn(work, range).grossCents - plain.grossCents;
}

function less(hours: Hours, taken: Hours): Hours {
  return {
    minutes: hours.minutes - taken.minutes,
    grossCents: hours.grossCents - taken.grossCents,
  };
}
