import { expect, test } from 'vitest';
import { changedTerms, termsSchema } from './terms';

const meal = { label: 'Panier', kind: 'expense', per: 'day', cents: 710 };
const night = { label: 'Nuit', kind: 'premium', per: 'nightHour', percent: 20 };
const monday = { date: '2027-01-04', start: '06:00', end: '13:00', breakMinutes: 0 };
const sent = termsSchema.parse({
  title: 'Cariste',
  client: 'Plateforme Sud',
  contractType: 'INTERIM',
  address: '69960 Corbas',
  startAt: '2027-01-04T05:00:00.000Z',
  endAt: '2027-01-29',
  hourlyRateCents: 1300,
  premiums: [meal, night],
  shifts: [monday],
});

test.each([
  [{ premiums: [night, { ...meal, percent: null }] }, []],
  [{ city: 'Corbas' }, []],
  [{ shifts: [monday, { ...monday, date: '2027-01-05' }] }, []],
  [{ shifts: [{ ...monday, start: '05:00' }] }, ['shifts']],
  [{ premiums: [meal, { ...night, percent: 10 }] }, ['premiums']],
  [{ rates: [{ from: '2027-01-11', hourlyRateCents: 1210 }] }, ['raises']],
  [{ client: 'Autre', contractType: 'CDD' }, ['job', 'contractType']],
  [{ endAt: '2027-01-22', address: '38200 Vienne' }, ['end', 'place']],
  [{ payRules: { normalMinutes: 2340 }, renews: 'M-1' }, ['payRules', 'renews']],
])('%j changes %j', (change, terms) => {
  expect(changedTerms(sent, { ...sent, ...change })).toEqual(terms);
});
