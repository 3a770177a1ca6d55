import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { driveApp } from '../../dev/driver';
import { addCv, makePdf } from '../../dev/fixtures/files';
import { newEmail } from '../../dev/fixtures/people';
import { startTestServer } from '../../dev/testServer';
import { expect, test } from '../support/journey';

const onThePhone = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const confirmSignOut = (page: Page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

test('the profile and the e-mail address are changed', async ({ app, server }) => {
  const user = await server.signUp();
  const email = newEmail();
  await app.open('account', user);
  await app.button(/^Camille Durand/).click();
  await app.field('First name').fill('Awa');
  await app.field('Home city (optional)').fill('Bron');
  await app.button('Bron (69)').click();

  await app.button(/^Change my e-mail/).click();
  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  await app.field('Code sent to the new address').fill(await server.nextCode(email));
  await app.field('Code sent to the current address').fill(await server.nextCode(user.email));
  await app.button('Continue').click();
  await app.button('Save').click();

  await expect(app.button(`Awa Durand ${email}`)).toBeVisible();
  expect(await user.call(accountRoutes.read)).toMatchObject({ email, city: 'Bron (69)' });
});

test('the profile follows the language that is chosen and the phone’s time zone', async ({
  app,
  server,
}) => {
  const user = await server.signUp({ timeZone: 'Indian/Reunion' });
  await app.open('display', user);
  await app.role('radio', 'Français').click();
  await expect(app.role('heading', 'Langue et apparence')).toBeVisible();
  await expect
    .poll(() => user.call(accountRoutes.read))
    .toMatchObject({ language: 'fr', timeZone: 'Europe/Paris' });
});

test('signed out, a bug report names the version, with or without a mail app', async ({
  app,
  page,
}) => {
  await app.open('account');
  await app.stored('aide@agence.example');
  await page.evaluate('void (window.open = (url) => { window.opened = url; })');
  await app.button(/^Report a bug/).click();
  await expect
    .poll(() => page.evaluate('window.opened'))
    .toMatch(/^mailto:aide@agence\.example\?.*Jalon\+\d+\.\d+\.\d+%0A\w+/);

  await page.evaluate(`void (window.open = () => { throw new Error('No mail app'); })`);
  await app.button(/^Report a bug/).click();
  await expect(app.text('Write to aide@agence.example')).toBeVisible();
});

test('signing out offline warns of an upload, wipes the phone, and revokes the token later', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const status = async () => (await user.fetch(accountRoutes.read)).status;
  await app.open('account', user);
  await app.button(/^My CVs/).click();
  await expect(app.button(/^Import/)).toBeVisible();
  await app.cutOff();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.button(/^Import/).click(),
  ]);
  await chooser.setFiles({ name: 'Moi.pdf', mimeType: 'application/pdf', buffer: await makePdf() });
  await app.stored('Moi.pdf');
  await app.button('Back').click();

  await app.button('Sign out').click();
  await expect(app.text('1 file has not been sent yet')).toBeVisible();
  await confirmSignOut(page);
  await expect(app.button('Sign in')).toBeVisible();
  await expect.poll(() => onThePhone(page)).not.toMatch(/Durand|Moi\.pdf/);
  await page.reload();
  expect(await status()).toBe(200);

  await app.reconnect();
  await expect.poll(status).toBe(401);
  await expect.poll(() => onThePhone(page)).not.toContain(user.token);
});

test('signing out names and erases a draft whose screen has not opened since the start', async ({
  app,
  page,
  server,
}) => {
  await app.open('leave/new', await server.signUpWorker());
  await app.field('First day').fill('2027-03-17');
  await app.stored('2027-03-17');

  await app.open('account');
  await app.button('Sign out').click();
  await expect(app.text('The leave request that you have not sent will be lost.')).toBeVisible();
  await confirmSignOut(page);
  await expect.poll(() => onThePhone(page)).not.toContain('2027-03-17');
});

test('signing out everywhere signs the other phone out too', async ({ app, page, server }) => {
  const user = await server.signUp();
  const lostPhone = await server.signUp({ email: user.email });
  await app.open('account', user);
  await app.button('Sign out').click();
  await app.role('checkbox', /^On all my devices/).click();
  await confirmSignOut(page);
  await expect(app.text('You are signed out on all your devices.')).toBeVisible();
  expect((await lostPhone.fetch(accountRoutes.read)).status).toBe(401);
});

test('deleting an account first offers its ZIP, for which a worker unlocks the phone', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  await addCv(worker);
  await app.open('delete-account', worker);
  const refused = page.waitForEvent('dialog').then((unlock) => unlock.dismiss());
  await app.button(/^Export my data/).click();
  await refused;
  await expect(app.button('Download the ZIP')).toBeHidden();

  page.once('dialog', (unlock) => unlock.accept());
  await app.button(/^Unlock/).click();
  const [zip] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Download the ZIP').click(),
  ]);
  expect(Object.keys(unzipSync(await readFile(await zip.path())))).toContain('files/cv/1 - CV.pdf');

  await app.button('Back').click();
  await app.button('Delete my account').click();
  await app.button('Delete for good').click();
  await expect(app.text('Your account is deleted.')).toBeVisible();
  await expect(app.text('Your Jalon account')).toBeVisible();
  await expect.poll(() => onThePhone(page)).not.toContain(worker.email);
  expect((await worker.fetch(accountRoutes.read)).status).toBe(401);
});

test('an app below the minimum version is asked to update', async ({ app, server }) => {
  server.ctx().settings.MINIMUM_APP_VERSION = '99.0';
  await app.open('account');
  await expect(app.text('Update Jalon to continue')).toBeVisible();
  await expect(app.role('tab', 'Account')).toBeHidden();
});

test('push and SMS are offered only where they exist', async ({ app, page, server }) => {
  const channels = app.role('switch', /^(Push notifications|Proposals by SMS)$/);
  await app.open('notification-settings', await server.signUpWorker());
  await expect(channels).toHaveCount(2);

  const bare = await startTestServer({ sms: null });
  try {
    await page.addInitScript('delete window.Notification');
    await driveApp(page, bare.url).open('notification-settings', await bare.signUpWorker());
    await expect(app.role('switch', 'Contracts')).toBeVisible();
    await expect(channels).toHaveCount(0);
  } finally {
    await bare.stop();
  }
});
