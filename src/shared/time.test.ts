import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn, daysBetween, instantAt, mondayOf, shiftDay } from './time';

const days = fc.integer({ min: 0, max: 3650 }).map((count) => shiftDay('2024-01-01', count));
const zones = fc.constantFrom('Europe/Paris', 'Indian/Reunion', 'America/Guadeloupe');

test('08:00 in Paris follows the clock change', () => {
  expect(instantAt('Europe/Paris', '2027-03-27', '08:00')).toBe('2027-03-27T07:00:00.000Z');
  expect(instantAt('Europe/Paris', '2027-03-28', '08:00')).toBe('2027-03-28T06:00:00.000Z');
});

test('the first and last minutes of a local day fall on that day', () => {
  fc.assert(
    fc.property(zones, days, fc.constantFrom('00:00', '23:59'), (zone, day, time) => {
      expect(dayIn(zone, instantAt(zone, day, time))).toBe(day);
    }),
  );
});

test('a day is at most six days after its Monday', () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(new Date(mondayOf(day)).getUTCDay()).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(mondayOf(day), day));
    }),
  );
});
