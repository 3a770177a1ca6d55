import type { Route } from '@playwright/test';
import { putContract } from '../../dev/fixtures/contracts';
import { ownerFrom } from '../../dev/fixtures/owner';
import { pdfFrame, phoneLock } from '../support/viewer';
import { expect, test } from '../support/workerJourney';

test('a link to any file opens it', async ({ app, page, server, worker }) => {
  const owner = ownerFrom(server, worker);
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
    await app.open(
      path.replace(/:(\w+)/, (_, name) => record[name]),
      worker,
    );
    await expect(app.button('Zoom in'), path).toBeVisible();
  }
});

test('the PDF page starts during a slow download, with nothing to sign until it ends', async ({
  app,
  page,
  server,
  worker,
}) => {
  const { id, ref } = await putContract(server, worker.workerRef);
  const held: Route[] = [];
  await page.route('**/v1/files/*', (route) => held.push(route));
  await app.open(`contracts/${id}/pdf`, worker);
  await expect(pdfFrame(page).locator('.pdfViewer')).toBeAttached();
  await expect(page.getByRole('progressbar')).toHaveCount(1);
  await expect(app.button('Sign')).toBeHidden();

  await held[0].continue();
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  await expect(app.button('Sign')).toBeEnabled();
});
