import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { vaultRoutes } from '@shared/work/vault/routes';
import { makePdf } from '../../../../dev/fixtures/files';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { payslipImport } from './payslipImport';

const server = await serverForSuite();

const root = await mkdtemp(join(tmpdir(), 'jalon-payslips-'));
const folder = join(root, 'paie');
afterAll(() => rm(root, { recursive: true }));
await mkdir(join(folder, 'janvier'), { recursive: true });
for (const name of ['paie/a.pdf', 'paie/janvier/é.pdf', 'paie-secret.pdf'])
  await writeFile(join(root, name), await makePdf(name));
await writeFile(join(folder, 'notes.pdf'), 'Not a PDF');
await symlink(join(root, 'paie-secret.pdf'), join(folder, 'link.pdf'));

const run = (rows: string[], options = {}) =>
  importText(
    server,
    payslipImport({ folder }),
    ['Matricule;Période;Fichier', ...rows, ''].join('\r\n'),
    options,
  );
const storedFiles = () => readdir(server.env.FILES_DIR, { recursive: true });

test('a manifest fills the vault once, and neither a dry run nor a repeat stores a file', async () => {
  const worker = await server.signUpWorker();
  const rows = [
    `${worker.workerRef};01/2027;a.pdf`,
    `${worker.workerRef};janv. 2027;janvier\\e\u0301.pdf`,
  ];
  expect(await run(rows, { dryRun: true })).toMatchObject({ created: 2, rejected: [] });
  expect(await storedFiles()).toEqual([]);

  expect(await run(rows)).toMatchObject({ created: 2, rejected: [] });
  const stored = await storedFiles();
  expect(await run(rows)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await storedFiles()).toEqual(stored);
  const payslip = { kind: 'payslip', period: '2027-01' };
  expect((await worker.call(vaultRoutes.list)).items).toMatchObject([payslip, payslip]);
});

test.each([
  '../paie-secret.pdf',
  join(root, 'paie-secret.pdf'),
  'link.pdf',
  'janvier',
  'missing.pdf',
])('a path that is not a file inside the folder is rejected (%#)', async (path) => {
  const { workerRef } = await server.signUpWorker();
  expect(await run([`${workerRef};2027-01;${path}`])).toMatchObject({
    created: 0,
    rejected: [{ row: 2, reason: expect.stringContaining('is not a file inside the folder') }],
  });
});

test('an unknown worker, a file that is no PDF and a file named twice are rejected alone', async () => {
  const [one, other] = [await server.signUpWorker(), await server.signUpWorker()];
  const { created, rejected } = await run([
    'nobody;2027-01;janvier/é.pdf',
    `${one.workerRef};2027-01;notes.pdf`,
    `${one.workerRef};2027-01;a.pdf`,
    `${other.workerRef};2027-01;./a.pdf`,
  ]);
  expect(created).toBe(1);
  expect(rejected).toEqual([
    { row: 2, reason: expect.stringContaining('workerRef') },
    { row: 3, reason: expect.stringContaining('must be a PDF') },
    { row: 5, reason: expect.stringContaining('already on row 4') },
  ]);
});
