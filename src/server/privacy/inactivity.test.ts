import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS } from '@shared/time';
import { serverForSuite } from '../../../test/support/suite';
import { JOBS } from '../domains';
import { profiles, tokens } from '../identity/profiles/tables';
import { inactivityJob } from './inactivity';

const server = await serverForSuite();

async function runAfter(days) {
  server.clock.advance(days * DAY_MS);
  await inactivityJob.run(server.ctx(), {});
  await server.settle();
}

const warnings = ({ email }) =>
  server.mails.filter(({ to, subject }) => to === email && /deleted/.test(subject)).length;
const accounts = (users) =>
  Promise.all(users.map(({ profile }) => server.db.$count(profiles, eq(profiles.id, profile.id))));

test('a candidate inactive for two years is warned, then deleted unless they come back', async () => {
  const users = [await server.signUp(), await server.signUp(), await server.signUpWorker()];
  const [, returning] = users;
  await runAfter(729);
  expect(users.map(warnings)).toEqual([0, 0, 0]);

  // However late the warning is, the thirty days follow it.
  await runAfter(100);
  await runAfter(29);
  expect(users.map(warnings)).toEqual([1, 1, 0]);
  expect(await accounts(users)).toEqual([1, 1, 1]);

  await server.signUp({ email: returning.email });
  await runAfter(1);
  expect(await accounts(users)).toEqual([0, 1, 1]);

  await runAfter(730);
  expect(warnings(returning)).toBe(2);
  expect(await accounts(users)).toEqual([0, 1, 1]);
});

test('long-expired tokens are swept, and live ones are not', async () => {
  const { email, profile } = await server.signUp();
  server.clock.advance(4 * 365 * DAY_MS);
  await server.signUp({ email });
  await JOBS.find(({ name }) => name === 'sweep-tokens').run(server.ctx());
  expect(await server.db.$count(tokens, eq(tokens.profileId, profile.id))).toBe(1);
});
