import { postingsOf } from '@server/pay/statements/postings';
import { accountOf } from '@shared/pay/account/account';
import type { PaidSalary } from '@shared/pay/account/records';
import { checksOf } from '@shared/pay/check/check';
import { monthRange, shiftDay } from '@shared/time';
import { BUNDLED_MINIMUM_WAGES } from '@shared/work/wages/minimumWage';
import { weekOf } from '../../dev/fixtures/week';

export type Assignment = {
  endAt: string;
  weeks: { weekStart: string }[];
  allowances?: object[];
} & Record<string, unknown>;
export type Summary = Partial<PaidSalary> & { period: string };

/** The account that the server would work out from these records, by default on the last pay day. */
export function ledgerOf(assignments: Assignment[], summaries: Summary[], today?: string) {
  return ledgerFor(assignments)(summaries, today);
}

/** The same, for any summaries of one career. */
export function ledgerFor(assignments: Assignment[]) {
  const rows = assignments.map((one, index) => ({
    ...{ id: `A${index}`, ref: `A${index}`, title: 'Cariste', client: `Client ${index}` },
    ...{ contractType: 'INTERIM', hourlyRateCents: 1300, department: '69', payRules: {} },
    ...{ renews: null, cancellation: null, rates: [], premiums: [], allowances: [] },
    startAt: `${one.weeks[0]?.weekStart}T06:00:00.000Z`,
    ...one,
  }));
  const weeks = rows.flatMap(({ id, hourlyRateCents, weeks }) =>
    weeks.map((week) => ({
      assignmentId: id,
      hourlyRateCents,
      baseRateCents: 'hourlyRateCents' in week ? null : hourlyRateCents,
      extras: [],
      ...week,
    })),
  );
  const offered = rows.flatMap(({ id, allowances }) =>
    allowances.map((one) => ({ ...one, assignmentId: id })),
  );
  const postings = postingsOf(rows, weeks, offered);
  return (summaries: Summary[], today?: string) => {
    const salaries = summaries.map(salaryOf);
    return accountOf({
      postings,
      salaries,
      minimumWages: BUNDLED_MINIMUM_WAGES,
      since: null,
      today: today ?? salaries.at(-1)?.paidOn ?? '2027-01-01',
    });
  };
}

function salaryOf(summary: Summary, index: number) {
  const { from, to } = monthRange(summary.period);
  return Object.assign(
    { id: String(index), periodFrom: from, periodTo: to, paidOn: shiftDay(to, 12) },
    { minutes: 0, grossCents: 0, premiumsCents: 0, expensesCents: 0, netCents: 0 },
    { ifmCents: 0, iccpCents: 0, savingsCents: 0, advancesCents: 0 },
    summary,
  );
}

export const checks = (assignments: Assignment[], ...summaries: Summary[]) => [
  ...checksOf(ledgerOf(assignments, summaries)).values(),
];
export const shortfalls = (assignments: Assignment[], ...summaries: Summary[]) =>
  checks(assignments, ...summaries).map((check) => check.shortfallCents);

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

export const HOURS_35 = [7, 7, 7, 7, 7];
export const HOURS_39 = [8, 8, 8, 8, 7];
export const weeksFrom = (monday: string, count: number, hours = HOURS_35) =>
  Array.from({ length: count }, (_, rank) => weekOf(shiftDay(monday, 7 * rank), hours));
/** An assignment of one 35 h week. */
export const weekLong = (monday: string, rest = {}) => ({
  endAt: shiftDay(monday, 4),
  weeks: weeksFrom(monday, 1),
  ...rest,
});
export const ALLOWANCES = { ifmCents: 5200, iccpCents: 5720 };
export const ENDED = { endAt: '2027-01-08', weeks: [weekOf('2027-01-04', HOURS_39)] };
export const RUNNING = {
  endAt: '2027-12-31',
  weeks: ['2027-01-11', '2027-02-08', '2027-03-08'].map((monday) => weekOf(monday, HOURS_39)),
};
export const TWO_MONTHS = { endAt: '2027-02-12', weeks: RUNNING.weeks.slice(0, 2) };
// June ends on this week's Wednesday.
export const STRADDLING = { endAt: '2027-12-31', weeks: [weekOf('2027-06-28', HOURS_39)] };
