import { readFile } from 'node:fs/promises';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { putContract, putVaultItem, signContract } from '../../dev/fixtures/contracts';
import { workerOnAssignment } from '../../dev/fixtures/pay';
import { putAssignment, putProposal } from '../../dev/fixtures/workers';
import { expect, test } from '../support/journey';
import { pdfPages } from '../support/pdfText';
import { pdfFrame, phoneLock } from '../support/viewer';

test.use({ timezoneId: 'Europe/Paris' });
// A Thursday evening.
test.beforeEach(({ clock }) => clock.set('2027-01-07T19:00:00Z'));

const AFTERNOON = { start: '13:00', end: '21:00', breakMinutes: 30 };

test('tomorrow’s start takes no tap and no signal, and goes to the phone’s calendar once', async ({
  app,
  page,
  server,
}) => {
  const shifts = ['2027-01-08', '2027-01-11'].map((date) => ({ ...AFTERNOON, date }));
  const { worker } = await workerOnAssignment(server, { shifts });
  const calendar = () => page.evaluate(() => JSON.parse(localStorage['dev.calendar'] ?? '[]'));
  await app.open('work', worker);
  await app.stored('availableAdvanceCents');
  await app.cutOff();
  await page.reload();

  await expect(app.text('Tomorrow 13:00 – 21:00')).toBeVisible();
  await expect(app.text('Plateforme Sud · Corbas')).toBeVisible();
  await expect(app.text('Then: Monday 13:00 – 21:00')).toBeVisible();

  await app.button('Schedule').click();
  await app.role('radio', /^2\sh$/).click();
  await app.button('Add to my calendar').click();
  await expect(app.button('In your calendar')).toBeVisible();
  expect(await calendar()).toMatchObject([
    { startAt: '2027-01-08T12:00:00.000Z', endAt: '2027-01-08T20:00:00.000Z', alarmMinutes: 120 },
    { startAt: '2027-01-11T12:00:00.000Z' },
  ]);

  await putAssignment(server, worker.workerRef, {
    ref: 'A',
    shifts: [shifts[0], { ...shifts[1], start: '12:00' }],
  });
  await app.reconnect();
  await expect(app.text('These times have changed.')).toBeVisible();
  await app.button('Add to my calendar').click();
  await expect.poll(calendar).toHaveLength(3);
});

test('with no shifts from the agency, a worker gives a 3×8 once', async ({ app, server }) => {
  const { worker } = await workerOnAssignment(server);
  await app.open('work', worker);

  await app.button('Give my hours').click();
  await app.role('radio', '3×8').click();
  await app.role('radio', 'Afternoons').click();
  await app.button('Save').click();
  await expect(app.text('Now 13:00 – 21:00')).toBeVisible();

  await app.button('Schedule').click();
  await expect(app.text('21:00 – 05:00')).toHaveCount(3);
  await app.button(/^Availability/).click();
  await expect(app.button('Monday 11 January, Assignment')).toBeVisible();
  await expect(app.button('Sunday 10 January')).toBeVisible();
});

test('one tap confirms the planned shift, and a second one for another employer joins it', async ({
  app,
  server,
}) => {
  const shifts = [{ date: '2027-01-07', start: '05:00', end: '13:00', breakMinutes: 0 }];
  const { worker } = await workerOnAssignment(server, { shifts });
  await app.open('diary', worker);

  await app.button(/^Confirm, Today/).click();
  await app.button('Note my hours').click();
  await app.field('Start').fill('15');
  await app.field('End').fill('19');
  await app.role('switch', 'For another employer').click();
  await app.button('Save').click();

  await expect(app.button(/15:00 – 19:00 · another employer/)).toBeVisible();
  await expect(app.text('Thursday: 12 h, past the legal maximum')).toBeVisible();
  await expect
    .poll(async () => (await worker.call(diaryRoutes.list)).items)
    .toMatchObject([
      { minutes: 240, otherEmployer: true },
      { minutes: 480, otherEmployer: false },
    ]);
});

test('a job has one page, and a second proposal for its days warns of the clash', async ({
  app,
  page,
  server,
}) => {
  const { worker, putStatement } = await workerOnAssignment(server, { endAt: '2027-01-08' });
  const { workerRef } = worker;
  for (const title of ['Magasinier', 'Agent de quai'])
    await putProposal(server, workerRef, { ref: title, title, startDate: '2027-01-11' });
  phoneLock(page);
  await app.open('work', worker);
  await expect(app.role('tab', 'Temp work')).toContainText('2');

  await app.button(/^Proposals to answer/).click();
  await app.button(/^Magasinier/).click();
  await app.button('Accept').click();
  await app.button('Accept the proposal').click();
  await expect(app.text('Your answer has been sent.')).toBeVisible();
  await app.button('Back').click();
  await app.button(/^Agent de quai/).click();
  await expect(app.text('Already accepted: Magasinier')).toBeVisible();
  await app.button('Back').click();

  await putAssignment(server, workerRef, { ref: 'A', proposalRef: 'Magasinier' });
  await putStatement();
  const { id } = await putContract(server, workerRef, { assignmentRef: 'A' });
  await signContract(server, worker, id);
  await app.button(/^Magasinier.*Confirmed/).click();
  await expect(app.button(/^Proposal Accepted on 7 Jan/)).toBeVisible();
  await expect(app.button(/^Contract Signed on 7 Jan/)).toBeVisible();
  await expect(app.text('€629.20')).toBeVisible();
  await app.button('Signature certificate').click();
  await expect(pdfFrame(page).getByText(worker.email).first()).toBeVisible();
});

test('the landlord’s file takes four taps and the unlock, and the CAF’s figure is copied', async ({
  app,
  context,
  page,
  server,
}) => {
  const { worker, putSalary } = await workerOnAssignment(server);
  for (const period of ['2026-10', '2026-11', '2026-12'])
    await putVaultItem(server, worker.workerRef, { period });
  const { id } = await putContract(server, worker.workerRef, { assignmentRef: 'A' });
  await signContract(server, worker, id);
  await putSalary({ periodFrom: '2026-12-01', periodTo: '2026-12-31', netSocialCents: 49_812 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const lock = phoneLock(page);
  await app.open('work', worker);

  const download = page.waitForEvent('download');
  for (const name of ['Papers', /^My paperwork/, /^Rental file/, 'Share'])
    await app.button(name).click();
  expect(await pdfPages(await readFile(await (await download).path()))).toHaveLength(4);
  expect(lock.prompts).toBe(1);

  await app.button('Back').click();
  await app.button('Copy, December').click();
  await expect(app.text('498,12 copied')).toBeVisible();
  await expect(app.role('progressbar', 'Health cover')).toHaveAttribute('aria-valuenow', '9');
  await app.role('switch', 'Remind me when it opens').click();
  await app.button('Add to my calendar').click();
  await app.stored('2027-02-26T11:00');
});
