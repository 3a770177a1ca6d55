import { agencyDay } from '@shared/hiring/documents/rules';
import { agencyDisputeRoutes, agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import type { Statement, WorkedDay } from '@shared/pay/statements/statement';
import { daysBetween, daysFromTo, mondayOf } from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { minutesOf } from '@shared/work/wages/calculation';
import type { Client } from '../../client';
import { readBooks } from '../books';
import { format, newRef, workerDesk, type DeskRow } from './desk';

const HOURS_FROM_MONDAY = [8, 8, 8, 8, 7, 0, 0];

export const statementsDesk = workerDesk('Statements', async ({ agency }, worker) => {
  const { assignments, statements } = await readBooks(agency, worker);
  return [
    ...statements.filter(({ status }) => status !== 'signed').map((one) => sentRow(agency, one)),
    ...assignments
      .filter(({ cancelledAt }) => !cancelledAt)
      .flatMap((assignment) => nextWeekRow(agency, assignment, statements) ?? []),
  ];
});

function weekLabel({ weekStart, days }: Pick<Statement, 'weekStart' | 'days'>): string {
  return `week of ${format.shortDate(weekStart)}, ${format.duration(minutesOf(days))}`;
}

function sentRow(agency: Client, params: Statement): DeskRow {
  const { id, status, dispute } = params;
  const reason = 'Le pointage du client confirme les heures du relevé.';
  const body = { ...params, days: corrected(params) };
  return {
    id,
    label: `${weekLabel(params)} · ${status === 'disputed' ? `disputed: “${dispute!.comment}”` : 'to sign'}`,
    actions: {
      Correct: () => agency.call(agencyStatementRoutes.put, { params, body }),
      ...(status === 'disputed' && {
        'Turn down': () =>
          agency.call(agencyDisputeRoutes.decide, { params, body: { status: 'refused', reason } }),
      }),
    },
  };
}

/** With what the worker claims or, if they claim nothing, half an hour more on the first day. */
function corrected({ days, dispute }: Statement): WorkedDay[] {
  const changes =
    dispute?.status === 'open'
      ? dispute.days
      : days.slice(0, 1).map(({ date, minutes }) => ({ date, minutes: minutes + 30 }));
  return [...new Map([...days, ...changes].map((day) => [day.date, day])).values()];
}

function nextWeekRow(
  agency: Client,
  { id, workerRef, ref, title, startAt, endAt }: Assignment,
  statements: Statement[],
): DeskRow | null {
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
