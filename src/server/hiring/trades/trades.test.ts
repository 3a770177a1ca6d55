import { expect, test } from 'vitest';
import { ROME_CODE } from '@shared/hiring/postings/posting';
import { tradesInTitle, tradesOf } from './offerTrades';
import { PHRASES, tradeNamed, TRADES } from './trades';

const namesOf = (trades) => trades.map(({ name }) => name);

test('every trade has ROME codes, and is the one that its own name gives', () => {
  for (const trade of TRADES) {
    expect(trade.romeCodes.filter((code) => !ROME_CODE.test(code))).toEqual([]);
    expect(tradeNamed(trade.name)?.name).toBe(trade.name);
    expect(tradesInTitle(trade.name)[0]?.name).toBe(trade.name);
  }
});

test('no name is given to two trades', () => {
  expect(PHRASES.filter(({ nameOf }) => nameOf.length > 1).map(({ words }) => words)).toEqual([]);
});

test.each([
  ['Conductrice de chariot élévateur (H/F)', ['Cariste']],
  ['Magasinier / Magasinière cariste', ['Magasinier', 'Cariste']],
  ['Technicien de maintenance', ['Technicien de maintenance']],
  ['Technicien de maintenance itinérant en ascenseurs', ['Ascensoriste']],
  ['Opérateur soudeur', ['Soudeur']],
  ['Assistante commerciale', ['Assistant commercial']],
  ['Agent d’entretien en centre commercial', ['Agent d’entretien']],
  ['Formateur cariste', ['Formateur']],
  ['COMPTABLE MACON', ['Comptable']],
  ['Apprenti en boucherie', ['Boucher']],
  ['Apprenti en boucherie-charcuterie', ['Boucher', 'Charcutier-traiteur']],
  ['Apprenti en maçonnerie du bâtiment', ['Maçon']],
  ['Coordonnatrice de chantier', ['Chef de chantier']],
  ['Ingénieur en soudure', []],
  ['Référent santé', []],
  ['Chargé des conditions de travail', []],
  ['Recrutement à Mâcon', ['Chargé de recrutement']],
])('“%s” is %j', (title, expected) => {
  expect(namesOf(tradesInTitle(title))).toEqual(expected);
});

test.each([
  ['Rejoignez-nous !', 'N1101', ['Cariste']],
  ['Opérateur polyvalent', 'N1101', ['Cariste']],
  ['Inventoriste', 'N1103', ['Inventoriste']],
  ['Renfort pour les fêtes', 'N1103', ['Préparateur de commandes']],
  // G1602 stood for the whole kitchen before it was split.
  ['Cuisinier', 'G1602', ['Cuisinier', 'Commis de cuisine']],
  ['Cariste', 'N9999', ['Cariste']],
])('“%s” with the code %s is %j', (title, romeCode, expected) => {
  expect(namesOf(tradesOf({ title, romeCode }))).toEqual(expected);
});
