import { expect, test } from 'vitest';
import { formatFor } from '../format';
import { codeRefusals } from '../identity/codes/refusals';
import { refusalFromBody } from './refusal';

test('no two domains use one code', () => {
  const modules = import.meta.glob('../**/refusals.ts', { eager: true });
  const tables = Object.values(modules).flatMap((exported) =>
    Object.entries(exported).flatMap(([name, table]) => (name.endsWith('Refusals') ? [table] : [])),
  );
  expect(tables).toContain(codeRefusals);
  const codes = tables.flatMap((table) => Object.keys(table));
  expect(codes).toEqual([...new Set(codes)]);
});

test('the app words a refusal in its own language, or keeps the server’s words for a new code', () => {
  const body = codeRefusals.code_wrong({ triesLeft: 1 }).body(formatFor('en'));
  expect(refusalFromBody([codeRefusals], 422, body).worded(formatFor('fr'))).toBe(
    'Code incorrect. Il vous reste 1 essai.',
  );
  expect(
    refusalFromBody([codeRefusals], 422, { code: 'newer', message: 'Non.' }).worded(
      formatFor('en'),
    ),
  ).toBe('Non.');
});
