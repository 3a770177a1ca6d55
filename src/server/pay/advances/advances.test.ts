import { expect, test } from 'vitest';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

const ask = (worker, amountCents) => worker.call(advanceRoutes.request, { body: { amountCents } });
const cancel = (worker, { id }) => worker.call(advanceRoutes.cancel, { params: { id } });
const decide = ({ id }, body) =>
  server.agency.call(agencyAdvanceRoutes.decide, { params: { id }, body });
const available = async (worker) => (await worker.call(advanceRoutes.list)).balance.availableCents;
const putMarchSalary = ({ workerRef }, extra = {}) =>
  server.agency.call(agencySalaryRoutes.put, {
    params: { workerRef, ref: 'S-03' },
    body: {
      periodFrom: '2026-03-01',
      periodTo: '2026-03-31',
      minutes: 6000,
      grossCents: 130_000,
      netCents: 90_000,
      paidOn: '2026-04-12',
      ...extra,
    },
  });

test('an amount is over zero and at most what is available', async () => {
  const worker = await server.signUpWorker();
  await expect(ask(worker, 0)).rejects.toMatchObject({
    code: 'advance_not_positive',
    field: 'amountCents',
  });
  await decide(await ask(worker, 10_000), { status: 'approved' });
  await expect(ask(worker, 20_001)).rejects.toMatchObject({
    code: 'advance_over_ceiling',
    values: { availableCents: 20_000 },
  });
  await expect(ask(worker, 20_000)).resolves.toMatchObject({
    status: 'requested',
    ceilingCents: 30_000,
  });
});

test('twenty simultaneous requests make one requested advance', async () => {
  const worker = await server.signUpWorker();
  expect(await race(20, () => ask(worker, 100))).toEqual({ ok: 1, advance_already_requested: 19 });
});

test('requests racing approvals never pass the ceiling', async () => {
  const worker = await server.signUpWorker();
  const askAndApprove = async () => decide(await ask(worker, 12_000), { status: 'approved' });
  for (let round = 0; round < 3; round++) await race(20, askAndApprove);
  expect((await worker.call(advanceRoutes.list)).balance).toMatchObject({
    approvedCents: 24_000,
    requestedCents: 0,
  });
});

test('an approval racing a cancellation has one winner', async () => {
  const worker = await server.signUpWorker();
  for (let round = 0; round < 10; round++) {
    const advance = await ask(worker, 100);
    const acts = [() => cancel(worker, advance), () => decide(advance, { status: 'approved' })];
    expect(await race(2, (index) => acts[(index + round) % 2]())).toEqual({
      ok: 1,
      already_decided: 1,
    });
  }
});

test('a refusal needs a reason, and gives the amount back', async () => {
  const worker = await server.signUpWorker();
  const advance = await ask(worker, 5000);
  await expect(decide(advance, { status: 'refused' })).rejects.toMatchObject({ field: 'reason' });
  await decide(advance, { status: 'refused', reason: 'Relevé manquant' });
  expect(await worker.call(advanceRoutes.list)).toMatchObject({
    items: [{ status: 'refused', reason: 'Relevé manquant' }],
    balance: { availableCents: 30_000 },
  });
});

test('a payment reported twice counts once, and is announced once, with no figure', async () => {
  const worker = await server.signUpWorker();
  const advance = await ask(worker, 15_050);
  expect(await race(20, () => decide(advance, { status: 'paid' }))).toEqual({ ok: 20 });
  expect(await decide(advance, { status: 'approved' })).toMatchObject({ status: 'paid' });
  expect(await available(worker)).toBe(14_950);
  await server.settle();
  const told = server.mails.filter(
    ({ to, subject }) => to === worker.email && subject.includes('Advance'),
  );
  expect(told).toHaveLength(1);
  expect(told[0].text).not.toMatch(/150[.,]50/);
});

test('a salary deducts what was paid in its period, whichever is reported first', async () => {
  const worker = await server.signUpWorker();
  await decide(await ask(worker, 1000), { status: 'paid', paidOn: '2026-03-01' });
  await decide(await ask(worker, 2000), { status: 'paid', paidOn: '2026-04-01' });
  await putMarchSalary(worker);
  await decide(await ask(worker, 4000), { status: 'paid', paidOn: '2026-03-31' });
  expect(await worker.call(advanceRoutes.list)).toMatchObject({
    items: [{ deducted: true }, { deducted: false }, { deducted: true }],
    balance: { availableCents: 28_000 },
  });
});

test('a salary that names its advances deducts those alone, and a correction is followed', async () => {
  const worker = await server.signUpWorker();
  await decide(await ask(worker, 1000), { status: 'paid', paidOn: '2026-03-10' });
  const named = await decide(await ask(worker, 2000), { status: 'paid', paidOn: '2026-04-02' });
  await putMarchSalary(worker, { advanceIds: [named.id] });
  expect(await available(worker)).toBe(29_000);
  await putMarchSalary(worker, { advanceIds: [] });
  expect(await available(worker)).toBe(27_000);

  const other = await server.signUpWorker();
  await expect(putMarchSalary(other, { advanceIds: [named.id] })).rejects.toMatchObject({
    field: 'advanceIds',
  });
});
