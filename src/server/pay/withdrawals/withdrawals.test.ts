import { beforeEach, expect, test } from 'vitest';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { savingsRoutes } from '@shared/pay/savings/routes';
import { agencyWithdrawalRoutes } from '@shared/pay/withdrawals/agencyRoutes';
import { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { eventsAbout, inboxTitles, newRef } from '../../../../dev/fixtures/workers';
import { exportOf } from '../../../../test/support/exported';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-11T09:00:00Z'));

const decide = (params, status, more = {}) =>
  server.agency.call(agencyWithdrawalRoutes.decide, { params, body: { status, ...more } });
const reverse = (params) =>
  server.agency.call(agencySavingsRoutes.reverse, { params, body: { reason: 'Erreur' } });

/** With 300 €, for 25 hours. */
async function newSaver() {
  const worker = await server.signUpWorker();
  const move = (date, amountCents) =>
    server.agency.call(agencySavingsRoutes.put, {
      params: { workerRef: worker.workerRef, ref: newRef('M') },
      body: { date, amountCents, minutes: amountCents / 20, label: 'Mouvement' },
    });
  return {
    worker,
    move,
    deposit: await move('2027-01-04', 300_00),
    ask: (amountCents) => worker.call(withdrawalRoutes.request, { body: { amountCents } }),
    available: async () => (await worker.call(withdrawalRoutes.list)).availableCents,
    savings: () => worker.call(savingsRoutes.list),
  };
}

test('requests together never exceed the balance, even when sent at once', async () => {
  const { ask, available } = await newSaver();
  const outcomes = await Promise.allSettled([1, 2, 3, 4, 5].map(() => ask(120_00)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  expect(await available()).toBe(60_00);
  await expect(ask(60_01)).rejects.toMatchObject({
    code: 'withdrawal_over_balance',
    field: 'amountCents',
  });
  await expect(ask(0)).rejects.toMatchObject({ code: 'withdrawal_not_positive' });
});

test('a refusal or a cancellation frees the money, and an approval holds it', async () => {
  const { worker, ask, available } = await newSaver();
  const [refused, cancelled, approved] = [await ask(100_00), await ask(100_00), await ask(100_00)];
  await expect(decide(refused, 'refused')).rejects.toMatchObject({ field: 'reason' });
  await decide(refused, 'refused', { reason: 'RIB manquant' });
  await worker.call(withdrawalRoutes.cancel, { params: cancelled });
  await decide(approved, 'approved');

  expect(await available()).toBe(200_00);
  await expect(decide(cancelled, 'paid')).rejects.toMatchObject({ status: 409 });
  await expect(worker.call(withdrawalRoutes.cancel, { params: approved })).rejects.toMatchObject({
    status: 409,
  });
  expect((await eventsAbout(server, worker.workerRef)).slice(-2)).toEqual([
    'savings-withdrawal.requested',
    'savings-withdrawal.cancelled',
  ]);
});

test('paying writes one movement, and the last euro takes the last minute', async () => {
  const { worker, ask, available, savings } = await newSaver();
  const first = await ask(100_01);
  await Promise.all([decide(first, 'paid'), decide(first, 'paid')]);
  expect(await savings()).toMatchObject({
    items: [{ origin: 'withdrawal', sourceId: first.id, date: '2027-01-11', minutes: -500 }, {}],
    balance: { amountCents: 199_99 },
  });
  expect((await inboxTitles(worker)).slice(1)).toEqual(['Withdrawal paid']);

  await decide(await ask(await available()), 'paid');
  expect((await savings()).balance).toEqual({ amountCents: 0, minutes: 0 });
});

test('money that is yet to come in, or is due to leave, cannot be asked for', async () => {
  const { ask, move, available } = await newSaver();
  await decide(await ask(200_00), 'paid', { paidOn: '2027-01-15' });
  await move('2027-02-01', 500_00);
  expect(await available()).toBe(100_00);
});

test('it is not paid out of savings that have gone, and a payment that failed can be reversed', async () => {
  const { ask, deposit, savings } = await newSaver();
  await decide(await ask(50_00), 'paid');
  await reverse((await savings()).items[0]);
  expect((await savings()).balance).toEqual({ amountCents: 300_00, minutes: 1500 });

  const request = await ask(100_00);
  await reverse(deposit);
  await expect(decide(request, 'paid')).rejects.toMatchObject({ code: 'savings_too_low' });
});

test('once its payment is reversed, it is owed again, and can be paid again', async () => {
  const { worker, ask, savings } = await newSaver();
  const request = await decide(await ask(50_00), 'paid');
  const [payment] = (await savings()).items;
  await reverse(payment);
  expect(await worker.call(withdrawalRoutes.list)).toMatchObject({
    items: [{ status: 'approved', paidOn: null }],
    availableCents: 250_00,
  });

  await decide(request, 'paid');
  await reverse(payment);
  expect((await worker.call(withdrawalRoutes.list)).items).toMatchObject([{ status: 'paid' }]);
  expect((await savings()).balance).toEqual({ amountCents: 250_00, minutes: 1250 });
});

test('it is exported, and stays with the agency when the account is deleted', async () => {
  const { worker, ask } = await newSaver();
  const request = await ask(80_00);
  expect(JSON.parse((await exportOf(worker))['data/savingsWithdrawals.json'])).toEqual([request]);
  await worker.call(privacyRoutes.deleteAccount);
  expect(await decide(request, 'paid')).toMatchObject({ status: 'paid' });
});
