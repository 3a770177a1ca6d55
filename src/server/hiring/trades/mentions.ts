import { groupBy } from '@shared/lists';
import { stemsOf } from '../words/terms';
import { familyOf, PHRASES, type Phrase, type Trade } from './trades';

/** How many other words may stand inside a name: "technicien (de maintenance en) ascenseurs". */
export const MAX_WORDS_BETWEEN = 2;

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
const BY_ENDS = new Map(
  [...groupBy(PHRASES, ({ stems }) => stems[0])].map(([first, phrases]) => [
    first,
    groupBy(phrases, ({ stems }) => stems.at(-1)),
  ]),
);
const MAX_SPAN = Math.max(...PHRASES.map(({ stems }) => stems.length)) + MAX_WORDS_BETWEEN;

const endOf = ({ places }: Mention): number => Math.max(...places);
const isName = ({ phrase }: Mention): boolean => phrase.nameOf.length > 0;
const tradeOf = ({ phrase }: Mention): Trade => phrase.nameOf[0] ?? phrase.activityOf[0]!;
const codeOf = (mention: Mention): string => tradeOf(mention).romeCodes[0]!;
const sectorOf = (mention: Mention): string => codeOf(mention)[0]!;
const isDoneBy = (activity: Mention, mention: Mention): boolean =>
  !isName(activity) && activity.phrase.activityOf.includes(tradeOf(mention));

/** The longest phrase that starts at this word; then a precise one, then the most compact. */
function mentionAt(stems: string[], start: number): Mention | undefined {
  const byLast = BY_ENDS.get(stems[start]);
  if (!byLast) return undefined;
  const mentions: Mention[] = [];
  const ahead = stems.slice(start, start + MAX_SPAN);
  for (const phrase of ahead.flatMap((last) => byLast.get(last) ?? [])) {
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

/** What a trade does anyway adds nothing: "cariste en entrepôt", "électricité du bâtiment". */
function withOwnActivities(mention: Mention, mentions: Mention[]): Mention {
  const own = mentions.filter((other) => other === mention || isDoneBy(other, mention));
  return { ...mention, places: own.flatMap(({ places }) => places) };
}

/** The first name, and those right after it that belong with it. */
function leadingNames([first, ...later]: Mention[], isList: boolean): Mention[] {
  if (!first) return [];
  const names = [first];
  for (const next of later) {
    const follows = next.places[0] === endOf(names.at(-1)!) + 1;
    if (!follows || next.phrase.isVague) break;
    if (isList || first.phrase.isVague || sectorOf(next) === sectorOf(first)) names.push(next);
  }
  return first.phrase.isVague && names.length > 1 && !isList ? names.slice(1) : names;
}

/** The first activity, and the second in a list or if they are akin: "boucherie charcuterie". */
function leadingActivities([first, second]: Mention[], isList: boolean): Mention[] {
  if (!first) return [];
  if (!second) return [first];
  const isAkin = familyOf(codeOf(first)) === familyOf(codeOf(second)) && !isDoneBy(second, first);
  return isList || isAkin ? [first, second] : [first];
}

/**
 * The phrases that say which trade a text is about, given its stems without repeats. That is its
 * first name, and the names right after it ("magasinier cariste"), but not a later one ("secrétaire
 * en cabinet d’avocats"). Names of different sectors count together only in a list ("cariste ou
 * soudeur"). Activities count where there is no name.
 */
export function tradeMentions(stems: string[], { isList }: { isList: boolean }): Mention[] {
  const mentions = allMentions(stems);
  const names = leadingNames(mentions.filter(isName), isList);
  if (names.length === 0 && stems.some((stem) => SENIOR_ROLES.has(stem))) return [];
  const leading = names.length > 0 ? names : leadingActivities(mentions, isList);
  return leading.map((mention) => withOwnActivities(mention, mentions));
}
