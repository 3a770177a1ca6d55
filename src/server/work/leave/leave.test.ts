import { expect, test } from 'vitest';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import type { LeaveDecision } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import type { Client } from '../../../../dev/client';
import { uploadFile } from '../../../../dev/fixtures/files';
import { eventsAbout, inboxTitles } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { leaveRequests } from './tables';

const server = await serverForSuite();

const request = (user: Client, from = '2027-05-01', to = '2027-05-05', rest = {}) =>
  user.call(leaveRoutes.request, { body: { type: 'paid', from, to, ...rest } });
const decide = (id: string, status: LeaveDecision, reason?: string) =>
  server.agency.call(agencyLeaveRoutes.decide, { params: { id }, body: { status, reason } });
const cancel = (user: Client, id: string) => user.call(leaveRoutes.cancel, { params: { id } });

test('leave for 1–5 May blocks 5–8 May of any type, by name, and allows 6–8 May', async () => {
  const worker = await server.signUpWorker();
  await decide((await request(worker)).id, 'approved');
  await expect(
    request(worker, '2027-05-05', '2027-05-08', { type: 'other' }),
  ).rejects.toMatchObject({
    code: 'leave_overlap',
    message: 'Ces dates chevauchent votre demande de congés payés (1er\u00a0– 5 mai 2027).',
  });
  expect((await request(worker, '2027-05-06', '2027-05-08')).status).toBe('pending');
  await expect(request(worker, '2027-06-02', '2027-06-01')).rejects.toMatchObject({
    code: 'range_reversed',
    field: 'to',
  });
});

test('two one-day requests for today clash', async () => {
  server.clock.set('2027-05-03T09:00:00Z');
  const worker = await server.signUpWorker();
  await request(worker, '2027-05-03', '2027-05-03');
  await expect(request(worker, '2027-05-03', '2027-05-03')).rejects.toMatchObject({
    code: 'leave_overlap',
  });
});

test('twenty simultaneous requests cannot overlap, and PostgreSQL itself refuses to', async () => {
  const worker = await server.signUpWorker();
  expect(await race(20, (index) => request(worker, '2027-05-01', `2027-05-${10 + index}`))).toEqual(
    { ok: 1, leave_overlap: 19 },
  );
  const [held] = (await worker.call(leaveRoutes.list)).items;
  await expect(
    server.db.insert(leaveRequests).values({ ...held!, id: undefined, from: held!.to }),
  ).rejects.toMatchObject({
    cause: { constraint: 'leave_requests_no_overlap' },
  });
});

test('an approval racing a cancellation has one winner', async () => {
  const worker = await server.signUpWorker();
  for (const day of ['2027-05-01', '2027-05-02', '2027-05-03', '2027-05-04']) {
    const { id } = await request(worker, day, day);
    expect(await race(2, (index) => (index ? decide(id, 'approved') : cancel(worker, id)))).toEqual(
      { ok: 1, already_decided: 1 },
    );
  }
});

test('a request that is cancelled or refused frees its days, and each side hears of the other', async () => {
  const worker = await server.signUpWorker();
  await cancel(worker, (await request(worker)).id);
  const refused = await decide((await request(worker)).id, 'refused', 'Inventaire');
  expect(refused.reason).toBe('Inventaire');
  const { id } = await decide((await request(worker)).id, 'approved');
  await expect(decide(refused.id, 'approved')).rejects.toMatchObject({ status: 409 });
  await decide(id, 'cancelled');
  await request(worker);

  expect(await inboxTitles(worker)).toEqual([
    'Leave refused',
    'Leave approved',
    'Leave cancelled by the agency',
  ]);
  expect((await eventsAbout(server, worker.workerRef)).slice(1, 3)).toEqual([
    'leave.requested',
    'leave.cancelled',
  ]);
});

test('sick leave needs an upload of one’s own, which the agency reads and the worker record keeps', async () => {
  const [worker, other] = await Promise.all([server.signUpWorker(), server.signUpWorker()]);
  const params = await uploadFile(worker, 'leave');
  const sick = (user: Client, attachmentKey?: string) =>
    request(user, '2027-05-01', '2027-05-05', { type: 'sick', attachmentKey });
  await expect(sick(worker)).rejects.toMatchObject({
    code: 'attachment_required',
    field: 'attachmentKey',
  });
  await expect(sick(other, params.storageKey)).rejects.toMatchObject({ status: 404 });
  expect((await server.agency.fetch(agencyFileRoutes.download, { params })).status).toBe(404);

  const made = await sick(worker, params.storageKey);
  expect(await sick(worker, params.storageKey)).toEqual(made);
  expect((await server.agency.fetch(agencyFileRoutes.download, { params })).status).toBe(200);
  expect((await worker.fetch(fileRoutes.download, { params })).status).toBe(200);
  await server.agency.call(agencyWorkerRoutes.unlink, { params: worker });
  expect((await worker.fetch(fileRoutes.download, { params })).status).toBe(404);
});

test('a sick note outlives the account that sent it', async () => {
  const worker = await server.signUpWorker();
  const { storageKey: attachmentKey } = await uploadFile(worker, 'leave');
  const { id } = await request(worker, '2027-05-01', '2027-05-05', { type: 'sick', attachmentKey });
  await worker.call(privacyRoutes.deleteAccount);
  await server.settle();

  const next = await server.signUp();
  await server.agency.call(agencyWorkerRoutes.link, {
    params: worker,
    body: { profileId: next.profile.id, email: next.email },
  });
  const params = await next.call(leaveRoutes.attachment, { params: { id } });
  expect((await next.fetch(fileRoutes.download, { params })).status).toBe(200);
});

test.each(['Indian/Reunion', 'America/Guadeloupe', 'Europe/Paris'])(
  'dates do not shift in %s, across a clock change',
  async (timeZone) => {
    server.clock.set('2027-03-27T23:30:00Z');
    const worker = await server.signUpWorker({ timeZone });
    const { id } = await request(worker, '2027-03-27', '2027-03-29');
    expect(await decide(id, 'approved')).toMatchObject({ from: '2027-03-27', to: '2027-03-29' });
    const { items } = await worker.call(notificationRoutes.list);
    expect(JSON.stringify(items)).toContain('27\u00a0– 29 Mar 2027');
  },
);
