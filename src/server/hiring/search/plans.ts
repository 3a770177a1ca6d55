import { SEARCH_PAGE_SIZE, type Sort } from '@shared/hiring/search/routes';

/** All that the text of a search's SQL depends on. The rest is in its `:values`. */
export interface Shape {
  hasKeys: boolean;
  hasTrade: boolean;
  hasCircle: boolean;
  hasTraits: boolean;
  hasPay: boolean;
  hasStart: boolean;
  hasDates: boolean;
  hasCursor: boolean;
  sort: Sort;
  /** How many of `:preference0`, `:preference1`… rank the entries, when the sort is by relevance. */
  preferences: number;
}

/** How one shape of search reads its matches. Each part is a `select` of entries. */
export interface Plan {
  /** Named subqueries that the others read. */
  shared: string[];
  all: string;
  /** An `order by` that makes `all` give its first matches sooner. */
  quickestOrder?: string;
  today: string;
  /** The best matches after the cursor: a page of them, and one more. */
  page: string;
}

/** The same sum as `squaredChord`, so that an alert and a search agree to the last bit. */
const SQUARED_CHORD = '(x - :x) * (x - :x) + (y - :y) * (y - :y) + (z - :z) * (z - :z)';

export const IS_SHOWN = 'shown_from <= :now and expires_at > :now';
export const BEST_FIRST = 'order by rank desc, published_at desc, offer_id desc';
const ONE_PAGE = `limit ${SEARCH_PAGE_SIZE + 1}`;

/** PostgreSQL cannot see a value inside a subquery, so it keeps one plan for all values. */
function hidden(value: string, type: string): string {
  return `(select ${value}::${type})`;
}

function holds(keys: string): string {
  return `keys @@ ${hidden(keys, 'tsquery')}`;
}

function publishedSince(from: string): string {
  return `published_at >= ${hidden(from, 'timestamptz')}`;
}

const IS_TODAY = publishedSince(':todayFrom');

function preferenceTests({ preferences }: Shape): string[] {
  return Array.from({ length: preferences }, (_, at) => holds(`:preference${at}`));
}

/** Higher comes first. */
function rankOf(shape: Shape): string {
  if (shape.sort === 'distance') return `-(${SQUARED_CHORD})`;
  const cases = preferenceTests(shape).map(
    (test, at) => `when ${test} then ${shape.preferences - at}`,
  );
  return cases.length > 0 ? `case ${cases.join(' ')} else 0 end` : '0';
}

/** The entries that pass these tests, and those of the search but for its keys and its dates. */
function entriesWhere(shape: Shape, rank: string, firstTests: string[] = []): string {
  const tests = [
    ...firstTests,
    shape.hasTraits && 'traits & :unwantedTraits = 0',
    shape.hasPay && `hourly_cents >= ${hidden(':minHourlyCents', 'int')}`,
    shape.hasStart && `starts_on <= ${hidden(':startsBy', 'date')}`,
    shape.hasCircle && `${SQUARED_CHORD} <= :maxSquaredChord`,
    IS_SHOWN,
  ].filter(Boolean);
  return `
    select ${rank} as rank, published_at, offer_id, city_code,
      ${shape.hasCircle ? SQUARED_CHORD : 'null::float8'} as squared_chord
    from search_entries where ${tests.join(' and ')}`;
}

/** The matches of a search that has no keys. */
function matches(shape: Shape, rank = '0'): string {
  return entriesWhere(shape, rank, shape.hasDates ? [publishedSince(':from')] : []);
}

/** `offset 0` leaves the planner no index to choose but that of the keys. */
function keyMatches(shape: Shape, rank = '0', ...otherKeyTests: string[]): string {
  const tests = [
    holds(':keys'),
    ...(shape.hasCircle ? [holds(':cellKeys')] : []),
    ...otherKeyTests,
  ];
  return `select * from (${entriesWhere(shape, rank, tests)} offset 0) entry
    where ${shape.hasDates ? publishedSince(':from') : 'true'}`;
}

function best({ hasCursor, sort }: Shape, rows: string): string {
  const after =
    sort === 'newest'
      ? 'where (published_at, offer_id) < (:publishedAt, :offerId)'
      : 'where (rank, published_at, offer_id) < (:rank::float8, :publishedAt, :offerId)';
  return `(
    select rank, published_at, offer_id, squared_chord from (${rows}) found
    ${hasCursor ? after : ''} ${BEST_FIRST} ${ONE_PAGE}
  )`;
}

/** Walks the index of dates. */
function latest(shape: Shape): Plan {
  const all = matches(shape);
  return {
    shared: [],
    all,
    quickestOrder: 'order by published_at desc',
    today: `${all} and ${IS_TODAY}`,
    page: best(shape, all),
  };
}

/** Walks the index of places or that of traits, in which each group is in order of date. */
function byGroups(shape: Shape, column: 'cell' | 'traits', groups: string): Plan {
  const inGroup = `${matches(shape, rankOf(shape))} and ${column} = wanted`;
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

/** Reads each match once, for all three parts. */
function byKeysAndCircle(shape: Shape): Plan {
  const nearby = keyMatches(shape, rankOf(shape));
  return {
    shared: [`nearby as materialized (${nearby})`],
    all: 'select * from nearby',
    today: `select from nearby where ${IS_TODAY}`,
    page: best(shape, 'select * from nearby'),
  };
}

/**
 * Fills the page from slices: the recent offers of the best rank, its older ones, then the same for
 * each lower rank. PostgreSQL reads a slice only if those before it leave the page short.
 */
function byKeys(shape: Shape): Plan {
  const preferred = preferenceTests(shape);
  const slices: string[] = [];
  for (let at = 0; at <= preferred.length; at += 1) {
    const noBetter = preferred.slice(0, at).map((test) => `not ${test}`);
    const ofThisRank = [...preferred.slice(at, at + 1), ...noBetter];
    for (const age of [holds(':recentKeys'), `not ${holds(':recentKeys')}`]) {
      const rank = String(preferred.length - at);
      slices.push(best(shape, keyMatches(shape, rank, ...ofThisRank, age)));
    }
  }
  return {
    shared: [],
    all: keyMatches(shape),
    today: `${keyMatches(shape, '0', holds(':todayKeys'))} and ${IS_TODAY}`,
    page: `${slices.join(' union all ')} ${ONE_PAGE}`,
  };
}

export function planFor(shape: Shape): Plan {
  // A trade has few offers in a circle, whereas other keys may be in them all. The nearest offers
  // can be in any slice.
  const readsEveryMatch = shape.hasCircle && (shape.hasTrade || shape.sort === 'distance');
  if (shape.hasKeys) return readsEveryMatch ? byKeysAndCircle(shape) : byKeys(shape);
  if (shape.hasCircle) return byGroups(shape, 'cell', ':cells');
  return shape.hasTraits ? byGroups(shape, 'traits', ':wantedTraits') : latest(shape);
}
