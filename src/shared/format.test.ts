import { expect, test } from 'vitest';
import { formatFor } from './format';

const fr = formatFor('fr', 'America/Guadeloupe');
const en = formatFor('en', 'Indian/Reunion');

test.each([
  [fr.money(62_920), '629,20 €'],
  [fr.money(230_000), '2 300 €'],
  [en.exactMoney(45_500), '€455.00'],
  [fr.exactMoney(-15_000), '−150,00 €'],
  [en.money(-15_000), '−€150'],
  [fr.duration(570), '9 h 30'],
  [fr.duration(-45), '−45 min'],
  [fr.distance(5.84), '5,8 km'],
  [fr.shortDate('2027-02-01'), '1er févr.'],
  [fr.date('2031-05-03'), '3 mai 2031'],
  [fr.shortDate('2027-01-05T02:00:00.000Z'), '4 janv.'],
  [en.weekdayDate('2027-01-04'), 'Monday 4 January'],
  [fr.time('2027-01-05T10:00:00.000Z'), '6 h 00'],
])('%s', (shown, expected) => {
  expect(shown.replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['2031-05-01', '2031-05-01', '1er mai 2031'],
  ['2031-05-01', '2031-05-05', '1er\u00a0– 5 mai 2031'],
  ['2031-05-04', '2031-05-05', '4\u00a0– 5 mai 2031'],
  ['2031-04-28', '2031-05-05', '28 avr.\u00a0– 5 mai 2031'],
  ['2030-05-05', '2031-05-05', '5 mai 2030\u00a0– 5 mai 2031'],
])('the range from %s to %s says its month and year once', (from, to, expected) => {
  expect(formatFor('fr').range({ from, to })).toBe(expected);
});
