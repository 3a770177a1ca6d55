import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSamePerson } from './samePerson';

const EMAIL = 'awa@exemple.test';

function person(name: string, email) {
  const [firstName, lastName] = name.split('/');
  return { firstName, lastName, email };
}

test.each([
  ['Hélène/Müller', 'MULLER/helene', true],
  ['Łukasz/Nguyễn', 'Lukasz/Nguyen', true],
  ['Jean-Pierre/Da Silva Santos', 'Jean/Silva', true],
  ['Awa/N’Diaye', 'Awa/Ndiaye', true],
  ['Ben/Lê', 'Ben/Le', true],
  ['Awa/Diallo', 'Mamadou/Diallo', false],
  ['Awa/Diallo', 'Awa/Dial', false],
  ['Maria/Da Silva', 'Maria/Da Costa', false],
  ['Awa/N’Diaye', 'Awa/N’Golo', false],
  ['Martin/Martin', 'Paul/Martin', false],
  ['Jean/Pierre', 'Jean-Pierre/Dupont', false],
  ['-/-', '/', false],
])('with no address, the worker %s is the account %s: %s', (worker, account, same) => {
  expect(isSamePerson(person(worker, null), person(account, EMAIL))).toBe(same);
});

test.each([
  ['Awa/Martin', EMAIL, true],
  ['Diallo/A.', EMAIL, true],
  ['Paul/Martin', EMAIL, false],
  ['/', EMAIL, false],
  ['Awa/Diallo', 'autre@exemple.test', false],
])('Awa Diallo, who has an address, is %s at %s: %s', (name, email, same) => {
  expect(isSamePerson(person('Awa/Diallo', EMAIL), person(name, email))).toBe(same);
});

test('case, accents and order never matter', () => {
  const name = fc.stringMatching(/^[a-zéèçïô]{1,8}([ -][a-zéèçïô]{1,8})?$/);
  const shouted = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();
  fc.assert(
    fc.property(name, name, (first, last) =>
      isSamePerson(person(`${first}/${last}`, null), person(shouted(`${last}/${first}`), EMAIL)),
    ),
  );
});
