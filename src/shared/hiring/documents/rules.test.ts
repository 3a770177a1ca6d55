import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, shiftDay, shiftInstant } from '../../time';
import { asOf, expiryOfReplacement, prolongs } from './rules';

const day = fc.integer({ min: 0, max: 730 }).map((days) => shiftDay('2030-01-01', days));
const statusAt = (expiresOn: string | null, now: string) =>
  asOf({ status: 'validated', expiresOn }, now).status as string;

test('a document lasts to the end of its expiry date in Paris', () => {
  fc.assert(
    fc.property(day, (expiresOn) => {
      const midnight = instantAt('Europe/Paris', shiftDay(expiresOn, 1));
      expect(statusAt(expiresOn, shiftInstant(midnight, -1))).toBe('validated');
      expect(statusAt(expiresOn, midnight)).toBe('expired');
    }),
  );
});

test('a change of date that the agency does not check never brings a document back to life', () => {
  fc.assert(
    fc.property(day, fc.option(day), day, (before, after, today) => {
      const now = `${today}T12:00:00.000Z`;
      fc.pre(!prolongs(before, after) && statusAt(before, now) === 'expired');
      expect(statusAt(after, now)).toBe('expired');
    }),
  );
});

test.each([
  ['takes the date just given', '2029-01-01', '2030-01-10', '2030-01-10'],
  ['takes no date that has passed', null, '2029-01-01', null],
  ['has none if the date was just removed', '2035-01-01', null, null],
  ['keeps a date that is far off', '2035-01-01', undefined, '2035-01-01'],
  ['drops a date that was due for renewal', '2030-01-10', undefined, null],
])('a new file %s', (_rule, current, given, expected) => {
  expect(expiryOfReplacement(current, given, '2030-01-01T12:00:00.000Z')).toBe(expected);
});
