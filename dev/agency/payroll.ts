import { postingsOf } from '@server/pay/statements/postings';
import { sumOf } from '@shared/lists';
import { engagementsOf, rulesWithin } from '@shared/pay/account/engagements';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import type { Allowance } from '@shared/pay/allowances/allowance';
import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import type { Salary, SalaryInput } from '@shared/pay/salaries/salary';
import {
  agencyDay,
  isWithin,
  monthRange,
  shiftDay,
  type Day,
  type DayRange,
  type Month,
} from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { lastDayOf } from '@shared/work/assignments/schedule';
import { centsOf, earningsOf, type Earnings } from '@shared/work/wages/calculation';
import { netOf } from '@shared/work/wages/net';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../client';
import type { Books } from './books';

interface Wages extends Earnings {
  assignment: Assignment;
}

export interface Pay {
  salary: SalaryInput & { period: Month };
  wages: Wages[];
  /** Everything that contributions are due on. */
  totalGrossCents: number;
  contributionsCents: number;
}

/** What an assignment earned within `range`. With none, what it and those it renews earned in all. */
export function wagesOf(
  { assignments, statements }: Books,
  assignment: Assignment,
  range?: DayRange,
): Wages {
  const related = assignments
    .filter(({ client }) => client === assignment.client)
    .map((one) => ({ ...one, department: null }));
  const weeks = statements.map((one) => ({ ...one, baseRateCents: null }));
  const isIt = ({ ref }: { ref: string }): boolean => ref === assignment.ref;
  const engagement = engagementsOf(postingsOf(related, weeks)).find(({ postings }) =>
    postings.some(isIt),
  )!;
  const { terms } = engagement.postings.find(isIt)!;
  const lines = engagement.lines.filter(
    ({ week, date }) => !range || (week.terms === terms && isWithin(range, date)),
  );
  return { ...earningsOf(lines, rulesWithin(engagement, terms.rules)), assignment };
}

export function payDayOf(period: Month): Day {
  return shiftDay(monthRange(period).to, 12);
}

/** A month's correct pay. An IFM that was offered as an allowance waits for the worker's choice. */
export function payFor(books: Books, period: Month): Pay {
  const month = monthRange(period);
  const wages = books.assignments
    .filter(({ id }) =>
      books.statements.some(
        ({ assignmentId, days }) =>
          assignmentId === id && days.some(({ date }) => isWithin(month, date)),
      ),
    )
    .map((assignment) => wagesOf(books, assignment, month))
    .filter(({ minutes }) => minutes > 0);

  const closing = { ifmCents: 0, iccpCents: 0, savingsCents: 0 };
  for (const assignment of books.assignments) {
    const lastDay = lastDayOf(assignment);
    const allowance = books.allowances.find(({ assignmentId }) => assignmentId === assignment.id);
    if (
      isWithin(month, lastDay) &&
      books.assignments.every(({ renews }) => renews !== assignment.ref)
    ) {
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
  const expensesCents = sumOf(wages, (one) => one.expensesCents);
  const overtimeCents = centsOf(
    wages.flatMap(({ lines }) => lines.filter((line) => line.overtimePercent > 0)),
  );
  const netSocialCents = netOf({ grossCents: totalGrossCents, overtimeCents, expensesCents: 0 });
  const advances = books.advances.filter(({ paidOn }) => paidOn && isWithin(month, paidOn));
  const advancesCents = sumOf(advances, (advance) => advance.amountCents);
  return {
    wages,
    totalGrossCents,
    contributionsCents: totalGrossCents - netSocialCents,
    salary: {
      period,
      periodFrom: month.from,
      periodTo: month.to,
      minutes: sumOf(wages, (one) => one.minutes),
      grossCents,
      premiumsCents,
      ...closing,
      advancesCents,
      expensesCents,
      netSocialCents,
      advanceIds: advances.map(({ id }) => id),
      netCents: Math.max(0, netSocialCents + expensesCents - advancesCents),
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
