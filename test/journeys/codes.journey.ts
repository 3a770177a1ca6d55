import type { Page } from '@playwright/test';
import { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { putContract } from '../../dev/fixtures/contracts';
import { newEmail } from '../../dev/fixtures/people';
import { expect, test } from '../support/journey';
import { phoneLock } from '../support/viewer';

/** The server does what it is asked, and the phone never hears of it. */
function loseAnswers(page: Page, url: string) {
  return page.route(url, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

test('a sign-in outlasts Back, a restart and a lost answer, on one pasted code', async ({
  app,
  page,
  server,
}) => {
  const { email } = await server.signUp();
  await app.open('account');
  await app.button('Sign in').click();
  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  const code = await server.nextCode(email);
  await app.stored(email);
  await app.button('Back').click();
  await app.button('Sign in').click();

  await loseAnswers(page, '**/v1/auth/tokens');
  await app.field('6-digit code').fill(code);
  await app.button('Continue').click();
  await expect(app.text('You are offline.')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.reload();
  await app.field('6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await app.button('Continue').click();
  await expect.poll(() => page.evaluate('localStorage["jalon.owner"]')).toContain(email);
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(2);
});

test('past the limit on codes, the last one can still be typed', async ({ app, server }) => {
  const email = newEmail();
  let code = '';
  for (let sent = 0; sent < 5; sent++) {
    await server.stranger.call(accountRoutes.requestCode, { body: { email } });
    code = await server.nextCode(email);
  }
  await app.open('sign-in');
  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  await app.button('I already have a code').click();
  await app.field('6-digit code').fill(code);
  await app.button('Continue').click();
  await expect(app.text('What is your name?')).toBeVisible();
});

test('a signature outlasts a restart and a lost answer, on one code', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  const { id } = await putContract(server, worker.workerRef);
  const lock = phoneLock(page);
  await app.open(`contracts/${id}/pdf`, worker);
  await app.button('Sign').click();
  const code = await server.nextCode(worker.email);
  await app.stored(`contract:${id}`);

  await page.reload();
  await app.button('Sign').click();
  await loseAnswers(page, '**/signature');
  await app.field('6-digit code').fill(code);
  await app.button('Sign the contract').click();
  await expect(app.text(/^Signed on /)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  expect(lock.prompts).toBe(0);
});

test('with the mailbox lost, a change of address outlasts a restart, waits, and can be cancelled', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  const email = newEmail();
  await app.open('profile/email', user);
  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  await app.stored(email);

  await page.reload();
  await app.field('Code sent to the new address').fill(await server.nextCode(email));
  await app.role('checkbox', 'I can no longer read my current address').click();
  await app.button('Continue').click();
  await expect(app.text(`you will sign in with ${email}`)).toBeVisible();

  await app.button('Cancel the change').click();
  await app.button('Keep my address').click();
  await expect(app.text('Your new address')).toBeVisible();
  expect(await user.call(emailChangeRoutes.read)).toEqual({ waiting: null });
});
