import { expect, test } from 'vitest';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { savingsRoutes } from '@shared/pay/savings/routes';
import { importText } from '../../../../test/support/imports';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { movementImport } from './import';

const server = await serverForSuite();

const put = ({ workerRef }, ref, date, minutes, amountCents) =>
  server.agency.call(agencySavingsRoutes.put, {
    params: { workerRef, ref },
    body: { date, minutes, amountCents, label: 'Prime placée' },
  });

test('the balance is the sum of the movements, now and at the end of each month', async () => {
  server.clock.set('2027-02-10T09:00:00Z');
  const worker = await server.signUpWorker();
  await put(worker, 'M-1', '2024-06-30', 600, 13_000);
  await put(worker, 'M-2', '2026-12-31', 120, 2600);
  await put(worker, 'M-3', '2027-02-01', -300, -6500);

  const { items, balance, history } = await worker.call(savingsRoutes.list);
  expect(items.map(({ ref }) => ref)).toEqual(['M-3', 'M-2', 'M-1']);
  expect(balance).toEqual({ minutes: 420, amountCents: 9100 });
  expect([history[0], ...history.slice(-2)]).toEqual([
    { month: '2026-03', minutes: 600, amountCents: 13_000 },
    { month: '2027-01', minutes: 720, amountCents: 15_600 },
    { month: '2027-02', minutes: 420, amountCents: 9100 },
  ]);
});

test('a movement is reversed once, and sending it again does not bring it back', async () => {
  const worker = await server.signUpWorker();
  await put(worker, 'M-1', '2026-06-30', 600, 13_000);
  const reversal = {
    params: { workerRef: worker.workerRef, ref: 'M-1' },
    body: { reason: 'Erreur de saisie' },
  };
  expect(await race(20, () => server.agency.call(agencySavingsRoutes.reverse, reversal))).toEqual({
    ok: 20,
  });
  await put(worker, 'M-1', '2026-06-30', 600, 13_000);
  await expect(put(worker, 'M-1', '2026-06-30', 60, 1300)).rejects.toMatchObject({
    code: 'movement_final',
  });

  const { items, balance } = await worker.call(savingsRoutes.list);
  expect(items).toHaveLength(2);
  expect(balance).toEqual({ minutes: 0, amountCents: 0 });
});

test('an import reads withdrawals, rejects mixed signs, and writes nothing on a dry run', async () => {
  const worker = await server.signUpWorker();
  const rows = [
    'M-1;30/06/2026;10h30;136,50;"Prime\nde juin"',
    'M-2;31/07/2026;-2;-26;Retrait',
    'M-3;31/08/2026;2;-26;Retrait',
  ];
  const file = [
    'Matricule;Référence;Date;Heures;Montant;Libellé',
    ...rows.map((row) => `${worker.workerRef};${row}`),
  ].join('\r\n');
  const totals = { minutes: 510, amountCents: 11_050 };

  expect(await importText(server, movementImport, file, { dryRun: true })).toMatchObject({
    created: 2,
    rejected: [{ row: 4 }],
    totals,
  });
  expect((await worker.call(savingsRoutes.list)).items).toEqual([]);
  await importText(server, movementImport, file);
  expect((await worker.call(savingsRoutes.list)).balance).toEqual(totals);
});

test('a movement dated in the future joins the balance on its day', async () => {
  server.clock.set('2027-03-10T09:00:00Z');
  const worker = await server.signUpWorker();
  await server.agency.call(agencySavingsRoutes.put, {
    params: { workerRef: worker.workerRef, ref: 'later' },
    body: { date: '2027-03-11', minutes: 60, amountCents: 1300, label: 'Abondement' },
  });
  const balance = async () => (await worker.call(savingsRoutes.list)).balance.amountCents;
  expect(await balance()).toBe(0);
  server.clock.set('2027-03-11T09:00:00Z');
  expect(await balance()).toBe(1300);
});
