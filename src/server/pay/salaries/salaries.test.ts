import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { noteShift, workerOnAssignment } from '../../../../dev/fixtures/pay';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { salaryImport } from '../payroll/import';

const server = await serverForSuite();

test('a salary is checked against the current statements, and announced once with no figure', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement();
  const params = await putSalary();
  expect(await putSalary()).toEqual(params);
  expect(await worker.call(salaryRoutes.read, { params })).toMatchObject({
    period: '2027-01',
    check: { verdict: 'right' },
  });

  await putStatement([8, 8, 8, 9.5, 7]);
  expect((await worker.call(salaryRoutes.read, { params })).check).toMatchObject({
    shortfallCents: 2950,
    missing: { minutes: 90, grossCents: 2438, ifmCents: 244, iccpCents: 268 },
  });
  const notices = (await worker.call(notificationRoutes.list)).items.filter(
    ({ link }) => link === `salaries/${params.id}`,
  );
  expect(notices).toHaveLength(1);
  expect(JSON.stringify(notices)).not.toContain('€');
  expect((await (await server.signUpWorker()).fetch(salaryRoutes.read, { params })).status).toBe(
    404,
  );
});

test('noted days that never reached a statement are pointed out', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement();
  for (const date of ['2027-01-07', '2027-01-12', '2027-02-01']) await noteShift(worker, date);
  expect(
    (await worker.call(salaryRoutes.read, { params: await putSalary() })).unstatedMinutes,
  ).toBe(570);
});

test('a period that is reversed or too long is refused, and so is an unknown advance', async () => {
  const { putSalary } = await workerOnAssignment(server);
  await expect(putSalary({ periodTo: '2026-12-31' })).rejects.toMatchObject({
    code: 'range_reversed',
    field: 'periodTo',
  });
  await expect(putSalary({ periodTo: '2028-01-31' })).rejects.toMatchObject({
    code: 'pay_period_too_long',
  });
  await expect(putSalary({ advanceIds: [randomUUID()] })).rejects.toMatchObject({
    field: 'advanceIds',
  });
});

test('a salary more than three years before the latest is listed, and not checked', async () => {
  const { worker, putSalary } = await workerOnAssignment(server);
  await putSalary();
  await putSalary({ ref: 'old', periodFrom: '2023-01-01', periodTo: '2023-01-31' });
  expect((await worker.call(salaryRoutes.list)).items).toMatchObject([
    { check: { verdict: 'partial' } },
    { check: null },
  ]);
});

test('summaries are imported with a dry run and control totals', async () => {
  const { worker } = await workerOnAssignment(server);
  const file = [
    'Matricule;Référence;Du;Au;Heures;Brut des heures;Primes;IFM;ICCP;Acomptes;Net à payer;Date de paiement',
    `${worker.workerRef};P1;28/12/2026;31/01/2027;151,67;1 971,71 €;45;;;150;1 423,03 €;12/02/2027`,
    `${worker.workerRef};P2;01/02/2027;28/02/2027;39;520;;52;57,20;;490,78;12/03/2027`,
    'nobody;P3;01/02/2027;28/02/2027;39;520;;;;;400;12/03/2027',
  ].join('\n');
  const report = {
    created: 2,
    rejected: [{ row: 4 }],
    totals: { minutes: 11_440, grossCents: 249_171, netCents: 191_381 },
  };

  expect(await importText(server, salaryImport, file, { dryRun: true })).toMatchObject(report);
  expect((await worker.call(salaryRoutes.list)).items).toEqual([]);
  expect(await importText(server, salaryImport, file)).toMatchObject(report);
  expect(await importText(server, salaryImport, file)).toMatchObject({ unchanged: 2 });
  expect((await worker.call(salaryRoutes.list)).items).toMatchObject([
    { period: '2027-02', ifmCents: 5200, iccpCents: 5720 },
    { period: '2027-01', premiumsCents: 4500, advancesCents: 15_000 },
  ]);
});
