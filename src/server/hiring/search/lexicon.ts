import type { Database } from '../../platform/db/client';
import { otherFormsOf } from '../words/abbreviations';
import { piecesOf, stemOf, wordsIn } from '../words/french';
import type { searchWords } from './tables';

type Word = typeof searchWords.$inferSelect;

/** The words of one batch of offers. */
export interface Lexicon {
  /** Gives the stems that find a text, and counts each of its words as so many uses. */
  read(text: string, uses: number): string[];
  /** Adds the counts to `search_words`. */
  save(db: Database): Promise<void>;
}

export function createLexicon(): Lexicon {
  const words = new Map<string, Word>();
  // Offers repeat each other, and looking a piece up costs far less than normalising it.
  const pieces = new Map<string, Word[]>();

  function learn(piece: string): Word[] {
    const found = wordsIn(piece).map((word) => {
      if (!words.has(word)) words.set(word, { word, stem: stemOf(word), uses: 0 });
      return words.get(word)!;
    });
    pieces.set(piece, found);
    return found;
  }

  return {
    read(text, uses) {
      const stems: string[] = [];
      for (const piece of piecesOf(text)) {
        for (const word of pieces.get(piece) ?? learn(piece)) {
          word.uses += uses;
          stems.push(word.stem);
        }
      }
      return stems.concat(otherFormsOf(stems));
    },

    async save(db) {
      // References and figures are endless, and are only ever matched whole.
      const kept = [...words.values()].filter(({ word }) => !/\d/.test(word));
      // In order, so that two batches cannot lock each other.
      await db.$client.query(
        `insert into search_words
         select * from json_populate_recordset(null::search_words, $1) order by word
         on conflict (word) do update set uses = search_words.uses + excluded.uses`,
        [JSON.stringify(kept)],
      );
    },
  };
}
