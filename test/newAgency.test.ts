import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { IMPORTERS } from '@server/domains';
import { importFile } from '@server/platform/imports';
import { importersFor } from '@server/platform/imports/recognise';
import { inviteWorkers } from '@server/work/workers/invitations';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { writeExport } from '../dev/fixtures/payrollExports';
import { serverForSuite } from './support/suite';
import { vaultTexts } from './support/vault';

const WORKERS = 400;

const server = await serverForSuite();
server.clock.set('2027-01-11T09:00:00.000Z');
const folder = await mkdtemp(join(tmpdir(), 'jalon-agency-'));
afterAll(() => rm(folder, { recursive: true }));

/** Each file goes to the importer that recognises it. */
async function load(name, request) {
  const file = await writeExport(folder, name, WORKERS);
  const [importer] = await importersFor(file, IMPORTERS);
  expect(importer.name).toBe(name);
  const report = await importFile(server.ctx(), importer, file, request);
  expect([report.questions, report.rejected]).toEqual([undefined, []]);
  return report;
}

test('an agency of 400 workers goes from an empty database to a checked month of pay, by files alone', async () => {
  expect(await load('workers')).toMatchObject({ created: WORKERS, ignoredColumns: ['Civilité'] });
  expect(await load('assignments')).toMatchObject({ created: WORKERS });
  expect(await load('statements')).toMatchObject({
    created: 5 * WORKERS,
    totals: { minutes: WORKERS * 161 * 60 },
  });
  expect((await load('salaries', { dryRun: true })).warnings).toMatchObject([
    {
      row: 2,
      workerRef: '001001',
      cents: 91_00,
      message: expect.stringMatching(/161\sh and 154\sh/),
    },
  ]);
  expect(await load('salaries')).toMatchObject({ created: WORKERS });
  expect(await load('payslips', { options: { period: '2026-12' } })).toMatchObject({
    created: WORKERS,
  });
  expect(await inviteWorkers(server.ctx())).toMatchObject({ invited: WORKERS });

  for (const [ref, check] of [
    ['001001', { verdict: 'short', shortfallCents: 91_00 }],
    ['001400', { verdict: 'right', notes: [] }],
  ]) {
    const worker = await server.signUp({ email: `${ref}@exemple.test`, lastName: 'Diallo' });
    expect((await worker.call(salaryRoutes.list)).items).toMatchObject([
      { period: '2026-12', check },
    ]);
    expect(await vaultTexts(worker)).toEqual([[expect.stringContaining(`Matricule ${ref}`)]]);
  }
}, 300_000);
