import { DAY_MS, shiftInstant } from '@shared/time';
import { driveApp } from '../../dev/driver';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, offerCards, test, type DrivenApp } from '../support/journey';

const NOON = '2027-03-10T11:00:00.000Z';
const daysAgo = (days: number) => shiftInstant(NOON, -days * DAY_MS);

async function searchNearLyon(app: DrivenApp, keywords: string) {
  await app.field('Job title or keyword').fill(keywords);
  await app.field('Location').fill('lyon');
  await app.button('Lyon (69)').click();
  await app.button(/^Radius/).click();
  await app.role('radio', '10 km').click();
}

test.beforeEach(async ({ clock, server }) => {
  await clock.set(NOON);
  const offers = [
    { title: 'Soudeur TIG', city: 'Lyon', publishedAt: daysAgo(3), sector: 'industry' },
    { title: 'Soudeuse inox', city: 'Vénissieux', contractType: 'CDI', workingTime: 'full' },
    { title: 'Tuyauteur soudeur', city: 'Vénissieux', publishedAt: daysAgo(12) },
    { title: 'Soudeur naval', city: 'Brest', publishedAt: daysAgo(1) },
    { title: 'Cariste', city: 'Givors', publishedAt: daysAgo(2) },
  ] as const;
  for (const offer of offers) await publishOffer(server, offer);
});

test('acceptance 1: Empty search', async ({ app }) => {
  await app.open('');
  await app.button('Browse jobs').click();
  await searchNearLyon(app, 'soudeur');
  await expect(app.text('3 offers')).toBeVisible();
  await expect(app.button(/^Soudeuse inox/)).toContainText(
    /Vénissieux · [\d.]+\skm.*Full-timePermanentNew/,
  );

  await app.field('Job title or keyword').fill('cariste');
  await app.field('Job title or keyword').press('Enter');
  await expect(app.text('No offers match; widen radius or filters.')).toBeVisible();
  await app.button('Widen to 25 km').click();
  await expect(offerCards(app)).toHaveText([/Cariste.*Givors/]);
});

test('acceptance 5: Location denied', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.open('offers');
  await app.button('Near me').click();
  await expect(app.text('Type a city instead.')).toBeVisible();

  await app.field('Location').fill('zzzzzz');
  await expect(app.text('No city has this name.')).toBeVisible();
  await app.field('Location').fill('brest');
  await app.field('Location').press('Enter');
  await expect(app.field('Location')).toHaveValue('Brest (29)');
  await expect(offerCards(app)).toHaveText([/Soudeur naval/]);
});

test('filters, the New today chip and the sort each act on the list', async ({ app }) => {
  const top = async (title: RegExp) => (await app.button(title).boundingBox())!.y;
  const lyonIsFirst = async () => (await top(/^Soudeur TIG/)) < (await top(/^Soudeuse inox/));
  await app.open('offers');
  await searchNearLyon(app, 'soudeur');

  await app.button(/^Sort:/).click();
  await app.role('radio', 'Distance').click();
  await expect.poll(lyonIsFirst).toBe(true);
  await app.button(/^Sort:/).click();
  await app.role('radio', 'Newest').click();
  await expect.poll(lyonIsFirst).toBe(false);

  await app.role('checkbox', 'New today · 1').click();
  await expect(offerCards(app)).toHaveText([/Soudeuse inox/]);

  await app.button('Filters · 1').click();
  await app.role('radio', 'Last 7 days').click();
  await expect(app.button('Show 2 offers')).toBeVisible();
  await app.role('checkbox', 'Temporary').click();
  await expect(app.button('Show 1 offer')).toBeVisible();
  await app.role('radio', 'Full-time').click();
  await expect(app.button('Show 0 offers')).toBeVisible();
  await app.button('Reset').click();
  await app.button('Show 3 offers').click();

  await app.button('Sector').click();
  await app.role('checkbox', 'Industry').click();
  await app.button('Show 1 offer').click();
  await expect(offerCards(app)).toHaveText([/Soudeur TIG/]);
});

test('a pin holds every offer at its position, and arrows reach it too', async ({ app }) => {
  await app.open('offers');
  await searchNearLyon(app, 'soudeur');
  await app.button('Map').click();
  await app.button('Lyon · 1 offer').click();
  await expect(offerCards(app)).toHaveText([/Soudeur TIG/]);
  await app.button('Vénissieux · 2 offers').click();
  await expect(offerCards(app)).toHaveCount(2);
  await app.button('Next place').click();
  await expect(offerCards(app)).toHaveText([/Soudeur TIG/]);
  await app.button('Previous place').click();
  await app.button(/^Tuyauteur soudeur/).click();
  await expect(app.text('69200 Vénissieux')).toBeVisible();
});

