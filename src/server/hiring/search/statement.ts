import type { QueryConfig } from 'pg';
import { EARTH_RADIUS_KM } from '@shared/geo';
import { MAX_TOTAL, SEARCH_PAGE_SIZE } from '@shared/hiring/search/routes';
import { BEST_FIRST, planFor, type Plan, type Shape } from './plans';

/** What stands for each `:name` in the SQL. */
export type Values = Record<string, unknown>;

/** The one row that a search gives. */
export interface Answer {
  total: string;
  newToday: string;
  /** A JSON array of hits. Null if there are none. */
  items: string | null;
  /** Where the page ends, if another follows. */
  last: unknown[] | null;
}

const HIT = `
  select id, title, company, contract_type as "contractType", city, lat, lng,
    working_time as "workingTime", hours, start_date as "startDate",
    salary_min_cents as "salaryMinCents", salary_max_cents as "salaryMaxCents",
    salary_period as "salaryPeriod",
    to_char(published_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "publishedAt",
    round(${2 * EARTH_RADIUS_KM} * asin(sqrt(gap) / 2) * 100) / 100 as "distanceKm"
  from offers where id = offer_id`;

function answerFrom({ shared, all, today, page }: Plan): string {
  return `
    with ${[...shared, `page as (${page})`].join(', ')}
    select "newToday", items, last,
      case when "newToday" > ${MAX_TOTAL} then ${MAX_TOTAL + 1}
        else (select count(*) from (${all} limit ${MAX_TOTAL + 1}) found) end as total
    from (select count(*) as "newToday" from (${today}) found) counted, (
      select
        json_agg((select hit from (${HIT}) hit)) filter (where place <= ${SEARCH_PAGE_SIZE})::text as items,
        case when count(*) > ${SEARCH_PAGE_SIZE} then
          json_agg(json_build_array(rank, published_at, offer_id)) filter (where place = ${SEARCH_PAGE_SIZE}) -> 0
        end as last
      from (select *, row_number() over (${BEST_FIRST}) as place from page) numbered
    ) listed`;
}

const statements = new Map<string, { text: string; names: string[] }>();

/** Named, so that a connection plans each shape once. */
export function statementFor(shape: Shape, values: Values): QueryConfig {
  const name = `search ${Object.values(shape)}`;
  if (!statements.has(name)) statements.set(name, numbered(answerFrom(planFor(shape))));
  const { text, names } = statements.get(name)!;
  return { name, text, values: names.map((key) => values[key]) };
}

/** Turns each `:name` into `$1`, `$2`…, and lists the names in that order. */
function numbered(sql: string): { text: string; names: string[] } {
  const placeholder = /(?<![:\w]):(\w+)/g;
  const names = [...new Set(Array.from(sql.matchAll(placeholder), ([, name]) => name!))];
  return { text: sql.replace(placeholder, (_, name) => `$${names.indexOf(name) + 1}`), names };
}
