import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS, shiftInstant } from '@shared/time';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { createClient } from '../../../../dev/client';
import { newEmail } from '../../../../dev/fixtures/people';
import { newRef, putAssignment } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { addWorkerCommands } from './commands';
import { inviteWorkers } from './invitations';

const server = await serverForSuite();
const AWA = { firstName: 'Awa', lastName: 'Diallo' };

const addWorker = (details = {}, workerRef = newRef('W')) =>
  server.agency.call(agencyWorkerRoutes.put, {
    params: { workerRef },
    body: { ...AWA, email: newEmail(), ...details },
  });

async function invitationsTo({ email }) {
  await server.settle();
  return server.mails.filter(({ to, subject }) => to === email && subject.includes('vous invite'));
}

/** Signs in, gives those names, and says which worker the account then is. */
async function signInAs({ email }, names = AWA) {
  await server.stranger.call(accountRoutes.requestCode, { body: { email } });
  const body = { email, code: await server.nextCode(email) };
  const { token } = await server.stranger.call(accountRoutes.signIn, { body });
  return (await createClient(server.url, token).call(accountRoutes.update, { body: names }))
    .workerRef;
}

test('each unlinked worker with an address is mailed once, with a link to the app and its stores', async () => {
  const worker = await addWorker();
  await addWorker({ email: null });
  await server.signUpWorker();
  const counts = { invited: 1, alreadyInvited: 0, withoutAddress: 1 };
  expect(await inviteWorkers(server.ctx(), { dryRun: true })).toEqual(counts);
  await Promise.all([1, 2, 3].map(() => inviteWorkers(server.ctx())));

  const mails = await invitationsTo(worker);
  expect(mails).toHaveLength(1);
  expect(mails[0].text).not.toMatch(/Awa|Diallo/);
  const { pathname, search } = new URL(/http\S+/.exec(mails[0].text)[0]);
  const page = await (await fetch(server.url + pathname + search)).text();
  for (const target of [
    'jalon://work',
    server.ctx().settings.PLAY_STORE_URL,
    server.ctx().settings.APP_STORE_URL,
  ]) {
    expect(page).toContain(`href="${target}"`);
  }
});

test('an invited worker is linked on signing in, with a name in common, and not again once unlinked', async () => {
  const worker = await addWorker();
  await inviteWorkers(server.ctx());
  expect(await signInAs(worker, { firstName: 'Paul', lastName: 'Roy' })).toBeNull();
  expect(await signInAs(worker, { firstName: 'Hawa', lastName: 'DIALLO' })).toBe(worker.workerRef);
  await server.agency.call(agencyWorkerRoutes.unlink, { params: worker });
  await inviteWorkers(server.ctx());
  expect(await signInAs(worker)).toBeNull();
});

test('an account that exists is linked by the invitation, and not before', async () => {
  const worker = await addWorker();
  expect(await signInAs(worker)).toBeNull();
  await inviteWorkers(server.ctx());
  expect(await server.agency.call(agencyWorkerRoutes.read, { params: worker })).toMatchObject({
    account: { email: worker.email },
  });
});

test('a corrected address voids the invitation sent to the wrong one', async () => {
  const mistyped = await addWorker();
  await inviteWorkers(server.ctx());
  const corrected = await addWorker({}, mistyped.workerRef);
  await inviteWorkers(server.ctx());
  expect([await signInAs(mistyped), await signInAs(corrected)]).toEqual([
    null,
    corrected.workerRef,
  ]);
});

test('in a shared mailbox, a surname is not enough', async () => {
  const awa = await addWorker();
  const karim = await addWorker({ firstName: 'Karim', email: awa.email });
  await inviteWorkers(server.ctx());
  expect(await signInAs(awa, { firstName: 'Léa', lastName: 'Diallo' })).toBeNull();
  expect(await signInAs(awa, { firstName: 'Karim', lastName: 'Diallo' })).toBe(karim.workerRef);
});

test('an invitation expires, and is only sent again on request', async () => {
  const worker = await addWorker();
  await inviteWorkers({ ...server.ctx(), now: shiftInstant(server.ctx().now, -31 * DAY_MS) });
  await inviteWorkers(server.ctx());
  expect(await signInAs(worker)).toBeNull();
  await inviteWorkers(server.ctx(), { again: true });
  expect(await signInAs(worker)).toBe(worker.workerRef);
});

test('a worker made by mistake can be deleted, even once invited, unless they have records', async () => {
  const [mistake, real] = [await addWorker(), await server.signUpWorker()];
  await inviteWorkers(server.ctx());
  await server.agency.call(agencyWorkerRoutes.createLinkCode, { params: mistake });
  await putAssignment(server, real.workerRef);
  const call = (route, params) => server.agency.call(agencyWorkerRoutes[route], { params });

  await call('remove', mistake);
  await expect(call('read', mistake)).rejects.toMatchObject({ status: 404 });
  await expect(call('remove', real)).rejects.toMatchObject({ code: 'worker_has_records' });
  expect(await call('read', real)).toMatchObject({ profileId: real.profile.id });
});

async function printedBy(...args) {
  const lines = [];
  for (const level of ['log', 'error']) {
    const spy = vi.spyOn(console, level).mockImplementation((line) => lines.push(line));
    onTestFinished(() => spy.mockRestore());
  }
  const program = new Command();
  addWorkerCommands(program, (work) => work(server.ctx()));
  await program.parseAsync(['workers', ...args], { from: 'user' });
  return lines.join('\n');
}

test.each([
  ['fr', /^Essai.*déjà invités/s, 'est supprimé', 'introuvable'],
  ['en', /^Dry run.*invited before/s, 'Deleted', 'not be found'],
])('the commands report in %s', async (language, invited, deleted, unknown) => {
  expect(await printedBy('invite', '--dry-run', '--language', language)).toMatch(invited);
  const deletion = ['delete', (await addWorker()).workerRef, '--language', language];
  expect(await printedBy(...deletion)).toContain(deleted);
  await expect(printedBy(...deletion)).rejects.toThrow(unknown);
});
