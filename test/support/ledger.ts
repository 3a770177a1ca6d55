import { payRunsOf, workOf, type LedgerSalary, type Work } from '@shared/pay/check/ledger';
import { monthRange, shiftDay } from '@shared/time';
import { weekOf } from '../../dev/fixtures/week';
import type { Posting } from './payroll';

export type Assignment = Posting & Partial<Parameters<typeof workOf>[0] & Pick<Work, 'allowances'>>;
export type Summary = Partial<LedgerSalary> & { period: string };

export function ledgerOf(assignments: Assignment[], summaries: Summary[]) {
  const work = assignments.flatMap(
    (one) =>
      workOf(
        { contractType: 'INTERIM', payRules: {}, cancelledAt: null, ...one },
        one.weeks,
        one.allowances ?? [],
      ) ?? [],
  );
  const salaries = summaries.map((summary, index) => {
    const { from, to } = monthRange(summary.period);
    const zeros = {
      minutes: 0,
      grossCents: 0,
      premiumsCents: 0,
      ifmCents: 0,
      iccpCents: 0,
      savingsCents: 0,
    };
    return {
      id: String(index),
      periodFrom: from,
      periodTo: to,
      paidOn: shiftDay(to, 12),
      ...zeros,
      ...summary,
    };
  });
  return { work, runs: payRunsOf(salaries) };
}

export const pay = (
  month: string,
  hours: number,
  grossCents: number,
  rest: Partial<Summary> = {},
) => ({
  period: `2027-${month}`,
  minutes: hours * 60,
  grossCents,
  ...rest,
});

export const HOURS_39 = [8, 8, 8, 8, 7];
export const ALLOWANCES = { ifmCents: 5200, iccpCents: 5720 };
export const ENDED = { endAt: '2027-01-08', weeks: [weekOf('2027-01-04', HOURS_39)] };
export const RUNNING = {
  endAt: '2027-12-31',
  weeks: ['2027-01-11', '2027-02-08', '2027-03-08'].map((monday) => weekOf(monday, HOURS_39)),
};
export const TWO_MONTHS = { endAt: '2027-02-12', weeks: RUNNING.weeks.slice(0, 2) };
// March ends on this week's Wednesday.
export const STRADDLING = { endAt: '2027-12-31', weeks: [weekOf('2027-03-29', HOURS_39)] };
