import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS, MINUTE_MS } from '@shared/time';
import { createClient } from '../../../../dev/client';
import { newEmail } from '../../../../dev/fixtures/people';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { mailJob } from '../../platform/mail/outbox';
import { outbox } from '../../platform/mail/tables';

const server = await serverForSuite();

const ask = (email, headers = {}) =>
  server.stranger.call(accountRoutes.requestCode, { body: { email }, headers });
const enter = (email, code, headers = {}) =>
  server.stranger.call(accountRoutes.signIn, { body: { email, code }, headers });

async function codeInMail() {
  const email = newEmail();
  await ask(email);
  const code = await server.nextCode(email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('the first sign-in creates a profile, and the next finds it whatever the case', async () => {
  const { email, code } = await codeInMail();
  const { profile } = await enter(email, code);
  expect(profile).toMatchObject({ email, role: 'candidate', workerRef: null, firstName: '' });

  await ask(` ${email.toUpperCase()} `);
  expect((await enter(email, await server.nextCode(email))).profile.id).toBe(profile.id);
});

test('a code works once, even when it is sent twenty times at once', async () => {
  const { email, code } = await codeInMail();
  expect(await race(20, () => enter(email, code))).toEqual({ ok: 1, code_expired: 19 });
});

test('twenty wrong codes at once use three tries, and lock the right one out', async () => {
  const { email, code, wrong } = await codeInMail();
  expect(await race(20, () => enter(email, wrong))).toEqual({ code_wrong: 2, code_locked: 18 });
  await expect(enter(email, code)).rejects.toMatchObject({ code: 'code_locked', field: 'code' });
});

test('a pasted code may have spaces, and a short one is told what it lacks', async () => {
  const { email, code } = await codeInMail();
  await expect(enter(email, '123')).rejects.toMatchObject({ code: 'invalid_code', field: 'code' });
  const pasted = ` \u202a${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;
  expect((await enter(email, pasted)).profile.email).toBe(email);
});

test('a sign-in whose answer was lost succeeds when it is retried, and no other does', async () => {
  const { email, code, wrong } = await codeInMail();
  const retry = { 'idempotency-key': 'mine' };
  server.clock.advance(9 * MINUTE_MS);
  const { profile } = await enter(email, code, retry);
  for (const other of [{}, { 'idempotency-key': 'theirs' }]) {
    await expect(enter(email, code, other)).rejects.toMatchObject({ code: 'code_expired' });
  }
  await expect(enter(email, wrong, retry)).rejects.toMatchObject({ code: 'code_wrong' });

  server.clock.advance(5 * MINUTE_MS);
  const { token } = await enter(email, code, retry);
  expect(await createClient(server.url, token).call(accountRoutes.read)).toEqual(profile);
  server.clock.advance(5 * MINUTE_MS);
  await expect(enter(email, code, retry)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code that was replaced while mail was down is never sent', async () => {
  await server.settle();
  const email = newEmail();
  vi.spyOn(server.ctx().mail, 'send').mockRejectedValueOnce(new Error('The relay is down.'));
  await ask(email);
  const [{ id: mailId }] = await server.db.select().from(outbox);
  await vi.waitFor(() => expect(server.ctx().mail.send).toHaveBeenCalled(), 30_000);

  await ask(email);
  const code = await server.nextCode(email);
  await mailJob.run(server.ctx(), { mailId });
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(1);
  expect((await enter(email, code)).profile.email).toBe(email);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await codeInMail();
  server.clock.advance(10 * MINUTE_MS);
  await expect(enter(email, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('asking again gives no unlimited guesses', async () => {
  const email = newEmail();
  expect(await race(8, () => ask(email))).toEqual({ ok: 5, too_many_requests: 3 });
  server.clock.advance(15 * MINUTE_MS);
  await expect(ask(email)).resolves.toMatchObject({ triesLeft: 3 });
});

test('a token dies after 90 days unused, and lives on while it is used', async () => {
  const user = await server.signUp();
  for (const days of [80, 80]) {
    server.clock.advance(days * DAY_MS);
    await expect(user.call(accountRoutes.read)).resolves.toMatchObject({ email: user.email });
  }
  server.clock.advance(90 * DAY_MS);
  await expect(user.call(accountRoutes.read)).rejects.toMatchObject({ status: 401 });
});

test('signing out revokes that token alone', async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp({ email: phone.email });
  await phone.call(accountRoutes.signOut);
  expect((await phone.fetch(accountRoutes.read)).status).toBe(401);
  expect((await tablet.fetch(accountRoutes.read)).status).toBe(200);
});

test('signing out everywhere revokes every token of that account alone', async () => {
  const [phone, other] = [await server.signUp(), await server.signUp()];
  const tablet = await server.signUp({ email: phone.email });
  await phone.call(accountRoutes.signOutEverywhere);
  const answers = await Promise.all(
    [phone, tablet, other].map((one) => one.fetch(accountRoutes.read)),
  );
  expect(answers.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test('a user cannot make themselves a worker', async () => {
  const { workerRef } = await server.signUpWorker();
  const user = await server.signUp();
  const profile = await user.call(accountRoutes.update, { body: { role: 'worker', workerRef } });
  expect(profile).toMatchObject({ role: 'candidate', workerRef: null });
});

test('the database holds neither a code nor a token', async () => {
  const { email, code } = await codeInMail();
  const dump = async () => {
    const { rows } = await server.db.execute(sql`
      select code_hash from codes union all select token_hash from tokens
      union all select data::text from pgboss.job
      union all select encode(sealed, 'escape') from stored_answers`);
    return JSON.stringify(rows);
  };
  expect(await dump()).not.toMatch(new RegExp(`\\b${code}\\b`));
  const { token } = await enter(email, code, { 'idempotency-key': 'one' });
  expect(await dump()).not.toContain(token);
});
