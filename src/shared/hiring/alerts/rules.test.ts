import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFor } from '../../format';
import { HOUR_MS, shiftInstant } from '../../time';
import { sendingTime } from './rules';

const daily = (timeZone, foundAt, now = foundAt, lastSentAt = null) =>
  sendingTime({ frequency: 'daily', lastSentAt }, { timeZone, foundAt, now });

test('08:00 stays 08:00 on the nights when the clocks change', () => {
  expect(daily('Europe/Paris', '2027-03-27T12:00:00.000Z')).toBe('2027-03-28T06:00:00.000Z');
  expect(daily('Europe/Paris', '2027-10-30T12:00:00.000Z')).toBe('2027-10-31T07:00:00.000Z');
});

test('a morning that was missed is made up for by day, and not at night', () => {
  const foundAt = '2027-01-04T12:00:00.000Z';
  expect(daily('UTC', foundAt, '2027-01-07T15:00:00.000Z')).toBe('2027-01-07T08:00:00.000Z');
  expect(daily('UTC', foundAt, '2027-01-08T03:00:00.000Z')).toBe('2027-01-08T08:00:00.000Z');
});

test('anywhere and any time, a find goes at the next 08:00, and a morning serves once', () => {
  const zones = ['Europe/Paris', 'America/Miquelon', 'Indian/Reunion', 'Pacific/Marquesas'];
  const moments = fc.date({ min: new Date('2026'), max: new Date('2029'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...zones), moments, (zone, moment) => {
      const foundAt = moment.toISOString();
      const due = daily(zone, foundAt);
      expect(formatFor('en', zone).time(due)).toBe('08:00');
      expect(foundAt <= due && due <= shiftInstant(foundAt, 25 * HOUR_MS)).toBe(true);
      expect(daily(zone, foundAt, due)).toBe(due);
      expect(daily(zone, foundAt, due, due) >= shiftInstant(due, 23 * HOUR_MS)).toBe(true);
    }),
  );
});
