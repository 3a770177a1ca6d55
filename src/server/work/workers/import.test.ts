import { expect, test } from 'vitest';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { workerImport } from './import';

const server = await serverForSuite();
const read = (workerRef: string) =>
  server.agency.call(agencyWorkerRoutes.read, { params: { workerRef } });

const STAFF = [
  'Matricule;Nom;Prénom;Plafond d’acompte (€);Agence;Téléphone agence',
  '0042;Nguyễn;Łukasz;1 200,50 €;Lyon Sud;465710000',
  '0043;Diallo;Awa;300;;',
  '0044;Martin;Léa;-5;;',
].join('\r\n');

test('workers are imported from a payroll export, once, and a later file of ceilings keeps their branch', async () => {
  const report = { created: 2, rejected: [{ row: 4 }], totals: { advanceCeilingCents: 150_050 } };
  expect(await importText(server, workerImport, STAFF, { dryRun: true })).toMatchObject(report);
  expect(await importText(server, workerImport, STAFF)).toMatchObject(report);
  expect(await importText(server, workerImport, STAFF)).toMatchObject({ created: 0, unchanged: 2 });

  const ceilings = 'workerRef,firstName,lastName,advanceCeilingCents\n0042,Łukasz,Nguyễn,50000';
  expect(await importText(server, workerImport, ceilings)).toMatchObject({ updated: 1 });
  expect(await read('0042')).toMatchObject({
    lastName: 'Nguyễn',
    advanceCeilingCents: 50_000,
    branchName: 'Lyon Sud',
    branchPhone: '0465710000',
  });
});

test('a worker needs no ceiling, and keeps an address and a mobile number', async () => {
  await importText(
    server,
    workerImport,
    'Matricule;Nom;Prénom;E-mail;Tél;Portable\n7;Roy;Léa;Lea@mail.example;0465710000;639980000',
  );
  expect(await read('7')).toMatchObject({
    advanceCeilingCents: 0,
    email: 'lea@mail.example',
    phone: '0639980000',
  });
});

test('a reference that a spreadsheet formatted as a figure makes no second worker', async () => {
  const load = (row) => importText(server, workerImport, `Matricule;Nom;Prénom\n${row}`);
  await load('002001;ROUX;Inès\n2002;ROUX;Inès');
  for (const ref of ['2001.0', '2 001', '2,001', '2.001E+03', '2002,00', '2\u202f002']) {
    expect(await load(`${ref};ROUX;Inès`), ref).toMatchObject({ created: 0, unchanged: 1 });
  }
  expect(await load('2.001;BENALI;Karim')).toMatchObject({ created: 1 });
});

test('a reference that lost its zeros is the known worker’s only if nothing says otherwise', async () => {
  const load = (rows) =>
    importText(server, workerImport, ['Matricule;Nom;Prénom;Plafond', ...rows].join('\n'));
  await load(
    ['001001', '001002', '001003', '01003', '001004', '1004'].map((ref) => `${ref};DIALLO;Léa;0`),
  );
  await load([
    '1001;Diallo;Lea;1',
    '1002;DIALLO;Karim;1',
    '1003;DIALLO;Léa;1',
    '1004;DIALLO;Léa;1',
  ]);

  const { items } = await server.agency.call(agencyWorkerRoutes.list);
  const changed = items.filter(({ advanceCeilingCents }) => advanceCeilingCents === 100);
  expect(changed.map(({ workerRef }) => workerRef).sort()).toEqual([
    '001001',
    '1002',
    '1003',
    '1004',
  ]);
  await expect(read('1001')).rejects.toMatchObject({ status: 404 });
});
