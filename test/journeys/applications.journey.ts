import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { applyTo, decideApplication } from '../../dev/fixtures/applications';
import { addCv, makePdf } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import type { TestServer } from '../../dev/testServer';
import { expect, proveAddress, test, type DrivenApp } from '../support/journey';

const consentBox = (app: DrivenApp) => app.role('checkbox', /^I agree/);
const card = (app: DrivenApp) => app.button(/^Soudeur TIG/);

async function applicant(server: TestServer) {
  const [user, offer] = await Promise.all([server.signUp(), publishOffer(server)]);
  return { user, offer, id: (await applyTo(user, offer.id)).id };
}

test('acceptance 2: Apply twice', async ({ app, page, server }) => {
  await publishOffer(server);
  await app.open('offers', await server.signUp());
  await card(app).click();
  await app.button('Apply').click();
  await expect(app.text('Import a CV to apply')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await app.button(/^Import/).click();
  const file = { name: 'Camille.pdf', mimeType: 'application/pdf', buffer: await makePdf() };
  await (await chooser).setFiles(file);
  await expect(app.role('radio', /^Camille\.pdf/)).toBeChecked();

  await app.field('Message (optional)').fill('Free from Monday.');
  await expect(app.text('17 / 1,000')).toBeVisible();
  await app.button('Send my application').click();
  await expect(app.text('Your consent is needed')).toBeVisible();
  await consentBox(app).click();
  await app.button('Send my application').click();
  await expect(app.button('Applied')).toBeDisabled();

  await app.button('Back').click();
  await app.role('tab', 'Applications').click();
  await expect(card(app)).toContainText('Sent');
  expect((await server.agency.call(agencyApplicationRoutes.list)).items).toMatchObject([
    { message: 'Free from Monday.', cv: { fileName: 'Camille.pdf' } },
  ]);
});

test('acceptance 3: Duplicate apply', async ({ app, server }) => {
  const { user, offer } = await applicant(server);
  await app.open(`offers/${offer.id}`, user);
  await expect(app.button('Applied')).toBeDisabled();
});

test('signed out, Apply signs in, then carries on with the default CV', async ({ app, server }) => {
  const [user, offer] = await Promise.all([server.signUp(), publishOffer(server)]);
  await addCv(user, 'Soudure.pdf');
  await addCv(user, 'Logistique.pdf');
  await app.open(`offers/${offer.id}`);
  await app.button('Apply').click();
  await proveAddress(app, server, user.email);
  await expect(app.role('radio', /^Soudure/)).toBeChecked();

  await app.role('radio', /^Logistique/).click();
  await consentBox(app).click();
  await app.button('Send my application').click();
  await app.button(/^My application/).click();
  await app.button(/^Logistique\.pdf/).click();
  await expect(app.button('Download')).toBeVisible();
});

test('a message survives a refusal and a lost connection', async ({ app, server }) => {
  const [user, offer] = await Promise.all([server.signUp(), publishOffer(server)]);
  await addCv(user);
  const message = app.field('Message (optional)');
  await app.open(`offers/${offer.id}`, user);
  await app.button('Apply').click();
  await consentBox(app).click();
  await message.fill('a'.repeat(1001));
  await app.button('Send my application').click();
  await expect(app.text('1,000 characters at most.')).toBeVisible();

  await message.fill('Free from Monday.');
  await app.cutOff();
  await app.button('Send my application').click();
  await expect(app.text('You are offline.')).toBeVisible();
  await expect(message).toHaveValue('Free from Monday.');

  await server.agency.call(agencyOfferRoutes.withdraw, { params: offer });
  await app.reconnect();
  await app.button('Send my application').click();
  await expect(app.text('No longer available')).toBeVisible();
});

test('an offer saved while signed out reaches the saved list', async ({ app, server }) => {
  const [user, offer] = await Promise.all([server.signUp(), publishOffer(server)]);
  const bookmark = app.role('checkbox', `Save ${offer.title}`);
  await app.open('offers');
  await bookmark.click();
  await proveAddress(app, server, user.email);
  await expect(bookmark).toBeChecked();

  await app.role('tab', 'Applications').click();
  await app.role('radio', 'Saved').click();
  await bookmark.click();
  await expect(app.text('No saved offer')).toBeVisible();
});

test('a withdrawal warns that it is final', async ({ app, server }) => {
  const { user } = await applicant(server);
  await app.open('applications', user);
  await card(app).click();
  await app.button('Withdraw my application').click();
  await expect(app.text('You will not be able to apply to this offer again.')).toBeVisible();
  await app.button('Withdraw').click();
  await expect(app.text('You withdrew this application.')).toBeVisible();

  await app.button('Back').click();
  await app.role('radio', 'Finished').click();
  await expect(card(app)).toContainText('Withdrawn');
});

test("the agency's decisions show on the open screen by themselves", async ({ app, server }) => {
  const { user, id } = await applicant(server);
  await app.open('applications', user);
  await expect(app.role('radio', 'In progress · 1')).toBeChecked();
  await decideApplication(server.agency, id, 'viewed');
  await expect(card(app)).toContainText('Viewed');

  await card(app).click();
  await expect(app.button('Withdraw my application')).toBeVisible();
  await decideApplication(server.agency, id, 'interview', 'Mardi à 10 h, à l’agence.');
  await expect(app.text('Mardi à 10 h')).toBeVisible();
  await expect(app.button('Withdraw my application')).toBeHidden();

  await app.button('Back').click();
  await app.role('radio', 'Finished').click();
  await decideApplication(server.agency, id, 'hired');
  await expect(card(app)).toContainText('Hired');
  await app.cutOff();
  await card(app).click();
  await expect(app.text('Congratulations!')).toBeVisible();
});

test('an application is readable offline, and what was decided meanwhile is not missed', async ({
  app,
  page,
  server,
}) => {
  const { user, offer, id } = await applicant(server);
  await app.open('applications', user);
  await app.stored(id);
  await app.cutOff();
  await page.reload();
  await expect(app.text('Offline.')).toBeVisible();
  await decideApplication(server.agency, id, 'interview');
  await decideApplication(server.agency, id, 'hired');
  await card(app).click();
  await expect(app.text(offer.description)).toBeVisible();
  await expect(app.text('Interview')).toBeHidden();

  await app.reconnect();
  await expect(app.text('Congratulations!')).toBeVisible();
  await expect(app.text('Interview')).toBeVisible();
});

test('signed out, a link asks for sign-in and then opens its record', async ({ app, server }) => {
  const { user, id } = await applicant(server);
  await app.open(`applications/${id}`);
  await app.button('Sign in').click();
  await proveAddress(app, server, user.email);
  await expect(app.button('Withdraw my application')).toBeVisible();
});

test('once the session has ended, an offer no longer shows its application', async ({
  app,
  page,
  server,
}) => {
  const { user, offer } = await applicant(server);
  await app.open(`offers/${offer.id}`, user);
  await expect(app.button('Applied')).toBeVisible();
  await app.stored('offerSnapshot');
  await user.call(accountRoutes.signOutEverywhere);
  await page.reload();
  await expect(app.button('Apply')).toBeEnabled();
  await expect(app.text('My application')).toBeHidden();
});

test('a link to another application closes the question about the first', async ({
  app,
  page,
  server,
}) => {
  const { user, id } = await applicant(server);
  const other = await applyTo(user, (await publishOffer(server, { title: 'Cariste' })).id);
  await app.open(`applications/${id}`, user);
  await app.button('Withdraw my application').click();
  await expect(app.button('Withdraw')).toBeVisible();
  await page.evaluate(
    `history.pushState(null, '', '${other.id}'); dispatchEvent(new Event('popstate'))`,
  );
  await expect(app.role('heading', 'Cariste')).toBeVisible();
  await expect(app.button('Withdraw')).toBeHidden();
});
