import { mkdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { checkFiles, everyFile } from '@server/identity/files/check';
import { payslipImport } from '@server/work/payslips';
import { fileRoutes } from '@shared/identity/files/routes';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { putContract, putVaultItem, signContract } from '../../dev/fixtures/contracts';
import { makePdf, uploadFile } from '../../dev/fixtures/files';
import { inboxTitles } from '../../dev/fixtures/workers';
import { startLocalServer } from '../../dev/server';
import { importText } from '../support/imports';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
server.ctx().log.level = 'silent';

const pathOf = (key: string) => join(server.env.FILES_DIR, key.slice(0, 2), key);
const download = (user, storageKey) => user.fetch(fileRoutes.download, { params: { storageKey } });
const bytesOf = async (answer) => Buffer.from(await (await answer).arrayBuffer());
const lostFiles = async () => (await checkFiles(server.ctx(), everyFile(server.ctx()))).lost;

async function alterOneByte(path: string) {
  const sealed = await readFile(path);
  sealed[100_000] ^= 1;
  await writeFile(path, sealed);
}

test.each([
  ['deleted', 'missing', rm],
  ['altered', 'damaged', alterOneByte],
  ['emptied', 'damaged', truncate],
])(
  'a payslip that was %s is named, left out of archives, and mended by a resend',
  async (_, fault, harm) => {
    const worker = await server.signUpWorker();
    const { workerRef } = worker;
    const january = { ref: 'B-1', pdf: Buffer.concat([await makePdf(workerRef)], 300_000) };
    const { fileKey } = await putVaultItem(server, workerRef, january);
    const february = await makePdf(`${workerRef} 2`);
    await putVaultItem(server, workerRef, { period: '2027-02', pdf: february });
    await harm(pathOf(fileKey));

    for (const refused of [
      await download(worker, fileKey),
      await worker.fetch(formalityRoutes.landlordFile),
    ]) {
      expect([refused.status, await refused.json()]).toMatchObject([
        410,
        { code: 'file_lost', message: expect.stringContaining('agency.pdf') },
      ]);
    }
    expect(await lostFiles()).toMatchObject([{ storageKey: fileKey, workerRef, fault }]);

    for (const answer of [
      worker.fetch(vaultRoutes.archive, { params: { year: '2027' } }),
      worker.fetch(privacyRoutes.export),
    ]) {
      const zip = unzipSync(await bytesOf(answer));
      const pdfs = Object.keys(zip).filter((path) => path.endsWith('.pdf'));
      expect(pdfs.map((path) => Buffer.from(zip[path]))).toEqual([february]);
      expect(strFromU8(zip['MISSING FILES.txt'])).toMatch(/\r\n\r\n.+\.pdf$/);
    }

    const told = await inboxTitles(worker);
    await putVaultItem(server, workerRef, january);
    expect((await bytesOf(download(worker, fileKey))).equals(january.pdf)).toBe(true);
    expect(await lostFiles()).toEqual([]);
    expect(await inboxTitles(worker)).toEqual(told);
  },
);

test('importing a lost payslip again mends it, unless it is a dry run', async () => {
  const worker = await server.signUpWorker();
  const folder = dirname(server.env.FILES_DIR);
  await writeFile(join(folder, 'a.pdf'), await makePdf('Janvier'));
  const csv = `Matricule;Période;Fichier\n${worker.workerRef};2027-01;a.pdf\n`;
  const run = (dryRun = false) =>
    importText(server, payslipImport, csv, { dryRun, options: { folder } });
  await run();
  const [{ fileKey }] = (await worker.call(vaultRoutes.list)).items;
  await rm(pathOf(fileKey));

  expect(await run(true)).toMatchObject({ updated: 1 });
  expect((await download(worker, fileKey)).status).toBe(410);
  expect(await run()).toMatchObject({ updated: 1, unchanged: 0 });
  expect((await download(worker, fileKey)).status).toBe(200);
  expect(await run()).toMatchObject({ updated: 0, unchanged: 1 });
});

test('a signed contract that was lost is mended by a resend, and stays signed', async () => {
  const worker = await server.signUpWorker();
  const { id, ref, pdfKey, assignmentRef } = await putContract(server, worker.workerRef);
  await signContract(server, worker, id);
  const signed = await bytesOf(download(worker, pdfKey));
  await rm(pathOf(pdfKey));

  expect(await putContract(server, worker.workerRef, { ref, assignmentRef })).toMatchObject({
    status: 'signed',
  });
  expect(await bytesOf(download(worker, pdfKey))).toEqual(signed);
});

test('an empty FILES_DIR stops the start, once the database expects files', async () => {
  await uploadFile(server.agency, 'agency');
  const unmounted = `${server.env.FILES_DIR}-unmounted`;
  await mkdir(join(unmounted, 'lost+found'), { recursive: true });
  await expect(startLocalServer({ ...server.env, FILES_DIR: unmounted }, {})).rejects.toThrow(
    /^FILES_DIR/,
  );
});
