import { expect, test } from 'vitest';
import { statementFor } from './statement';

test('a placeholder may be null, but one that has no value is an error', () => {
  const sql = () => 'select :a::int, :b, :a';
  expect(statementFor('test', sql, { a: 1, b: null })).toMatchObject({
    text: 'select $1::int, $2, $1',
    values: [1, null],
  });
  expect(() => statementFor('test', sql, { a: 1, bb: 2 })).toThrow(':b');
});
