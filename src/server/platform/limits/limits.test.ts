import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { HOUR_MS } from '@shared/time';
import { createClient } from '../../../../dev/client';
import { noteShift } from '../../../../dev/fixtures/pay';
import { newEmail } from '../../../../dev/fixtures/people';
import { startLocalServer } from '../../../../dev/server';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { WRITES } from '../../identity/access/bind';
import { rateWindows } from './tables';

const server = await serverForSuite();

/** Does `act` once, and has every limit that it counts against stand at `used`. */
async function useUp(used: number, act: () => Promise<unknown>) {
  await server.db.delete(rateWindows);
  await act();
  await server.db.update(rateWindows).set({ used });
}

async function askForCode(url: string, forwardedFor: string) {
  const { status } = await createClient(url).fetch(accountRoutes.requestCode, {
    body: { email: newEmail() },
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return status;
}

test('past its hourly writes, an account can still read and sign out, and others can write', async () => {
  const [user, other] = await Promise.all([server.signUp(), server.signUp()]);
  await useUp(WRITES.max - 2, () => noteShift(user, '2027-01-01'));
  expect(await race(5, () => noteShift(user, '2027-01-02'))).toEqual({
    ok: 2,
    too_many_requests: 3,
  });
  await noteShift(other, '2027-01-02');
  expect((await user.call(diaryRoutes.list)).items).toHaveLength(2);
  await user.call(accountRoutes.signOutEverywhere);

  server.clock.advance(HOUR_MS);
  await noteShift(await server.signIn(user.email), '2027-01-03');
});

test('with no trusted proxy, a forwarded address is not believed', async () => {
  await useUp(200, () => askForCode(server.url, '192.0.2.1'));
  expect(await askForCode(server.url, '192.0.2.2')).toBe(429);
});

test('behind a proxy, a limit follows the address that it saw, and a whole IPv6 /64', async ({
  onTestFinished,
}) => {
  const { http, url } = await startLocalServer({ ...server.env, TRUSTED_PROXIES: '1' }, {});
  onTestFinished(() => http.close());

  await useUp(200, () => askForCode(url, '192.0.2.1'));
  expect(await askForCode(url, '192.0.2.2, 192.0.2.1')).toBe(429);
  expect(await askForCode(url, '::ffff:192.0.2.1')).toBe(429);
  expect(await askForCode(url, '::ffff:192.0.2.2')).toBe(200);
  expect(await askForCode(url, 'unknown')).toBe(200);

  await useUp(200, () => askForCode(url, '2001:db8:0:1::1'));
  expect(await askForCode(url, '2001:DB8::1:aaaa:bbbb:cccc:dddd')).toBe(429);
  expect(await askForCode(url, '2001:db8:0:2::1')).toBe(200);
});

test('the public routes share a limit for each address, which spares loopback and a user’s own data', async ({
  onTestFinished,
}) => {
  const env = { ...server.env, TRUSTED_PROXIES: '1', PUBLIC_REQUESTS_PER_MINUTE: '2' };
  const { http, url } = await startLocalServer(env, {});
  onTestFinished(() => http.close());
  await server.db.delete(rateWindows);
  const { token } = await server.signUp();
  const get = (path: string, from: string) =>
    fetch(url + path, { headers: { 'x-forwarded-for': from, authorization: `Bearer ${token}` } });

  for (const from of ['192.0.2.1', '127.0.0.1']) {
    for (const path of ['/v1/offers', '/v1/cities?q=ly'])
      expect((await get(path, from)).status).toBe(200);
  }
  const refused = await get('/v1/offers', '192.0.2.1');
  expect([refused.status, await refused.json()]).toMatchObject([
    429,
    { code: 'too_many_requests' },
  ]);
  expect(refused.headers.get('retry-after')).toMatch(/^\d+$/);

  expect((await get('/v1/me', '192.0.2.1')).status).toBe(200);
  expect((await get('/health', '192.0.2.1')).status).toBe(200);
  expect((await get('/v1/offers', '192.0.2.2')).status).toBe(200);
  expect((await get('/v1/offers', '127.0.0.1')).status).toBe(200);
});
