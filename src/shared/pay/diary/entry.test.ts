import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockText, DAY_MINUTES, parseClock } from '../../work/shifts/clock';
import { entryOf, readShift, repeatOf, spansClockChange } from './entry';

const PARIS = 'Europe/Paris';
const night = (date: string, timeZone = PARIS) =>
  entryOf(date, { start: '21:00', end: '05:00', breakMinutes: 0, timeZone });

test.each([
  ['2027-01-09', PARIS, 8],
  ['2027-03-27', PARIS, 7],
  ['2027-10-30', PARIS, 9],
  ['2027-03-27', 'Indian/Reunion', 8],
  ['2027-10-30', 'America/Guadeloupe', 8],
])('21:00 to 05:00 on %s in %s is %i h', (date, timeZone, hours) => {
  expect(night(date, timeZone)).toMatchObject({ date, minutes: hours * 60 });
  expect(spansClockChange(night(date, timeZone))).toBe(hours !== 8);
});

test('a time is read as people type it', () => {
  for (const typed of ['830', '0830', '8:30', '8.30', '8h30', ' 8 H 30 '])
    expect(parseClock(typed)).toBe(510);
  expect(['8', '17', '17h', '0', '24'].map(parseClock)).toEqual([480, 1020, 1020, 0, 1440]);
  for (const typed of ['', '25', '870', '8,5', '2401', 'huit', '-8'])
    expect(parseClock(typed)).toBeNull();
});

test('any time reads back, with or without its colon', () => {
  fc.assert(
    fc.property(fc.nat(DAY_MINUTES), (minutes) => {
      expect(parseClock(clockText(minutes))).toBe(minutes);
      expect(parseClock(clockText(minutes).replace(':', ''))).toBe(minutes);
    }),
  );
});

test.each([
  ['8', '18', '30', { minutes: 570 }],
  ['16', '24', '', { minutes: 480, end: '00:00' }],
  ['8', '', '', { code: 'times_unreadable' }],
  ['8', '17', '1h', { code: 'break_unreadable' }],
  ['8', '800', '', { code: 'shift_empty' }],
  ['8', '9', '60', { code: 'break_too_long' }],
])('a shift typed as "%s", "%s", "%s" gives %j', (start, end, breakMinutes, result) => {
  expect(readShift('2027-01-07', { start, end, breakMinutes }, PARIS)).toMatchObject(result);
});

test('a shift is repeated for today, or for last night on the morning after', () => {
  const repeat = (date: string, now: string) => repeatOf(night(date), PARIS, now);
  expect(repeat('2027-03-26', '2027-03-27T19:00:00.000Z')).toMatchObject({
    date: '2027-03-27',
    minutes: 420,
  });
  expect(repeat('2027-03-26', '2027-03-28T03:10:00.000Z')).toMatchObject({ date: '2027-03-27' });
  expect(repeat('2027-03-27', '2027-03-27T21:00:00.000Z')).toBeNull();
  expect(repeat('2027-03-01', '2027-03-27T21:00:00.000Z')).toBeNull();
});
