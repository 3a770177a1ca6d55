import { agencyDay } from '@shared/hiring/documents/rules';
import { sumOf } from '@shared/lists';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import type { Allowance } from '@shared/pay/allowances/allowance';
import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import type { Salary, SalaryInput } from '@shared/pay/salaries/salary';
import { isWithin, monthRange, shiftDay, type Day, type DayRange, type Month } from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { priceStretches, stretchesOf, type Earnings } from '@shared/work/wages/calculation';
import { payRulesOf } from '@shared/work/wages/rules';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../client';
import type { Books } from './books';
import { siteOf } from './sites';

const CONTRIBUTIONS_RATE = 0.22;

interface Wages extends Earnings {
  assignment: Assignment;
  premiumsCents: number;
}

export interface Pay {
  salary: SalaryInput & { period: Month };
  wages: Wages[];
  /** Everything that contributions are due on. */
  totalGrossCents: number;
  contributionsCents: number;
}

/** What an assignment earned, in all or within `range`. Premiums count towards IFM and ICCP. */
export function wagesOf({ statements }: Books, assignment: Assignment, range?: DayRange): Wages {
  const rules = payRulesOf(assignment);
  const weeks = statements.filter(({ assignmentId }) => assignmentId === assignment.id);
  const stretches = stretchesOf(weeks, rules).filter(({ date }) => !range || isWithin(range, date));
  const earnings = priceStretches(stretches, rules);
  const days = new Set(stretches.map(({ date }) => date)).size;
  const premiumsCents = days * siteOf(assignment).dailyPremiumCents;
  const base = earnings.grossCents + premiumsCents;
  const ifmCents = Math.round((base * rules.ifmPercent) / 100);
  const iccpCents = Math.round(((base + ifmCents) * rules.iccpPercent) / 100);
  return { ...earnings, assignment, premiumsCents, ifmCents, iccpCents };
}

export function payDayOf(period: Month): Day {
  return shiftDay(monthRange(period).to, 12);
}

/** A month's correct pay. An IFM that was offered as an allowance waits for the worker's choice. */
export function payFor(books: Books, period: Month): Pay {
  const month = monthRange(period);
  const wages = books.assignments
    .map((assignment) => wagesOf(books, assignment, month))
    .filter(({ minutes }) => minutes > 0);

  const closing = { ifmCents: 0, iccpCents: 0, savingsCents: 0 };
  for (const assignment of books.assignments) {
    const lastDay = lastDayOf(assignment);
    const allowance = books.allowances.find(({ assignmentId }) => assignmentId === assignment.id);
    if (isWithin(month, lastDay)) {
      const { ifmCents, iccpCents } = wagesOf(books, assignment);
      closing.iccpCents += iccpCents;
      if (!allowance) closing.ifmCents += ifmCents;
    }
    const dueOn = allowance?.decidedAt && [lastDay, agencyDay(allowance.decidedAt)].sort()[1];
    if (allowance && dueOn && isWithin(month, dueOn)) {
      closing.ifmCents += allowance.amountCents;
      if (allowance.choice === 'savings') closing.savingsCents += allowance.amountCents;
    }
  }

  const grossCents = sumOf(wages, (one) => one.grossCents);
  const premiumsCents = sumOf(wages, (one) => one.premiumsCents);
  const totalGrossCents =
    grossCents + premiumsCents + closing.ifmCents + closing.iccpCents - closing.savingsCents;
  const contributionsCents = Math.round(totalGrossCents * CONTRIBUTIONS_RATE);
  const advances = books.advances.filter(({ paidOn }) => paidOn && isWithin(month, paidOn));
  const advancesCents = sumOf(advances, (advance) => advance.amountCents);
  return {
    wages,
    totalGrossCents,
    contributionsCents,
    salary: {
      period,
      periodFrom: month.from,
      periodTo: month.to,
      minutes: sumOf(wages, (one) => one.minutes),
      grossCents,
      premiumsCents,
      ...closing,
      advancesCents,
      expensesCents: 0,
      netSocialCents: null,
      advanceIds: advances.map(({ id }) => id),
      netCents: Math.max(0, totalGrossCents - contributionsCents - advancesCents),
      paidOn: payDayOf(period),
    },
  };
}

export function sendSalary(
  agency: Client,
  { workerRef }: Worker,
  { salary }: Pay,
): Promise<Salary> {
  const params = { workerRef, ref: `S-${salary.period}` };
  return agency.call(agencySalaryRoutes.put, { params, body: salary });
}

export function sendAllowance(agency: Client, { assignment, ifmCents }: Wages): Promise<Allowance> {
  return agency.call(agencyAllowanceRoutes.put, {
    params: { ...assignment, ref: `IFM-${assignment.ref}` },
    body: { assignmentRef: assignment.ref, amountCents: ifmCents },
  });
}

function lastDayOf({ endAt, cancelledAt }: Assignment): Day {
  return cancelledAt && agencyDay(cancelledAt) < endAt ? agencyDay(cancelledAt) : endAt;
}
