export const STOP_WORDS = new Set(
  `a au aux avec chez dans de des du en est et etes la le les nos notre nous ou par pour que qui
  sur un une vos votre vous`.split(/\s+/),
);

/** "H/F", "(F-H)", "h/f/x": the law asks for it in every title, so it says nothing. */
export const GENDER_NOTICE =
  /(?<![\p{L}\d])(?:[hm] ?[/.-]? ?f|f ?[/.-]? ?[hm])(?: ?\/ ?(?:x|d|nb?))?(?![\p{L}\d])/giu;

const FEMININE = '(?:e|[nlstfv]e|i?ere|t?euse|t?rice|t?ive|i?enne|e?sse)s?';

/** Applied in order to text that has lost its case and its accents. */
const RESPELLINGS: [RegExp, string][] = [
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  [GENDER_NOTICE, ' '],
  [/(?<=\b[a-z])\.(?=[a-z]\b(?!['’]))/g, ''],
  [/\bc\+\+/g, ' cplusplus '],
  [/\bc#/g, ' csharp '],
  [/(?<![a-z\d.])(asp|vb|ado)?\.net\b/g, '$1 dotnet'],
  // Inclusive endings: vendeur(se), vendeur·se, conducteur/trice, employé.e.s.
  [
    new RegExp(
      `(?<=[a-z]{3})(?: ?\\(-?(?:${FEMININE}|elle|re|s)\\)|[·•⋅./-](?:${FEMININE}|s)(?![a-z\\d'’]))`,
      'g',
    ),
    '',
  ],
  [/\b(?:[cdjlmnst]|[a-z]*qu)['’`´]/g, ' '],
  // The same elision with its apostrophe left out: "agent d entretien".
  [/\b(?<!permis )[dl] (?=[aeiouh])/g, ' '],
  // The verb, which is no aide-soignant.
  [/\btu as\b|\bas-tu\b/g, ' '],
];

/** The words of a text that carry meaning, without case, accents or inclusive endings. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const respelt = RESPELLINGS.reduce((result, [from, to]) => result.replace(from, to), plain);
  return (respelt.match(/[\p{L}\d]{1,40}/gu) ?? []).filter((word) => !STOP_WORDS.has(word));
}

/** Applied in order. They undo number and gender only, so soudeur and soudure stay apart. */
const ENDINGS: [RegExp, string][] = [
  [/^travaux$/, 'travail'],
  [/(eau|eu|ou)x$/, '$1'],
  [/(?<=..[^e])aux$/, 'al'],
  [/(?<=...)s$/, ''],
  [/(?<=...)(?:maid|woman)$/, 'man'],
  [/^pizzaiola$/, 'pizzaiolo'],
  [/^publique$/, 'public'],
  [/(hot|maitr)esse$/, '$1e'],
  // Also an ending that is still being typed: conductri.
  [/(?<=..)euse$|(?<=..[td])ri(?:ce?)?$/, 'eur'],
  [/(design|dispatch|manag|report)eur$/, '$1er'],
  [/(?<=....)e+$/, ''],
  [/(?<=..)iv$/, 'if'],
  [/(?<=.[eo])([flnt])\1$/, '$1'],
  // Commis has lost its s as if it were a plural, so commise must too.
  [/(?<=...i)s$/, ''],
];

/** What the masculine, the feminine and their plurals have in common. */
export function stemOf(word: string): string {
  return ENDINGS.reduce((stem, [from, to]) => stem.replace(from, to), word);
}
