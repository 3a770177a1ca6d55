import { expect, test } from 'vitest';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { agencyDay, shiftDay } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { noticeEndOf } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { putContract, signContract, signingCode } from '../../../../dev/fixtures/contracts';
import { makeJpeg, makePdf } from '../../../../dev/fixtures/files';
import type { TestUser } from '../../../../dev/fixtures/people';
import { putAssignment, putProposal } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

async function noticeCount(worker: TestUser) {
  const { items } = await worker.call(notificationRoutes.list);
  return items.filter(({ topic }) => topic === 'contracts').length;
}

const withdraw = (params: { workerRef: string; ref: string }) =>
  server.agency.call(agencyContractRoutes.withdraw, { params });

test('the same PDF uploaded and sent again changes nothing and tells nobody', async () => {
  const worker = await server.signUpWorker();
  const { id, ref, assignmentRef } = await putContract(server, worker.workerRef);
  const signed = await signContract(server, worker, id);
  expect(await putContract(server, worker.workerRef, { ref, assignmentRef })).toEqual(signed);
  expect(await noticeCount(worker)).toBe(1);

  expect(await server.agency.call(agencyContractRoutes.read, { params: signed })).toEqual(signed);
  const changes = await server.agency.call(agencyContractRoutes.list, {
    query: { updatedSince: signed.signedAt! },
  });
  expect(changes.items).toEqual([signed]);
});

test('a contract is a PDF whose bytes never change, and nothing of it changes once signed', async () => {
  const worker = await server.signUpWorker();
  const { id, ref, assignmentRef } = await putContract(server, worker.workerRef);
  const resend = (changes: object) =>
    putContract(server, worker.workerRef, { ref, assignmentRef, ...changes });
  await expect(resend({ pdf: await makeJpeg() })).rejects.toMatchObject({ code: 'pdf_required' });
  await expect(resend({ pdf: await makePdf('Autre') })).rejects.toMatchObject({
    status: 409,
    field: 'pdfKey',
  });
  expect(await resend({ title: 'Avenant' })).toMatchObject({ id, title: 'Avenant' });
  await signContract(server, worker, id);
  await expect(resend({ title: 'Avenant 2' })).rejects.toMatchObject({ code: 'contract_signed' });
});

test('a withdrawal voids the code, is told once, and is not undone by a repeat', async () => {
  const worker = await server.signUpWorker();
  const contract = await putContract(server, worker.workerRef);
  const { id, ref, assignmentRef } = contract;
  const code = await signingCode(server, worker, id);
  const withdrawn = await withdraw(contract);
  expect(await withdraw(contract)).toEqual(withdrawn);
  expect(await putContract(server, worker.workerRef, { ref, assignmentRef })).toEqual(withdrawn);
  await expect(
    worker.call(contractRoutes.sign, { params: { id }, body: { code } }),
  ).rejects.toMatchObject({ code: 'contract_withdrawn' });
  expect((await worker.call(contractRoutes.list)).items).toEqual([]);
  expect(await noticeCount(worker)).toBe(2);
});

test('of a signature and a withdrawal at once, one wins', async () => {
  const worker = await server.signUpWorker();
  const params = await putContract(server, worker.workerRef);
  const body = { code: await signingCode(server, worker, params.id) };
  const tally = await race(2, (index) =>
    index ? withdraw(params) : worker.call(contractRoutes.sign, { params, body }),
  );
  const { status } = await worker.call(contractRoutes.read, { params });
  expect(tally).toEqual({ ok: 1, [`contract_${status}`]: 1 });
});

test('contracts to sign are listed before newer signed ones', async () => {
  const worker = await server.signUpWorker();
  await putContract(server, worker.workerRef);
  await signContract(server, worker, (await putContract(server, worker.workerRef)).id);
  expect((await worker.call(contractRoutes.list)).items.map(({ status }) => status)).toEqual([
    'toSign',
    'signed',
  ]);
});

test('a contract is compared with its proposal once that is accepted', async () => {
  const worker = await server.signUpWorker();
  const proposal = await putProposal(server, worker.workerRef);
  const assignment = await putAssignment(server, worker.workerRef, {
    proposalRef: proposal.ref,
    hourlyRateCents: 1250,
  });
  const params = await putContract(server, worker.workerRef, { assignmentRef: assignment.ref });
  const differences = async () => (await worker.call(contractRoutes.read, { params })).differences;
  expect(await differences()).toEqual([]);
  await worker.call(proposalRoutes.accept, { params: proposal, body: {} });
  expect(await differences()).toEqual([{ term: 'rate', accepted: 1300, written: 1250 }]);
});

test('a contract keeps the terms that it was sent with, and says that the assignment has changed', async () => {
  const worker = await server.signUpWorker();
  const { id, ref, assignmentRef, assignment } = await putContract(server, worker.workerRef);
  const moved = { hourlyRateCents: 1210, address: '38200 Vienne' };
  await putAssignment(server, worker.workerRef, { ref: assignmentRef, ...moved });
  await putContract(server, worker.workerRef, { ref, assignmentRef, title: 'Renamed' });

  const kept = { assignment: { ...assignment, hourlyRateCents: 1300 }, assignmentNow: moved };
  expect(await signContract(server, worker, id)).toMatchObject(kept);
  expect((await worker.call(contractRoutes.list)).items).toMatchObject([kept]);
  const read = () => worker.call(contractRoutes.read, { params: { id } });
  expect(await read()).toMatchObject(kept);

  await putAssignment(server, worker.workerRef, { ref: assignmentRef, equipment: ['Gants'] });
  expect(await read()).toMatchObject({ assignmentNow: null });
});

test('no change to the assignment or the proposal hides how a contract differs from what was accepted', async () => {
  const worker = await server.signUpWorker();
  const { workerRef } = worker;
  const proposal = await putProposal(server, workerRef);
  await worker.call(proposalRoutes.accept, { params: proposal, body: {} });
  const { ref } = await putAssignment(server, workerRef, {
    proposalRef: proposal.ref,
    hourlyRateCents: 1250,
  });
  const params = await putContract(server, workerRef, { assignmentRef: ref });

  await putAssignment(server, workerRef, { ref, proposalRef: null, hourlyRateCents: 1300 });
  await server.agency.call(agencyProposalRoutes.cancel, { params: proposal });
  expect((await worker.call(contractRoutes.read, { params })).differences).toEqual([
    { term: 'rate', accepted: 1300, written: 1250 },
  ]);
});

test('a contract tells a notice that is still being worked from a cancellation', async () => {
  const worker = await server.signUpWorker();
  const { now } = server.ctx();
  const [lastDay, endAt] = [5, 20].map((days) => shiftDay(agencyDay(now), days));
  const { workerRef, ref } = await putAssignment(server, worker.workerRef, { startAt: now, endAt });
  const { id } = await putContract(server, workerRef, { assignmentRef: ref });
  const noticeEndAt = async (instant) =>
    noticeEndOf(
      await worker.call(contractRoutes.read, { params: { id } }),
      'Europe/Paris',
      instant,
    );
  expect(await noticeEndAt(now)).toBeNull();

  await server.agency.call(agencyAssignmentRoutes.cancel, {
    params: { workerRef, ref },
    body: { lastDay },
  });
  expect(await noticeEndAt(now)).toBe(lastDay);
  expect(await noticeEndAt(`${endAt}T09:00:00.000Z`)).toBeNull();
});
