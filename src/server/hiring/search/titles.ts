import type { Context } from '../../platform/context';
import { GENDER_NOTICE, stemOf, wordsOf } from './french';
import { titleKey } from './keys';
import { keywordsOf, listsOf } from './keywords';

const SUGGESTIONS = 8;
/** How many offers are read to tell which titles are common. */
const SAMPLE = 100;

/** The commonest titles, among open offers, that hold what has been typed so far. */
export async function suggestTitles({ db, now }: Context, q: string): Promise<string[]> {
  const typed = wordsOf(q);
  const last = typed.pop();
  if (!last) return [];
  const whole = listsOf(keywordsOf(q));
  const before = listsOf(keywordsOf(typed.join(' ')));

  // The last word may also be the start of any other: a search takes "pl" whole, not for plombier.
  const { rows } = await db.$client.query<{ title: string }>({
    name: 'suggest titles',
    text: `
      select (select title from offers where id = offer_id) as title
      from (
        select offer_id from search_entries
        where expires_at > $1 and keys @@ (
          select whole.in_title || coalesce(before.in_title && $2, $2)
          from search_query($3, $4) whole, search_query($5, $6) before
        )
        limit ${SAMPLE}
      ) sample
      group by 1 order by count(*) desc, 1 limit ${2 * SUGGESTIONS}`,
    values: [now, `${titleKey(last)}:*`, whole.words, whole.stems, before.words, before.stems],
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
