import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { contractRoutes } from '@shared/work/contracts/routes';
import { makePdf } from '../../../../dev/fixtures/files';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { withFile } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { importFile } from '../../platform/imports';
import { contractImport } from './import';

const server = await serverForSuite();

test('contracts come with their PDFs, and a PDF named for two workers goes to neither', async () => {
  const [one, other] = [await server.signUpWorker(), await server.signUpWorker()];
  for (const { workerRef } of [one, other]) await putAssignment(server, workerRef, { ref: 'M1' });
  const csv = `Matricule;Mission;N° contrat;Fichier
${one.workerRef};M1;C1;own.pdf
${one.workerRef};M1;C2;both.pdf
${other.workerRef};M1;C3;both.pdf`;

  await withFile(csv, async (file) => {
    for (const name of ['own.pdf', 'both.pdf'])
      await writeFile(join(file, '..', name), await makePdf(name));
    const load = () => importFile(server.ctx(), contractImport, file);
    expect(await load()).toMatchObject({ created: 1, rejected: [{ row: 3 }, { row: 4 }] });
    expect(await load()).toMatchObject({ created: 0, unchanged: 1 });
  });
  expect((await one.call(contractRoutes.list)).items).toMatchObject([
    { ref: 'C1', assignmentRef: 'M1', status: 'toSign' },
  ]);
  expect((await other.call(contractRoutes.list)).items).toEqual([]);
});

test('a PDF is found under a name that a word processor has retyped', async () => {
  const { workerRef } = await server.signUpWorker();
  await putAssignment(server, workerRef, { ref: 'M1' });
  const csv = `Matricule;Mission;Fichier\n${workerRef};M1;contrat\u00a0d’été.pdf`;

  await withFile(csv, async (file) => {
    await writeFile(join(file, '..', "contrat d'été.pdf".normalize('NFD')), await makePdf('Été'));
    expect(await importFile(server.ctx(), contractImport, file)).toMatchObject({ created: 1 });
  });
});
