import { z } from 'zod';
import { commonRefusals } from '@shared/api/refusals';
import { refField } from '@shared/api/fields';
import type { RouteOutput } from '@shared/api/route';
import { haversineKm, type Position } from '@shared/geo';
import type { OfferCard } from '@shared/offers/offer';
import {
  DEFAULT_RADIUS_KM,
  MAX_TOTAL,
  type SearchQuery,
  type searchRoutes,
} from '@shared/search/routes';
import { DAY_MS, dayIn, DEFAULT_TIME_ZONE, instantAt, shiftDay } from '@shared/time';
import { cityByCode } from '../cities/communes';
import type { Context } from '../context';
import { decodeCursor, encodeCursor } from '../db/page';
import { only } from '../db/rows';
import { keywordsOf, lookUp } from './lexicon';
import { gapAt, pointAt } from './sphere';
import { unwantedTraits } from './traits';

const PAGE_SIZE = 20;
const cursorSchema = z.tuple([z.number(), z.number(), refField]);

function centreOf({ city, lat, lng }: SearchQuery): Position | null {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) throw commonRefusals.required().at(lat === undefined ? 'lat' : 'lng');
  if (!city) return null;
  const known = cityByCode(city);
  if (!known) throw commonRefusals.invalid().at('city');
  return known;
}

export async function searchOffers(
  { db, now }: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<RouteOutput<typeof searchRoutes.offers>> {
  const centre = centreOf(query);
  const terms = [...(await lookUp(db, keywordsOf(query.q ?? ''))).values()];
  const zone = query.timeZone ?? DEFAULT_TIME_ZONE;
  const day = dayIn(zone, now);
  const values: unknown[] = [];
  const bind = (value: unknown): string => `$${values.push(value)}`;

  const today = `published >= ${bind(Date.parse(instantAt(zone, day)))}
    and published < ${bind(Date.parse(instantAt(zone, shiftDay(day, 1))))}`;
  const gap =
    centre &&
    Object.entries(pointAt(centre))
      .map(([axis, value]) => `(${axis} - ${bind(value)}) * (${axis} - ${bind(value)})`)
      .join(' + ');
  const conditions = [
    `expires > ${bind(Date.parse(now))}`,
    `traits & ${bind(unwantedTraits(query))} = 0`,
    ...terms.map((ids) => `keys && ${bind(ids)}`),
    gap && `${gap} <= ${bind(gapAt(query.radiusKm ?? DEFAULT_RADIUS_KM))}`,
    query.published === 'today' && today,
    query.published === 'week' && `published >= ${bind(Date.parse(now) - 7 * DAY_MS)}`,
  ];
  const { sort = 'relevance' } = query;
  let rank = '0';
  if (sort === 'distance' && gap) rank = `-(${gap})`;
  if (sort === 'relevance' && terms.length > 0) {
    rank = `(${terms.map((ids) => `keys && ${bind(ids.map((id) => -id))}`).join(' and ')})::int`;
  }
  const after = query.cursor ? decodeCursor(query.cursor, cursorSchema).map(bind) : null;

  const { rows } = await db.$client.query<{
    total: number;
    newToday: number;
    page: (Omit<OfferCard, 'publishedAt'> & { rank: number; published: number })[];
  }>(
    `with matches as (
       select (${rank})::float8 as rank, published, offer_id from search_entries
       where ${conditions.filter(Boolean).join(' and ')}
     ), best as (
       select * from matches ${after ? `where (rank, published, offer_id) < (${after})` : ''}
       order by rank desc, published desc, offer_id desc limit ${PAGE_SIZE + 1}
     ), page as (
       select rank, published, id, title, company, contract_type as "contractType", city, lat, lng,
         salary_min_cents as "salaryMinCents", salary_max_cents as "salaryMaxCents",
         salary_period as "salaryPeriod"
       from best join offers on id = offer_id
     )
     select count(*)::int as total, (count(*) filter (where ${today}))::int as "newToday",
       (select coalesce(json_agg(page order by rank desc, published desc, id desc), '[]') from page) as page
     from matches`,
    values,
  );
  const { total, newToday, page } = only(rows);
  const last = page.length > PAGE_SIZE ? page[PAGE_SIZE - 1] : undefined;
  return {
    items: page.slice(0, PAGE_SIZE).map(({ rank, published, ...card }) => ({
      ...card,
      publishedAt: new Date(published).toISOString(),
      distanceKm: centre && Math.round(haversineKm(centre, card) * 100) / 100,
    })),
    nextCursor: last ? encodeCursor([last.rank, last.published, last.id]) : null,
    total: Math.min(total, MAX_TOTAL + 1),
    newToday,
  };
}
