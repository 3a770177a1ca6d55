import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../../../test/support/suite';
import { transact } from '../context';
import { dataKeys } from '../secrets/tables';
import { prepared } from './prepared';

const server = await serverForSuite();

const keyNamed = prepared(['keyId'], (db, { keyId }) =>
  db.select().from(dataKeys).where(eq(dataKeys.keyId, keyId)),
);

test('a prepared query runs in the transaction that it is given, and no other', async () => {
  const values = { keyId: 'uncommitted' };
  expect(await keyNamed(server.db, values)).toEqual([]);
  await transact(server.ctx(), async ({ db }) => {
    await db.insert(dataKeys).values(values);
    expect(await keyNamed(db, values)).toEqual([values]);
    expect(await keyNamed(server.db, values)).toEqual([]);
  });
  expect(await keyNamed(server.db, values)).toEqual([values]);
  expect(await keyNamed(server.db, { keyId: 'another' })).toEqual([]);
});
