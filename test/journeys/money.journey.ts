import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { putAssignment } from '../../dev/fixtures/workers';
import { expect, test } from '../support/journey';

test('acceptance 7: Advance ceiling', async ({ app, server }) => {
  const worker = await server.signUpWorker({ advanceCeilingCents: 30_000 });
  await app.open('advances', worker);
  await app.button('Request an advance').click();
  await app.field('Amount in euros').fill('400');
  await app.button('Request €400').click();
  await expect(app.text('This is over your ceiling: €300 at most.')).toBeVisible();
  expect((await worker.call(advanceRoutes.list)).items).toEqual([]);
});

test('an advance is requested, cancelled, requested again and refused on the open screen', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker({ advanceCeilingCents: 150_000 });
  await app.open('advances', worker);
  await app.button('Request an advance').click();
  await app.field('Amount in euros').fill('1 200 €');
  await app.button('Request €1,200').click();
  await app.button('Cancel the request').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel the request' }).click();
  await expect(app.text('Cancelled on')).toBeVisible();

  await app.button('Request an advance').click();
  await app.field('Amount in euros').fill('150,50');
  await app.button('Request €150.50').click();
  await expect(app.text('€1,349.50')).toBeVisible();
  const [{ id }] = (await worker.call(advanceRoutes.list)).items;
  await server.agency.call(agencyAdvanceRoutes.decide, {
    params: { id },
    body: { status: 'refused', reason: 'Relevé manquant' },
  });
  await expect(app.text('Reason: Relevé manquant')).toBeVisible();
});

test('a request whose answer is lost is sent again by the app, and made once', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  let posts = 0;
  await page.route('**/v1/advances', async (route) => {
    if (route.request().method() !== 'POST' || ++posts > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await app.open('advances', worker);
  await app.button('Request an advance').click();
  await app.field('Amount in euros').fill('80');
  await app.button('Request €80').click();
  await expect(app.text('Your request has gone to the agency.')).toBeVisible();
  expect(posts).toBe(2);
  expect((await worker.call(advanceRoutes.list)).items).toHaveLength(1);
});

test('an allowance moves to savings after a confirmation that says the choice is final', async ({
  app,
  server,
}) => {
  const worker = await server.signUpWorker();
  const { workerRef, ref: assignmentRef } = await putAssignment(server, worker.workerRef);
  await server.agency.call(agencyAllowanceRoutes.put, {
    params: { workerRef, ref: 'IFM-1' },
    body: { assignmentRef, amountCents: 20_150 },
  });
  await app.open('allowances', worker);
  await app.button('Move to time savings').click();
  await expect(app.text('This choice is final.')).toBeVisible();
  await app.button('Confirm the move').click();
  await expect(app.text('Chosen on')).toBeVisible();
  await expect(app.button('Pay out')).toBeHidden();

  await app.open('savings', worker);
  await expect(app.text(/^15\sh\s30$/)).toBeVisible();
  await expect(app.text('+€201.50')).toBeVisible();
});
