import { z } from 'zod';
import { monthField } from '../api/fields';
import { sumOf } from '../lists';
import { isWithin, monthOf, monthRange, shiftMonth, type Day, type Month } from '../time';
import { minutesOf } from './calculation';
import { earnedIn, totalOf, unstatedDays, workedDays, type Ledger, type PayRun } from './ledger';

/** France Travail takes a month's update until the 15th of the next. */
const LAST_DAY_TO_DECLARE = 15;

export const declarationSchema = z.object({
  period: monthField,
  /** `final` once the figures all come from salary summaries. */
  status: z.enum(['estimated', 'final']),
  minutes: z.int(),
  /** With premiums and ICCP. */
  grossCents: z.int(),
  /** Given apart: it is paid for a contract's end, and is not part of the pay to declare. */
  ifmCents: z.int(),
  /** In the diary, on days that neither a statement nor a salary covers. They are not counted. */
  unstatedMinutes: z.int(),
});
export type Declaration = z.infer<typeof declarationSchema>;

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

export function monthToDeclare(today: Day): Month {
  return shiftMonth(monthOf(today), Number(today.slice(8)) <= LAST_DAY_TO_DECLARE ? -1 : 0);
}

/** Bare figures for a French form, whatever the app's language: whole hours, and a decimal comma. */
export function figuresToCopy({
  minutes,
  grossCents,
}: Declaration): Record<'hours' | 'gross', string> {
  return {
    hours: String(Math.floor(minutes / 60)),
    gross: (grossCents / 100).toFixed(2).replace('.', ','),
  };
}
