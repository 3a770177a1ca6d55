import { beforeEach, expect, test } from 'vitest';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { homeRoutes } from '@shared/home/routes';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { inboxTitles, putAssignment } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-02T09:00:00Z'));

const checklistOf = (...labels: string[]) => labels.map((label) => ({ label }));

test('ticks made at once all hold, and outlast a change by the agency', async () => {
  const worker = await server.signUpWorker();
  const checklist = checklistOf('Badge', 'Gants', 'Trajet');
  const { id, ref } = await putAssignment(server, worker.workerRef, { checklist });
  await race(3, (index) =>
    worker.call(assignmentRoutes.tick, {
      params: { id },
      body: { ...checklist[index]!, done: true },
    }),
  );

  const changed = await putAssignment(server, worker.workerRef, {
    ref,
    checklist: checklistOf('Casque', 'Trajet', 'Badge', 'Badge'),
  });
  expect(changed.checklist).toEqual([
    { label: 'Casque', done: false },
    { label: 'Trajet', done: true },
    { label: 'Badge', done: true },
  ]);
});

test('the worker hears of a new assignment, a new address and a cancellation, and of nothing less', async () => {
  const worker = await server.signUpWorker();
  const { workerRef } = worker;
  await putAssignment(server, workerRef, { startAt: '2026-03-02T07:00:00Z', endAt: '2026-03-06' });
  const { ref } = await putAssignment(server, workerRef);
  await putAssignment(server, workerRef, { ref, contactRole: 'Accueil' });
  await putAssignment(server, workerRef, { ref, address: '3 rue du Port, Feyzin' });
  await server.agency.call(agencyAssignmentRoutes.cancel, { params: { workerRef, ref } });

  expect((await putAssignment(server, workerRef, { ref })).cancelledAt).not.toBeNull();
  expect(await inboxTitles(worker)).toEqual([
    'Assignment confirmed',
    'Assignment changed',
    'Assignment cancelled',
  ]);
  const ahead = await worker.call(assignmentRoutes.list, { query: { when: 'ahead' } });
  expect(ahead.items).toMatchObject([{ ref }]);
});

test('a worker with days left hears of a new address, and the home does not say “cancelled”', async () => {
  const worker = await server.signUpWorker();
  const params = await putAssignment(server, worker.workerRef);
  const endOn = (lastDay) =>
    server.agency.call(agencyAssignmentRoutes.cancel, { params, body: { lastDay } });
  const chores = async () => (await worker.call(homeRoutes.read)).chores;

  await endOn('2027-01-15');
  await putAssignment(server, worker.workerRef, {
    ref: params.ref,
    address: '3 rue du Port, Feyzin',
  });
  expect(await inboxTitles(worker)).toEqual([
    'Assignment confirmed',
    'Assignment cut short',
    'Assignment changed',
  ]);
  expect(await chores()).toEqual([]);

  await endOn('2027-01-02');
  expect(await chores()).toMatchObject([{ kind: 'cancellation' }]);
});

test('a job that ended early goes on the CV up to its last day, and one that never began does not', async () => {
  const worker = await server.signUpWorker();
  for (const [title, lastDay] of [
    ['Cariste', '2026-10-16'],
    ['Grutier', '2026-06-01'],
  ]) {
    const params = await putAssignment(server, worker.workerRef, {
      title,
      startAt: '2026-06-01T06:00:00Z',
    });
    await server.agency.call(agencyAssignmentRoutes.cancel, { params, body: { lastDay } });
  }
  expect((await worker.call(cvBuilderRoutes.draft)).jobs).toMatchObject([
    { title: 'Cariste', dates: 'Jun 2026 – Oct 2026' },
  ]);
});

test('an assignment cannot end before it starts, but one evening in Guadeloupe is a day', async () => {
  const { workerRef } = await server.signUpWorker();
  await expect(putAssignment(server, workerRef, { endAt: '2027-01-03' })).rejects.toMatchObject({
    code: 'range_reversed',
    field: 'endAt',
  });
  const evening = await putAssignment(server, workerRef, {
    startAt: '2027-01-04T21:00:00-04:00',
    endAt: '2027-01-04',
  });
  expect(evening).toMatchObject({ startAt: '2027-01-05T01:00:00.000Z', endAt: '2027-01-04' });
});

test('another worker can neither read an assignment nor tick its checklist', async () => {
  const [owner, other] = await Promise.all([server.signUpWorker(), server.signUpWorker()]);
  const params = await putAssignment(server, owner.workerRef, { checklist: checklistOf('Badge') });
  await expect(other.call(assignmentRoutes.read, { params })).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    other.call(assignmentRoutes.tick, { params, body: { label: 'Badge', done: true } }),
  ).rejects.toMatchObject({ status: 404 });
});
