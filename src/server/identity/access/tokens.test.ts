import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { liveRoutes } from '@shared/identity/live/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { DAY_MS } from '@shared/time';
import { serverForSuite } from '../../../../test/support/suite';
import { JOBS } from '../../domains';

const server = await serverForSuite();

async function verdictOn(phone, route = accountRoutes.read) {
  const response = await phone.fetch(route);
  return [response.status, (await response.json()).code];
}

test('a revoked token, and a deleted account’s, are refused alike', async () => {
  const [lost, deleted] = [await server.signUp(), await server.signUp()];
  await (await server.signUp({ email: lost.email })).call(accountRoutes.signOutEverywhere);
  await deleted.call(privacyRoutes.deleteAccount);

  expect(await verdictOn(lost)).toEqual([401, 'token_revoked']);
  expect(await verdictOn(lost, liveRoutes.stream)).toEqual([401, 'token_revoked']);
  expect(await verdictOn(deleted)).toEqual([401, 'token_revoked']);
  expect(await verdictOn(server.stranger)).toEqual([401, 'unauthenticated']);
});

test('a token that expired a year ago is not called revoked, until it is', async () => {
  const idle = await server.signUp();
  server.clock.advance((90 + 365) * DAY_MS);
  await JOBS.find(({ name }) => name === 'sweep-tokens').run(server.ctx());
  expect(await verdictOn(idle)).toEqual([401, 'unauthenticated']);

  await (await server.signUp({ email: idle.email })).call(accountRoutes.signOutEverywhere);
  expect(await verdictOn(idle)).toEqual([401, 'token_revoked']);
});
