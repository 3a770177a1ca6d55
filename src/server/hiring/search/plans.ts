import { SEARCH_PAGE_SIZE, type Sort } from '@shared/hiring/search/routes';

/** All that the text of a search's SQL depends on. The rest is in its `:values`. */
export interface Shape {
  hasKeywords: boolean;
  hasPlace: boolean;
  hasTraits: boolean;
  hasDates: boolean;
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

const ASKED = 'asked as materialized (select * from search_query(:words, :stems))';
const asked = (part: string): string => `keys @@ (select ${part} from asked)`;
const ANYWHERE = asked('anywhere');
const IN_TITLE = asked('in_title');

/** Higher comes first. */
const RANKS: Record<Sort, string> = {
  relevance: `(${IN_TITLE})::int`,
  newest: '0',
  distance: `-(${GAP})`,
};

/** Keeps a value from the planner, which would otherwise plan anew whenever it looks selective. */
function hidden(value: string, type: string): string {
  return `(select ${value}::${type})`;
}

function holds(keys: string): string {
  return `keys @@ ${hidden(keys, 'tsquery')}`;
}

function publishedIn(from: string, until: string): string {
  return `published_at >= ${hidden(from, 'timestamptz')} and published_at < ${hidden(until, 'timestamptz')}`;
}

const IS_TODAY = publishedIn(':todayFrom', ':todayUntil');

/** The rows of `source` that pass every test but the keywords. */
function matches({ hasPlace, hasTraits, hasDates }: Shape, source: string, rank = '0'): string {
  const tests = [
    ...(hasTraits ? ['traits & :unwanted = 0'] : []),
    ...(hasDates ? [publishedIn(':from', ':until')] : []),
    ...(hasPlace ? [`${GAP} <= :reach`] : []),
    'expires_at > :now',
  ];
  return `
    select ${rank} as rank, published_at, offer_id, ${hasPlace ? GAP : 'null::float8'} as gap
    from ${source} entry where ${tests.join(' and ')}`;
}

/** `offset 0` leaves the planner no index to choose but that of the keys. */
function entriesWhere(...keyTests: string[]): string {
  return `(select * from search_entries where ${keyTests.join(' and ')} offset 0)`;
}

function best({ hasCursor, sort }: Shape, rows: string): string {
  const after =
    sort === 'newest'
      ? 'where (published_at, offer_id) < (:publishedAt, :offerId)'
      : 'where (rank, published_at, offer_id) < (:rank::float8, :publishedAt, :offerId)';
  return `(select * from (${rows}) found ${hasCursor ? after : ''} ${BEST_FIRST} ${ONE_PAGE})`;
}

/** Walks the index of dates. */
function latest(shape: Shape): Plan {
  const all = matches(shape, 'search_entries');
  return {
    shared: [],
    all: `${all} order by published_at desc`,
    today: `${all} and ${IS_TODAY}`,
    page: best(shape, all),
  };
}

/** Walks the index of places or that of traits, in which each group is in order of date. */
function byGroups(shape: Shape, column: 'cell' | 'traits', groups: string): Plan {
  const inGroup = `${matches(shape, 'search_entries', RANKS[shape.sort])} and ${column} = wanted`;
  // `offset 0` keeps this a loop, where the planner might prefer a join that reads every group.
  const eachGroup = (rows: string): string =>
    `select found.* from unnest(${hidden(groups, 'int[]')}) wanted, lateral (${rows} offset 0) found`;
  return {
    shared: [],
    all: eachGroup(inGroup),
    today: eachGroup(`${inGroup} and ${IS_TODAY}`),
    page: best(shape, eachGroup(best(shape, inGroup))),
  };
}

/** Few offers have both the keywords and the place, so each is read once, for all three parts. */
function byKeywordsAndPlace(shape: Shape): Plan {
  const nearby = matches(shape, entriesWhere(ANYWHERE, holds(':cellKeys')), RANKS[shape.sort]);
  return {
    shared: [ASKED, `nearby as materialized (${nearby})`],
    all: 'select from nearby',
    today: `select from nearby where ${IS_TODAY}`,
    page: best(shape, 'select * from nearby'),
  };
}

/** Fills the page from slices, best first. A slice is read only if those before it fall short. */
function byKeywords(shape: Shape): Plan {
  const recentThenOlder = (keywords: string, rank: string): string[] =>
    [holds(':recentKeys'), `not ${holds(':recentKeys')}`].map((age) =>
      best(shape, matches(shape, entriesWhere(keywords, age), rank)),
    );
  const slices =
    shape.sort === 'relevance'
      ? [
          ...recentThenOlder(IN_TITLE, '1'),
          ...recentThenOlder(`${ANYWHERE} and not ${IN_TITLE}`, '0'),
        ]
      : recentThenOlder(ANYWHERE, '0');
  return {
    shared: [ASKED],
    // The index is slow to merge the many stems of a prefix, and one of them often fills the count.
    all: ['likeliest', 'others']
      .map((part) => matches(shape, entriesWhere(asked(part))))
      .join(' union all '),
    today: `${matches(shape, entriesWhere(ANYWHERE, holds(':todayKeys')))} and ${IS_TODAY}`,
    page: `${slices.join(' union all ')} ${ONE_PAGE}`,
  };
}

export function planFor(shape: Shape): Plan {
  if (shape.hasKeywords) return shape.hasPlace ? byKeywordsAndPlace(shape) : byKeywords(shape);
  if (shape.hasPlace) return byGroups(shape, 'cell', ':cells');
  return shape.hasTraits ? byGroups(shape, 'traits', ':kinds') : latest(shape);
}
