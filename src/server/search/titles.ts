import type { Context } from '../context';
import { GENDER_NOTICE } from './french';
import { keywordsOf, lookUp } from './lexicon';

const SUGGESTIONS = 8;

/** The commonest titles among the open offers whose title holds what has been typed. */
export async function suggestTitles({ db, now }: Context, q: string): Promise<string[]> {
  const terms = [...(await lookUp(db, keywordsOf(q))).values()];
  if (terms.length === 0) return [];
  const { rows } = await db.$client.query<{ title: string }>(
    `select title from (
       select offer_id from search_entries
       where expires > $1 and ${terms.map((_, at) => `keys && $${at + 2}`).join(' and ')} limit 200
     ) sample join offers on id = offer_id
     group by title order by count(*) desc, length(title), title`,
    [Date.parse(now), ...terms.map((ids) => ids.map((id) => -id))],
  );
  const titles = rows.map(({ title }) =>
    title
      .replace(GENDER_NOTICE, '')
      .replace(/\(\s*\)/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return [...new Set(titles)].slice(0, SUGGESTIONS);
}
