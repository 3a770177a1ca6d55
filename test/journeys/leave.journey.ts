import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import type { DrivenApp } from '../support/journey';
import { importFile } from '../support/uploading';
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
