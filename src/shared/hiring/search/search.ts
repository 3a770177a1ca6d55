import { ANYWHERE, hasPlace, NO_CRITERIA, queryOf, type Criteria } from './criteria';
import { RADII_KM, type PUBLISHED_WINDOWS, type SearchQuery, type Sort } from './routes';

/** Criteria, and the two choices that make sense for a list but not for an alert. */
export interface Search extends Criteria {
  published: (typeof PUBLISHED_WINDOWS)[number] | null;
  sort: Sort;
}

export const EVERY_OFFER: Search = { ...NO_CRITERIA, published: null, sort: 'relevance' };

/** What the filters sheet sets. Sectors have a sheet of their own. */
export const NO_FILTERS: Partial<Search> = {
  contractTypes: [],
  workingTime: null,
  minHourlyCents: null,
  schedules: [],
  startsSoon: false,
  beginners: false,
  noLicence: false,
  published: null,
};

export function countFilters(search: Search): number {
  const filters = Object.keys(NO_FILTERS) as (keyof Search)[];
  return filters.flatMap<unknown>((filter) => search[filter]).filter(Boolean).length;
}

/** With no place there is no distance to sort by. */
export function sortOf({ sort, lat }: Search): Sort {
  return sort === 'distance' && lat === null ? 'relevance' : sort;
}

export function searchQueryOf(search: Search, timeZone: string): SearchQuery {
  const { published } = search;
  return { ...queryOf(search), ...(published && { published }), sort: sortOf(search), timeZone };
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
