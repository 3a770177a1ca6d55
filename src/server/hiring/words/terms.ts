import { abbreviate } from './abbreviations';
import { GENDER_NOTICE, stemOf, wordsOf } from './french';

/** A word of a title or of a query. */
export interface Term {
  word: string;
  stem: string;
}

/** Each stem comes once, so "Vendeur / Vendeuse" is one term, and so is "poids lourd". */
export function termsOf(text: string): Term[] {
  const terms = abbreviate(wordsOf(text)).map((word) => ({ word, stem: stemOf(word) }));
  return terms.filter(({ stem }, at) => terms.findIndex((term) => term.stem === stem) === at);
}

export function stemsOf(text: string): string[] {
  return termsOf(text).map(({ stem }) => stem);
}

/** Whether a text lists several things: "cariste ou soudeur". */
export function isList(text: string): boolean {
  return /[,;/]| (ou|et) /i.test(text.replace(GENDER_NOTICE, ''));
}
