import { beforeEach, expect, test } from 'vitest';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { DAY_MS } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { standingOf } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import {
  eventsAbout,
  inboxTitles,
  putAssignment,
  putProposal,
} from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-01T09:00:00Z'));

async function proposed() {
  const worker = await server.signUpWorker();
  const params = await putProposal(server, worker.workerRef);
  return {
    ...params,
    worker,
    read: () => worker.call(proposalRoutes.read, { params }),
    accept: (updatedAt?: string) =>
      worker.call(proposalRoutes.accept, { params, body: { updatedAt } }),
    decline: (reason: string) => worker.call(proposalRoutes.decline, { params, body: { reason } }),
  };
}

test('an accepted proposal awaits confirmation until an assignment names it', async () => {
  const { workerRef, ref, accept, read } = await proposed();
  expect(await accept()).toMatchObject({ status: 'accepted', assignment: null });
  expect(await eventsAbout(server, workerRef)).toContain('proposal.accepted');
  const { id } = await putAssignment(server, workerRef, { proposalRef: ref });
  server.clock.advance(3 * DAY_MS);
  expect(await read()).toMatchObject({ status: 'accepted', assignment: { id } });
});

test('declining takes a reason, which the agency reads', async () => {
  const { workerRef, ref, decline } = await proposed();
  await expect(decline('  ')).rejects.toMatchObject({ field: 'reason' });
  await decline('Trop loin');
  expect(
    await server.agency.call(agencyProposalRoutes.read, { params: { workerRef, ref } }),
  ).toMatchObject({ status: 'declined', declineReason: 'Trop loin' });
});

test('twenty answers at once count as one', async () => {
  const { accept, decline } = await proposed();
  expect(await race(20, (index) => (index % 2 ? accept() : decline('Non')))).toEqual({
    ok: 1,
    already_decided: 19,
  });
});

test('past its deadline a proposal is expired, until the agency gives more time', async () => {
  const { workerRef, ref, accept, read } = await proposed();
  server.clock.advance(3 * DAY_MS);
  expect((await read()).status).toBe('expired');
  expect(
    (await server.agency.call(agencyProposalRoutes.read, { params: { workerRef, ref } })).status,
  ).toBe('expired');
  await expect(accept()).rejects.toMatchObject({ status: 409, code: 'proposal_expired' });
  await putProposal(server, workerRef, { ref });
  expect((await accept()).status).toBe('accepted');
});

test('the terms that are accepted are those that were shown, and they then stay', async () => {
  const { workerRef, ref, updatedAt, accept } = await proposed();
  const lowered = await putProposal(server, workerRef, { ref, hourlyRateCents: 1250 });
  await expect(accept(updatedAt)).rejects.toMatchObject({ code: 'proposal_changed' });
  await accept(lowered.updatedAt);
  await expect(
    putProposal(server, workerRef, { ref, hourlyRateCents: 1200 }),
  ).rejects.toMatchObject({ status: 409, code: 'proposal_answered' });
  const reworded = await putProposal(server, workerRef, {
    ref,
    hourlyRateCents: 1250,
    description: 'En 2×8.',
  });
  expect(reworded.status).toBe('accepted');
});

test('a cancelled proposal cannot be accepted, and the worker is told', async () => {
  const { worker, workerRef, ref, accept } = await proposed();
  await server.agency.call(agencyProposalRoutes.cancel, { params: { workerRef, ref } });
  await expect(accept()).rejects.toMatchObject({ status: 409 });
  expect(await inboxTitles(worker)).toEqual(['New job proposal', 'Proposal cancelled']);
});

test('a confirmed job is called off only through its assignment, once that has no day left', async () => {
  const { workerRef, ref, accept, read } = await proposed();
  const standing = async () => standingOf(await read(), server.ctx().now);
  await accept();
  const params = await putAssignment(server, workerRef, { proposalRef: ref });
  await expect(
    server.agency.call(agencyProposalRoutes.cancel, { params: { workerRef, ref } }),
  ).rejects.toMatchObject({ status: 409, code: 'proposal_confirmed' });

  await server.agency.call(agencyAssignmentRoutes.cancel, {
    params,
    body: { lastDay: '2027-01-05' },
  });
  expect(await standing()).toBe('confirmed');
  server.clock.advance(5 * DAY_MS);
  expect(await standing()).toBe('cancelled');
});

test('a proposal that is cancelled while its assignment stands does not read as called off', async () => {
  const { worker, workerRef, ref, read } = await proposed();
  await putAssignment(server, workerRef, { proposalRef: ref });
  await server.agency.call(agencyProposalRoutes.cancel, { params: { workerRef, ref } });
  expect(standingOf(await read(), server.ctx().now)).toBe('confirmed');
  expect(await inboxTitles(worker)).not.toContain('Proposal cancelled');
});

test('a proposal names the assignment and the unavailability that it clashes with', async () => {
  const { worker, workerRef, read } = await proposed();
  await putAssignment(server, workerRef, { startAt: '2026-12-28T07:00:00Z', endAt: '2027-01-04' });
  for (const [kind, from, to] of [
    ['available', '2027-01-05', '2027-01-28'],
    ['unavailable', '2027-01-29', '2027-01-29'],
    ['unavailable', '2027-01-30', '2027-02-05'],
  ] as const) {
    await worker.call(availabilityRoutes.add, { body: { kind, from, to } });
  }
  expect((await read()).clashes).toMatchObject([
    { kind: 'assignment' },
    { kind: 'unavailable', from: '2027-01-29' },
  ]);
});

test('a proposal goes by SMS to a worker who opted in, without its rate', async () => {
  const worker = await server.signUpWorker({ phone: '06 39 98 12 34' });
  await worker.call(notificationRoutes.setToggles, { body: { sms: true } });
  await putProposal(server, worker.workerRef, { title: 'Magasinier' });
  await server.settle();
  expect(server.texts).toMatchObject([{ text: expect.stringContaining('Magasinier') }]);
  expect(server.texts[0]!.text).not.toContain('€');
});

test('proposals to answer come first, and clash with one that was accepted for the same days', async () => {
  server.clock.set('2027-01-02T09:00:00Z');
  const worker = await server.signUpWorker();
  const propose = (ref: string, day: string, terms = {}) =>
    putProposal(server, worker.workerRef, { ref, respondBy: `2027-01-${day}T17:00:00Z`, ...terms });
  const clashes = async () =>
    (await worker.call(proposalRoutes.list)).items.map((one) => [one.ref, one.clashes.length]);
  const accepted = await propose('accepted', '09');
  await propose('later', '05', { startDate: '2027-02-01', endDate: null });
  await propose('urgent', '03');
  await worker.call(proposalRoutes.accept, { params: accepted, body: {} });
  const expected = [
    ['urgent', 1],
    ['later', 0],
    ['accepted', 0],
  ];
  expect(await clashes()).toEqual(expected);

  const { id: assignmentId } = await putAssignment(server, worker.workerRef, {
    proposalRef: 'accepted',
  });
  expect(await clashes()).toEqual(expected);
  expect((await worker.call(proposalRoutes.list, { query: { assignmentId } })).items).toMatchObject(
    [{ ref: 'accepted' }],
  );
});
