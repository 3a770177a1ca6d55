import type { Page } from '@playwright/test';
import { sweepFilesJob } from '@server/identity/files/sweep';
import { files } from '@server/identity/files/tables';
import { tokens } from '@server/identity/profiles/tables';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { DAY_MS } from '@shared/time';
import { addCv } from '../../dev/fixtures/files';
import type { TestServer } from '../../dev/testServer';
import { expect, proveAddress, test, type DrivenApp } from '../support/journey';
import { importFile } from '../support/uploading';

const UPLOAD = '**/v1/files?*';

const keptFiles = (page: Page) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('jalon').onsuccess = ({ target }) => {
      const counting = target.result.transaction('uploads').objectStore('uploads').count();
      counting.onsuccess = () => resolve(counting.result);
    };
  })`);

const eventCount = async (server: TestServer, type: string) =>
  (await server.agency.call(agencyEventRoutes.list)).items.filter((event) => event.type === type)
    .length;

test('a document added while cut off survives a restart, and is uploaded once', async ({
  app,
  page,
  server,
}) => {
  await app.open('documents', await server.signUp());
  await app.stored('/v1/documents');
  await app.cutOff();
  await importFile(page, 'Bank details');
  await expect(app.text('Waiting for a connection')).toBeVisible();
  await page.reload();
  await expect(app.text('Waiting for a connection')).toBeVisible();
  expect(await keptFiles(page)).toBe(1);

  await app.reconnect();
  await expect(app.button(/^Bank details.*Uploaded/)).toBeVisible();
  expect(await server.db.$count(files)).toBe(1);
  expect(await eventCount(server, 'document.uploaded')).toBe(1);
  await expect.poll(() => keptFiles(page)).toBe(0);
});

/** The file goes through, and the line is cut on the request that makes a CV of it. */
async function importCvUnanswered(app: DrivenApp, page: Page, arrives: boolean) {
  await page.route('**/v1/cvs', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    if (arrives) await route.fetch();
    await app.cutOff();
    await route.abort();
  });
  await importFile(page, 'CV');
  await expect(app.text('Waiting for a connection')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}

for (const [outcome, arrives] of [
  ['cancelling an upload that has arrived says that it is too late', true],
  ['an upload that is cancelled before it has arrived is never completed', false],
] as const) {
  test(outcome, async ({ app, page, server }) => {
    const user = await server.signUp();
    await app.open('cvs', user);
    await importCvUnanswered(app, page, arrives);
    await app.button('Cancel sending scan.pdf').click();
    await app.button('Cancel the upload').click();
    await expect(app.text('It may have arrived already.')).toBeVisible();

    await app.reconnect();
    await expect(app.text(arrives ? 'Already sent' : 'No CV yet')).toBeVisible();
    expect((await user.call(cvRoutes.list)).items).toHaveLength(arrives ? 1 : 0);
  });
}

for (const [outcome, arrives] of [
  ['a CV whose answer was lost is not made again two days later', true],
  ['a file that the server has swept is uploaded again', false],
] as const) {
  test(outcome, async ({ app, page, server }) => {
    const user = await server.signUp();
    await app.open('cvs', user);
    await importCvUnanswered(app, page, arrives);
    await page.reload();

    server.clock.advance(2 * DAY_MS);
    await sweepFilesJob.run(server.ctx(), {});
    expect(await server.db.$count(files)).toBe(arrives ? 1 : 0);
    await app.reconnect();
    await expect(app.text('File sent')).toBeVisible();
    expect((await user.call(cvRoutes.list)).items).toHaveLength(1);
    expect(await eventCount(server, 'cv.added')).toBe(1);
  });
}

test('a refusal is shown, is not retried, and holds up nothing else', async ({
  app,
  page,
  server,
}) => {
  let sent = 0;
  await page.route(UPLOAD, (route) => route.continue().finally(() => sent++));
  await app.open('documents', await server.signUp());
  await importFile(page, 'Identity', 'carte.pdf', Buffer.from('Not a PDF'));
  await app.stored('file_type_refused');
  await page.reload();
  await importFile(page, 'Bank details');
  await expect(app.button(/^Bank details.*Uploaded/)).toBeVisible();
  await expect(app.text('This type of file is not accepted.')).toBeVisible();
  expect(sent).toBe(2);

  await app.button('Dismiss Identity').click();
  await expect(app.button('Import, Identity')).toBeVisible();
});

test('an upload that stands still for 30 seconds is sent again, and can be cancelled', async ({
  app,
  clock,
  page,
  server,
}) => {
  let sent = 0;
  await clock.shortenTimeouts(30_000, 4000);
  await page.route(UPLOAD, () => void sent++);
  await app.open('cvs', await server.signUp());
  await importFile(page, 'CV');
  await expect(app.role('progressbar', 'scan.pdf')).toBeVisible();
  await expect.poll(() => sent).toBeGreaterThan(1);

  await app.button('Cancel sending scan.pdf').click();
  await app.button('Cancel the upload').click();
  await expect(app.text('No CV yet')).toBeVisible();
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test('a CV refused for lack of room is sent on request, once there is some', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const [first] = await Promise.all(['A', 'B', 'C', 'D', 'E'].map((name) => addCv(user, name)));
  await app.cutOff();
  await app.open('cvs', user);
  await importFile(page, 'CV');
  await app.reconnect();
  await expect(app.text('scan.pdf could not be sent.')).toBeVisible();

  await user.call(cvRoutes.remove, { params: first! });
  await app.button('Try again').click();
  await expect(app.button(/^scan\.pdf/)).toBeVisible();
});

test.describe('when the token expires with an upload waiting', () => {
  const owner = 'awa@exemple.test';

  async function signIn(app: DrivenApp, server: TestServer, email: string) {
    server.clock.advance(DAY_MS);
    await app.button('Sign in').click();
    await proveAddress(app, server, email);
  }

  test.beforeEach(async ({ app, page, server }) => {
    await app.cutOff();
    await app.open('documents', await server.signUp({ email: owner }));
    await importFile(page, 'Identity');
    await expect(app.text('Waiting for a connection')).toBeVisible();
    await server.db.update(tokens).set({ expiresAt: server.ctx().now });
    await app.reconnect();
  });

  test('it goes out once its owner is back', async ({ app, server }) => {
    await signIn(app, server, owner);
    await expect(app.button(/^Identity.*Uploaded/)).toBeVisible();
  });

  test('it never goes out under another account', async ({ app, page, server }) => {
    await signIn(app, server, (await server.signUp()).email);
    await expect(app.text('Missing')).toHaveCount(7);
    expect(await keptFiles(page)).toBe(0);
    expect(await server.db.$count(files)).toBe(0);
  });
});
