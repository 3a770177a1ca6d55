import { accountRoutes } from '@shared/identity/accounts/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { noteShift } from '../../dev/fixtures/pay';
import { expect, proveAddress, test } from '../support/journey';

test.use({ timezoneId: 'Europe/Paris' });

// The clocks go back that night.
test.beforeEach(({ clock }) => clock.set('2027-10-30T18:00:00Z'));

test('with no signal, "same as yesterday" stays a draft through a restart, and is then saved', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  await noteShift(worker, '2027-10-29', '20:00', '06:00', 0);
  await app.open('diary', worker);
  await app.stored('2027-10-29');
  await app.cutOff();
  await app.button('Same as yesterday').click();
  await app.stored('"date":"2027-10-30"');
  await page.reload();
  await expect(app.button(/Saturday 30 October Draft.*11\sh/)).toBeVisible();
  await expect(app.text('Saturday: 11 h, past the legal maximum of 10 h a day.')).toBeVisible();

  await app.reconnect();
  await expect(app.text('Draft')).toBeHidden();
  expect((await worker.call(diaryRoutes.list)).items).toMatchObject([
    { minutes: 660 },
    { minutes: 600 },
  ]);

  await app.button(/Friday 29 October/).click();
  await app.button('Erase').click();
  await app.button('Erase the hours').click();
  await expect.poll(async () => (await worker.call(diaryRoutes.list)).items).toHaveLength(1);
});

test('an entry moves with its date, and asks before it takes the place of another', async ({
  app,
  server,
}) => {
  const worker = await server.signUpWorker();
  const noted = async () =>
    (await worker.call(diaryRoutes.list)).items.map(({ date, start }) => `${date} ${start}`);
  await noteShift(worker, '2027-10-26', '06:00', '13:00', 0);
  await noteShift(worker, '2027-10-29', '09:00', '17:00', 0);
  await app.open('diary', worker);
  await app.button(/Friday 29 October/).click();
  await app.field('Day the shift began').fill('2027-10-28');
  await app.button('Save').click();
  await expect.poll(noted).toEqual(['2027-10-28 09:00', '2027-10-26 06:00']);

  await app.button(/Thursday 28 October/).click();
  await app.field('Day the shift began').fill('2027-10-26');
  await app.button('Save').click();
  await expect(app.text('You had noted 06:00 – 13:00 for Tuesday 26 October.')).toBeVisible();
  await app.button('Replace the hours').click();
  await expect.poll(noted).toEqual(['2027-10-26 09:00']);
});

test('signing out warns of a draft, and it is never sent under another account', async ({
  app,
  page,
  server,
}) => {
  const [first, second] = [await server.signUpWorker(), await server.signUpWorker()];
  await noteShift(first, '2027-10-29');
  await app.open('diary', first);
  await app.stored('2027-10-29');
  await app.cutOff();
  await app.button('Same as yesterday').click();
  await expect(app.text('Draft')).toBeVisible();
  await page.goto('/account');
  await app.button('Sign out').click();
  await expect(app.text('1 day of your hours diary is not saved yet')).toBeVisible();

  await first.call(accountRoutes.signOut);
  await app.reconnect();
  await page.goto('/diary');
  await app.button('Close').click();
  await app.button('Sign in').click();
  await proveAddress(app, server, second.email);
  await expect(app.text('Nothing noted yet')).toBeVisible();
  expect((await second.call(diaryRoutes.list)).items).toEqual([]);
});
