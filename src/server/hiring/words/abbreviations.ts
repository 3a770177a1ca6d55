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
  ['cc', 'centre commercial'],
  ['weekend', 'week-end'],
  ['eje', 'éducateur de jeunes enfants'],
  ['math', 'mathématiques'],
];

interface Abbreviation {
  short: string;
  long: string[];
}

/** Each under its short form, and under the first stem of its long one. */
const BY_FIRST_STEM = new Map<string, Abbreviation[]>();
for (const [short, phrase] of MEANINGS) {
  const long = wordsOf(phrase).map(stemOf);
  for (const stem of [short, long[0]!]) {
    BY_FIRST_STEM.set(stem, [...(BY_FIRST_STEM.get(stem) ?? []), { short, long }]);
  }
}

function phraseAt(stems: string[], at: number): Abbreviation | undefined {
  return BY_FIRST_STEM.get(stems[at]!)?.find(({ long }) =>
    long.every((stem, offset) => stems[at + offset] === stem),
  );
}

export function longFormOf(word: string): string[] | undefined {
  return BY_FIRST_STEM.get(word)?.find(({ short }) => short === word)?.long;
}

/** The short form of each phrase among an offer's stems, and the long form of each abbreviation. */
export function otherFormsOf(stems: string[]): string[] {
  const forms: string[] = [];
  stems.forEach((stem, at) => {
    if (!BY_FIRST_STEM.has(stem)) return;
    const phrase = phraseAt(stems, at);
    const long = longFormOf(stem) ?? [];
    // A long form may hold another phrase: an SPL is a poids lourd, so it is a PL too.
    const phrases = [phrase, ...long.map((_, offset) => phraseAt(long, offset))];
    forms.push(...long, ...phrases.flatMap((found) => found?.short ?? []));
  });
  return forms;
}

/** A query's words with each phrase shortened, so that both spellings find the same offers. */
export function abbreviate(words: string[]): string[] {
  const stems = words.map(stemOf);
  const result: string[] = [];
  for (let at = 0; at < words.length;) {
    const phrase = phraseAt(stems, at);
    result.push(phrase?.short ?? words[at]!);
    at += phrase?.long.length ?? 1;
  }
  return result;
}
