import { alertRoutes } from '@shared/hiring/alerts/routes';
import { agencyOpenApplicationRoutes } from '@shared/hiring/openApplications/agencyRoutes';
import { wishRoutes } from '@shared/hiring/wishes/routes';
import { addCv } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { WISHES } from '../../dev/fixtures/openApplications';
import { expect, offerCards, proveAddress, test, type DrivenApp } from '../support/journey';

async function answer(app: DrivenApp) {
  await app.button(/^I’m looking for work/).click();
  await app.field('My trades').fill('cari');
  await app.button('Cariste').click();
  await app.field('Location').fill('lyon');
  await app.button('Lyon (69)').click();
  await app.role('radio', 'Bus or train').click();
}

test('with no account, Offers opens on what suits me and on what is new', async ({
  app,
  page,
  server,
  clock,
}) => {
  await clock.set('2027-03-10T11:00:00.000Z');
  await publishOffer(server, { title: 'Cariste', publishedAt: '2027-03-01T08:00:00.000Z' });
  await publishOffer(server, { title: 'Cariste', city: 'Givors' });
  await publishOffer(server, { title: 'Comptable' });
  await app.open('offers');
  await answer(app);
  await app.button('Show 1 offer').click();
  await expect(offerCards(app)).toHaveText([/Cariste.*Lyon/]);
  await app.role('checkbox', 'For me').click();
  await expect(offerCards(app)).toHaveCount(3);

  await clock.set('2027-03-13T11:00:00.000Z');
  await publishOffer(server, {
    title: 'Cariste',
    city: 'Bron',
    publishedAt: '2027-03-11T08:00:00.000Z',
  });
  await page.reload();
  await expect(app.role('checkbox', 'For me')).toBeChecked();
  await app.role('checkbox', 'Since my last visit · 1').click();
  await expect(offerCards(app)).toHaveText([/Bron.*New/]);
});

test('one tap makes it an alert, and signing in loses no answer', async ({ app, server }) => {
  const user = await server.signUp();
  await app.open('offers');
  await answer(app);
  await app.button(/^Tell me of new offers/).click();
  await proveAddress(app, server, user.email);

  await expect(app.button(/^Your alert is on/)).toBeVisible();
  expect((await user.call(alertRoutes.list)).items).toMatchObject([
    { trades: ['Cariste'], location: 'Lyon (69)', radiusKm: 10, noLicence: true },
  ]);
  expect((await user.call(wishRoutes.read)).wishes).toMatchObject({ transport: 'transit' });
});

test('with consent it goes to the agency, whose answer shows, and it can be withdrawn', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  await addCv(user);
  await user.call(wishRoutes.put, { body: WISHES });
  await app.open('looking-for-work', user);
  await app.role('checkbox', 'Night').click();
  await app.button(/^Open application/).click();
  await app.role('radio', 'Without a CV').click();
  await app.button('Send to the agency').click();
  await expect(app.text('Your consent is needed')).toBeVisible();
  await app.role('checkbox', /^I agree/).click();
  await app.button('Send to the agency').click();
  await expect(app.text(/^Sent on/)).toBeVisible();

  const [params] = (await server.agency.call(agencyOpenApplicationRoutes.list, { query: {} }))
    .items;
  expect(params).toMatchObject({ cv: null, wishes: { schedules: ['night'] } });
  const body = { status: 'shortlisted', reason: 'Passez nous voir.' } as const;
  await server.agency.call(agencyOpenApplicationRoutes.decide, { params: params!, body });
  await expect(app.text('Passez nous voir.')).toBeVisible();

  await app.button('Withdraw').click();
  await app.button('Withdraw my application').click();
  await expect(app.button('Send to the agency')).toBeVisible();
});
