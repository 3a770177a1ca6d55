import { Refusal } from '@shared/api/refusal';
import { queryOf, type Criteria } from '@shared/hiring/search/criteria';
import type { Day } from '@shared/time';
import type { Context } from '../../platform/context';
import { filterOf, type Filter } from './filter';
import { passes, tsqueryOf, type KeyTest } from './keyTest';
import { IS_SHOWN } from './plans';
import { pointAt, squaredChord, squaredChordOf, type Point } from './sphere';
import { statementFor } from './statement';
import { understand } from './understanding';

interface Entry extends Point {
  offerId: string;
  traits: number;
  hourlyCents: number | null;
  startsOn: Day | null;
  keys: Set<string>;
}

const ENTRIES = `
  select offer_id as "offerId", x, y, z, traits, hourly_cents as "hourlyCents",
    starts_on::text as "startsOn", to_json(tsvector_to_array(keys)) as keys
  from search_entries where offer_id = any(:offerIds) and ${IS_SHOWN}
  order by published_at desc, offer_id desc`;

/** For each of the criteria, in order: which of these offers the same search finds, newest first. */
export async function matchOffers(
  { db, now }: Pick<Context, 'db' | 'now'>,
  criteria: Criteria[],
  offerIds: string[],
): Promise<string[][]> {
  const { rows } = await db.$client.query<Omit<Entry, 'keys'> & { keys: string[] }>(
    statementFor('entries', () => ENTRIES, { offerIds, now }),
  );
  const holdersOf = holdersAmong(rows.map((row) => ({ ...row, keys: new Set(row.keys) })));
  const texts = [...new Set(criteria.map(({ keywords }) => keywords))];
  const meanings = new Map((await understand(db, texts)).map((words, at) => [texts[at], words]));

  return criteria.map((wanted) => {
    try {
      const filter = filterOf(queryOf(wanted), meanings.get(wanted.keywords)!, now);
      return holdersOf(filter.keys)
        .filter(passesColumns(filter))
        .map(({ offerId }) => offerId);
    } catch (error) {
      // A trade or an area that has left its list must not stop everyone else's alerts.
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}

/** Many alerts ask for the same keys, so each test is run over the entries once. */
function holdersAmong(entries: Entry[]): (test: KeyTest | null) => Entry[] {
  const known = new Map<string, Entry[]>();
  return (test) => {
    if (!test) return entries;
    const text = tsqueryOf(test);
    const holders = known.get(text) ?? entries.filter(({ keys }) => passes(test, keys));
    known.set(text, holders);
    return holders;
  };
}

/** The tests that `matches`, in plans.ts, makes in SQL. */
function passesColumns(filter: Filter): (entry: Entry) => boolean {
  const { circle, unwantedTraits, minHourlyCents, startsBy } = filter;
  const centre = circle && pointAt(circle.centre);
  const maxSquaredChord = squaredChordOf(circle?.radiusKm ?? 0);
  return (entry) =>
    (entry.traits & unwantedTraits) === 0 &&
    (!centre || squaredChord(entry, centre) <= maxSquaredChord) &&
    (minHourlyCents === null || (entry.hourlyCents ?? -1) >= minHourlyCents) &&
    (startsBy === null || (entry.startsOn !== null && entry.startsOn <= startsBy));
}
