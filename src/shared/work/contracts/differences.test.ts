import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differencesBetween } from './differences';

const site = { lat: 45.696, lng: 4.944, hourlyRateCents: 1300, rates: [], premiums: [] };
const proposal = { ...site, city: 'Saint-Priest', startDate: '2027-01-04', endDate: '2027-01-29' };
const assignment = {
  ...site,
  address: '3 rue du Lyonnais, 69800 Saint-Priest',
  startAt: '2027-01-04T05:00:00.000Z',
  endAt: '2027-01-29',
};
const meal = { label: 'Panier', kind: 'expense', per: 'day', cents: 710 };
const unplaced = { lat: null, lng: null };

test.each([
  ['the same terms', {}, {}, []],
  [
    'a shift that starts just after midnight in France',
    {},
    { startAt: '2027-01-03T23:30:00.000Z' },
    [],
  ],
  ['a premium that was dropped', { premiums: [meal] }, {}, ['premiums']],
  ['a premium that was added', {}, { premiums: [meal] }, []],
  [
    'another rate from the first day',
    {},
    { rates: [{ from: '2027-01-04', hourlyRateCents: 1210 }] },
    ['rate'],
  ],
  ['a city given apart', unplaced, { address: 'ZI Mi-Plaine', city: 'Saint-Priest' }, []],
  ['a proposal with no end', { endDate: null }, {}, []],
  [
    'the city as the post office spells it',
    unplaced,
    { address: 'ZI MI-PLAINE 69800 ST PRIEST' },
    [],
  ],
  ['a site away from the centre of the same city', {}, { lat: 45.72 }, []],
  [
    'other dates',
    {},
    { startAt: '2027-01-05T05:00:00.000Z', endAt: '2027-01-22' },
    ['start', 'end'],
  ],
  ['the next town', {}, { address: '69960 Corbas', lat: 45.668, lng: 4.902 }, ['place']],
  [
    'another town, with no coordinates',
    unplaced,
    { address: '69960 Corbas', city: 'Saint-Priest' },
    ['place'],
  ],
  [
    'a far street named after the city',
    {},
    { address: 'route de Saint-Priest, Vienne', lat: 45.52 },
    ['place'],
  ],
])('%s', (_, accepted, written, terms) => {
  const found = differencesBetween({ ...proposal, ...accepted }, { ...assignment, ...written });
  expect(found.map(({ term }) => term)).toEqual(terms);
});

test('any other rate is reported, to the cent', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1290, max: 1310 }), (written) => {
      expect(differencesBetween(proposal, { ...assignment, hourlyRateCents: written })).toEqual(
        written === 1300 ? [] : [{ term: 'rate', accepted: 1300, written }],
      );
    }),
  );
});
