import { expect, test } from 'vitest';
import { formatFor } from '@shared/format';
import { serverForSuite } from '../../../../test/support/suite';
import { loggedRefusal } from './errors';

const server = await serverForSuite();

test.each([
  ['int', '3000000000', 'A number is too large'],
  ['date', '2027-02-30', 'a real date'],
  ['date', 'demain', 'a real date'],
  ['timestamptz', '2027-01-31T08:00:00+23:00', 'an offset'],
  ['text', 'a\0b', 'unreadable character'],
  ['jsonb', '"\\u0000"', 'unreadable character'],
  ['uuid', 'abc', 'An id, a number or a date'],
])(
  'the %s %j, which PostgreSQL refuses, is answered with its cause',
  async (type, value, cause) => {
    const refusal = await server
      .ctx()
      .db.$client.query(`select $1::${type}`, [value])
      .catch((error) => loggedRefusal(error, {}));
    expect(refusal.status).toBe(400);
    expect(refusal.body(formatFor('en')).message).toContain(cause);
  },
);
