import type { RouteInput } from '@shared/api/route';
import { diaryRoutes } from '@shared/diary/routes';
import { agencySalaryRoutes } from '@shared/salaries/routes';
import { agencyStatementRoutes } from '@shared/statements/routes';
import type { Client } from '../../dev/client';
import { weekOf } from './payroll';
import type { TestServer } from './server';
import { putAssignment } from './workers';

type Overrides<Body> = Partial<Body> & { ref?: string };
type StatementBody = RouteInput<typeof agencyStatementRoutes.put>['body'];
type SalaryBody = RouteInput<typeof agencySalaryRoutes.put>['body'];

/** The right pay for 39 h in one week of January 2027. */
export const SALARY = {
  periodFrom: '2027-01-01',
  periodTo: '2027-01-31',
  minutes: 39 * 60,
  grossCents: 52_000,
  ifmCents: 5200,
  iccpCents: 5720,
  netCents: 49_078,
  paidOn: '2027-02-12',
};

/** A worker on assignment `A`, and the agency's ways to send them hours and pay. */
export async function workerOnAssignment(
  server: TestServer,
  terms: Parameters<typeof putAssignment>[2] = {},
) {
  const worker = await server.signUpWorker();
  const { workerRef } = worker;
  return {
    worker,
    assignment: await putAssignment(server, workerRef, { ref: 'A', ...terms }),

    /** 39 h in the week of 4 January 2027, unless told otherwise. */
    putStatement(
      hours = [8, 8, 8, 8, 7],
      { weekStart = '2027-01-04', ref = weekStart, ...overrides }: Overrides<StatementBody> = {},
    ) {
      return server.agency.call(agencyStatementRoutes.put, {
        params: { workerRef, ref },
        body: { assignmentRef: 'A', weekStart, days: weekOf(weekStart, hours).days, ...overrides },
      });
    },

    putSalary({ ref = 'S', ...overrides }: Overrides<SalaryBody> = {}) {
      return server.agency.call(agencySalaryRoutes.put, {
        params: { workerRef, ref },
        body: { ...SALARY, ...overrides },
      });
    },
  };
}

export function noteShift(
  user: Client,
  date: string,
  start = '08:00',
  end = '18:00',
  breakMinutes = 30,
) {
  return user.call(diaryRoutes.put, { params: { date }, body: { start, end, breakMinutes } });
}
