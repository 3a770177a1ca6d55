import type { Page } from '@playwright/test';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { applyTo, decideApplication } from '../../dev/fixtures/applications';
import { publishOffer } from '../../dev/fixtures/offers';
import { ownerFrom } from '../../dev/fixtures/owner';
import { putAssignment } from '../../dev/fixtures/workers';
import { decide, expect, fileOfItem, fill, follow, press, test } from '../support/deskJourney';
import { importFile } from '../support/uploading';

const TODAY = {
  startAt: '2026-12-28T12:00:00.000Z',
  shifts: [{ date: '2027-01-02', start: '13:00', end: '21:00', breakMinutes: 20 }],
};

/** The link that a tap hands to another app. */
async function handedOff(page: Page, button: string) {
  await page.evaluate('void (window.open = (url) => { window.opened = url; })');
  await page.getByRole('button', { name: button }).click();
  return page.evaluate('window.opened');
}

test('lateness takes two taps from the home, and the desk’s answer comes back live', async ({
  app,
  desk,
  server,
  worker,
}) => {
  await putAssignment(server, worker.workerRef, TODAY);
  await app.open('work', worker);
  await app.button('A problem?').click();
  await app.button(/Late by 30/).click();
  await expect(app.text('30 min late')).toBeVisible();

  await decide(desk, /30\smin late.*Plateforme Sud/s, 'Answer', 'Le site est prévenu.');
  await expect(app.text('Le site est prévenu.')).toBeVisible();
  await expect(app.text('Seen by the agency')).toBeVisible();
});

test('with no signal nothing is sent and the call is offered; an absence then leads to the sick note', async ({
  app,
  server,
  worker,
}) => {
  await putAssignment(server, worker.workerRef, TODAY);
  await app.open('work', worker);
  await expect(app.button('A problem?')).toBeVisible();
  await app.stored(server.env.AGENCY_PHONE);
  await app.cutOff();
  await app.button('A problem?').click();
  await app.button(/Late by 15/).click();
  await expect(app.text('Nothing was sent')).toBeVisible();
  await expect(app.button(`Call the agency · ${server.env.AGENCY_PHONE}`)).toBeInViewport();

  await app.reconnect();
  await app.button('Absent today').click();
  await app.button('Send a sick note').click();
  await expect(app.role('radio', 'Sickness')).toBeChecked();
  await expect(app.field('First day')).toHaveValue('2027-01-02');
  expect((await worker.call(incidentRoutes.list)).items).toMatchObject([{ kind: 'absent' }]);
});

test('an accident offers 15 and 112, then reaches the desk with its photo', async ({
  app,
  desk,
  page,
  server,
  worker,
}) => {
  const { id } = await putAssignment(server, worker.workerRef, TODAY);
  await app.open(`assignments/${id}/problem`, worker);
  await app.button(/I had an accident/).click();
  await expect(app.button('Call 15')).toBeInViewport();
  await expect(app.button('Call 112')).toBeInViewport();

  await app.field('Time').fill('1500');
  await app.field('What happened').fill('Glissé sur le verglas.');
  await app.field('Witness (optional)').fill('Sofiane');
  await importFile(page, 'Photo', 'parking.pdf');
  await expect(app.text('parking.pdf')).toBeVisible();
  await app.button('Tell the agency').click();
  await expect(app.text('This time is still to come')).toBeVisible();
  await app.field('Time').fill('840');
  await app.button('Tell the agency').click();
  await expect(app.button('See the photo')).toBeVisible();

  expect(await fileOfItem(desk)).toBe('parking.pdf');
  await decide(desk, /08:40.*verglas.*Sofiane/s, 'Noted');
  await expect(app.text('Seen by the agency')).toBeVisible();
});

