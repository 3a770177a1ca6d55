import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import type { DrivenApp } from '../support/journey';
import { importFile, takePhoto } from '../support/uploading';
import { expect, test } from '../support/workerJourney';

async function ask(app: DrivenApp, from: string, to: string) {
  await app.field('First day').fill(from);
  await app.field('Last day').fill(to);
  await app.button('Send the request').click();
}

test('acceptance 9: Leave overlap', async ({ app, server, worker }) => {
  const params = await worker.call(leaveRoutes.request, {
    body: { type: 'paid', from: '2027-05-01', to: '2027-05-05' },
  });
  await server.agency.call(agencyLeaveRoutes.decide, { params, body: { status: 'approved' } });
  await app.open('leave', worker);
  await expect(app.text('Approved')).toBeVisible();
  await app.button('New request').click();
  await ask(app, '2027-05-04', '2027-05-08');
  await expect(app.text('These dates overlap your paid leave (1 – 5 May 2027).')).toBeVisible();

  await ask(app, '2027-05-06', '2027-05-08');
  await app.button('Cancel, 6 – 8 May 2027').click();
  await app.button('Cancel the request').click();
  await expect(app.text('Cancelled')).toBeVisible();
});

test('a sick note sent with no signal survives a restart, and makes one request', async ({
  app,
  page,
  worker,
}) => {
  await app.open('leave', worker);
  await app.button('New request').click();
  await app.role('radio', 'Sickness').click();
  await expect(app.text('Send only the employer’s part')).toBeVisible();
  await ask(app, '2027-01-02', '2027-01-05');
  await expect(app.text('Attach part 3')).toBeVisible();

  await app.cutOff();
  await importFile(page, 'Attachment', 'arret.pdf');
  await app.button('Send the request').click();
  await expect(app.text('Sickness · 2 – 5 Jan 2027')).toBeVisible();
  await page.goto('/leave');
  await expect(app.text('Waiting for a connection')).toBeVisible();

  await app.reconnect();
  await app.button('Attachment, 2 – 5 Jan 2027').click();
  await expect(app.text('arret.pdf')).toBeVisible();
  expect((await worker.call(leaveRoutes.list)).items).toMatchObject([{ type: 'sick' }]);
});

test('a sick note’s photo and dates survive a restart before they are sent', async ({
  app,
  page,
  worker,
}) => {
  await page.context().grantPermissions(['camera']);
  await app.open('leave/new', worker);
  await app.role('radio', 'Sickness').click();
  await app.field('First day').fill('2027-01-02');
  await app.button('Take a photo, Attachment').click();
  await takePhoto(page);
  await app.button('Use this page').click();
  await app.stored('Attachment.pdf');

  await page.goto('/leave');
  await app.button('Finish it').click();
  await app.button('Send the request').click();
  await expect(app.button('Attachment, 2 Jan 2027')).toBeVisible();
  await expect(app.button('Finish it')).toBeHidden();
  expect((await worker.call(leaveRoutes.list)).items).toMatchObject([{ type: 'sick' }]);
});

test('a refused note keeps its request, which only needs another file', async ({
  app,
  page,
  worker,
}) => {
  await app.open('leave', worker);
  await app.button('New request').click();
  await app.role('radio', 'Sickness').click();
  await importFile(page, 'Attachment', 'arret.pdf', Buffer.from('Not a PDF'));
  await expect(app.text('Ready to go with the request')).toBeVisible();
  await ask(app, '2027-01-02', '2027-01-05');

  await app.button('Correct the request').click();
  await importFile(page, 'Attachment');
  await expect(app.text('Ready to go with the request')).toBeVisible();
  await app.button('Send the request').click();
  await expect(app.button('Attachment, 2 – 5 Jan 2027')).toBeVisible();
  expect((await worker.call(leaveRoutes.list)).items).toMatchObject([{ type: 'sick' }]);
});

test('unlikely dates are questioned, and past sick leave then goes through', async ({
  app,
  page,
  worker,
}) => {
  await app.open('leave', worker);
  await app.button('New request').click();
  await ask(app, '2027-02-01', '2072-02-05');
  await expect(app.text('this ends more than a year from now')).toBeVisible();
  await app.button('Change the dates').click();

  await app.role('radio', 'Sickness').click();
  await importFile(page, 'Attachment');
  await expect(app.text('Ready to go with the request')).toBeVisible();
  await ask(app, '2026-01-05', '2026-01-09');
  await expect(app.text('this starts in the past')).toBeVisible();
  await app.button('Confirm these dates').click();
  await expect
    .poll(async () => (await worker.call(leaveRoutes.list)).items)
    .toMatchObject([{ type: 'sick', from: '2026-01-05' }]);
});

for (const timezoneId of ['Indian/Reunion', 'America/Guadeloupe', 'Europe/Paris']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('leave across a clock change keeps its days, on the calendar too', async ({
      app,
      page,
      worker,
    }) => {
      await app.open('leave', worker);
      await app.button('New request').click();
      await ask(app, '2027-03-01', '2027-03-29');
      await expect(app.text('1 – 29 Mar 2027')).toBeVisible();

      await page.goto('/availability');
      await app.button('Next month').click();
      await app.button('Next month').click();
      await expect(app.button('Monday 1 March, Leave')).toBeVisible();
      await expect(app.button(/March, Leave$/)).toHaveCount(29);
      await expect(app.button('Tuesday 30 March')).toHaveText('30');
    });
  });
}
