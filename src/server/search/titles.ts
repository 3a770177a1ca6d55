import type { Context } from '../context';
import { GENDER_NOTICE, stemOf, wordsOf } from './french';
import { keywordsOf } from './keywords';

const SUGGESTIONS = 8;
/** How many offers are read to tell which titles are common. */
const SAMPLE = 100;

/** The commonest titles, among open offers, that hold what has been typed so far. */
export async function suggestTitles({ db, now }: Context, q: string): Promise<string[]> {
  const keywords = keywordsOf(q);
  const last = keywords.at(-1);
  if (!last) return [];
  // A search takes "pl" whole, but here it may yet become plombier.
  const typing = wordsOf(q).at(-1)!;
  if (stemOf(typing) === last.stem) last.word = typing;

  const { rows } = await db.$client.query<{ title: string }>({
    name: 'suggest titles',
    text: `
      select (select title from offers where id = offer_id) as title
      from (
        select offer_id from search_entries
        where keys @@ (select in_title from search_query($1, $2, true)) and expires_at > $3
        limit ${SAMPLE}
      ) sample
      group by 1 order by count(*) desc, 1 limit ${2 * SUGGESTIONS}`,
    values: [keywords.map(({ word }) => word), keywords.map(({ stem }) => stem), now],
  });

  const byMeaning = new Map<string, string>();
  for (const { title } of rows) {
    const meaning = [...new Set(wordsOf(title).map(stemOf))].join();
    if (!byMeaning.has(meaning)) byMeaning.set(meaning, withoutNotice(title));
  }
  return [...byMeaning.values()].slice(0, SUGGESTIONS);
}

/** Also drops the brackets and dashes that stood around the notice. */
function withoutNotice(title: string): string {
  return title
    .replace(GENDER_NOTICE, '')
    .replace(/[([]\s*[)\]]|"/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ –-]+|[ ,–-]+$|(?<=-) -/g, '');
}
