import { SEARCH_PAGE_SIZE, type Sort } from '@shared/search/routes';

/** All that the text of a search's SQL depends on. The rest is in its `:values`. */
export interface Shape {
  hasKeywords: boolean;
  hasPlace: boolean;
  hasFilters: boolean;
  hasCursor: boolean;
  sort: Sort;
}

/** How one shape of search reads its matches. Each part is a `select` of entries. */
export interface Plan {
  /** Named subqueries that the others read. */
  shared: string[];
  /** Every match, in whatever order gives the first ones soonest. */
  all: string;
  today: string;
  /** The best matches after the cursor: a page of them, and one more. */
  page: string;
}

/** The same sum as `gapBetween`, so that an alert and a search agree to the last bit. */
const GAP = '(x - :x) * (x - :x) + (y - :y) * (y - :y) + (z - :z) * (z - :z)';

export const BEST_FIRST = 'order by rank desc, published_at desc, offer_id desc';
const ONE_PAGE = `limit ${SEARCH_PAGE_SIZE + 1}`;

const ASKED = 'asked as materialized (select * from search_query(:words, :stems, false))';
const ANYWHERE = 'keys @@ (select anywhere from asked)';
const IN_TITLE = 'keys @@ (select in_title from asked)';

/** Keeps a value from the planner, which would otherwise plan anew whenever it looks selective. */
function hidden(value: string, type: string): string {
  return `(select ${value}::${type})`;
}

function publishedIn(from: string, until: string): string {
  return `published_at >= ${hidden(from, 'timestamptz')} and published_at < ${hidden(until, 'timestamptz')}`;
}

const IS_TODAY = publishedIn(':todayFrom', ':todayUntil');

function matches({ hasPlace, hasFilters }: Shape, conditions: string[], rank = '0'): string {
  const tests = [
    ...conditions,
    ...(hasFilters ? ['traits & :unwanted = 0', publishedIn(':from', ':until')] : []),
    ...(hasPlace ? [`${GAP} <= :reach`] : []),
    'expires_at > :now',
  ];
  return `
    select ${rank} as rank, published_at, offer_id, ${hasPlace ? GAP : 'null::float8'} as gap
    from search_entries where ${tests.join(' and ')}`;
}

function best({ hasCursor }: Shape, rows: string): string {
  const after = 'where (rank, published_at, offer_id) < (:rank::float8, :publishedAt, :offerId)';
  return `(select * from (${rows}) found ${hasCursor ? after : ''} ${BEST_FIRST} ${ONE_PAGE})`;
}

/** Walks the index of dates. */
function latest(shape: Shape): Plan {
  return {
    shared: [],
    all: `${matches(shape, [])} order by published_at desc`,
    today: matches(shape, [IS_TODAY]),
    page: best(shape, matches(shape, [])),
  };
}

/** Walks the index of places, in which each cell is in order of date. */
function byPlace(shape: Shape): Plan {
  const rank = shape.sort === 'distance' ? `-(${GAP})` : '0';
  const inCell = (...conditions: string[]): string =>
    matches(shape, ['cell = near', ...conditions], rank);
  // `offset 0` stops the planner from turning the loop into a join that reads other cells too.
  const eachCell = (rows: string): string =>
    `select found.* from unnest(${hidden(':cells', 'int[]')}) near, lateral (${rows} offset 0) found`;
  return {
    shared: [],
    all: eachCell(inCell()),
    today: eachCell(inCell(IS_TODAY)),
    page: best(shape, eachCell(best(shape, inCell()))),
  };
}

/** Few offers have both the keywords and the place, so each is read once, for all three parts. */
function byKeywordsAndPlace(shape: Shape): Plan {
  const rank = { relevance: `(${IN_TITLE})::int`, newest: '0', distance: `-(${GAP})` }[shape.sort];
  const nearby = matches(shape, [ANYWHERE, `keys @@ ${hidden(':cellKeys', 'tsquery')}`], rank);
  return {
    shared: [ASKED, `nearby as materialized (${nearby})`],
    all: 'select from nearby',
    today: `select from nearby where ${IS_TODAY}`,
    page: best(shape, 'select * from nearby'),
  };
}

/** Fills the page from slices, best first. A slice is read only if those before it fall short. */
function byKeywords(shape: Shape): Plan {
  const isRecent = `keys @@ ${hidden(':recentKeys', 'tsquery')}`;
  const byAge = (keywords: string, rank: string): string[] => [
    matches(shape, [keywords, isRecent], rank),
    matches(shape, [keywords, `not ${isRecent}`], rank),
  ];
  const slices =
    shape.sort === 'relevance'
      ? [...byAge(IN_TITLE, '1'), ...byAge(`${ANYWHERE} and not ${IN_TITLE}`, '0')]
      : byAge(ANYWHERE, '0');
  return {
    shared: [ASKED],
    all: matches(shape, [ANYWHERE]),
    today: matches(shape, [ANYWHERE, `keys @@ ${hidden(':todayKeys', 'tsquery')}`, IS_TODAY]),
    page: `${slices.map((slice) => best(shape, slice)).join(' union all ')} ${ONE_PAGE}`,
  };
}

export function planFor(shape: Shape): Plan {
  if (shape.hasKeywords) return shape.hasPlace ? byKeywordsAndPlace(shape) : byKeywords(shape);
  return shape.hasPlace ? byPlace(shape) : latest(shape);
}