test('a map that fails leaves the list and the address', async ({ page, server }) => {
  // The `app` fixture would object to the crash, which React logs.
  const app = driveApp(page, server.url);
  await app.open('offers');
  await expect(offerCards(app)).toHaveCount(5);
  await page.evaluate('document.createElementNS = null');
  await app.button('Map').click();
  await expect(app.text('The map could not be loaded.')).toBeVisible();
  await app.button(/^Soudeur naval/).click();
  await expect(app.text('29200 Brest')).toBeVisible();
});

test('an alert starts from the search, or from an offer', async ({ app, server }) => {
  await publishOffer(server, { title: 'Chaudronnier (H/F/X)', city: 'Bron' });
  await app.open('offers');
  await searchNearLyon(app, 'chaudronnier');
  await app.button('Create alert').click();
  await expect(app.role('radio', '10 km')).toBeChecked();

  await app.button('Back').click();
  await app.button(/^Chaudronnier/).click();
  await app.button('Create alert').click();
  await expect(app.field('Job title or keyword')).toHaveValue('Chaudronnier');
  await expect(app.field('Location')).toHaveValue('Bron');
});

test('trades are suggested, and recent searches are kept until sign-out', async ({
  app,
  page,
  server,
}) => {
  const recent = app.button(/^Cariste All of France/);
  await app.open('offers', await server.signUp());
  await app.field('Job title or keyword').fill('cari');
  await app.button('Cariste').click();
  await expect(offerCards(app)).toHaveCount(1);
  await app.role('checkbox', 'Cariste').click();
  await expect(offerCards(app)).toHaveCount(5);

  await page.reload();
  await app.field('Job title or keyword').click();
  await recent.click();
  await expect(offerCards(app)).toHaveCount(1);

  await app.field('Location').fill('brest');
  await app.field('Location').press('Enter');
  await expect(offerCards(app)).toHaveCount(0);
  await app.role('tab', 'Account').click();
  await app.button('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.role('tab', 'Offers').click();
  await app.field('Job title or keyword').click();
  await expect(offerCards(app)).toHaveCount(5);
  await expect(recent).toBeHidden();
  await expect(app.field('Location')).toBeEmpty();
});

test('typing on cancels the search that is under way', async ({ app, page }) => {
  const slow = /\/v1\/offers\?q=soud&/;
  await app.open('offers');
  await page.route(slow, () => undefined);
  const started = page.waitForRequest(slow);
  await app.field('Job title or keyword').fill('soud');
  await started;

  const cancelled = page.waitForEvent('requestfailed', (request) => slow.test(request.url()));
  await app.field('Job title or keyword').fill('cariste');
  await cancelled;
  await expect(offerCards(app)).toHaveText([/Cariste/]);
});

test('the list goes on to its last offer, but not from under another screen', async ({
  app,
  page,
  server,
}) => {
  await Promise.all(
    Array.from({ length: 70 }, (_, age) =>
      publishOffer(server, { title: `Maçon ${age}`, publishedAt: daysAgo(age) }),
    ),
  );
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await app.open('offers');
  await offerCards(app).first().click();
  await expect(app.text('Workplace')).toBeVisible();
  expect(asked.filter((url) => url.includes('cursor='))).toEqual([]);

  await app.button('Back').click();
  await offerCards(app).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Maçon 69 /)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await offerCards(app).count()).toBeLessThan(40);
});

test('offline, the last results stay under a banner, also after a restart', async ({
  app,
  page,
}) => {
  await app.open('offers');
  await app.field('Job title or keyword').fill('naval');
  await expect(offerCards(app)).toHaveCount(1);
  await app.stored('"total":1,');

  await app.cutOff();
  await app.button(/^Sort:/).click();
  await app.role('radio', 'Newest').click();
  await expect(app.text('this choice was not applied')).toBeVisible();
  await expect(app.button(/^Sort:.*by relevance/)).toBeVisible();
  await app.role('checkbox', /^New today/).click();
  await expect(app.role('checkbox', /^New today/)).not.toBeChecked();

  await app.field('Job title or keyword').fill('cariste');
  await expect(app.text('These are your last results, for: naval')).toBeVisible();
  await page.reload();
  await expect(app.text('Offline. These are your last results.')).toBeVisible();
  await app.button(/^Soudeur naval/).click();
  await expect(app.role('heading', 'Soudeur naval')).toBeVisible();

  await app.reconnect();
  await expect(app.text('29200 Brest')).toBeVisible();
});
