import { z } from 'zod';
import { instantField, refField } from '@shared/api/fields';
import { commonRefusals } from '@shared/api/refusals';
import type { Position } from '@shared/geo';
import { DEFAULT_RADIUS_KM, type SearchQuery, type Understood } from '@shared/hiring/search/routes';
import { DAY_MS, DEFAULT_TIME_ZONE, shiftInstant, type Instant } from '@shared/time';
import type { Context } from '../../platform/context';
import { decodeCursor, encodeCursor } from '../../platform/db/page';
import { only } from '../../platform/db/rows';
import { Content, JSON_TYPE } from '../../platform/http/endpoint';
import { cityByCode } from '../cities/communes';
import { wordsOf } from './french';
import { cellKey } from './keys';
import { keywordsOf, listsOf } from './keywords';
import { cellsAround, gapAt, pointAt } from './sphere';
import { statementFor, type Answer, type Values } from './statement';
import { todayIn, type Today } from './today';
import { kindsWithout, unwantedTraits } from './traits';

const cursorSchema = z.tuple([z.number(), instantField, refField]);

/** One page of the open offers that match, with their counts, ready to send. */
export async function searchOffers(
  { db, now }: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<Content> {
  const today = todayIn(query.timeZone ?? DEFAULT_TIME_ZONE, now);
  const keywords = keywordValues(query);
  const place = placeValues(query);
  const traits = traitValues(query);
  const dates = dateValues(query, now, today);
  const cursor = cursorValues(query);
  const { sort = 'relevance' } = query;
  const shape = {
    hasKeywords: keywords !== null,
    hasPlace: place !== null,
    hasTraits: traits !== null,
    hasDates: dates !== null,
    hasCursor: cursor !== null,
    sort: (sort === 'relevance' && keywords) || (sort === 'distance' && place) ? sort : 'newest',
  } as const;
  const values = Object.assign({ now }, today, keywords, place, traits, dates, cursor);

  const { rows } = await db.$client.query<Answer>(statementFor(shape, values));
  const { items, last, total, newToday } = only(rows);
  const nextCursor = JSON.stringify(last && encodeCursor(last));
  const understood: Understood = {
    trades: [],
    keywords: wordsOf(query.q ?? ''),
    contractTypes: [],
    workingTime: null,
    beginners: false,
    noLicence: false,
    corrections: [],
  };
  return new Content(
    JSON_TYPE,
    `{"items":${items ?? '[]'},"nextCursor":${nextCursor},"total":${total},"newToday":${newToday},"understood":${JSON.stringify(understood)}}`,
  );
}

function keywordValues({ q = '' }: SearchQuery): Values | null {
  const keywords = keywordsOf(q);
  return keywords.length > 0 ? listsOf(keywords) : null;
}

function centreOf({ city, lat, lng }: SearchQuery): Position | null {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) throw commonRefusals.required().at(lat === undefined ? 'lat' : 'lng');
  if (!city) return null;
  const known = cityByCode(city);
  if (!known) throw commonRefusals.invalid().at('city');
  return known;
}

function placeValues(query: SearchQuery): Values | null {
  const centre = centreOf(query);
  if (!centre) return null;
  const km = query.radiusKm ?? DEFAULT_RADIUS_KM;
  const cells = cellsAround(centre, km);
  return { reach: gapAt(km), cells, cellKeys: cells.map(cellKey).join('|'), ...pointAt(centre) };
}

function traitValues(query: SearchQuery): Values | null {
  const unwanted = unwantedTraits(query);
  return unwanted === 0 ? null : { unwanted, kinds: kindsWithout(unwanted) };
}

function dateValues({ published }: SearchQuery, now: Instant, today: Today): Values | null {
  if (!published) return null;
  return published === 'today'
    ? { from: today.todayFrom, until: today.todayUntil }
    : { from: shiftInstant(now, -7 * DAY_MS), until: 'infinity' };
}

function cursorValues({ cursor }: SearchQuery): Values | null {
  if (!cursor) return null;
  const [rank, publishedAt, offerId] = decodeCursor(cursor, cursorSchema);
  return { rank, publishedAt, offerId };
}
