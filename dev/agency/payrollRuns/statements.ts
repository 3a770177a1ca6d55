import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import type { Statement } from '@shared/pay/statements/statement';
import { agencyDay, daysBetween, daysFromTo, mondayOf } from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { minutesOf } from '@shared/work/wages/calculation';
import type { Client } from '../../client';
import { readBooks } from '../books';
import { format, newRef, workerRun, type RunRow } from './run';

const HOURS_FROM_MONDAY = [8, 8, 8, 8, 7, 0, 0];

export const statementsRun = workerRun('Statements', async ({ agency }, worker) => {
  const { assignments, statements } = await readBooks(agency, worker);
  return assignments
    .filter(({ cancelledAt }) => !cancelledAt)
    .flatMap((assignment) => nextWeekRow(agency, assignment, statements) ?? []);
});

function weekLabel({ weekStart, days }: Pick<Statement, 'weekStart' | 'days'>): string {
  return `week of ${format.shortDate(weekStart)}, ${format.duration(minutesOf(days))}`;
}

function nextWeekRow(
  agency: Client,
  { id, workerRef, ref, title, startAt, endAt }: Assignment,
  statements: Statement[],
): RunRow | null {
  const stated = statements.flatMap((one) => (one.assignmentId === id ? one.weekStart : []));
  const unstated = daysFromTo(agencyDay(startAt), endAt)
    .map((date) => ({ date, minutes: 60 * HOURS_FROM_MONDAY[daysBetween(mondayOf(date), date)]! }))
    .filter(({ date, minutes }) => minutes > 0 && !stated.includes(mondayOf(date)));
  if (!unstated[0]) return null;

  const weekStart = mondayOf(unstated[0].date);
  const days = unstated.filter(({ date }) => mondayOf(date) === weekStart);
  const params = { workerRef, ref: newRef('R') };
  const body = { assignmentRef: ref, weekStart, days };
  return {
    id,
    label: `${title}, ${weekLabel(body)}`,
    actions: {
      'Send the statement': () => agency.call(agencyStatementRoutes.put, { params, body }),
    },
  };
}
