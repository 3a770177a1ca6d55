import { alertRoutes } from '@shared/hiring/alerts/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, offerCards, test } from '../support/journey';

const BREST = { latitude: 48.390_394, longitude: -4.486_076 };
const BORDEAUX = { latitude: 44.84, longitude: -0.58 };

test.beforeEach(async ({ clock, server }) => {
  await clock.set('2027-03-10T11:00:00.000Z');
  for (const city of ['Brest', 'Bordeaux', 'Arcachon', 'Puteaux', 'Aix-les-Bains']) {
    await publishOffer(server, { city });
  }
});

test('a place is taken only if the text can mean no other', async ({ app, page }) => {
  async function enter(text: string) {
    await app.field('Location').fill('');
    // In a browser, the field selects its text on a timer after the focus, a first letter included.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await app.field('Location').pressSequentially(text);
    await app.field('Location').press('Enter');
  }
  await app.open('offers');
  await enter('La Défense');
  await expect(app.field('Location')).toHaveValue('La Défense (92)');
  await expect(offerCards(app)).toHaveText([/Puteaux/]);

  await enter('Aix');
  await expect(app.text('Which place do you mean?')).toBeVisible();
  await expect(offerCards(app)).toHaveCount(5);
  await app.button('Aix-les-Bains (73)').click();
  await expect(offerCards(app)).toHaveText([/Aix-les-Bains/]);

  await enter('33');
  await expect(app.field('Location')).toHaveValue('Gironde (33)');
  await expect(offerCards(app)).toHaveCount(2);
  await expect(app.button(/^Radius/)).toBeHidden();
});

test('near me names its town, hides the exact position, and follows the phone', async ({
  app,
  page,
  context,
  clock,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(BREST);
  await app.open('offers');
  const asked = page.waitForRequest(/lat=48\.39&lng=-4\.486&/);
  await app.button('Near me').click();
  await asked;
  await expect(app.field('Location')).toHaveValue('Near Brest (29)');
  await app.stored('Near Brest');

  await context.setGeolocation(BORDEAUX);
  await clock.set('2027-03-11T11:00:00.000Z');
  await page.reload();
  await expect(app.field('Location')).toHaveValue('Near Bordeaux (33)');
  await expect(offerCards(app)).toHaveText([/Bordeaux/]);
});

test('an undated position is dropped if the phone no longer gives one', async ({ app, page }) => {
  const answered = { keywords: 'soudeur', location: 'Autour de moi', lat: 48.39, lng: -4.486 };
  await page.addInitScript(
    (stored) => localStorage.setItem('jalon.searches', stored),
    JSON.stringify({ state: { answered, recent: [] }, version: 0 }),
  );
  await app.open('offers');
  await expect(offerCards(app)).toHaveCount(5);
  await expect(app.field('Location')).toBeEmpty();
  await expect(app.field('Job title or keyword')).toHaveValue('soudeur');
});

test('a postcode counts in an alert that is saved before the suggestions come', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  await app.open('alert-form', user);
  await page.route(/\/v1\/cities/, () => undefined);
  await app.field('Alert name').fill('Old port');
  await app.field('Location').fill('13001');
  await app.button('Save').click();
  await expect
    .poll(() => user.call(alertRoutes.list))
    .toMatchObject({ items: [{ location: 'Marseille 1er (13)' }] });
});

test('the profile does not save a city that is unknown', async ({ app, page, server }) => {
  const user = await server.signUp();
  await app.open('profile', user);
  await app.field(/^Home city/).fill('zzzzzz');
  const refused = page.waitForResponse((response) => response.status() === 422);
  await app.button('Save').click();
  await refused;
  await expect(app.text('No city has this name.')).toBeVisible();

  await app.field(/^Home city/).fill('Marseile');
  await app.button('Marseille (13)').click();
  await app.button('Save').click();
  await expect.poll(() => user.call(accountRoutes.read)).toMatchObject({ city: 'Marseille (13)' });
});
