import { unaccented } from '@shared/plainWords';

type Rewrite = [from: RegExp, to: string];

export const STOP_WORDS = new Set(
  `a au aux avec chez dans de des du en est et etes la le les nos notre nous ou par pour que qui
  sur un une vos votre vous`.split(/\s+/),
);

/** "H/F", "(F-H)", "h/f/x": the law asks for it in every title, so it says nothing. */
export const GENDER_NOTICE =
  /\b(?=[hfm])(?<![À-ÿ])(?:h ?[/.-]? ?f|f ?[/.-]? ?h|m\/f|f\/m)(?: ?\/ ?(?:x|d|nb?))?(?![\wÀ-ÿ])/gi;

/** An elision typed without its apostrophe ("agent d entretien"), and the verb of "tu as", which is no aide-soignant (AS). */
const FILLER = /(?<!permis) [dl] (?=[aeéèêiouh])|\btu as\b|\bas-tu\b/gi;

/** Only its accent tells the town from the mason, so it gets a word of its own. */
const THE_TOWN_OF_MACON: Rewrite = [/\bmâcon\b/gi, 'villedemacon'];

const FEMININE = '(?:e|[nlstfv]e|i?ere|t?euse|t?rice|t?ive|i?enne|e?sse)s?';

const BEFORE_SPLITTING: Rewrite[] = [[GENDER_NOTICE, ' '], [FILLER, ' '], THE_TOWN_OF_MACON];

/** Applied in order to a piece that has a sign in it, once it has lost its case and its accents. */
const RESPELLINGS: Rewrite[] = [
  // S.A.V.
  [/(?<=\b[a-z])\.(?=[a-z]\b(?!['’]))/g, ''],
  [/\bc\+\+/g, ' cplusplus '],
  [/\bc#/g, ' csharp '],
  [/(?<![a-z\d.])(asp|vb|ado)?\.net\b/g, '$1 dotnet'],
  // Inclusive endings: vendeur(se), then vendeur·se, conducteur/trice and employé.e.s.
  [new RegExp(`\\(-?(?:${FEMININE}|elle|re|s)\\)`, 'g'), ''],
  [new RegExp(`(?<=[a-z]{3}|[·.]e)[·•⋅./-](?:${FEMININE}|s)(?![a-z\\d'’])`, 'g'), ''],
  [/\b(?:[cdjlmnst]|[a-z]*qu)['’‘ʼ`]/g, ' '],
];

function rewrite(text: string, rules: Rewrite[]): string {
  return rules.reduce((result, [from, to]) => result.replace(from, to), text);
}

/** What stands between a text's spaces. A piece gives the same words wherever it stands. */
export function piecesOf(text: string): string[] {
  return rewrite(text, BEFORE_SPLITTING).match(/\S+/g) ?? [];
}

/** The words that carry meaning, without case, accents or inclusive endings. */
export function wordsIn(piece: string): string[] {
  const plain = unaccented(piece);
  const respelled = /\W/.test(plain) ? rewrite(plain, RESPELLINGS) : plain;
  const words = respelled.match(/[\p{L}\d]{1,40}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

export function wordsOf(text: string): string[] {
  return piecesOf(text).flatMap(wordsIn);
}

/** Applied in order. They undo number and gender only, so soudeur and soudure stay apart. */
const ENDINGS: Rewrite[] = [
  [/(eau|eu|ou)x$/, '$1'],
  [/(?<=..[^e])aux$/, 'al'],
  [/(?<=...)s$/, ''],
  [/(?<=...)(?:maid|woman)$/, 'man'],
  [/^pizzaiola$/, 'pizzaiolo'],
  [/^publique$/, 'public'],
  [/(hot|maitr)esse$/, '$1e'],
  // Also an ending that is still being typed: conductri.
  [/(?<=..)euse$|(?<=..[td])ri(?:ce?)?$/, 'eur'],
  [/^coordonn?ateur$/, 'coordinateur'],
  [/(design|dispatch|manag|report)eur$/, '$1er'],
  [/(?<=....)e+$/, ''],
  [/(?<=..)iv$/, 'if'],
  [/(?<=.[eo])([flnt])\1$/, '$1'],
  // Commis has lost its s as if it were a plural, so commise must too.
  [/(?<=...i)s$/, ''],
];

/** Every rule above, for the search index to notice a change. */
export const FRENCH_RULES = [...STOP_WORDS, ...BEFORE_SPLITTING, ...RESPELLINGS, ...ENDINGS];

/** What the masculine, the feminine and their plurals have in common. */
export function stemOf(word: string): string {
  return rewrite(word, ENDINGS);
}
