import { EARTH_RADIUS_KM } from '@shared/geo';
import { MAX_TOTAL, SEARCH_PAGE_SIZE, type SearchQuery } from '@shared/hiring/search/routes';
import type { Context } from '../../platform/context';
import { encodeCursor } from '../../platform/db/page';
import { only } from '../../platform/db/rows';
import { Content, JSON_TYPE } from '../../platform/http/endpoint';
import { BEST_FIRST, planFor, type Plan } from './plans';
import { requestFor } from './request';
import { statementFor } from './statement';

/** The one row that a search gives. */
interface Answer {
  total: string;
  newToday: string;
  /** The hits as JSON, with commas between. Null if there are none. */
  items: string | null;
  /** Where the page ends, if another follows. */
  last: unknown[] | null;
}

const DISTANCE_KM = `round(${2 * EARTH_RADIUS_KM} * asin(sqrt(squared_chord) / 2) * 100) / 100`;

const HIT = `concat(
  '{', (select fields from search_cards card where card.offer_id = numbered.offer_id),
  ',"distanceKm":', coalesce((${DISTANCE_KM})::text, 'null'), '}'
)`;

function answerFrom({ shared, all, quickestOrder = '', today, page }: Plan): string {
  return `
    with ${[...shared, `page as (${page})`].join(', ')}
    select "newToday", items, last,
      case when "newToday" > ${MAX_TOTAL} then ${MAX_TOTAL + 1}
        else (select count(*) from (${all} ${quickestOrder} limit ${MAX_TOTAL + 1}) found) end as total
    from (select count(*) as "newToday" from (${today}) found) counted, (
      select
        string_agg(${HIT}, ',') filter (where place <= ${SEARCH_PAGE_SIZE}) as items,
        case when count(*) > ${SEARCH_PAGE_SIZE} then
          json_agg(json_build_array(rank, published_at, offer_id)) filter (where place = ${SEARCH_PAGE_SIZE}) -> 0
        end as last
      from (select *, row_number() over (${BEST_FIRST}) as place from page) numbered
    ) listed`;
}

/** One page of the open offers that match, with their counts, ready to send. */
export async function searchOffers(
  ctx: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<Content> {
  return new Content(JSON_TYPE, await searchAsJson(ctx, query));
}

/** The hits come as JSON, and are passed on without being parsed. */
export async function searchAsJson(
  ctx: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<string> {
  const { shape, values, understood } = await requestFor(ctx, query);
  const { rows } = await ctx.db.$client.query<Answer>(
    statementFor(`page ${Object.values(shape)}`, () => answerFrom(planFor(shape)), values),
  );
  const { items, last, total, newToday } = only(rows);
  const nextCursor = JSON.stringify(last && encodeCursor(last));
  return `{"items":[${items ?? ''}],"nextCursor":${nextCursor},"total":${total},"newToday":${newToday},"understood":${JSON.stringify(understood)}}`;
}
