import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stemOf, wordsOf } from './french';

const stems = (text: string) => [...new Set(wordsOf(text).map(stemOf))];

test.each([
  ['soudeur', 'SOUDEUSES', 'Soudeur/Soudeuse', 'soudeur(se)', 'soudeur·euse·s', 'Soudeur.se H/F'],
  ['infirmier', 'infirmiere', 'Infirmières', 'infirmier(ère)', 'infirmie\u0300re'],
  ['conducteur', 'conductrice', 'Conducteur(-trice)', 'conducteur/trice (F-H) (H/F/X)'],
  ['aide soignant', 'Aide-soignant(e)', 'aides-soignantes', 'aide-soignant·e'],
  ['employe', 'Employée', 'employé.e.s', 'employé (e)'],
  ['technicien', 'techniciennes', 'technicien(ne)'],
  ['commercial', 'commerciale', 'commerciaux'],
  ['administratif', 'administratives', 'administratif(tive)'],
  ['chef equipe', 'Cheffe d’équipe', "chef-fe d'equipe", 'chef d equipe'],
  ['hôte', 'hôtesses'],
  ['commis', 'commise'],
  ['coordinateur', 'coordonnateur', 'coordonnatrices'],
  ['manoeuvre', 'MANŒUVRES'],
  ['caces 1 3 5', 'CACES 1-3-5', 'Caces 1, 3 et 5', 'CACES 1/3/5'],
])('every spelling of “%s” gives the same stems', (first, ...others) => {
  for (const other of others) expect(stems(other), other).toEqual(stems(first));
});

test('words that only look alike stay apart', () => {
  const words = 'soudeur soudure banque banc plaque place TIG tige IDE idée C C++ C# .NET net';
  expect(stems(words)).toHaveLength(15);
});

test('a licence keeps its letter', () => {
  expect(wordsOf('Permis D obligatoire, permis C ou CE')).toEqual(
    'permis d obligatoire permis c ce'.split(' '),
  );
});

test('any text gives short words of letters and digits, each with a stem', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      for (const stem of stems(text)) expect(stem).toMatch(/^[\p{L}\d]{1,40}$/u);
    }),
  );
});
