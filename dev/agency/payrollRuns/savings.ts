import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { agencyDay } from '@shared/time';
import { everyItem } from '../../client';
import { readBooks } from '../books';
import { sendAllowance, wagesOf } from '../payroll';
import { format, newRef, workerRun, type RunRow } from './run';

const MOVEMENT = { label: 'Repos compensateur', minutes: 7 * 60, amountCents: 91_00 };

export const savingsRun = workerRun('Allowances and savings', async ({ agency, ctx }, worker) => {
  const books = await readBooks(agency, worker);
  const allowances = books.assignments
    .filter(({ id }) => !books.allowances.some(({ assignmentId }) => assignmentId === id))
    .map((assignment) => wagesOf(books, assignment))
    .filter(({ ifmCents }) => ifmCents > 0)
    .map((wages): RunRow => ({
      id: wages.assignment.id,
      label: `${wages.assignment.title}, ${format.money(wages.ifmCents)} of IFM so far`,
      actions: { 'Send the allowance': () => sendAllowance(agency, wages) },
    }));

  const reversible = (await everyItem(agency, agencySavingsRoutes.listForWorker, worker))
    .filter(({ origin, reversedAt }) => origin === 'agency' && !reversedAt)
    .slice(-1)
    .map((params): RunRow => ({
      id: params.id,
      label: `${params.label}, ${format.money(params.amountCents)} on ${format.shortDate(params.date)}`,
      actions: {
        Reverse: () =>
          agency.call(agencySavingsRoutes.reverse, {
            params,
            body: { reason: 'Erreur de saisie' },
          }),
      },
    }));

  const params = { ...worker, ref: newRef('CET') };
  const body = { ...MOVEMENT, date: agencyDay(ctx().now) };
  return [
    ...allowances,
    ...reversible,
    {
      id: 'new',
      label: `${MOVEMENT.label}, ${format.money(MOVEMENT.amountCents)}`,
      actions: { 'Add the movement': () => agency.call(agencySavingsRoutes.put, { params, body }) },
    },
  ];
});
