import type { Page, Route } from '@playwright/test';
import { MIMES } from '@shared/platform/files/file';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { putContract, putVaultItem } from '../../dev/fixtures/contracts';
import { ownerFrom } from '../../dev/fixtures/owner';
import { pdfFrame, phoneLock } from '../support/viewer';
import { expect, test } from '../support/workerJourney';

const FILE = /\/file(-to-sign)?$/;

/** Until `release` has run, the server hears only a request for a record's file. */
async function holdRecordsUntilAFileComes(page: Page, release = async () => {}) {
  const released = page
    .waitForResponse((response) => response.headers()['content-type'] === MIMES.pdf)
    .then(release);
  await page.route('**/v1/**', async (route) => {
    if (!FILE.test(route.request().url())) await released;
    await route.continue();
  });
}

test('a link to any file fetches it once, without waiting for its record', async ({
  app,
  page,
  server,
  worker,
}) => {
  const owner = ownerFrom(server, worker);
  const byKey: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/v1/files/') && byKey.push(request.url()),
  );
  phoneLock(page);

  for (const [kind, path] of [
    ['cvs', 'cvs/:id/file'],
    ['documents', 'documents/:id/file'],
    ['applications', 'applications/:id/cv'],
    ['leave-requests', 'leave/:id/attachment'],
    ['contracts', 'contracts/:id/pdf'],
    ['vault-items', 'vault/:id'],
    ['payslips', 'payslips/:period'],
  ]) {
    const record = await owner.record(kind);
    await holdRecordsUntilAFileComes(page);
    await app.open(
      path.replace(/:(\w+)/, (_, name) => record[name]),
      worker,
    );
    await expect(app.button('Zoom in'), path).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
  }
  expect(byKey).toEqual([]);
});

test('a payslip that is replaced while it opens is never shown', async ({
  app,
  page,
  server,
  worker,
}) => {
  const wrong = await putVaultItem(server, worker.workerRef);
  await holdRecordsUntilAFileComes(page, async () => {
    const body = { reason: 'Mauvais matricule' };
    await server.agency.call(agencyVaultRoutes.retract, { params: wrong, body });
    await putVaultItem(server, worker.workerRef, { ref: 'RIGHT' });
  });

  phoneLock(page);
  await app.open(`payslips/${wrong.period}`, worker);
  await expect(pdfFrame(page).getByText(/^Document /)).toHaveText('Document RIGHT');
});

test('the PDF page starts during a slow download, with nothing to sign until it ends', async ({
  app,
  page,
  server,
  worker,
}) => {
  const { id, ref } = await putContract(server, worker.workerRef);
  const held: Route[] = [];
  await page.route(FILE, (route) => held.push(route));
  await app.open(`contracts/${id}/pdf`, worker);
  await expect(pdfFrame(page).locator('.pdfViewer')).toBeAttached();
  await expect(page.getByRole('progressbar')).toHaveCount(1);
  await expect(app.button('Sign')).toBeHidden();

  await held[0].continue();
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  await expect(app.button('Sign')).toBeEnabled();
});
