import { z } from 'zod';
import { instantField, refField } from '@shared/api/fields';
import type { SearchQuery, Sort, Understood } from '@shared/hiring/search/routes';
import { DAY_MS, DEFAULT_TIME_ZONE, shiftInstant, type Instant } from '@shared/time';
import type { Context } from '../../platform/context';
import { decodeCursor } from '../../platform/db/page';
import { filterOf, type Filter } from './filter';
import { cellKey, dayKeys, factKey, payKeysFrom } from './keys';
import { allOf, anyOf, tsqueryOf, type KeyTest } from './keyTest';
import type { Shape } from './plans';
import { cellsAround, pointAt, squaredChordOf } from './sphere';
import type { Values } from './statement';
import { todayIn, type Today } from './today';
import { traitsWithout } from './traits';
import { understand } from './understanding';

/** A longer span of dates leaves too few offers out to be worth its keys. */
const MAX_SPAN_MS = 8 * DAY_MS;

const cursorSchema = z.tuple([z.number(), instantField, refField]);

/** A query in the terms of the plans: which one to run, and with what values. */
export interface SearchRequest {
  shape: Shape;
  values: Values;
  understood: Understood;
}

export async function requestFor(
  { db, now }: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<SearchRequest> {
  const [words] = await understand(db, [query.q ?? '']);
  const filter = filterOf(query, words!, now);
  const { keys, circle, unwantedTraits, minHourlyCents, startsBy } = filter;
  const sort = sortFor(query, filter);
  const preferences = sort === 'relevance' ? filter.preferences : [];
  const today = todayIn(query.timeZone ?? DEFAULT_TIME_ZONE, now);
  const dates = dateValues(query, now, today);
  const cursor = cursorValues(query);
  return {
    understood: words!.understood,
    shape: {
      hasKeys: keys !== null,
      hasTrade: words!.understood.trades.length > 0 || Boolean(query.trade?.length),
      hasCircle: circle !== null,
      hasTraits: unwantedTraits !== 0,
      hasPay: minHourlyCents !== null,
      hasStart: startsBy !== null,
      hasDates: dates !== null,
      hasCursor: cursor !== null,
      sort,
      preferences: preferences.length,
    },
    values: Object.assign(
      { now, unwantedTraits, minHourlyCents, startsBy },
      keys && { keys: tsqueryOf(allOf([keys, ...filterKeys(query, dates?.from, now)])!) },
      unwantedTraits !== 0 && { wantedTraits: traitsWithout(unwantedTraits) },
      circle && circleValues(circle),
      today,
      dates,
      cursor,
      ...preferences.map((test, at) => ({ [`preference${at}`]: tsqueryOf(test) })),
    ),
  };
}

/** With nothing to rank by, the newest come first. */
function sortFor({ sort = 'relevance' }: SearchQuery, { preferences, circle }: Filter): Sort {
  const canRank = sort === 'relevance' ? preferences.length > 0 : circle !== null;
  return canRank ? sort : 'newest';
}

/**
 * The filters on an entry's columns, said again as keys. They change no result, but let the index
 * pass over the entries that a common word would otherwise make the search read.
 */
function filterKeys(
  query: SearchQuery,
  from: Instant | undefined,
  now: Instant,
): (KeyTest | null)[] {
  const { contractType = [], sector = [], workingTime, minHourlyCents } = query;
  const isRecent = from && from >= shiftInstant(now, -MAX_SPAN_MS);
  return [
    anyOf(contractType.map(factKey)),
    anyOf(sector.map(factKey)),
    workingTime ? factKey(workingTime) : null,
    minHourlyCents ? anyOf(payKeysFrom(minHourlyCents)) : null,
    isRecent ? anyOf(dayKeys(from < now ? from : now, now)) : null,
  ];
}

function circleValues({ centre, radiusKm }: NonNullable<Filter['circle']>): Values {
  const cells = cellsAround(centre, radiusKm);
  return {
    maxSquaredChord: squaredChordOf(radiusKm),
    cells,
    cellKeys: cells.map(cellKey).join('|'),
    ...pointAt(centre),
  };
}

function dateValues(
  { published, since }: SearchQuery,
  now: Instant,
  today: Today,
): { from: Instant } | null {
  const starts = [
    since,
    published === 'today' && today.todayFrom,
    published === 'week' && shiftInstant(now, -7 * DAY_MS),
  ];
  const from = starts.filter(Boolean).sort().at(-1);
  return from ? { from } : null;
}

function cursorValues({ cursor }: SearchQuery): Values | null {
  if (!cursor) return null;
  const [rank, publishedAt, offerId] = decodeCursor(cursor, cursorSchema);
  return { rank, publishedAt, offerId };
}
