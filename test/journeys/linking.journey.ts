import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { putAssignment } from '../../dev/fixtures/workers';
import { expect, test } from '../support/workerJourney';

test('acceptance 12: Candidate gating', async ({ app, server }) => {
  await app.open('advances', await server.signUp());
  await expect(app.text('Ask your agency to link your account')).toBeVisible();

  await app.field('Link code').fill('AAAA-AAAA-AAAA');
  await app.button('Link my account').click();
  await expect(app.text('This code is wrong')).toBeVisible();

  const params = { workerRef: 'W-1' };
  await server.agency.call(agencyWorkerRoutes.put, {
    params,
    body: { firstName: 'Camille', lastName: 'Durand', advanceCeilingCents: 45_000 },
  });
  const { code } = await server.agency.call(agencyWorkerRoutes.createLinkCode, { params });
  await app.field('Link code').fill(code.toLowerCase().replaceAll('-', ' '));
  await app.button('Link my account').click();
  await expect(app.text('€450').first()).toBeVisible();
});

test('unlinking closes the open screen, and the phone drops the worker’s data', async ({
  app,
  page,
  server,
  worker,
}) => {
  await putAssignment(server, worker.workerRef);
  await app.open('', worker);
  await expect(app.text('Cariste CACES 3')).toBeVisible();
  await app.stored('Plateforme Sud');

  await server.agency.call(agencyWorkerRoutes.unlink, { params: worker });
  await expect(app.text('Ask your agency to link your account')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Plateforme Sud');
});
