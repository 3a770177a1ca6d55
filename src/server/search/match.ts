import { and, gt, sql } from 'drizzle-orm';
import { queryOf, type Criteria } from '@shared/search/criteria';
import type { Context } from '../context';
import { keywordsOf, lookUp } from './lexicon';
import { gapAt, gapBetween, pointAt } from './sphere';
import { searchEntries, type SearchEntry } from './tables';
import { unwantedTraits } from './traits';

/** For each of the criteria, in order: which of these offers the same search finds, newest first. */
export async function matchOffers(
  { db, now }: Pick<Context, 'db' | 'now'>,
  criteria: Criteria[],
  offerIds: string[],
): Promise<string[][]> {
  const entries = await db
    .select()
    .from(searchEntries)
    .where(
      and(
        sql`${searchEntries.offerId} = any(${sql.param(offerIds)})`,
        gt(searchEntries.expires, Date.parse(now)),
      ),
    )
    .orderBy(sql`published desc, offer_id desc`);
  const phrases = new Map(
    [...new Set(criteria.map(({ keywords }) => keywords))].map((q) => [q, keywordsOf(q)]),
  );
  const terms = await lookUp(db, [...new Set([...phrases.values()].flat())]);
  const keys = entries.map((entry) => new Set(entry.keys));
  const worded = new Map<string, SearchEntry[]>();
  for (const [q, words] of phrases) {
    worded.set(
      q,
      entries.filter((_, at) =>
        words.every((word) => terms.get(word)!.some((id) => keys[at]!.has(id))),
      ),
    );
  }

  return criteria.map((wanted) => {
    const { keywords, lat, lng, radiusKm } = wanted;
    const unwanted = unwantedTraits(queryOf(wanted));
    const centre = lat !== null && lng !== null ? pointAt({ lat, lng }) : null;
    const reach = gapAt(radiusKm);
    return worded
      .get(keywords)!
      .filter(
        (entry) =>
          (entry.traits & unwanted) === 0 && (!centre || gapBetween(entry, centre) <= reach),
      )
      .map(({ offerId }) => offerId);
  });
}
