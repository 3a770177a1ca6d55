import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFor } from './format';
import { parseEuros } from './money';

test.each([
  ['150,50', 15_050],
  ['150.5', 15_050],
  ['1 200 €', 120_000],
  ['150€50', 15_050],
  [' 80 euros ', 8000],
  ['1.200,50', 120_050],
  ['€1,200.50', 120_050],
  ['-12,30', -1230],
  ['0,07', 7],
])('reads %j', (typed, cents) => {
  expect(parseEuros(typed)).toBe(cents);
});

test.each(['', '€', 'cent', '1.200', '1,200', '12 34', '1,2,3', '1e3', '1€2€3', '9'.repeat(30)])(
  'does not guess at %j',
  (typed) => {
    expect(parseEuros(typed)).toBeNull();
  },
);

test('reads back any amount that the app shows', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.constantFrom('fr', 'en'),
      (cents, language) => {
        expect(parseEuros(formatFor(language).exactMoney(cents))).toBe(cents);
      },
    ),
  );
});
