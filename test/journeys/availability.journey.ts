import { agencyAvailabilityRoutes } from '@shared/work/availability/agencyRoutes';
import { putAssignment } from '../../dev/fixtures/workers';
import { expect, test } from '../support/workerJourney';

test('a range is drawn on the calendar, cut by another, edited and deleted', async ({
  app,
  server,
  worker,
}) => {
  await putAssignment(server, worker.workerRef, { endAt: '2027-01-08' });
  await app.open('availability', worker);
  await expect(app.button('Friday 8 January, Assignment')).toBeVisible();

  await app.button('Monday 11 January').click();
  await app.button('Friday 22 January').click();
  await app.button('Save').click();
  await app.button('Friday 15 January, Available').click();
  await app.button('Add a period').click();
  await app.role('radio', 'Unavailable').click();
  await app.button('Save').click();

  await app.button(/^Unavailable 15 Jan/).click();
  await app.field('Last day').fill('2027-01-17');
  await app.button('Save').click();
  await app.button(/^Available 18 – 22 Jan/).click();
  await app.button('Delete this period').click();
  await expect(app.button('Monday 18 January')).toBeVisible();
  expect(
    (await server.agency.call(agencyAvailabilityRoutes.list, { params: worker })).items,
  ).toMatchObject([
    { kind: 'unavailable', from: '2027-01-15', to: '2027-01-17' },
    { kind: 'available', from: '2027-01-11', to: '2027-01-14' },
  ]);
});

test('a range of last year is questioned, and can still be deleted', async ({
  app,
  server,
  worker,
}) => {
  await app.open('availability', worker);
  await app.button('Add a period').click();
  await app.field('First day').fill('2026-01-11');
  await app.field('Last day').fill('2026-01-22');
  await app.button('Save').click();
  await app.button('Confirm these dates').click();

  await app.button(/^Available 11 – 22 Jan 2026/).click();
  await app.button('Delete this period').click();
  await expect(app.text('Older periods')).toBeHidden();
  const { items } = await server.agency.call(agencyAvailabilityRoutes.list, { params: worker });
  expect(items).toEqual([]);
});
