import { z } from 'zod';
import { latField, lngField, text, timeZoneField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { CONTRACT_TYPES, offerCardSchema, SECTORS, WORKING_TIMES } from '../offers/offer';

export const RADII_KM = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 25;

export const SEARCH_PAGE_SIZE = 20;

/** Counting stops here: a `total` above it means "more than this many". `newToday` is always exact. */
export const MAX_TOTAL = 1000;

export const PUBLISHED_WINDOWS = ['today', 'week'] as const;

export const SORTS = ['relevance', 'newest', 'distance'] as const;
export type Sort = (typeof SORTS)[number];

/** A query parameter that may be given once or several times. */
function repeatable<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], Value | Value[]> {
  const one = z.literal(values);
  return z.union([one.transform((value) => [value]), z.array(one).max(50)]);
}

/** Coercion alone would read an empty parameter as 0, a place in the Atlantic. */
const figure = z.union([z.number(), z.string().trim().min(1).transform(Number)]);

export const searchQuerySchema = pageQuery
  .extend({
    q: text(200),
    city: text(5),
    lat: figure.pipe(latField),
    lng: figure.pipe(lngField),
    radiusKm: figure.pipe(z.literal(RADII_KM)),
    contractType: repeatable(CONTRACT_TYPES),
    sector: repeatable(SECTORS),
    workingTime: z.enum(WORKING_TIMES),
    published: z.enum(PUBLISHED_WINDOWS),
    sort: z.enum(SORTS),
    timeZone: timeZoneField,
  })
  .partial();
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchHitSchema = offerCardSchema.extend({ distanceKm: z.number().nullable() });
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchRoutes = defineRoutes({
  offers: {
    method: 'GET',
    path: '/v1/offers',
    access: 'public',
    summary: 'Search the open offers',
    query: searchQuerySchema,
    output: pageOf(searchHitSchema).extend({ total: z.int(), newToday: z.int() }),
  },
  titles: {
    method: 'GET',
    path: '/v1/job-titles',
    access: 'public',
    summary: 'Suggest job titles for what has been typed so far',
    query: z.object({ q: text(200) }),
    output: pageOf(z.object({ title: z.string() })),
  },
});
