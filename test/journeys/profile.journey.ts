import { accountRoutes } from '@shared/identity/accounts/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { newEmail } from '../../dev/fixtures/people';
import { putProposal } from '../../dev/fixtures/workers';
import { expect, proveAddress, test } from '../support/journey';

test('neither Back nor a restart skips the name step', async ({ app, server }) => {
  await app.open('account');
  await app.button('Sign in').click();
  await proveAddress(app, server, newEmail());
  await expect(app.text('What is your name?')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('Give your name to finish')).toBeVisible();

  await app.open('account');
  await app.field('First name').fill('Awa');
  await app.field('Last name').fill('Diallo');
  await app.field('Phone (optional)').fill('061234567');
  await app.button('Continue').click();
  await expect(app.text('such as 06 12 34 56 78')).toBeVisible();
  await app.field('Phone (optional)').fill('\u202a06\u00a012 34 56 78\u202c');
  await app.button('Continue').click();
  await expect(app.button(/^Awa Diallo/)).toBeVisible();
});

test('a second phone changes neither the language of mails nor what the first has just saved', async ({
  app,
  server,
}) => {
  const user = await server.signUp({ language: 'fr', timeZone: 'Indian/Reunion' });
  await app.open('profile', user);
  await app.field('First name').fill('Awa');
  await expect
    .poll(() => user.call(accountRoutes.read))
    .toMatchObject({ timeZone: 'Europe/Paris' });
  const elsewhere = { lastName: 'Diallo', phone: '06 39 98 12 34' };
  await user.call(accountRoutes.update, { body: elsewhere });

  await app.button('Save').click();
  await expect
    .poll(() => user.call(accountRoutes.read))
    .toMatchObject({ ...elsewhere, firstName: 'Awa', language: 'fr' });
});

test('opening one notice leaves the others new, until all are marked', async ({ app, server }) => {
  const worker = await server.signUpWorker();
  const unread = async () => (await worker.call(notificationRoutes.unread)).count;
  for (const title of ['Cariste', 'Soudeur', 'Maçon'])
    await putProposal(server, worker.workerRef, { title });
  await app.open('inbox', worker);
  await app.button(/Maçon/).click();
  await expect.poll(unread).toBe(2);

  await app.button('Back').click();
  await app.button('Mark all as read').click();
  await expect.poll(unread).toBe(0);
});
