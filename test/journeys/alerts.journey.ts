import { alertRoutes } from '@shared/hiring/alerts/routes';
import { addAlert } from '../../dev/fixtures/alerts';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, offerCards, proveAddress, test } from '../support/journey';
import { race } from '../support/race';

test('acceptance 4: Alert limit', async ({ app, server }) => {
  const user = await server.signUp();
  await race(10, () => addAlert(user));
  await app.open('alerts', user);
  await app.button('Create alert').click();
  await app.field('Alert name').fill('One too many');
  await app.field('Job title or keyword').fill('cariste');
  await app.role('checkbox', 'Other').click();
  await app.button('Save').click();

  await expect(app.text('You already have 10 active alerts.')).toBeInViewport();
  expect((await user.call(alertRoutes.list)).items).toHaveLength(10);
});

test('signed out, saving an alert asks for sign-in and keeps what was typed', async ({
  app,
  server,
}) => {
  const { email } = await server.signUp();
  await app.open('alerts');
  await expect(app.text('Let the offers come to you')).toBeVisible();
  await app.button('Create alert').click();
  await app.field('Alert name').fill('Near home');
  await app.button('Save').click();
  await expect(app.text('Enter keywords or a location.')).toBeVisible();

  await app.field('Location').fill('Lyon');
  await app.button('Lyon (69)').click();
  await app.role('radio', /^10\skm$/).click();
  await app.button('Save').click();
  await proveAddress(app, server, email);
  await expect(app.button(/^Near home Lyon \(69\) · 10\skm Daily/)).toBeVisible();
});

test('an alert is switched off, edited and deleted', async ({ app, server }) => {
  const user = await server.signUp();
  await publishOffer(server, { title: 'Cariste' });
  await addAlert(user);
  await app.open('alerts', user);
  await app.role('switch', 'Soudure').click();
  await expect(app.text('0 active alerts')).toBeVisible();

  await app.button(/^Soudure/).click();
  await expect(app.text('No offers for now')).toBeVisible();
  await app.button('Edit').click();
  await app.field('Job title or keyword').fill('cariste');
  await app.button('Save').click();
  await expect(app.text('1 offer')).toBeVisible();
  await expect(app.text('This alert is off')).toBeVisible();

  await app.button('Delete').click();
  await app.button('Delete the alert').click();
  await expect(app.text('Let the offers come to you')).toBeVisible();
});

test('a new offer lights the inbox, and its notification singles it out', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  await publishOffer(server, { title: 'Soudeur naval', publishedAt: '2026-01-05T08:00:00Z' });
  await addAlert(user);
  await app.open('alerts', user);
  await app.button(/^Soudure/).click();
  await expect(offerCards(app)).toHaveCount(1);
  await app.button('Back').click();

  await publishOffer(server);
  await app.button('Notifications, 1 unread').click();
  await app.button(/^1 new offer for “Soudure”/).click();
  await expect(offerCards(app)).toHaveText([/^Soudeur TIG/]);
  await app.button('See all the alert’s offers').click();
  await expect(offerCards(app)).toHaveCount(2);
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.button('Notifications')).toBeVisible();
});

test('a push notification opens the results, and a toggle is kept', async ({
  app,
  page,
  server,
}) => {
  // A test cannot reach the system's tray, so the page gets one that it can.
  await page.addInitScript(`
    window.Notification = class extends EventTarget {
      static requestPermission = async () => 'granted';
      constructor() { super(); window.shown = this; }
    };`);
  const user = await server.signUp();
  await addAlert(user);
  await app.open('notification-settings', user);
  await app.role('switch', 'Push notifications').click();
  await app.role('switch', 'Job alerts').click();
  await app.stored('"alerts":false');
  await Promise.all([page.waitForResponse('**/v1/notifications'), page.reload()]);
  await expect(app.role('switch', 'Job alerts')).not.toBeChecked();

  await publishOffer(server);
  await page.waitForFunction(`window.shown?.dispatchEvent(new Event('click'))`);
  await expect(app.button(/^Soudeur TIG/)).toBeVisible();
});

test('an open form leaves alone what another phone has changed', async ({ app, server }) => {
  const user = await server.signUp();
  const params = await addAlert(user);
  await app.open(`alert-form?id=${params.id}`, user);
  await app.field('Alert name').fill('Inox');
  await user.call(alertRoutes.update, { params, body: { active: false, location: 'Brest' } });
  await app.button('Save').click();
  await expect
    .poll(() => user.call(alertRoutes.read, { params }))
    .toMatchObject({ name: 'Inox', active: false, location: 'Brest (29)' });
});
