import { expect, test } from 'vitest';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { importAnswers } from '../../platform/imports/tables';
import { statementImport } from '../timesheets';
import { salaryImport } from './import';

const server = await serverForSuite();

const load = ({ workerRef }, headers, rows, request) =>
  importText(
    server,
    salaryImport,
    [
      `Matricule;Période;Net à payer;Payé le;Heures;Salaire brut;${headers}`,
      ...rows.map((row) => `${workerRef};01/2027;100;05/02/2027;${row}`),
      '',
    ].join('\n'),
    request,
  );
const stored = async (worker) => (await worker.call(salaryRoutes.list)).items;

test('a month and a total gross stand for the dates, the reference and the gross for hours', async () => {
  const worker = await server.signUpWorker();
  await load(worker, 'Référence', ['30;400;B-1']);
  expect(
    await load(worker, 'Primes;IFM;ICCP;Paniers;Acomptes', ['39;729,20;100;52;57,20;35,00;-50']),
  ).toMatchObject({ updated: 1 });
  expect(await stored(worker)).toMatchObject([
    {
      ref: 'B-1',
      periodFrom: '2027-01-01',
      periodTo: '2027-01-31',
      grossCents: 520_00,
      premiumsCents: 100_00,
      expensesCents: 35_00,
      advancesCents: 50_00,
    },
  ]);
});

test('unknown sums, and meals that may be a count, stop the import until they are settled', async () => {
  const worker = await server.signUpWorker();
  const file = ['Primes;Prime de froid;Net imposable;Paniers', ['35;485;10;20;400;5']];
  expect((await load(worker, ...file)).questions.map(({ id }) => id)).toEqual([
    'Prime de froid',
    'Net imposable',
    'Paniers',
  ]);
  expect(await stored(worker)).toEqual([]);

  const answers = {
    'Prime de froid': 'premiumsCents',
    'Net imposable': 'ignore',
    Paniers: 'ignore',
  };
  await load(worker, ...file, { answers });
  expect(await stored(worker)).toMatchObject([
    { grossCents: 455_00, premiumsCents: 30_00, expensesCents: 0 },
  ]);
});

test('a dry run lists a shortfall with its cause, but none that the worker’s later rows make up', async () => {
  const { worker } = await workerOnAssignment(server, { endAt: '2027-03-31' });
  await importText(
    server,
    statementImport,
    `Matricule;Mission;Date;Heures\n${worker.workerRef};A;04/01/2027;6`,
  );
  const tenthsOfAnHour = (count) => Array.from({ length: count }, (_, ref) => `0,1;1,30;B-${ref}`);
  const dryRun = async (count) =>
    (await load(worker, 'Référence', tenthsOfAnHour(count), { dryRun: true })).warnings;

  expect(await dryRun(60)).toBeUndefined();
  expect(await dryRun(10)).toMatchObject([
    {
      workerRef: worker.workerRef,
      code: 'shortfall',
      cents: 65_00,
      message: expect.stringMatching(/statements show 6\sh/),
    },
  ]);
});

test.each([
  ['deducted', '505,05'],
  ['not-deducted', '550,55'],
])('savings beside a total gross are asked about: %s', async (answer, total) => {
  const worker = await server.signUpWorker();
  const file = ['IFM;ICCP;CET', [`35;${total};45,50;50,05;45,50`]];
  await server.db.delete(importAnswers);
  expect((await load(worker, ...file)).questions).toMatchObject([{ id: 'savings-in-gross' }]);
  await load(worker, ...file, { answers: { 'savings-in-gross': answer } });
  expect(await stored(worker)).toMatchObject([{ grossCents: 455_00, savingsCents: 45_50 }]);
});
