import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { files } from '@server/identity/files/tables';
import { profiles, tokens } from '@server/identity/profiles/tables';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { DAY_MS } from '@shared/time';
import { addCv } from '../../dev/fixtures/files';
import { noteShift } from '../../dev/fixtures/pay';
import { proveAddress } from '../support/journey';
import { importFile } from '../support/uploading';
import { expect, test } from '../support/workerJourney';

const onThePhone = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** The copies of downloads, and the bytes of waiting uploads. */
const countFiles = (page: Page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    let count = 0;
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      const [store] = database.objectStoreNames;
      count += await resultOf(database.transaction(store).objectStore(store).count());
    }
    return count;
  });

for (const [what, route] of [
  ['a sign-out on all devices', accountRoutes.signOutEverywhere],
  ['the account’s deletion', privacyRoutes.deleteAccount],
] as const) {
  test(`a phone that learns of ${what} wipes itself, and says what was lost`, async ({
    app,
    page,
    server,
    worker,
  }) => {
    const cv = await addCv(worker);
    await app.open(`cvs/${cv.id}/file`, worker);
    await expect.poll(() => countFiles(page)).toBe(1);
    await page.goto('/offers');
    await app.field('Job title or keyword').fill('chaudronnier');
    await app.stored('"keywords":"chaudronnier"');
    await app.cutOff();
    await app.role('tab', 'Account').click();
    await app.button(/^My CVs/).click();
    await importFile(page, 'CV');
    await app.stored('scan.pdf');

    await worker.call(route);
    await app.reconnect();
    await expect(app.text('1 file had not been sent, and was lost.')).toBeVisible();
    await app.button('Close').click();
    await expect
      .poll(() => onThePhone(page))
      .not.toMatch(new RegExp(`${worker.email}|${worker.token}|${cv.id}|chaudronnier|scan.pdf`));
    await expect.poll(() => countFiles(page)).toBe(0);
    expect(await server.db.$count(files, eq(files.fileName, 'scan.pdf'))).toBe(0);

    await app.cutOff();
    await page.goto(`/cvs/${cv.id}/file`);
    await expect(app.text('This phone was signed out from elsewhere')).toBeVisible();
    await expect(app.button('Sign in')).toBeVisible();
  });
}

test('a refused download is enough to learn of a revocation', async ({ app, page, worker }) => {
  const cv = await addCv(worker);
  await page.route('**/v1/live', (route) => route.abort());
  await page.route('**/v1/files/*', async (route) => {
    await worker.call(accountRoutes.signOutEverywhere);
    await route.continue();
  });
  await app.open(`cvs/${cv.id}/file`, worker);
  await expect(app.text('This phone was signed out from elsewhere')).toBeVisible();
});

test.describe('when the address changes while an idle phone holds unsent hours', () => {
  const newAddress = 'nouvelle@exemple.test';

  test.beforeEach(async ({ app, page, server, worker }) => {
    await noteShift(worker, '2027-01-01', '06:00', '09:00', 0);
    await app.open('diary', worker);
    await app.stored('2027-01-01');
    await app.cutOff();
    await app.button('Same as yesterday').click();
    await app.stored('"date":"2027-01-02"');

    await server.db.update(profiles).set({ email: newAddress });
    await server.db.update(tokens).set({ expiresAt: server.ctx().now });
    server.clock.advance(DAY_MS);
    await app.reconnect();
    await expect(app.button('Sign in')).toBeVisible();

    await app.cutOff();
    await page.reload();
    await expect(app.text('It will be lost if you sign in to another account.')).toBeVisible();
    await expect(app.text(worker.email)).toBeHidden();
    await app.reconnect();
    await app.button('Sign in').click();
    await expect(app.field('E-mail')).toHaveValue('');
  });

  test('the new address sends them', async ({ app, server }) => {
    await proveAddress(app, server, newAddress);
    await expect(app.button(/Saturday 2 January/)).toBeVisible();
    server.clock.advance(DAY_MS);
    const again = await server.signUp({ email: newAddress });
    await expect.poll(async () => (await again.call(diaryRoutes.list)).items).toHaveLength(2);
  });

  test('the old address says that they are lost', async ({ app, server, worker }) => {
    await proveAddress(app, server, worker.email);
    await expect(app.text('1 day of your hours diary had not been sent')).toBeVisible();
  });
});
