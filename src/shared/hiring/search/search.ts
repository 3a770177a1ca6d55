import type { Instant } from '../../time';
import { ANY_TERMS, ANYWHERE, hasPlace, NO_CRITERIA, queryOf, type Criteria } from './criteria';
import { RADII_KM, type PUBLISHED_WINDOWS, type SearchQuery, type Sort } from './routes';

/** Criteria, and what makes sense for a list but not for an alert. */
export interface Search extends Criteria {
  published: (typeof PUBLISHED_WINDOWS)[number] | null;
  /** Keeps to what is new since then: the user's last visit. */
  since: Instant | null;
  sort: Sort;
  /** For a search around the phone, when it gave its position. */
  locatedAt: Instant | null;
}

export const EVERY_OFFER: Search = {
  ...NO_CRITERIA,
  published: null,
  since: null,
  sort: 'relevance',
  locatedAt: null,
};

/** What the filters sheet sets. Sectors have a sheet of their own. */
export const NO_FILTERS: Partial<Search> = {
  ...ANY_TERMS,
  published: null,
  since: null,
};

export function countFilters(search: Search): number {
  const filters = Object.keys(NO_FILTERS) as (keyof Search)[];
  return filters.flatMap<unknown>((filter) => search[filter]).filter(Boolean).length;
}

/** What is sought, without the where and the how: "Cariste, Magasinier, nuit". */
export function wordsOf({ trades, keywords }: Criteria): string {
  return [...trades, keywords.trim()].filter(Boolean).join(', ');
}

/** With no place there is no distance to sort by. */
export function sortOf({ sort, lat }: Search): Sort {
  return sort === 'distance' && lat === null ? 'relevance' : sort;
}

export function searchQueryOf(search: Search, timeZone: string): SearchQuery {
  const { published, since } = search;
  return {
    ...queryOf(search),
    ...(published && { published }),
    ...(since && { since }),
    sort: sortOf(search),
    timeZone,
  };
}

interface Widening {
  what: 'radius' | 'filters' | 'place' | 'keywords';
  changes: Partial<Search>;
}

/** The smallest step that could turn up more offers. Null if the search already takes them all. */
export function widen(search: Search): Widening | null {
  const radiusKm = RADII_KM.find((radius) => radius > search.radiusKm);
  if (search.lat !== null && radiusKm) return { what: 'radius', changes: { radiusKm } };
  if (countFilters(search) + search.sectors.length > 0) {
    return { what: 'filters', changes: { ...NO_FILTERS, sectors: [] } };
  }
  if (hasPlace(search)) return { what: 'place', changes: ANYWHERE };
  if (search.keywords === '' && search.trades.length === 0) return null;
  return { what: 'keywords', changes: { keywords: '', trades: [] } };
}
