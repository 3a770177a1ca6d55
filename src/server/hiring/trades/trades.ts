import { readFileSync } from 'node:fs';
import { longFormOf } from '../words/abbreviations';
import { termsOf } from '../words/terms';

export interface Trade {
  /** Its place in the list, which stands for it in the search index. */
  number: number;
  name: string;
  romeCodes: string[];
  /** The trades that a search for this one finds too, after its own offers. */
  related: Trade[];
}

/** One way to speak of a trade, or of several. */
export interface Phrase {
  words: string[];
  stems: string[];
  /** The trades that go by this name: "soudeur". */
  nameOf: Trade[];
  /** The trades that do this: "soudure". */
  activityOf: Trade[];
  /**
   * As a name, it gives way to a more precise one: "opérateur" in "opérateur cariste". As an
   * activity, it is in the titles of too many trades to tell which one: "santé".
   */
  isVague: boolean;
}

// The build copies this file beside the bundle, so one relative address serves both.
export const TRADES_TEXT = readFileSync(new URL('./trades.txt', import.meta.url), 'utf8');

const ROWS = TRADES_TEXT.split(/\r?\n/)
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map((line) => {
    const [name = '', codes = '', ...lists] = line.split('|').map((cell) => cell.trim());
    const [names = [], activities = [], related = []] = lists.map((cell) =>
      cell ? cell.split(', ') : [],
    );
    return { name, romeCodes: codes.split(' '), names, activities, related };
  });

export const TRADES: Trade[] = ROWS.map(({ name, romeCodes }, number) => ({
  number,
  name,
  romeCodes,
  related: [],
}));

/** A ROME code's first three characters. When France Travail splits a code, the parts keep them. */
export function familyOf(romeCode: string): string {
  return romeCode.slice(0, 3);
}

const phrases = new Map<string, Phrase>();

/** "aide/commis cuisine" is "aide cuisine" and "commis cuisine". */
function spellOut(pattern: string): string[] {
  return pattern
    .split(' ')
    .reduce(
      (starts, choices) =>
        starts.flatMap((start) => choices.split('/').map((word) => `${start} ${word}`)),
      [''],
    );
}

function addPhrases(pattern: string, list: 'nameOf' | 'activityOf', trade: Trade): void {
  for (const terms of spellOut(pattern).map(termsOf)) {
    const stems = terms.map(({ stem }) => stem);
    const phrase = phrases.get(stems.join()) ?? {
      words: terms.map(({ word }) => word),
      stems,
      nameOf: [],
      activityOf: [],
      isVague: false,
    };
    if (!phrase[list].includes(trade)) phrase[list].push(trade);
    phrase.isVague ||= pattern.endsWith('?');
    phrases.set(stems.join(), phrase);
  }
}

for (const trade of TRADES) {
  const { names, activities, related } = ROWS[trade.number]!;
  for (const name of [trade.name, ...names]) addPhrases(name, 'nameOf', trade);
  for (const activity of activities) addPhrases(activity, 'activityOf', trade);
  trade.related = TRADES.filter(({ name }) => related.includes(name));
  if (trade.related.length !== related.length) {
    throw new Error(`trades.txt: "${trade.name}" refers to a trade that is not listed.`);
  }
}

export const PHRASES = [...phrases.values()];

const STEMS = new Set(
  PHRASES.flatMap(({ stems }) => stems).flatMap((stem) => [stem, ...(longFormOf(stem) ?? [])]),
);

export function isTradeWord(stem: string): boolean {
  return STEMS.has(stem);
}

/** By any of its names, so that a stored search survives a change of the one that is shown. */
export function tradeNamed(name: string): Trade | null {
  const stems = termsOf(name).map(({ stem }) => stem);
  return phrases.get(stems.join())?.nameOf[0] ?? null;
}