test('a message names its record, waits for a signal with its file, and is answered', async ({
  app,
  desk,
  page,
  server,
  worker,
}) => {
  const owner = ownerFrom(server, worker);
  await app.open(`statements/${(await owner.record('activity-statements')).id}`, worker);
  await app.button('Ask the agency a question').click();
  await app.field('Your message').fill('Voici ma feuille de pointage.');
  await app.button('Attach a file').click();
  await importFile(page, 'Attached file', 'pointage.pdf');
  await expect(app.text('pointage.pdf')).toBeVisible();
  await app.cutOff();
  await app.button(/^Send$/).click();
  await expect(app.text('Waiting for a connection')).toBeVisible();
  await app.reconnect();
  await expect(app.button('Statement · 4 January 2027')).toBeVisible();

  expect(await fileOfItem(desk)).toBe('pointage.pdf');
  await decide(desk, /Statement · 4 January 2027.*pointage/s, 'Answer', 'Nous corrigeons.');
  await expect(app.text('Nous corrigeons.')).toBeVisible();

  await owner.record('pay-queries');
  await app.field('Your message').fill('Merci !');
  await app.button(/^Send$/).click();
  await expect(app.field('Your message')).toHaveValue('');
  await expect(app.text('Merci !')).toBeInViewport();
  await expect(app.text('Il manque 2 h.')).toBeVisible();
});

test('an interview is set at the desk, moved on request, confirmed and put in the calendar', async ({
  app,
  desk,
  page,
  server,
}) => {
  const candidate = await server.signUp();
  const { id } = await applyTo(candidate, (await publishOffer(server)).id);
  await decideApplication(server.agency, id, 'interview');
  await app.open(`applications/${id}`, candidate);
  await expect(app.text('No time is set yet')).toBeVisible();
  await expect(app.button('Call the agency')).toBeVisible();

  await desk.goto('/desk?kind=interviews');
  await press(desk, 'Set the interview’s time…');
  const details = { Day: '2027-01-05', Time: '10:30', 'Person to ask for': 'Mme Roux' };
  await desk.getByLabel('What to bring').fill('Votre CACES');
  await fill(desk, details, 'Set the interview’s time');
  await expect(app.text('Tuesday 5 January, 10:30')).toBeVisible();
  await expect(app.text('Bring: Votre CACES')).toBeVisible();

  await app.button('Ask for another time').click();
  await app.field('When can you come?').fill('Jeudi');
  await app.button('Send the request').click();
  await expect(app.text('Change requested')).toBeVisible();
  await follow(desk, 'To do');
  await press(desk, 'Move the interview…');
  await fill(desk, { Day: '2027-01-07' }, 'Move the interview');
  await expect(app.text('Thursday 7 January, 10:30')).toBeVisible();

  await app.button('Confirm that I will come').click();
  await expect(app.text('Confirmed')).toBeVisible();
  expect(await handedOff(page, 'Directions to the interview')).toContain(
    encodeURIComponent(server.env.AGENCY_ADDRESS),
  );
  await app.button(/calendar/).click();
  await expect
    .poll(() => page.evaluate(`localStorage['dev.calendar']`))
    .toContain('2027-01-07T09:30');
});

test('a withdrawal is held to the balance, and leaves the savings once it is paid', async ({
  app,
  desk,
  page,
  server,
  worker,
}) => {
  await server.agency.call(agencySavingsRoutes.put, {
    params: { workerRef: worker.workerRef, ref: 'M' },
    body: { date: '2026-12-01', minutes: 1500, amountCents: 300_00, label: 'Prime' },
  });
  await app.open('savings', worker);
  await app.button('Withdraw money').click();
  await app.button('Request a withdrawal').click();
  await app.field('Amount in euros').fill('400');
  await app.button('Request €400').click();
  await expect(app.text('more than your available savings: €300 at most')).toBeVisible();
  await app.field('Amount in euros').fill('120');
  await app.button('Request €120').click();
  await expect(app.text('Requested, not yet paid')).toBeVisible();

  await decide(desk, /Savings withdrawal.*€120/s, 'Mark as paid');
  await expect(app.text('Paid on 2 January 2027')).toBeVisible();
  await page.goBack();
  await expect(app.text('−€120.00')).toBeVisible();
});

test('someone who is signed out finds the agency’s name, phone and address', async ({
  app,
  server,
}) => {
  await app.open('welcome');
  await app.button('Contact the agency').click();
  for (const setting of ['AGENCY_NAME', 'AGENCY_PHONE', 'AGENCY_ADDRESS']) {
    await expect(app.text(server.env[setting])).toBeVisible();
  }
});
