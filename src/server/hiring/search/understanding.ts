import { CONTRACT_TYPES, WORKING_TIMES } from '@shared/hiring/offers/offer';
import type { Understood } from '@shared/hiring/search/routes';
import type { Database } from '../../platform/db/client';
import { remembered } from '../../platform/remembered';
import { isTradeWord } from '../trades/trades';
import { stemOf, wordsOf } from '../words/french';
import { anyOf } from './keyTest';
import { meaningOfWords, tradesMeantBy, type Meaning } from './meaning';
import { readQuery, type Reading } from './reading';
import { doubtfulWords, lookUpSpellings, type Spelling, type Spellings } from './spelling';

const TYPED_WORD = /[\p{L}\p{M}\d+#]+/gu;
const TRADE_ENDING = /(eur|ier|ist|ien|logu)$/;

export interface Understanding extends Meaning {
  understood: Understood;
}

/** People type the same queries all day. Only one with a doubtful word depends on the offers. */
const firstLookAt = remembered((q) => {
  const reading = readQuery(q);
  const doubtful = doubtfulWords(reading);
  const settled = doubtful.length === 0 ? withCorrections(q, reading, new Map()) : null;
  return { q, reading, doubtful, settled };
});

/** What each of these queries means, with one look-up of spellings for all of them. */
export async function understand(db: Database, queries: string[]): Promise<Understanding[]> {
  const looks = queries.map(firstLookAt);
  const spellings = await lookUpSpellings(
    db,
    looks.flatMap(({ doubtful }) => doubtful),
  );
  return looks.map(({ q, reading, settled }) => settled ?? withCorrections(q, reading, spellings));
}

/** The word that was meant: the one misspelt, or the only one begun, if it speaks of a trade. */
function wordMeant(typedStem: string, { completions, correction }: Spelling): string | null {
  const [stem, another] = new Set(completions.map(stemOf));
  if (stem) return !another && isTradeWord(stem) ? completions[0]! : null;
  if (!correction || !TRADE_ENDING.test(typedStem)) return correction;
  // It may be a trade that the list lacks, so it only yields to one that starts the same way.
  return isTradeWord(stemOf(correction)) && correction[0] === typedStem[0] ? correction : null;
}

function withCorrections(q: string, typed: Reading, spellings: Spellings): Understanding {
  const slips = doubtfulWords(typed).flatMap(({ word, stem }) => {
    const spelling = spellings.get(word)!;
    const meant = wordMeant(stem, spelling);
    return meant ? { word, meant, isUsed: spelling.isUsed } : [];
  });
  const asTyped = meaningOfWords(typed, spellings);
  if (slips.length === 0) return { ...asTyped, understood: describe(q, typed, []) };

  // A corrected word may name a trade or a filter, so the query is read again.
  const text = q.replace(
    TYPED_WORD,
    (piece) => slips.find(({ word }) => word === wordsOf(piece)[0])?.meant ?? piece,
  );
  const reading = readQuery(text);
  const { test, preferences } = meaningOfWords(reading, spellings);
  const corrections = slips.map(({ word, meant }) => ({ typed: asTypedIn(q, word), meant }));
  const understood = describe(text, reading, corrections);

  // A rare word may be right after all, such as a company's name. Its offers come first.
  return slips.every(({ isUsed }) => isUsed)
    ? { test: anyOf([asTyped.test, test]), preferences: [asTyped.test, ...preferences], understood }
    : { test, preferences, understood };
}

/** A word with the case and the accents that the query gave it. */
function asTypedIn(q: string, word: string): string {
  return q.match(TYPED_WORD)?.find((piece) => wordsOf(piece)[0] === word) ?? word;
}

function describe(
  q: string,
  { phrases, facts, keywords }: Reading,
  corrections: Understood['corrections'],
): Understood {
  return {
    trades: tradesMeantBy(phrases).map(({ name }) => name),
    keywords: keywords.map(({ word }) => asTypedIn(q, word)),
    contractTypes: CONTRACT_TYPES.filter((type) => facts.includes(type)),
    workingTime: WORKING_TIMES.find((time) => facts.includes(time)) ?? null,
    beginners: facts.includes('beginners'),
    noLicence: facts.includes('noLicence'),
    corrections,
  };
}
