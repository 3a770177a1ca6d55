import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS } from '@shared/time';
import { newEmail } from '../../../../dev/fixtures/people';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const headers = { 'idempotency-key': 'same' };
const rename = (user, firstName, withKey = true) =>
  user.call(accountRoutes.update, { body: { firstName }, headers: withKey ? headers : {} });

test('twenty copies of one write do its work once', async () => {
  const body = { email: newEmail() };
  expect(
    await race(20, () => server.stranger.call(accountRoutes.requestCode, { body, headers })),
  ).toEqual({ ok: 20 });
  await server.settle();
  expect(server.mails.filter(({ to }) => to === body.email)).toHaveLength(1);
});

test('a retry gets the first answer and changes nothing, until the key expires', async () => {
  const user = await server.signUp();
  const first = await rename(user, 'Awa');
  await rename(user, 'Inès', false);
  expect(await rename(user, 'Awa')).toEqual(first);
  expect((await user.call(accountRoutes.read)).firstName).toBe('Inès');

  server.clock.advance(DAY_MS);
  await rename(user, 'Awa');
  expect((await user.call(accountRoutes.read)).firstName).toBe('Awa');
});

test('a key is scoped to its caller and its body', async () => {
  const [one, other] = [await server.signUp(), await server.signUp()];
  await rename(one, 'Awa');
  expect(await rename(other, 'Awa')).toMatchObject({ id: other.profile.id });
  expect(await rename(one, 'Lina')).toMatchObject({ firstName: 'Lina' });
});
