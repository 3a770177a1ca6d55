import type { Page } from '@playwright/test';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { putContract, putVaultItem } from '../../dev/fixtures/contracts';
import { addCv } from '../../dev/fixtures/files';
import { pdfFrame, phoneLock, switchAppsAndBack } from '../support/viewer';
import { expect, test } from '../support/workerJourney';

/** The storage keys of the files that the phone has a copy of. */
const copiesOn = (page: Page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('jalon-copies'));
    return resultOf(database.transaction('copies').objectStore('copies').getAllKeys());
  });

test('a vault file is downloaded once, and its copy goes with the lock or a restart', async ({
  app,
  page,
  server,
  worker,
}) => {
  const { fileKey, ref } = await putVaultItem(server, worker.workerRef);
  async function readPayslip() {
    await app.button(/^Payslip/).click();
    await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
    expect(await copiesOn(page)).toEqual([fileKey]);
    await app.button('Back').click();
  }

  phoneLock(page);
  await app.open('vault', worker);
  await readPayslip();
  await app.cutOff();
  await readPayslip();
  await app.reconnect();
  await page.evaluate(switchAppsAndBack);
  await expect.poll(() => copiesOn(page)).toEqual([]);

  await app.button('Unlock').click();
  await readPayslip();
  await app.open('work');
  await expect.poll(() => copiesOn(page)).toEqual([]);
});

test('a contract is read again with no signal, signed once it returns, and then has no copy', async ({
  app,
  page,
  server,
  worker,
}) => {
  const { id, pdfKey, ref } = await putContract(server, worker.workerRef);
  await app.open(`contracts/${id}/pdf`, worker);
  await expect(app.button('Sign')).toBeEnabled();
  await app.stored(pdfKey);

  await app.cutOff();
  await page.reload();
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  await app.reconnect();
  await app.button('Sign').click();
  await app.field('6-digit code').fill(await server.nextCode(worker.email));
  await app.button('Sign the contract').click();
  await expect(app.text(/^Signed$/)).toBeVisible();

  await page.evaluate(switchAppsAndBack);
  await expect.poll(() => copiesOn(page)).toEqual([]);
});

test('a copy goes with its record, on unlinking and on signing out', async ({
  app,
  page,
  server,
  worker,
}) => {
  const [kept, deleted] = [await addCv(worker, 'Kept.pdf'), await addCv(worker, 'Deleted.pdf')];
  const { id, pdfKey } = await putContract(server, worker.workerRef);
  for (const [link, key] of [
    [`cvs/${kept.id}/file`, kept.storageKey],
    [`cvs/${deleted.id}/file`, deleted.storageKey],
    [`contracts/${id}/pdf`, pdfKey],
  ]) {
    await app.open(link, worker);
    await expect(app.button('Zoom in')).toBeVisible();
    await app.stored(key);
  }
  await app.open('cvs');
  await expect(app.text('Deleted.pdf')).toBeVisible();
  expect(await copiesOn(page)).toHaveLength(3);

  await server.agency.call(agencyWorkerRoutes.unlink, { params: worker });
  await expect.poll(() => copiesOn(page)).toEqual([kept.storageKey, deleted.storageKey].sort());

  await worker.call(cvRoutes.remove, { params: { id: deleted.id } });
  await page.reload();
  await expect(app.text('Kept.pdf')).toBeVisible();
  await expect(app.text('Deleted.pdf')).toBeHidden();
  await page.evaluate(switchAppsAndBack);
  await expect.poll(() => copiesOn(page)).toEqual([kept.storageKey]);

  await app.open('account');
  await app.button('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => copiesOn(page)).toEqual([]);
});
