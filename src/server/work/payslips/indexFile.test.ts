import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { vaultRoutes } from '@shared/work/vault/routes';
import { makePdf } from '../../../../dev/fixtures/files';
import { payslipText, pdfOfPages } from '../../../../dev/fixtures/payslips';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { vaultTexts } from '../../../../test/support/vault';
import { payslipImport } from '.';

const server = await serverForSuite();

const root = await mkdtemp(join(tmpdir(), 'jalon-payslips-'));
const folder = join(root, 'paie');
afterAll(() => rm(root, { recursive: true }));
await mkdir(join(folder, 'janvier'), { recursive: true });
for (const name of ['paie/a.pdf', 'paie/janvier/é.pdf', 'paie-secret.pdf'])
  await writeFile(join(root, name), await makePdf(name));
await writeFile(join(folder, 'notes.pdf'), 'Not a PDF');
await symlink(join(root, 'paie-secret.pdf'), join(folder, 'link.pdf'));

const run = (rows: string[], request = {}) =>
  importText(server, payslipImport, ['Matricule;Période;Fichier;Page', ...rows, ''].join('\r\n'), {
    ...request,
    options: { folder },
  });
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

async function workers(count) {
  const all = [];
  while (all.length < count) all.push(await server.signUpWorker());
  return all;
}

test('an unknown worker and a file that is no PDF are rejected alone', async () => {
  const { workerRef } = await server.signUpWorker();
  await writeFile(join(folder, 'good.pdf'), await makePdf('good'));
  expect(
    await run([
      'nobody;2027-01;a.pdf',
      `${workerRef};2027-01;notes.pdf`,
      `${workerRef};2027-01;good.pdf`,
    ]),
  ).toMatchObject({
    created: 1,
    rejected: [
      { row: 2, reason: expect.stringContaining('Matricule') },
      { row: 3, reason: expect.stringContaining('must be a PDF') },
    ],
  });
});

test.each(['2027-01;./all.pdf', '2027-01;copy.pdf', 'no month;all.pdf'])(
  'nobody gets a file that is also named for another worker: %s',
  async (again) => {
    const [one, other] = await workers(2);
    for (const name of ['all.pdf', 'copy.pdf'])
      await writeFile(join(folder, name), await makePdf('Scan', 2));
    const { created, rejected } = await run([
      `${one.workerRef};2027-01;all.pdf`,
      `${other.workerRef};${again}`,
    ]);
    expect(created).toBe(0);
    expect(rejected[0].reason).toContain(`several workers (${one.workerRef}, ${other.workerRef})`);
  },
);

test('page numbers split one PDF, and a page that is in doubt goes to nobody', async () => {
  const all = await workers(6);
  const [a, b, c, d, e, f] = all.map(({ workerRef }) => workerRef);
  const pages = [
    payslipText(a),
    'Suite',
    'Annexe',
    payslipText(c),
    `${payslipText(c)}\nMat. ${a}`,
    'Scan',
  ];
  await writeFile(join(folder, 'month.pdf'), await pdfOfPages(pages));
  const rows = [
    [a, '1-2'],
    [b, 4],
    [c, 5],
    [d, 6],
    [e, 6],
    [f, 7],
  ].map(([ref, page]) => `${ref};12/2026;month.pdf;${page}`);

  const { created, rejected, warnings } = await run(rows);
  expect(created).toBe(1);
  expect(rejected.map(({ reason }) => reason)).toEqual(
    [
      `names the worker ${c}, and not ${b}`,
      'names several people',
      'Page 6 is named',
      'Page 6 is named',
      'has no page 7',
    ].map((words) => expect.stringContaining(words)),
  );
  expect(warnings).toMatchObject([
    { row: 2, message: expect.stringContaining('Page 3 is on no row') },
  ]);
  expect(await vaultTexts(all[0])).toEqual([[expect.stringContaining(a), 'Suite']]);
});
