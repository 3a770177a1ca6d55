import { queryOf, type Criteria } from '@shared/hiring/search/criteria';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/client';
import { keywordsOf, type Keyword } from './keywords';
import { gapAt, gapBetween, pointAt, type Point } from './sphere';
import { unwantedTraits } from './traits';

interface Entry extends Point {
  offerId: string;
  traits: number;
  keys: string[];
}

/** For each of the criteria, in order: which of these offers the same search finds, newest first. */
export async function matchOffers(
  { db, now }: Pick<Context, 'db' | 'now'>,
  criteria: Criteria[],
  offerIds: string[],
): Promise<string[][]> {
  const { rows: entries } = await db.$client.query<Entry>(
    `select offer_id as "offerId", x, y, z, traits, to_json(tsvector_to_array(keys)) as keys
     from search_entries where offer_id = any($1) and expires_at > $2
     order by published_at desc, offer_id desc`,
    [offerIds, now],
  );
  const byText = await matchTexts(
    db,
    [...new Set(criteria.map(({ keywords }) => keywords))],
    entries,
  );

  return criteria.map((wanted) => {
    const { keywords, lat, lng, radiusKm } = wanted;
    const unwanted = unwantedTraits(queryOf(wanted));
    const centre = lat !== null && lng !== null ? pointAt({ lat, lng }) : null;
    const reach = gapAt(radiusKm);
    return byText
      .get(keywords)!
      .filter(
        (entry) =>
          (entry.traits & unwanted) === 0 && (!centre || gapBetween(entry, centre) <= reach),
      )
      .map(({ offerId }) => offerId);
  });
}

/** The entries that hold every keyword of each text. */
async function matchTexts(
  db: Database,
  texts: string[],
  entries: Entry[],
): Promise<Map<string, Entry[]>> {
  const parsed = texts.map((text) => ({ text, keywords: keywordsOf(text) }));
  const holdersOf = await matchKeywords(
    db,
    parsed.flatMap(({ keywords }) => keywords),
    entries,
  );
  return new Map(
    parsed.map(({ text, keywords }) => {
      const [first = entries, ...others] = keywords.map(holdersOf);
      return [text, [...first].filter((entry) => others.every((holders) => holders.has(entry)))];
    }),
  );
}

/** Looks each distinct keyword up once. Its holders keep the order of `entries`. */
async function matchKeywords(
  db: Database,
  keywords: Keyword[],
  entries: Entry[],
): Promise<(keyword: Keyword) => Set<Entry>> {
  const nameOf = ({ word, stem }: Keyword): string => `${stem} ${word ?? ''}`;
  const distinct = new Map(keywords.map((keyword) => [nameOf(keyword), keyword]));
  const { rows } = await db.$client.query<Keyword & { meant: string[] }>(
    `select word, stem, search_stems(word, stem) as meant
     from json_to_recordset($1) keyword (word text, stem text)`,
    [JSON.stringify([...distinct.values()])],
  );

  const places = new Map(rows.flatMap(({ meant }) => meant.map((stem) => [stem, [] as number[]])));
  entries.forEach(({ keys }, place) => keys.forEach((key) => places.get(key)?.push(place)));
  const holders = new Map(
    rows.map((row) => {
      const found = row.meant.flatMap((stem) => places.get(stem)!).sort((a, b) => a - b);
      return [nameOf(row), new Set(found.map((place) => entries[place]!))];
    }),
  );
  return (keyword) => holders.get(nameOf(keyword))!;
}
