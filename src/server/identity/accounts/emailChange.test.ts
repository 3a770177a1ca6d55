import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { newEmail } from '../../../../dev/fixtures/people';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

const ask = (user, email) => user.call(accountRoutes.requestEmailCode, { body: { email } });
const confirm = (user, email, code) =>
  user.call(accountRoutes.changeEmail, { body: { email, code } });

test('a new address counts once its code is entered, and the old one is told', async () => {
  const user = await server.signUp();
  const email = newEmail();
  await ask(user, email);
  expect((await user.call(accountRoutes.read)).email).toBe(user.email);

  expect(await confirm(user, email, await server.nextCode(email))).toMatchObject({ email });
  expect((await server.nextMail(user.email)).subject).toContain('has changed');
  expect((await server.signUp({ email })).profile.id).toBe(user.profile.id);
  expect((await server.signUp({ email: user.email })).profile.id).not.toBe(user.profile.id);
});

test('a code confirms only the address that it went to, and a sign-in code confirms none', async () => {
  const user = await server.signUp();
  const [email, other] = [newEmail(), newEmail()];
  await ask(user, email);
  await server.stranger.call(accountRoutes.requestCode, { body: { email: other } });
  for (const code of [await server.nextCode(email), await server.nextCode(other)]) {
    await expect(confirm(user, other, code)).rejects.toMatchObject({ code: 'code_expired' });
  }
});

test('only someone who reads a mailbox learns that it has an account', async () => {
  const [user, { email }] = [await server.signUp(), await server.signUp()];
  expect(await ask(user, email)).toEqual({ triesLeft: 3, expiresAt: expect.any(String) });
  const code = await server.nextCode(email);
  const wrong = code === '000000' ? '000001' : '000000';
  await expect(confirm(user, email, wrong)).rejects.toMatchObject({ code: 'code_wrong' });
  await expect(confirm(user, email, code)).rejects.toMatchObject({ code: 'email_taken' });
});
