import { alertRoutes } from '@shared/hiring/alerts/routes';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, offerCards, test } from '../support/journey';

test.beforeEach(async ({ server }) => {
  const offers = [
    { title: 'Cariste', hours: 'Travail de nuit', salaryMinCents: 230_000, salaryPeriod: 'month' },
    { title: 'Cariste', city: 'Bron', contractType: 'CDI' },
    { title: 'Soudeur', salaryMinCents: 1400, salaryPeriod: 'hour' },
    { title: 'Comptable' },
  ] as const;
  for (const offer of offers) await publishOffer(server, offer);
});

test('a search holds several trades and the filters that decide, and so does its alert', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  await app.open('offers', user);
  await app.field('Job title or keyword').fill('cari');
  await app.button('Cariste').click();
  await app.field('Job title or keyword').fill('soud');
  await app.button('Soudeur').click();
  await expect(offerCards(app)).toHaveCount(3);

  await app.button('Filters').click();
  await app.role('radio', '€14').click();
  await expect(app.button('Show 2 offers')).toBeVisible();
  await app.role('checkbox', 'Night').click();
  await app.button('Show 1 offer').click();
  await expect(offerCards(app)).toHaveText([/Cariste.*Travail de nuit/]);

  await app.button('Create alert').click();
  await app.button('Save').click();
  await expect
    .poll(async () => (await user.call(alertRoutes.list)).items)
    .toMatchObject([
      { trades: ['Cariste', 'Soudeur'], minHourlyCents: 1400, schedules: ['night'] },
    ]);
});

test('the screen says what it understood, and what it corrected', async ({ app }) => {
  await app.open('offers');
  await app.field('Job title or keyword').fill('cherche emploi carriste en CDI');
  await app.field('Job title or keyword').press('Enter');
  await expect(app.text(/Results for “cariste” instead of “carriste”/i)).toBeVisible();
  await expect(app.role('group', 'Understood:')).toHaveText(/Cariste.*Permanent$/);
  await expect(offerCards(app)).toHaveText([/Bron/]);
});
