import { expect, test } from 'vitest';
import { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { HOUR_MS } from '@shared/time';
import { otherThan } from '../../../../dev/fixtures/contracts';
import { emailChangeCodes, startEmailWait } from '../../../../dev/fixtures/emailChange';
import { newEmail } from '../../../../dev/fixtures/people';
import { serverForSuite } from '../../../../test/support/suite';
import { dueChangesJob } from './waitingChange';

const server = await serverForSuite();

const confirm = (user, body) => user.call(emailChangeRoutes.changeNow, { body });
const waitingFor = async (user) => (await user.call(emailChangeRoutes.read)).waiting;
const visit = async (path, method = 'GET') => (await fetch(server.url + path, { method })).text();

async function addressAfter(hours, user) {
  server.clock.advance(hours * HOUR_MS);
  await dueChangesJob.run(server.ctx(), {});
  return (await user.call(accountRoutes.read)).email;
}

test('a new address counts once both codes are entered, and the old one is told', async () => {
  const user = await server.signUp();
  const { email, ...codes } = await emailChangeCodes(server, user);
  expect((await user.call(accountRoutes.read)).email).toBe(user.email);

  expect(await confirm(user, { email, ...codes })).toMatchObject({ email });
  expect((await server.nextMail(user.email)).subject).toContain('has changed');
  expect((await server.signUp({ email })).profile.id).toBe(user.profile.id);
  expect((await server.signUp({ email: user.email })).profile.id).not.toBe(user.profile.id);
});

test('a token and a new mailbox change nothing, and a slip in one code spares the other', async () => {
  const user = await server.signUp();
  const codes = await emailChangeCodes(server, user);
  for (const [field, typed] of [
    ['currentCode', undefined],
    ['currentCode', otherThan(codes.currentCode)],
    ['code', otherThan(codes.code)],
  ]) {
    await expect(confirm(user, { ...codes, [field]: typed })).rejects.toMatchObject({ field });
  }
  expect(await confirm(user, codes)).toMatchObject({ email: codes.email });
});

test('both codes confirm only the address that they were sent for, and a sign-in code none', async () => {
  const user = await server.signUp();
  const codes = await emailChangeCodes(server, user);
  const email = newEmail();
  await server.stranger.call(accountRoutes.requestCode, { body: { email } });
  for (const code of [codes.code, await server.nextCode(email)]) {
    await expect(confirm(user, { ...codes, email, code })).rejects.toMatchObject({
      code: 'code_expired',
    });
  }

  const elsewhere = await emailChangeCodes(server, await server.signUp());
  await expect(
    confirm(user, { ...elsewhere, currentCode: codes.currentCode }),
  ).rejects.toMatchObject({ code: 'code_expired', field: 'currentCode' });
});

test('only someone who reads a mailbox learns that it has an account', async () => {
  const [user, { email }] = [await server.signUp(), await server.signUp()];
  const body = await emailChangeCodes(server, user, email);
  for (const route of [emailChangeRoutes.changeNow, emailChangeRoutes.changeLater]) {
    await expect(
      user.call(route, { body: { ...body, code: otherThan(body.code) } }),
    ).rejects.toMatchObject({ code: 'code_wrong' });
    await expect(user.call(route, { body })).rejects.toMatchObject({ code: 'email_taken' });
  }
});

test('with the current mailbox lost, the change waits 72 hours', async () => {
  const user = await server.signUp();
  const { email, keepPath } = await startEmailWait(server, user);
  expect(await addressAfter(71, user)).toBe(user.email);
  expect(await waitingFor(user)).toMatchObject({ email });

  expect(await addressAfter(1, user)).toBe(email);
  expect((await server.nextMail(email)).subject).toBe('Your new address is ready');
  expect(await visit(keepPath, 'POST')).toContain('Ce lien ne fonctionne plus');
  expect(await waitingFor(user)).toBeNull();
});

test('the old address cancels a change, even one asked again, and that signs its author out', async () => {
  const user = await server.signUp();
  const { keepPath } = await startEmailWait(server, user);
  const { email } = await startEmailWait(server, user);
  expect(await visit(keepPath)).toContain(email);
  await visit(`${keepPath}x`, 'POST');
  expect(await waitingFor(user)).toMatchObject({ email });

  expect(await visit(keepPath, 'POST')).toContain('The change is cancelled');
  expect((await user.fetch(accountRoutes.read)).status).toBe(401);
  expect(await addressAfter(72, await server.signIn(user.email))).toBe(user.email);
});

test.each([
  ['cancelling it in the app', emailChangeRoutes.cancel],
  ['signing out the phone that asked', accountRoutes.signOutEverywhere],
])('%s ends the wait', async (_, route) => {
  const lostPhone = await server.signUp();
  await startEmailWait(server, lostPhone);
  await (await server.signIn(lostPhone.email)).call(route);
  expect(await addressAfter(72, await server.signIn(lostPhone.email))).toBe(lostPhone.email);
});

test('as soon as the wait is over, the new address signs in to the same account', async () => {
  const user = await server.signUp();
  const { email } = await startEmailWait(server, user);
  await user.call(accountRoutes.signOutEverywhere);
  server.clock.advance(72 * HOUR_MS);
  expect((await server.signIn(email)).profile.id).toBe(user.profile.id);
});

test('an address that got its own account during the wait is told that nothing changed', async () => {
  const user = await server.signUp();
  const { email } = await startEmailWait(server, user);
  await server.signIn(email);
  expect(await addressAfter(72, user)).toBe(user.email);
  expect((await server.nextMail(email)).subject).toBe('Your address could not be changed');
});
