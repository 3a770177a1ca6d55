import { mkdir, mkdtemp, readdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { commonRefusals } from '@shared/api/refusals';
import { maxBytesFor } from '@shared/platform/files/rules';
import { contractRoutes } from '@shared/work/contracts/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { dropFiles, newColleague } from '../../../../dev/fixtures/desk';
import { makePdf } from '../../../../dev/fixtures/files';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { statementImport } from '../../pay/timesheets';
import { sweepImportFoldersJob } from './job';
import { deskImports } from './tables';

const server = await serverForSuite({ clock: () => new Date('2027-02-11T09:00:00Z') });
const [recruiter, payroll, admin] = await Promise.all(
  ['recruiter', 'payroll', 'admin'].map((role) => newColleague(server, role)),
);
const csv = (...lines: string[]) => new File([lines.join('\n')], 'liste été.csv');
const workerList = (ref: string, email: string) =>
  csv('Matricule;Prénom;Nom;Courriel', `${ref};Léa;Roux;${email}`);
const readWorker = (workerRef: string) =>
  server.agency.call(agencyWorkerRoutes.read, { params: { workerRef } });

async function send(colleague, page, target, values?) {
  await colleague.submit(page, target, values);
  await server.settle();
  return colleague.get(page.path);
}

test('a workbook is recognised, asks its question, shows what it would do, and is imported once', async () => {
  const book = utils.book_new();
  for (const name of ['Lyon', 'Nice']) {
    utils.book_append_sheet(
      book,
      utils.aoa_to_sheet([
        ['Matricule', 'Prénom', 'Nom'],
        [name, 'Léa', 'Roux'],
        ['X', '', 'Blanc'],
      ]),
      name,
    );
  }
  const asking = await dropFiles(server, payroll, [
    new File([write(book, { type: 'buffer' })], 'equipe.xlsx'),
  ]);
  expect(asking.text()).toContain('Which sheet should be imported?');

  const tried = await send(payroll, asking, asking.path, { importer: 'workers', answer0: 'Nice' });
  expect(tried.text()).toMatch(/what this file would do New ?1 .*Rejected ?1/);
  await expect(readWorker('Nice')).rejects.toMatchObject({ status: 404 });

  expect((await send(payroll, tried, '/confirmation')).text()).toContain('import finished');
  expect(await readWorker('Nice')).toMatchObject({ lastName: 'Roux' });
  expect((await payroll.submit(tried, '/confirmation')).status).toBe(409);
  expect((await admin.get(tried.path)).status).toBe(404);
});

test('a wrong answer that was remembered can be replaced', async () => {
  const { worker } = await workerOnAssignment(server);
  const hours = [csv('Matricule;Mission;Date;Heures', `${worker.workerRef};A;04/01/2027;7,30`)];
  const read = (page, values) =>
    send(payroll, page, page.path, { importer: 'statements', ...values });
  const wrong = await read(await dropFiles(server, payroll, hours), { answer0: 'hundredths' });
  await send(payroll, wrong, '/confirmation');

  const remembered = await dropFiles(server, payroll, hours);
  expect(remembered.text()).toMatch(/7\sh\s18.*ask the questions again/);
  await payroll.post(remembered.path, { run: '1', importer: 'statements', askAgain: 'on' });
  await server.settle();
  const asking = await payroll.get(remembered.path);
  await send(payroll, await read(asking, { answer0: 'minutes' }), '/confirmation');
  expect((await dropFiles(server, payroll, hours)).text()).toMatch(/7\sh\s30/);
});

test.each([
  [
    'Date;Heures;HS 25',
    '04/01/2027;7;1,5',
    { 'hs 25': 'addedMinutes' },
    'Column "HS 25" → Hours worked, to add to the others',
    'Colonne "HS 25" → Des heures travaillées, à ajouter aux autres',
  ],
  [
    'Jour;Date;Heures',
    'lundi;04/01/2027;7',
    { Jour: 'ignore', Date: 'date' },
    'Column "Jour" → Ignored Column "Date" → Read',
    'Colonne "Jour" → Ignorée Colonne "Date" → Lue',
  ],
  [
    'Date;Heures;Tarif',
    '04/01/2027;7;13',
    { Tarif: 'hourlyRateCents' },
    'Column "Tarif" → Read as the column "taux horaire"',
    'Colonne "Tarif" → Lue comme la colonne "taux horaire"',
  ],
  [
    'Date;Heures;Heures de nuit',
    '04/01/2027;7;5',
    { 'night-hours': 'on-top' },
    'Are the night hours among the hours, or on top of them? → On top: 7 h and 5 h at night is 12 h',
    'Les heures de nuit sont-elles comprises dans les heures, ou en plus ? → En plus : 7 h et 5 h de nuit font 12 h',
  ],
  [
    'Date;Nb heures',
    '04/01/2027;7,20',
    { decimals: 'minutes' },
    'In hours, after the comma → Minutes: 7,30 is 7 h 30',
    'Dans les heures, après la virgule → Des minutes : 7,30 fait 7 h 30',
  ],
  [
    'Date;Rubrique;Quantité',
    '04/01/2027;Inventaire;7',
    { 'code:Inventaire': 'raised-hours', 'code:Absence': 'ignore' },
    'What does the pay code "Inventaire" count? → More hours worked, at a raised rate',
    'Que compte la rubrique "Inventaire" ? → Des heures travaillées en plus, à un taux majoré',
  ],
])('the answers followed for "%s" are in plain words', async (headers, row, answers, en, fr) => {
  const { worker } = await workerOnAssignment(server);
  const lines = [`Matricule;Mission;${headers}`, `${worker.workerRef};A;${row}`];
  await importText(server, statementImport, lines.join('\n'), { answers });
  const clerk = await newColleague(server, 'payroll');
  const page = await dropFiles(server, clerk, [csv(...lines)], 'statements');
  expect(page.text()).toContain(`Answers followed ${en} Confirm`);
  expect((await clerk.get(`${page.path}?lang=fr`)).text()).toContain(
    `Réponses suivies ${fr} Confirmer`,
  );
});

test('a file whose name no disk accepts is refused for that', async () => {
  const file = new File(['Matricule'], `${'é'.repeat(130)}.csv`);
  expect((await payroll.post('/desk/imports', { file })).text()).toContain('is too long');
});

test('the payslips’ PDF asks for its month, and a recruiter can import neither it nor workers', async () => {
  const worker = await server.signUpWorker();
  const pdf = new File(
    [await makePdf(`Matricule : ${worker.workerRef} Camille Durand`)],
    'paie.pdf',
  );
  for (const [file, importer] of [
    [pdf, 'payslips'],
    [workerList('R1', recruiter.email), 'workers'],
  ]) {
    const page = await dropFiles(server, recruiter, [file]);
    expect(page.text()).toContain('your role cannot import it');
    expect((await recruiter.submit(page, page.path, { importer })).status).toBe(403);
    expect((await recruiter.post(`${page.path}/confirmation`, { run: '1' })).status).toBe(409);
    expect((await recruiter.post('/desk/imports', { importer, file })).status).toBe(403);
  }

  const asking = await dropFiles(server, payroll, [pdf]);
  const tried = await send(payroll, asking, asking.path, {
    importer: 'payslips',
    period: '2027-01',
  });
  await send(payroll, tried, '/confirmation');
  expect((await worker.call(vaultRoutes.list)).items).toMatchObject([{ period: '2027-01' }]);
});

test('only an admin’s file changes a worker’s address', async () => {
  await send(
    payroll,
    await dropFiles(server, payroll, [workerList('E1', 'a@exemple.test')]),
    '/confirmation',
  );
  const moved = [workerList('E1', 'b@exemple.test')];
  expect((await dropFiles(server, payroll, moved)).text()).toContain('Only an admin can change');
  await send(admin, await dropFiles(server, admin, moved), '/confirmation');
  expect((await readWorker('E1')).email).toBe('b@exemple.test');
});

test('a list reaches the PDFs that came with it, and no other file', async () => {
  const { worker } = await workerOnAssignment(server);
  const outside = join(server.env.FILES_DIR, '..', 'outside.pdf');
  await writeFile(outside, await makePdf('Bulletin'));
  const rows = ['contrat.pdf', outside].map(
    (file, index) => `${worker.workerRef};C${index};A;${file}`,
  );
  const files = [
    csv('Matricule;Contrat;Mission;Fichier', ...rows),
    new File([await makePdf('Contrat')], 'contrat.pdf'),
  ];

  const { path } = await dropFiles(server, recruiter, files);
  await recruiter.post(path, { run: '1', importer: 'contracts', folder: dirname(outside) });
  await server.settle();
  const done = await send(recruiter, await recruiter.get(path), '/confirmation');
  expect(done.text()).toContain('is not a file inside the folder');
  expect((await worker.call(contractRoutes.list)).items).toMatchObject([{ ref: 'C0' }]);
});

test('the log says what kind of file was imported, and not its name', async () => {
  const file = new File(['Matricule;Prénom;Nom\nL1;Léa;Roux'], 'Léa Roux.csv');
  await send(payroll, await dropFiles(server, payroll, [file]), '/confirmation');
  const log = (await admin.get('/desk/log')).text();
  expect(log).toContain('Imported a file: Workers');
  expect(log).not.toContain(file.name);
});

test('the folder of a killed import is swept, but not a running one’s nor another program’s', async () => {
  const temporary = await mkdtemp(join(server.env.FILES_DIR, '..', 'tmp-'));
  const hoursOld = { 'jalon-import-killed': 3, 'jalon-import-running': 1, other: 3 };
  for (const [name, hours] of Object.entries(hoursOld)) {
    const folder = join(temporary, name);
    await mkdir(folder);
    await writeFile(join(folder, 'paie.csv'), 'Matricule;Net');
    const then = new Date(Date.now() - hours * 3_600_000);
    await utimes(folder, then, then);
  }

  vi.stubEnv('TMPDIR', temporary);
  onTestFinished(() => void vi.unstubAllEnvs());
  await sweepImportFoldersJob.run(server.ctx(), {});
  expect((await readdir(temporary)).sort()).toEqual(['jalon-import-running', 'other']);
});

test.each([
  ['documents', 100],
  ['largeDrops', maxBytesFor('agency') + 1],
])('a drop that finds no place among the %s is asked to wait', async (lane, bytes) => {
  vi.spyOn(server.ctx().lanes[lane], 'run').mockRejectedValueOnce(
    commonRefusals.too_many_requests({ minutes: 1 }),
  );
  const file = new File([Buffer.alloc(bytes)], 'liste.csv');
  expect((await payroll.post('/desk/imports', { file })).status).toBe(429);
});

test('a run’s page says which step it is at, how far, and whether a confirmation is to come', async () => {
  const { path } = await dropFiles(server, payroll, [workerList('P1', 'p1@exemple.test')]);
  async function shownAt(progress) {
    await server.db
      .update(deskImports)
      .set(progress)
      .where(eq(deskImports.id, path.split('/').at(-1)));
    const page = await payroll.get(path);
    expect(page.headers.get('refresh')).toBe('2');
    return page.text();
  }

  expect(await shownAt({ stage: 'trying', rowCount: 0 })).toMatch(
    /Step 1 of 2.*Opening the file… Workers Nothing is imported yet/,
  );
  const importing = await shownAt({ stage: 'importing', rowsDone: 4602, rowCount: 12_000 });
  expect(importing).toMatch(/Step 2 of 2.*Row 4,602 of 12,000/);
  expect(importing).not.toContain('confirm');
});
