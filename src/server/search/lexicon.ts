import type { Database } from '../db/client';
import { abbreviate, isAbbreviation } from './abbreviations';
import { stemOf, wordsOf } from './french';

/** A word also stands for the longer or nearby words that offers use this many times more. */
const LIKELIER = 10;
/** A word that offers have used this often is no slip of the finger. */
const ESTABLISHED_USES = 10;
const MIN_TYPO_LENGTH = 5;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

export function keywordsOf(q: string): string[] {
  return [...new Set(abbreviate(wordsOf(q)))];
}

/** Numbers the stems that are new, counts the words, and gives the number of each stem. */
export async function learn(
  db: Database,
  stems: string[],
  words: { word: string; stem: string; uses: number }[],
): Promise<Map<string, number>> {
  await db.$client.query(
    `insert into search_terms (stem)
     select stem from unnest($1::text[]) given (stem)
     where not exists (select from search_terms where stem = given.stem)
     order by stem on conflict do nothing`,
    [stems],
  );
  const { rows } = await db.$client.query<{ stem: string; id: number }>(
    'select stem, id from search_terms where stem = any($1)',
    [stems],
  );
  const ids = new Map(rows.map(({ stem, id }) => [stem, id]));
  await db.$client.query(
    `insert into search_words (word, term_id, uses)
     select * from unnest($1::text[], $2::int[], $3::int[]) order by 1
     on conflict (word) do update set uses = search_words.uses + excluded.uses`,
    [
      words.map(({ word }) => word),
      words.map(({ stem }) => ids.get(stem)),
      words.map(({ uses }) => uses),
    ],
  );
  return ids;
}

/** The terms that each keyword stands for: its own, and those that it begins or misspells. */
export async function lookUp(db: Database, keywords: string[]): Promise<Map<string, number[]>> {
  if (keywords.length === 0) return new Map();
  const { rows } = await db.$client.query<{
    word: string;
    uses: number;
    own: number[];
    longer: number[];
  }>({
    name: 'search-words',
    text: `
      select typed.word, seen.uses::float8,
        array(select id from search_terms where stem = typed.stem) as own,
        array(
          select distinct term_id from search_words
          where typed.open and word ~>~ typed.word and word ~<~ (typed.word || '{')
            and uses >= seen.uses * ${LIKELIER}
        ) as longer
      from unnest($1::text[], $2::text[], $3::bool[]) typed (word, stem, open),
        lateral (select coalesce(max(uses), 0) as uses from search_words where word = typed.word) seen`,
    values: [keywords, keywords.map(stemOf), keywords.map(mayBeUnfinished)],
  });
  const terms = new Map<string, number[]>();
  for (const { word, uses, own, longer } of rows) {
    const isDoubtful =
      longer.length === 0 && (uses > 0 ? uses < ESTABLISHED_USES : own.length === 0);
    const nearby = isDoubtful ? await termsNear(db, word, uses) : [];
    terms.set(word, [...new Set([...own, ...longer, ...nearby])]);
  }
  return terms;
}

function mayBeUnfinished(word: string): boolean {
  return /^\D{2}/.test(word) && !isAbbreviation(word);
}

async function termsNear(db: Database, word: string, uses: number): Promise<number[]> {
  if (word.length < MIN_TYPO_LENGTH || /\d/.test(word)) return [];
  const slips = slipsOf(word);
  const { rows } = await db.$client.query<{ id: number }>(
    `select term_id as id from search_words where word = any($1) and uses >= $3 * ${LIKELIER}
     union select id from search_terms where stem = any($2) and $3 = 0`,
    [slips, slips.map(stemOf), uses],
  );
  return rows.map(({ id }) => id);
}

/** Every spelling that is one letter dropped, swapped, changed or added away. */
function slipsOf(word: string): string[] {
  return [...word, ''].flatMap((letter, at) => {
    const before = word.slice(0, at);
    const after = word.slice(at + 1);
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}
