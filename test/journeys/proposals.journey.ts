import { accountRoutes } from '@shared/identity/accounts/routes';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { putAssignment, putProposal } from '../../dev/fixtures/workers';
import { expect, test } from '../support/workerJourney';

test('acceptance 8: Expired proposal', async ({ app, server, worker }) => {
  await putProposal(server, worker.workerRef, { respondBy: '2027-01-01T17:00:00Z' });
  await app.open('proposals', worker);
  await app.button(/Cariste CACES 3/).click();
  await expect(app.button('Accept')).toBeDisabled();
  await expect(app.button('Decline')).toBeDisabled();
  await expect(app.text('Expired')).toBeVisible();
});

test('a proposal shows its worth, distance and clash, is accepted, and is confirmed live', async ({
  app,
  server,
  worker,
}) => {
  await worker.call(accountRoutes.update, { body: { city: 'Lyon', lat: 45.758, lng: 4.835 } });
  await worker.call(availabilityRoutes.add, {
    body: { kind: 'unavailable', from: '2027-01-08', to: '2027-01-10' },
  });
  const { ref } = await putProposal(server, worker.workerRef, {
    endDate: '2027-01-08',
    weeklyMinutes: 39 * 60,
    respondBy: '2027-01-03T11:00:00Z',
  });
  await app.open('work', worker);
  await app.button(/Proposal to answer Answer by tomorrow at 12:00/).click();
  await expect(app.text('left to answer')).toBeVisible();
  await app.button('See the gross in detail').click();
  await expect(app.text('€629.20')).toBeVisible();
  await expect(app.text('11 km in a straight line')).toBeVisible();
  await expect(app.text('Unavailable · 8 – 10 Jan 2027')).toBeVisible();

  await app.button('Accept').click();
  await app.button('Accept the proposal').click();
  await expect(app.text('awaiting the agency’s confirmation')).toBeVisible();
  await putAssignment(server, worker.workerRef, { proposalRef: ref });
  await app.button('See the assignment').click();
  await expect(app.text('Start: Monday 4 January at 06:00')).toBeVisible();
});

test('a proposal is declined with a reason, which is not left behind without a question', async ({
  app,
  server,
  worker,
}) => {
  const params = await putProposal(server, worker.workerRef);
  await app.open(`proposals/${params.id}`, worker);
  await app.button('Decline').click();
  await app.button('Decline the proposal').click();
  await expect(app.text('This field is required.')).toBeVisible();
  await app.role('radio', 'Too far').click();
  await app.button('Close').click();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Decline').click();
  await app.button('Decline the proposal').click();
  await expect(app.text('Your reason: Too far')).toBeVisible();
  expect((await server.agency.call(agencyProposalRoutes.read, { params })).status).toBe('declined');
});
