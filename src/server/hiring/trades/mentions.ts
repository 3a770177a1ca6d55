import { stemsOf } from '../words/terms';
import { PHRASES, type Phrase } from './trades';

/** How many other words may stand inside a name: "technicien (de maintenance en) ascenseurs". */
const MAX_WORDS_BETWEEN = 2;

/** "Ingénieur en soudure" is no welder: beside these, an activity does not stand for its trade. */
export const SENIOR_ROLES = new Set(
  stemsOf('responsable directeur chef manager ingénieur consultant chargé coordinateur expert'),
);

/** A phrase of the list of trades, as found in a title or a query. */
export interface Mention {
  phrase: Phrase;
  /** Where its words stand among those of the text. */
  places: number[];
}

/** Hundreds of phrases start with "agent", so they are kept by their first and their last stem. */
const BY_ENDS = new Map<string, Phrase[]>();
for (const phrase of PHRASES) {
  const ends = `${phrase.stems[0]} ${phrase.stems.at(-1)}`;
  BY_ENDS.set(ends, [...(BY_ENDS.get(ends) ?? []), phrase]);
}
const MAX_SPAN = Math.max(...PHRASES.map(({ stems }) => stems.length)) + MAX_WORDS_BETWEEN;

const endOf = ({ places }: Mention): number => Math.max(...places);
const isName = ({ phrase }: Mention): boolean => phrase.nameOf.length > 0;
const sectorOf = ({ phrase }: Mention): string | undefined => phrase.nameOf[0]?.romeCodes[0]?.[0];

/** The longest phrase that starts at this word; then a precise one, then the most compact. */
function mentionAt(stems: string[], start: number): Mention | undefined {
  const mentions: Mention[] = [];
  const ahead = stems.slice(start, start + MAX_SPAN);
  for (const phrase of ahead.flatMap((last) => BY_ENDS.get(`${ahead[0]} ${last}`) ?? [])) {
    if (!phrase.stems.every((stem) => ahead.includes(stem))) continue;
    const mention = { phrase, places: phrase.stems.map((stem) => stems.indexOf(stem, start)) };
    if (endOf(mention) - start < phrase.stems.length + MAX_WORDS_BETWEEN) mentions.push(mention);
  }
  return mentions.sort(
    (a, b) =>
      b.places.length - a.places.length ||
      Number(a.phrase.isVague) - Number(b.phrase.isVague) ||
      endOf(a) - endOf(b),
  )[0];
}

function allMentions(stems: string[]): Mention[] {
  const mentions: Mention[] = [];
  for (let at = 0; at < stems.length; at += 1) {
    const mention = mentionAt(stems, at);
    if (!mention) continue;
    mentions.push(mention);
    at = endOf(mention);
  }
  return mentions;
}

/**
 * The phrases that say which trade a text is about, given its stems without repeats. That is its
 * first name, and the names right after it ("magasinier cariste"), but not a later one ("secrétaire
 * en cabinet d’avocats"). Names of different sectors count together only in a list ("cariste ou
 * soudeur"). With no name, it is the first activity, or the first two of a list.
 */
export function tradeMentions(stems: string[], { isList }: { isList: boolean }): Mention[] {
  const mentions = allMentions(stems);
  const [first, ...later] = mentions.filter(isName);
  if (!first) {
    if (stems.some((stem) => SENIOR_ROLES.has(stem))) return [];
    return mentions.slice(0, isList ? 2 : 1);
  }

  const names = [first];
  for (const next of later) {
    const follows = next.places[0] === endOf(names.at(-1)!) + 1;
    if (!follows || next.phrase.isVague) break;
    if (isList || first.phrase.isVague || sectorOf(next) === sectorOf(first)) names.push(next);
  }
  return first.phrase.isVague && names.length > 1 && !isList ? names.slice(1) : names;
}
