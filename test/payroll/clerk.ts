import { payRoutes } from '@shared/pay/check/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { daysFromTo, isWithin, mondayOf, monthRange, shiftDay } from '@shared/time';
import { weekOf } from '../../dev/fixtures/week';
import { putAssignment } from '../../dev/fixtures/workers';
import type { TestServer } from '../../dev/testServer';

const DAYS_OFF = ['2026-12-25', '2027-01-01'];

export type Clerk = Awaited<ReturnType<typeof clerkOf>>;

/** Sends a new worker's hours and pay through the agency's API, and reads what the worker is told. */
export async function clerkOf(server: TestServer) {
  const worker = await server.signUpWorker();
  const { workerRef } = worker;
  const checks = async () =>
    (await worker.call(salaryRoutes.list)).items.map(({ check }) => check!).reverse();

  /** An assignment at 13 €, with statements of 7 h from Monday to Friday but for the weeks in `hours`. */
  async function work(from: string, to: string, { hours = {}, nightMinutes = 0, ...terms } = {}) {
    const assignment = await putAssignment(server, workerRef, {
      client: `Client ${from}`,
      startAt: `${from}T06:00:00Z`,
      endAt: to,
      ...terms,
    });
    for (const weekStart of new Set(daysFromTo(from, to).map(mondayOf))) {
      const days = weekOf(weekStart, hours[weekStart] ?? [7, 7, 7, 7, 7])
        .days.filter(({ date }) => isWithin({ from, to }, date) && !DAYS_OFF.includes(date))
        .map((day) => ({ ...day, nightMinutes }));
      await server.agency.call(agencyStatementRoutes.put, {
        params: { workerRef, ref: `${assignment.ref}-${weekStart}` },
        body: { assignmentRef: assignment.ref, weekStart, days },
      });
    }
    return assignment;
  }

  function pay(month: string, hours: number, grossCents: number, rest = {}) {
    const { from, to } = monthRange(month);
    return server.agency.call(agencySalaryRoutes.put, {
      params: { workerRef, ref: month },
      body: {
        periodFrom: from,
        periodTo: to,
        paidOn: shiftDay(to, 12),
        minutes: Math.round(hours * 60),
        grossCents,
        netCents: 0,
        ...rest,
      },
    });
  }

  async function declared(period: string) {
    const { status, minutes, grossCents } = await worker.call(payRoutes.declaration, {
      params: { period },
    });
    return [status, minutes / 60, grossCents];
  }

  return {
    ...{ worker, work, pay, declared, checks },
    missing: async () => (await checks()).map(({ shortfallCents }) => shortfallCents),
    notes: async () =>
      Object.fromEntries(
        (await checks()).flatMap(({ notes }) => notes.map(({ code, cents }) => [code, cents])),
      ),
  };
}
