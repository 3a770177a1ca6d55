import { newEmail } from '../../dev/fixtures/people';
import { expect, test } from '../support/journey';

test('a newcomer signs in by code, gives a name, and is still signed in after a restart', async ({
  app,
  page,
  server,
}) => {
  const email = newEmail();
  await app.open('');
  await app.button('Sign in').click();
  await app.field('E-mail').fill('not an address');
  await app.button('Send me a code').click();
  await expect(app.text('Enter an address such as')).toBeVisible();

  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  const code = await server.nextCode(email);
  await app.field('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await app.button('Continue').click();
  await expect(app.text('Wrong code. You have 2 tries left.')).toBeVisible();

  await app.field('6-digit code').fill(code);
  await app.button('Continue').click();
  await app.field('First name').fill('Awa');
  await app.field('Last name').fill('Diallo');
  await app.button('Continue').click();
  await app.role('tab', 'Account').click();
  await page.reload();
  await expect(app.text('Awa Diallo')).toBeVisible();
});

test('with the server out of reach, a write is refused with a toast and keeps its form', async ({
  app,
}) => {
  await app.open('sign-in');
  await app.cutOff();
  await app.field('E-mail').fill('awa@exemple.test');
  await app.button('Send me a code').click();
  await expect(app.text('You are offline.')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue('awa@exemple.test');

  await app.reconnect();
  await app.button('Send me a code').click();
  await expect(app.text('Check your mail')).toBeVisible();
});
