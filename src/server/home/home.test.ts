import { beforeEach, expect, test } from 'vitest';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { homeRoutes } from '@shared/home/routes';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { putContract } from '../../../dev/fixtures/contracts';
import { uploadFile } from '../../../dev/fixtures/files';
import { workerOnAssignment } from '../../../dev/fixtures/pay';
import { putAssignment, putProposal } from '../../../dev/fixtures/workers';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-02-13T09:00:00Z'));

const IN_MARCH = { startAt: '2027-03-01T07:00:00Z', endAt: '2027-03-31' };

test('the home shows the assignment under way until its last day is over, then the next', async () => {
  const worker = await server.signUpWorker();
  const home = () => worker.call(homeRoutes.read);
  expect(await home()).toMatchObject({
    assignment: null,
    chores: [],
    availableAdvanceCents: 30_000,
    nextPay: null,
  });

  const next = await putAssignment(server, worker.workerRef, IN_MARCH);
  const current = await putAssignment(server, worker.workerRef, { endAt: '2027-02-13' });
  expect(await home()).toMatchObject({ assignment: current, freeFrom: '2027-02-14' });
  server.clock.set('2027-02-13T23:30:00Z');
  expect((await home()).assignment).toEqual(next);
});

test('what needs doing comes most urgent first, and leaves out what has expired', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  const { workerRef } = worker;
  await putStatement();
  await putSalary({ grossCents: 45_500 });
  await server.agency.call(agencyAllowanceRoutes.put, {
    params: { workerRef, ref: 'I' },
    body: { assignmentRef: 'A', amountCents: 5200 },
  });
  const { storageKey } = await uploadFile(worker, 'document');
  await worker.call(documentRoutes.create, {
    body: { type: 'identity', storageKey, expiresOn: '2027-02-01' },
  });
  await putContract(server, workerRef, {
    assignmentRef: (await putAssignment(server, workerRef, IN_MARCH)).ref,
  });
  await server.agency.call(agencyAssignmentRoutes.cancel, {
    params: await putAssignment(server, workerRef, IN_MARCH),
  });
  for (const day of [12, 16, 15])
    await putProposal(server, workerRef, { respondBy: `2027-02-${day}T11:00:00Z` });

  expect((await worker.call(homeRoutes.read)).chores).toMatchObject([
    { kind: 'cancellation' },
    { kind: 'proposal', count: 2, respondBy: '2027-02-15T11:00:00.000Z' },
    { kind: 'contract', title: 'Cariste CACES 3' },
    { kind: 'statement', weekStart: '2027-01-04' },
    { kind: 'shortfall', period: '2027-01' },
    { kind: 'document', type: 'identity' },
    { kind: 'allowance', amountCents: 5200 },
  ]);
});

test('an assignment cancelled with notice stays on the home until its last day', async () => {
  server.clock.set('2027-01-06T09:00:00Z');
  const worker = await server.signUpWorker();
  const params = await putAssignment(server, worker.workerRef);
  const body = { by: 'client', lastDay: '2027-01-08' };
  await server.agency.call(agencyAssignmentRoutes.cancel, { params, body });
  server.clock.set('2027-01-08T05:00:00Z');
  expect((await worker.call(homeRoutes.read)).assignment).toMatchObject({ cancellation: body });
  server.clock.set('2027-01-09T05:00:00Z');
  expect((await worker.call(homeRoutes.read)).assignment).toBeNull();
});
