import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS, MINUTE_MS } from '@shared/time';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { workerRoutes } from '@shared/work/workers/routes';
import { createClient, type Client } from '../../../../dev/client';
import { eventsAbout, inboxTitles, newRef, putAssignment } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { createAgencyKey, revokeAgencyKey } from '../../identity/keys/keys';

const server = await serverForSuite();
const { agency } = server;
const CAMILLE = { firstName: 'Camille', lastName: 'Durand', advanceCeilingCents: 30_000 };

async function unlinkedWorker(details = {}, maker = agency) {
  const params = { workerRef: newRef('W') };
  await agency.call(agencyWorkerRoutes.put, { params, body: { ...CAMILLE, ...details } });
  return { params, ...(await maker.call(agencyWorkerRoutes.createLinkCode, { params })) };
}

const link = (user: Client, code: string) => user.call(workerRoutes.link, { body: { code } });

test('a code links one account, however it is typed, and the agency is told', async () => {
  const { params, code } = await unlinkedWorker();
  const user = await server.signUp();
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
  expect(await link(user, typed)).toMatchObject({ role: 'worker', ...params });
  expect(await agency.call(agencyWorkerRoutes.read, { params })).toMatchObject({
    profileId: user.profile.id,
    account: { firstName: 'Camille', lastName: 'Durand', email: user.email },
  });
  expect(await eventsAbout(server, params.workerRef)).toEqual(['worker.linked']);
});

test('a code in the wrong hands links nobody, and still works for its worker', async () => {
  const owner = await server.signUp({ lastName: 'Martin' });
  const { params, code } = await unlinkedWorker({ email: owner.email });
  await expect(link(await server.signUp(), code)).rejects.toMatchObject({
    code: 'link_code_not_yours',
  });
  await expect(link(owner, (await unlinkedWorker()).code)).rejects.toMatchObject({
    code: 'link_code_not_yours',
  });
  expect(await agency.call(agencyWorkerRoutes.read, { params })).toMatchObject({ account: null });
  expect(await link(owner, code)).toMatchObject(params);
});

test('revoking a key voids the codes that it made, and no others', async () => {
  const leaked = createClient(server.url, await createAgencyKey(server.ctx(), 'leaked'));
  const [voided, kept] = [await unlinkedWorker({}, leaked), await unlinkedWorker()];
  await revokeAgencyKey(server.ctx(), 'leaked');
  const user = await server.signUp();
  await expect(link(user, voided.code)).rejects.toMatchObject({ code: 'link_code_wrong' });
  expect(await link(user, kept.code)).toMatchObject(kept.params);
});

test('of several accounts that type one code at once, one is linked', async () => {
  const { code } = await unlinkedWorker();
  const users = await Promise.all(Array.from({ length: 4 }, () => server.signUp()));
  expect(await race(4, (index) => link(users[index]!, code))).toEqual({
    ok: 1,
    link_code_wrong: 3,
  });
});

test('after five tries even the right code has to wait', async () => {
  const { code } = await unlinkedWorker();
  const user = await server.signUp();
  expect(await race(20, () => link(user, 'AAAA-AAAA-AAAA'))).toEqual({
    link_code_wrong: 5,
    too_many_requests: 15,
  });
  await expect(link(user, code)).rejects.toMatchObject({ status: 429 });
  server.clock.advance(16 * MINUTE_MS);
  expect((await link(user, code)).role).toBe('worker');
});

test.each([
  ['has expired', () => server.clock.advance(8 * DAY_MS)],
  ['was replaced', (params) => agency.call(agencyWorkerRoutes.createLinkCode, { params })],
  ['was voided by unlinking', (params) => agency.call(agencyWorkerRoutes.unlink, { params })],
])('a code that %s links nobody', async (_, spoil) => {
  const { params, code } = await unlinkedWorker();
  const user = await server.signUp();
  await spoil(params);
  await expect(link(user, code)).rejects.toMatchObject({ code: 'link_code_wrong', field: 'code' });
});

test('linking by profile takes both its id and its address', async () => {
  const { params } = await unlinkedWorker();
  const { profile } = await server.signUp();
  const linkTo = (email: string) =>
    agency.call(agencyWorkerRoutes.link, { params, body: { profileId: profile.id, email } });
  await expect(linkTo('other@exemple.test')).rejects.toMatchObject({ status: 404 });
  expect((await linkTo(profile.email.toUpperCase())).profileId).toBe(profile.id);
});

test('a worker has one account, and an account one worker', async () => {
  const worker = await server.signUpWorker();
  const second = await agency.call(agencyWorkerRoutes.createLinkCode, {
    params: { workerRef: worker.workerRef },
  });
  await expect(link(await server.signUp(), second.code)).rejects.toMatchObject({
    code: 'worker_already_linked',
  });
  await expect(link(worker, (await unlinkedWorker()).code)).rejects.toMatchObject({
    code: 'account_already_linked',
  });
});

test('unlinking ends access at once, and the records wait for the next account', async () => {
  const worker = await server.signUpWorker();
  const params = { workerRef: worker.workerRef };
  await putAssignment(server, worker.workerRef, { endAt: '2199-01-01' });
  expect(await inboxTitles(worker)).toEqual(['Assignment confirmed']);

  await agency.call(agencyWorkerRoutes.unlink, { params });
  await expect(worker.call(assignmentRoutes.list)).rejects.toMatchObject({
    status: 403,
    code: 'not_linked',
  });
  expect(await worker.call(accountRoutes.read)).toMatchObject({
    role: 'candidate',
    workerRef: null,
  });
  expect(await inboxTitles(worker)).toEqual([]);

  const next = await server.signUp();
  await link(next, (await agency.call(agencyWorkerRoutes.createLinkCode, { params })).code);
  expect((await next.call(assignmentRoutes.list)).items).toHaveLength(1);
});

test('a change to a worker keeps the branch that it leaves out, and shows in the changes', async () => {
  const params = { workerRef: newRef('W') };
  await agency.call(agencyWorkerRoutes.put, {
    params,
    body: { ...CAMILLE, branchName: 'Lyon Sud' },
  });
  server.clock.advance(30 * DAY_MS);
  const changed = await agency.call(agencyWorkerRoutes.put, {
    params,
    body: { ...CAMILLE, advanceCeilingCents: 0 },
  });
  expect(changed).toMatchObject({ advanceCeilingCents: 0, branchName: 'Lyon Sud' });
  const { items } = await agency.call(agencyWorkerRoutes.list, {
    query: { updatedSince: changed.updatedAt },
  });
  expect(items).toEqual([changed]);
});

test('a worker needs only a name, and a resend of it erases nothing', async () => {
  const params = { workerRef: newRef('W') };
  const put = (more = {}) =>
    agency.call(agencyWorkerRoutes.put, {
      params,
      body: { firstName: 'Awa', lastName: 'Diallo', ...more },
    });
  expect(await put()).toMatchObject({ advanceCeilingCents: 0, email: null, phone: null });

  const details = { advanceCeilingCents: 100, email: 'awa@exemple.test', phone: '06 39 98 12 34' };
  await put(details);
  expect(await put()).toMatchObject(details);
  expect(await put({ email: null })).toMatchObject({ ...details, email: null });
});
