import { expect, test } from 'vitest';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { createClient } from '../../../../dev/client';
import { serverForSuite } from '../../../../test/support/suite';
import { transact } from '../../platform/context';
import { createAgencyKey, listAgencyKeys, revokeAgencyKey } from '../keys/keys';
import { recordEvent } from './events';

const server = await serverForSuite();

test('a reader misses no event when transactions commit out of order', async () => {
  const read = (cursor) => server.agency.call(agencyEventRoutes.list, { query: { cursor } });
  const first = await transact(server.ctx(), async (slow) => {
    await recordEvent(slow, 'test.slow', {});
    await recordEvent(server.ctx(), 'test.quick', {});
    return read(undefined);
  });
  const second = await read(first.nextCursor);
  expect([first, second].map(({ items }) => items.map(({ type }) => type))).toEqual([
    ['test.quick'],
    ['test.slow'],
  ]);
  expect(await read(second.nextCursor)).toEqual({ items: [], nextCursor: second.nextCursor });
});

test('a key works until it is revoked, and is never stored', async () => {
  const key = await createAgencyKey(server.ctx(), 'payroll');
  const status = async () =>
    (await createClient(server.url, key).fetch(agencyEventRoutes.list)).status;
  expect(await status()).toBe(200);
  expect(JSON.stringify(await listAgencyKeys(server.ctx()))).not.toContain(key);
  await revokeAgencyKey(server.ctx(), 'payroll');
  expect(await status()).toBe(401);
  await expect(revokeAgencyKey(server.ctx(), 'payroll')).rejects.toThrow('No key in use');
});
