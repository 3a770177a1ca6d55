import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hourlyCentsOf, needsLicence, schedulesOf, startOf, welcomesBeginners } from './conditions';

const offer = (changes) => ({
  title: 'Emballeur',
  description: '',
  hours: null,
  salaryMinCents: null,
  salaryMaxCents: null,
  publishedAt: '2031-03-03T08:00:00.000Z',
  ...changes,
});

test.each([
  ['35\u00a0h par semaine, travail en 2x8', ['morning', 'afternoon']],
  ['en 3*8', ['morning', 'afternoon', 'night']],
  ['de nuit', ['night']],
  ['de 22 h à 6 h du matin', ['night']],
  ['5h-13h', ['morning']],
  ['13:00 – 21:00', ['afternoon']],
  ['16h-00h', ['afternoon']],
  ['Travail le samedi', ['weekend']],
  ['8h-12h, 14h-17h', []],
  ['35h/39h, en journée, pas de week-end ni de nuit', []],
  ['week-ends libres', []],
])('the hours “%s” are %j', (hours, expected) => {
  expect(schedulesOf(offer({ hours }))).toEqual(expected);
});

test('a description gives the hours only where it speaks of them', () => {
  expect(schedulesOf(offer({ description: 'Horaires : 21h-5h.' }))).toEqual(['night']);
  expect(schedulesOf(offer({ description: 'Vous facturez les nuits d’hôtel.' }))).toEqual([]);
});

test.each([
  [{ salaryMinCents: 1250, salaryMaxCents: 1400, salaryPeriod: 'hour' }, 1400],
  [{ salaryMinCents: 1820_04, salaryPeriod: 'month' }, 1200],
  [{ salaryMaxCents: 27_300_00, salaryPeriod: 'year' }, 1500],
  [{ salaryMinCents: 2028_00, salaryPeriod: 'month', hours: '39\u00a0h par semaine' }, 1200],
  [{ salaryMinCents: 910_00, salaryPeriod: 'month', hours: '17\u00a0h\u00a030 par semaine' }, 1200],
  [{ salaryMinCents: 1820_00, salaryPeriod: 'month', hours: '10 h par semaine' }, 1200],
  [{ salaryMinCents: 1820_00, salaryPeriod: 'month', hours: '6h-13h' }, 1200],
  [{ salaryPeriod: null }, null],
])('%j pays %s cents an hour', (pay, expected) => {
  expect(hourlyCentsOf(offer(pay))).toBe(expected);
});

test('whatever its hours say, a pay gives a whole number of cents an hour', () => {
  const unit = fc.constantFrom(...'0139h ,.-', ' par semaine');
  fc.assert(
    fc.property(fc.string({ unit }), (hours) => {
      const cents = hourlyCentsOf(offer({ hours, salaryMinCents: 900_00, salaryPeriod: 'month' }));
      expect(Number.isInteger(cents) && cents > 0).toBe(true);
    }),
  );
});

test.each([
  ['Permis B exigé.', true],
  ['Vous avez le permis de conduire.', true],
  ['Accessible sans permis.', false],
  ['Permis B non obligatoire.', false],
  ['Vous déposez les permis de construire.', false],
  ['Notre croissance a permis cette embauche.', false],
])('“%s” asks for a licence: %s', (description, expected) => {
  expect(needsLicence(offer({ description }), [])).toBe(expected);
});

test('an offer’s own fields come before its text', () => {
  const description = 'Permis B. Débutant(e) accepté(e), dès que possible.';
  const read = (one) => [needsLicence(one, []), welcomesBeginners(one), startOf(one)];
  expect(read(offer({ description }))).toEqual([true, true, '2031-03-03']);
  const fields = { licenceRequired: false, beginnersWelcome: false, startDate: '2031-06-01' };
  expect(read(offer({ description, ...fields }))).toEqual([false, false, '2031-06-01']);
});
