import { sumOf } from '../../lists';
import { isWithin, monthRange, type Day, type Month } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { Declaration } from './declaration';
import { earnedIn, totalOf, unstatedDays, workedDays, type Ledger, type PayRun } from './ledger';

/**
 * France Travail asks for a calendar month. A salary gives the figures where all of its hours fall
 * in that month. Every other day is priced from its statement.
 */
export function declarationOf(
  { work, runs }: Ledger,
  period: Month,
  noted: readonly { date: Day; minutes: number }[],
  today: Day,
): Declaration {
  const month = monthRange(period);
  const worked = workedDays(work);
  const covers = (some: PayRun[], day: Day): boolean => some.some((run) => isWithin(run, day));
  const salaries = runs.flatMap((run) => run.salaries).filter((salary) => salary.period === period);
  const exact = runs.filter(
    (run) =>
      run.salaries.every((salary) => salary.period === period) &&
      worked.every((day) => isWithin(month, day) || !isWithin(run, day)),
  );

  const stated = earnedIn(work, month, (stretches) =>
    stretches.filter(({ date }) => !covers(exact, date)),
  );
  const { minutes, grossCents } = totalOf([stated, ...exact.flatMap((run) => run.salaries)]);
  const unpaid = work.filter(({ to }) => isWithin(month, to) && !covers(runs, to));
  const allowances = totalOf([...salaries, ...unpaid.map((one) => earnedIn([one], one))]);

  const closed = today > month.to || covers(exact, month.to);
  const final = closed && exact.length > 0 && stated.minutes === 0 && unpaid.length === 0;
  return {
    period,
    status: final ? 'final' : 'estimated',
    minutes,
    grossCents:
      grossCents + allowances.iccpCents + sumOf(salaries, (salary) => salary.premiumsCents),
    ifmCents: allowances.ifmCents,
    unstatedMinutes: minutesOf(unstatedDays(work, noted).filter(({ date }) => !covers(runs, date))),
  };
}
