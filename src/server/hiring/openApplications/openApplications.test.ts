import { expect, test } from 'vitest';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { agencyOpenApplicationRoutes as received } from '@shared/hiring/openApplications/agencyRoutes';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { addCv } from '../../../../dev/fixtures/files';
import { applyOpenly } from '../../../../dev/fixtures/openApplications';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const { agency } = server;

test('it reaches the agency with no CV, as a record and an event of its own', async () => {
  const user = await server.signUp();
  const { id } = await applyOpenly(user, { message: 'Libre lundi.' });

  expect((await agency.call(received.list, { query: {} })).items).toMatchObject([
    {
      id,
      cv: null,
      message: 'Libre lundi.',
      wishes: { trades: ['Cariste'], location: 'Lyon (69)' },
      candidate: { email: user.email },
    },
  ]);
  await expect
    .poll(async () => (await agency.call(agencyEventRoutes.list, { query: {} })).items)
    .toMatchObject([{ type: 'open-application.sent', data: { openApplicationId: id } }]);
  expect((await user.call(applicationRoutes.list)).items).toEqual([]);
  expect((await agency.call(agencyApplicationRoutes.list, { query: {} })).items).toEqual([]);
});

test('its CV opens to the agency only with consent, and outlives the user’s copy', async () => {
  const user = await server.signUp();
  const cv = await addCv(user);
  const download = async () =>
    (await agency.fetch(agencyFileRoutes.download, { params: cv })).status;

  await expect(applyOpenly(user, { cvId: cv.id, consent: false })).rejects.toMatchObject({
    field: 'consent',
  });
  await expect(applyOpenly(await server.signUp(), { cvId: cv.id })).rejects.toMatchObject({
    field: 'cvId',
  });
  expect(await download()).toBe(404);

  await applyOpenly(user, { cvId: cv.id });
  await user.call(cvRoutes.remove, { params: cv });
  expect(await download()).toBe(200);
});

test('one stands at a time, and withdrawing it makes room for another', async () => {
  const user = await server.signUp();
  expect(await race(5, () => applyOpenly(user))).toEqual({ ok: 1, open_application_standing: 4 });

  const [params] = (await user.call(openApplicationRoutes.list)).items;
  await user.call(openApplicationRoutes.withdraw, { params });
  await expect(
    agency.call(received.decide, { params, body: { status: 'viewed' } }),
  ).rejects.toMatchObject({ status: 409 });
  await expect(applyOpenly(user)).resolves.toMatchObject({ status: 'sent' });
});

test('a decision is told once', async () => {
  const user = await server.signUp();
  const params = await applyOpenly(user);
  const body = { status: 'shortlisted', reason: 'Passez nous voir.' };
  await agency.call(received.decide, { params, body });
  await agency.call(received.decide, { params, body });

  expect((await user.call(openApplicationRoutes.list)).items).toMatchObject([body]);
  expect((await user.call(notificationRoutes.list)).items).toMatchObject([
    { link: 'open-application' },
  ]);
});
