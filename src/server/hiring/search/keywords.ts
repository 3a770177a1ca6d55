import { abbreviate, longFormOf } from './abbreviations';
import { stemOf, wordsOf } from './french';

/** Words past these are ignored, which bounds what one search can cost. */
const MAX_KEYWORDS = 12;

export interface Keyword {
  /** What may be a prefix or hold a typo. Null if only the stem counts. */
  word: string | null;
  stem: string;
}

export function keywordsOf(q: string): Keyword[] {
  const words = abbreviate(wordsOf(q)).slice(0, MAX_KEYWORDS);
  return words.map((word, at) => {
    const shortest = at === words.length - 1 ? 2 : 4;
    const isWhole = word.length < shortest || longFormOf(word) || /\d/.test(word);
    return { word: isWhole ? null : word, stem: stemOf(word) };
  });
}

/** The arguments of the SQL function `search_query`. */
export function listsOf(keywords: Keyword[]): { words: (string | null)[]; stems: string[] } {
  return { words: keywords.map(({ word }) => word), stems: keywords.map(({ stem }) => stem) };
}
