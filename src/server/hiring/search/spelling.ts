import type { Database } from '../../platform/db/client';
import { isTradeWord } from '../trades/trades';
import { longFormOf } from '../words/abbreviations';
import type { Term } from '../words/terms';
import type { Reading } from './reading';

/** Each look-up costs about as much as a search, so the other words are taken as they are. */
const MAX_LOOK_UPS = 3;

/** What the words of the offers say of a typed one. */
export interface Spelling {
  /** Some offer has it as it was typed. */
  isUsed: boolean;
  /** The words that it is the start of, commonest first. */
  completions: string[];
  /** Failing those, the word that it misspells. */
  correction: string | null;
}

export type Spellings = Map<string, Spelling>;

/** The keywords that may be cut short or mistyped. A word of the list of trades never is. */
export function doubtfulWords({ keywords }: Reading): Term[] {
  return keywords
    .filter(({ word, stem }, at) => {
      const shortest = at === keywords.length - 1 ? 2 : 4;
      return word.length >= shortest && !isTradeWord(stem) && !longFormOf(stem) && !/\d/.test(word);
    })
    .slice(-MAX_LOOK_UPS);
}

export async function lookUpSpellings(db: Database, terms: Term[]): Promise<Spellings> {
  if (terms.length === 0) return new Map();
  const stems = new Map(terms.map(({ word, stem }) => [word, stem]));
  const { rows } = await db.$client.query<Spelling & { word: string }>({
    name: 'search spellings',
    text: `select word, is_used as "isUsed", completions, correction
      from unnest((select $1::text[]), (select $2::text[])) typed (word, stem), search_spelling(word, stem)`,
    values: [[...stems.keys()], [...stems.values()]],
  });
  return new Map(rows.map((row) => [row.word, row]));
}
