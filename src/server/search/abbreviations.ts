import { stemOf, wordsOf } from './french';

export const MEANINGS: [short: string, long: string][] = [
  ['spl', 'super poids lourd'],
  ['spl', 'super lourd'],
  ['pl', 'poids lourd'],
  ['vl', 'véhicule léger'],
  ['drh', 'directeur des ressources humaines'],
  ['rh', 'ressources humaines'],
  ['sav', 'service après-vente'],
  ['sav', 'après-vente'],
  ['adv', 'administration des ventes'],
  ['els', 'employé de libre-service'],
  ['btp', 'bâtiment et travaux publics'],
  ['tp', 'travaux publics'],
  ['vrd', 'voirie et réseaux divers'],
  ['cvc', 'chauffage, ventilation, climatisation'],
  ['cn', 'commande numérique'],
  ['qhse', 'qualité, hygiène, sécurité, environnement'],
  ['hse', 'hygiène, sécurité, environnement'],
  ['as', 'aide-soignant'],
  ['ash', 'agent de service hospitalier'],
  ['ide', 'infirmier'],
  ['aes', 'accompagnant éducatif et social'],
  ['avs', 'auxiliaire de vie sociale'],
  ['advf', 'assistant de vie aux familles'],
  ['eje', 'éducateur de jeunes enfants'],
];

const ABBREVIATIONS = MEANINGS.map(([short, long]) => ({
  short: stemOf(short),
  long: wordsOf(long).map(stemOf),
}));

function positionOf(phrase: string[], stems: string[]): number {
  let at = stems.indexOf(phrase[0]!);
  while (at >= 0 && !phrase.every((stem, offset) => stems[at + offset] === stem)) {
    at = stems.indexOf(phrase[0]!, at + 1);
  }
  return at;
}

/** An offer's stems, with the long form of each abbreviation and the short form of each phrase. */
export function withBothForms(stems: string[]): string[] {
  const spelt = stems.concat(
    ABBREVIATIONS.flatMap(({ short, long }) => (stems.includes(short) ? long : [])),
  );
  return spelt.concat(
    ABBREVIATIONS.flatMap(({ short, long }) => (positionOf(long, spelt) >= 0 ? short : [])),
  );
}

/** A query's words with each phrase shortened, so that both spellings find the same offers. */
export function abbreviate(words: string[]): string[] {
  const result = [...words];
  const stems = words.map(stemOf);
  for (const { short, long } of ABBREVIATIONS) {
    const at = long.length > 1 ? positionOf(long, stems) : -1;
    if (at >= 0) for (const list of [result, stems]) list.splice(at, long.length, short);
  }
  return result;
}

export function isAbbreviation(word: string): boolean {
  return ABBREVIATIONS.some(({ short }) => short === word);
}
