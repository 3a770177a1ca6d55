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
