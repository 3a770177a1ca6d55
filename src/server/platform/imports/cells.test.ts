import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFor } from '@shared/format';
import { LANGUAGES } from '@shared/language';
import { mondayOf, shiftDay } from '@shared/time';
import { cells, RowError } from '.';
import { parseWeek } from './dates';

test.each([
  ['day', '01/02/2027', '2027-02-01'],
  ['day', '1.2.27', '2027-02-01'],
  ['day', '20270201', '2027-02-01'],
  ['day', 'Feb 1, 2027', '2027-02-01'],
  ['day', '2027-02-01 00:00:00', '2027-02-01'],
  ['day', '2027-01-31T23:00:00.000Z', '2027-02-01'],
  ['day', '2027-01-31T23:59:59Z', '2027-01-31'],
  ['month', '2027-06-30T22:00:00Z', '2027-07'],
  ['deadline', '01/02/2027 à 18h', '2027-02-01T17:00:00.000Z'],
  ['instant', '01/02/2027 8 h 30', '2027-02-01T07:30:00.000Z'],
  ['instant', '01/07/2027 08:30', '2027-07-01T06:30:00.000Z'],
  ['instant', '01/02/2027', '2027-01-31T23:00:00.000Z'],
  ['instant', '2027-02-01 8:30:15 PM', '2027-02-01T19:30:15.000Z'],
  ['instant', '2027-02-01 08:30:15.250+04', '2027-02-01T04:30:15.250Z'],
  ['deadline', '01/02/2027', '2027-02-01T23:00:00.000Z'],
  ['month', '02/2027', '2027-02'],
  ['month', 'févr.-27', '2027-02'],
  ['month', '01/02/2027', '2027-02'],
  ['duration', '7,5', 450],
  ['duration', '07:30:00', 450],
  ['duration', '151,67', 9100],
  ['duration', '-7h30', -450],
  ['duration', '3,5-', -210],
  ['duration', '(7h30)', -450],
  ['money', '(1 200,50 €)', -120_050],
  ['money', '45,50-', -4550],
  ['money', '12,5000', 1250],
  ['money', '1.005e+0', 101],
  ['hourlyRate', '12,50 € brut/h', 1250],
  ['time', '8h', '08:00'],
  ['placeCode', '6560.0', '06560'],
  ['placeCode', '2a004', '2A004'],
  ['phone', '639980000.0', '0639980000'],
  ['phone', '639\u202f980\u202f000', '0639980000'],
  ['phone', '33639980000', '+33639980000'],
])('%s reads %s', (reader, cell, value) => {
  expect(cells[reader](cell, 'header')).toBe(value);
});

test.each([
  ['day', '12/31/2027'],
  ['day', '29/02/2027'],
  ['day', '1 jui 2027'],
  ['day', '46419'],
  ['instant', '01/02/2027 25:00'],
  ['month', '03/04'],
  ['duration', '7,30'],
  ['duration', '7h75'],
  ['duration', '(7,30)'],
  ['money', '(-45)'],
  ['money', '1.200'],
  ['integer', '1.000'],
  ['placeCode', '69'],
])('%s does not guess at %s', (reader, cell) => {
  expect(() => cells[reader](cell, 'header')).toThrow(RowError);
});

test('a header can give the unit', () => {
  expect(cells.duration('450', 'Minutes')).toBe(450);
  expect(cells.money('450', 'Montant (centimes)')).toBe(450);
});

test('what Jalon writes, in either language, reads back the same', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LANGUAGES), fc.nat(20_000), (language, figure) => {
      const format = formatFor(language);
      const day = shiftDay('2000-01-01', figure);
      expect(cells.day(format.date(day))).toBe(day);
      expect(cells.day(format.pattern(day, 'EEEE d MMM yy'))).toBe(day);
      expect(cells.month(format.month(day.slice(0, 7)))).toBe(day.slice(0, 7));
      expect(cells.duration(format.duration(figure + 60), 'hours')).toBe(figure + 60);
    }),
  );
});

test('an ISO week gives its Monday, however it is spelt', () => {
  fc.assert(
    fc.property(
      fc.nat(20_000),
      fc.constantFrom("RRRR-'S'II", "RRRR'W'II", "'S'I RRRR", 'II/RRRR'),
      (days, spelling) => {
        const day = shiftDay('2001-01-01', days);
        expect(parseWeek(formatFor('fr').pattern(day, spelling))).toBe(mondayOf(day));
      },
    ),
  );
  expect(['2027-S53', '2027-S00', '52'].map(parseWeek)).toEqual([null, null, null]);
});

test.each([
  ['day', '46419'],
  ['instant', '46391,3541666667'],
  ['deadline', '4.63913541666667e+4'],
  ['month', '46357'],
])('%s says that %s is a date shown as a number', (reader, cell) => {
  expect(() => cells[reader](cell)).toThrow('format the column as dates');
});
