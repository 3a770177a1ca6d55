import { expect, test } from 'vitest';
import { codeRefusals } from './codes/refusals';
import { formatFor } from './format';
import { REFUSAL_TABLES, refusalFromBody } from './refusals';

test('no two domains use one code', () => {
  const codes = REFUSAL_TABLES.flatMap((table) => Object.keys(table));
  expect(codes).toEqual([...new Set(codes)]);
});

test('the app words a refusal in its own language, or keeps the server’s words for a new code', () => {
  const body = codeRefusals.code_wrong({ triesLeft: 1 }).body(formatFor('en'));
  expect(refusalFromBody(422, body).worded(formatFor('fr'))).toBe(
    'Code incorrect. Il vous reste 1 essai.',
  );
  expect(refusalFromBody(422, { code: 'newer', message: 'Non.' }).worded(formatFor('en'))).toBe(
    'Non.',
  );
});
