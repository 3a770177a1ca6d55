import { expect, test } from 'vitest';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { savingsRoutes } from '@shared/pay/savings/routes';
import { newColleague } from '../../../../dev/fixtures/desk';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { importText } from '../../../../test/support/imports';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { allowanceImport } from './import';

const server = await serverForSuite();

async function pendingAllowance() {
  const worker = await server.signUpWorker();
  await putAssignment(server, worker.workerRef, { ref: 'A-1' });
  const put = (amountCents) =>
    server.agency.call(agencyAllowanceRoutes.put, {
      params: { workerRef: worker.workerRef, ref: 'IFM-1' },
      body: { assignmentRef: 'A-1', amountCents },
    });
  const { id } = await put(19_500);
  return {
    worker,
    put,
    choose: (body) => worker.call(allowanceRoutes.choose, { params: { id }, body }),
  };
}

test('twenty simultaneous choices place an allowance once, in hours at the assignment’s rate', async () => {
  const { worker, choose } = await pendingAllowance();
  expect(await race(20, () => choose({ choice: 'savings' }))).toEqual({
    ok: 1,
    allowance_placed: 19,
  });
  expect(await worker.call(savingsRoutes.list)).toMatchObject({
    items: [{ origin: 'allowance' }],
    balance: { amountCents: 19_500, minutes: 15 * 60 },
  });
});

test('a payout saves nothing, and neither side can change it afterwards', async () => {
  const { worker, put, choose } = await pendingAllowance();
  await choose({ choice: 'payout' });
  await expect(choose({ choice: 'savings' })).rejects.toMatchObject({ status: 409 });
  expect(await put(19_500)).toMatchObject({ choice: 'payout' });
  await expect(put(100)).rejects.toMatchObject({ code: 'allowance_placed' });
  expect((await worker.call(savingsRoutes.list)).items).toEqual([]);
});

test('a choice made on an amount that has since been corrected is refused', async () => {
  const { put, choose } = await pendingAllowance();
  await put(12_000);
  await expect(choose({ choice: 'savings', amountCents: 19_500 })).rejects.toMatchObject({
    code: 'allowance_changed',
  });
});

test('an import keeps the good rows and totals them', async () => {
  const { worker } = await pendingAllowance();
  const rows = ['IFM-2;A-1;"1 204,50 €"', 'IFM-3;A-9;80'].map(
    (row) => `${worker.workerRef};${row}`,
  );
  const report = await importText(
    server,
    allowanceImport,
    ['Matricule;Référence;Mission;Montant', ...rows].join('\n'),
  );
  expect(report).toMatchObject({
    created: 1,
    rejected: [{ row: 3 }],
    totals: { amountCents: 120_450 },
  });
  expect((await worker.call(allowanceRoutes.list)).items).toHaveLength(2);
});

test('an allowance whose move to savings is reversed is the worker’s to place again', async () => {
  const worker = await server.signUpWorker();
  const { workerRef, ref } = await putAssignment(server, worker.workerRef);
  const params = await server.agency.call(agencyAllowanceRoutes.put, {
    params: { workerRef, ref },
    body: { assignmentRef: ref, amountCents: 5200 },
  });
  const save = () => worker.call(allowanceRoutes.choose, { params, body: { choice: 'savings' } });
  await save();
  const [movement] = (await worker.call(savingsRoutes.list)).items;
  const reverse = () =>
    server.agency.call(agencySavingsRoutes.reverse, {
      params: movement,
      body: { reason: 'Erreur' },
    });
  await reverse();
  expect((await worker.call(allowanceRoutes.list)).items).toMatchObject([{ choice: 'pending' }]);

  await save();
  await reverse();
  expect((await worker.call(allowanceRoutes.list)).items).toMatchObject([{ choice: 'savings' }]);
  expect((await worker.call(savingsRoutes.list)).balance.amountCents).toBe(5200);
});

test('a choice that is made again after a reversal comes back to the desk', async () => {
  const { worker, choose } = await pendingAllowance();
  const payroll = await newColleague(server, 'payroll');
  const item = `/desk/queue/allowances/${(await choose({ choice: 'savings' })).id}`;
  await payroll.submit(await payroll.get(item), '/note');
  expect((await payroll.get(item)).status).toBe(404);

  const [params] = (await worker.call(savingsRoutes.list)).items;
  await server.agency.call(agencySavingsRoutes.reverse, { params, body: { reason: 'Erreur' } });
  await choose({ choice: 'payout' });
  expect((await payroll.get(item)).text()).toContain('to pay out with the salary');
});
