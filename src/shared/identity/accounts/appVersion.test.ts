import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOlderThan } from './appVersion';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.2', '1.2.0', false],
  ['1.2', '1.2.1', true],
  ['2.0.0-beta', '2', false],
])('%s is older than %s: %s', (version, minimum, older) => {
  expect(isOlderThan(version, minimum)).toBe(older);
});

test('versions are ordered as their figures are', () => {
  const figures = fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12));
  const rank = ([major, minor, patch]) => major * 10_000 + minor * 100 + patch;
  fc.assert(
    fc.property(figures, figures, (a, b) => {
      expect(isOlderThan(a.join('.'), b.join('.'))).toBe(rank(a) < rank(b));
    }),
  );
});
