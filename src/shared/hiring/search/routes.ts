import { z } from 'zod';
import { expecting } from '../../api/causes';
import {
  centsField,
  instantField,
  latField,
  line,
  lngField,
  text,
  timeZoneField,
} from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import {
  CONTRACT_TYPES,
  offerCardSchema,
  SCHEDULES,
  SECTORS,
  WORKING_TIMES,
} from '../offers/offer';
import { offerParams } from '../offers/routes';

export const RADII_KM = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 25;

export const SEARCH_PAGE_SIZE = 20;

/** Counting stops here: a `total` above it means "more than this many". `newToday` is always exact. */
export const MAX_TOTAL = 1000;

export const MAX_TRADES = 10;

/** A trade goes by its French name, as `GET /v1/trades` gives it. */
export const tradeField = line(100);

/** The code of a commune, a work area, a department or a region, as `GET /v1/cities` gives it. */
export const placeCodeField = text(40);

/** An offer "starts soon" if it starts within this many days, or as soon as possible. */
export const SOON_DAYS = 14;

/** Where matches lie in more communes than this, the map counts them by department. */
export const MAX_COMMUNE_SPOTS = 150;

export const PUBLISHED_WINDOWS = ['today', 'week'] as const;

export const SORTS = ['relevance', 'newest', 'distance'] as const;
export type Sort = (typeof SORTS)[number];

/** A query parameter that may be given once or several times. */
function repeatable<Value extends string>(
  one: z.ZodType<Value, Value>,
  max = 50,
): z.ZodType<Value[], Value | Value[]> {
  return z.union([one.transform((value) => [value]), z.array(one).max(max)]);
}

/** Coercion alone would read an empty parameter as 0, a place in the Atlantic. */
const figure = z.union([z.number(), z.string().trim().min(1).transform(Number)]);

const flag = z.union([z.boolean(), z.stringbool()]);

export const searchQuerySchema = pageQuery
  .extend({
    q: text(200),
    trade: repeatable(tradeField, MAX_TRADES).describe('Offers of any of these trades'),
    city: placeCodeField,
    lat: figure.pipe(latField),
    lng: figure.pipe(lngField),
    radiusKm: figure.pipe(z.literal(RADII_KM)),
    contractType: repeatable(z.enum(CONTRACT_TYPES)),
    sector: repeatable(z.enum(SECTORS)),
    workingTime: z.enum(WORKING_TIMES),
    minHourlyCents: figure.pipe(centsField).describe('Gross. An offer with no pay fails it.'),
    schedule: repeatable(z.enum(SCHEDULES)).describe('Offers with any of these'),
    startsSoon: flag,
    beginners: flag,
    noLicence: flag,
    published: z.enum(PUBLISHED_WINDOWS),
    since: instantField.describe('Only what was published from this moment on'),
    spot: z
      .string()
      .regex(/^\d[\dAB]\d{0,3}$/, expecting('place'))
      .describe('Only the offers of one spot of the map, by its `id`'),
    sort: z.enum(SORTS),
    timeZone: timeZoneField,
  })
  .partial();
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchHitSchema = offerCardSchema.extend({ distanceKm: z.number().nullable() });
export type SearchHit = z.infer<typeof searchHitSchema>;

/** What the server made of `q`. It says nothing of the other parameters. */
export const understoodSchema = z.object({
  /** The trades that the words named, or that do the activity which they named. */
  trades: z.array(z.string()),
  /** The other words, which an offer must hold. Filler is left out. */
  keywords: z.array(z.string()),
  contractTypes: z.array(z.enum(CONTRACT_TYPES)),
  workingTime: z.enum(WORKING_TIMES).nullable(),
  beginners: z.boolean(),
  noLicence: z.boolean(),
  corrections: z.array(z.object({ typed: z.string(), meant: z.string() })),
});
export type Understood = z.infer<typeof understoodSchema>;

const NOTHING_ASKED: Understood = {
  trades: [],
  keywords: [],
  contractTypes: [],
  workingTime: null,
  beginners: false,
  noLicence: false,
  corrections: [],
};

/** The matches in one commune, or in one department. */
export const offerSpotSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
});
export type OfferSpot = z.infer<typeof offerSpotSchema>;

export const searchRoutes = defineRoutes({
  offers: {
    method: 'GET',
    path: '/v1/offers',
    access: 'public',
    summary: 'Search the open offers',
    query: searchQuerySchema,
    output: pageOf(searchHitSchema).extend({
      total: z.int(),
      newToday: z.int(),
      understood: understoodSchema.default(NOTHING_ASKED),
    }),
  },
  spots: {
    method: 'GET',
    path: '/v1/offer-spots',
    access: 'public',
    summary: 'Count every match of a search by place, for the map',
    query: searchQuerySchema,
    output: pageOf(offerSpotSchema).extend({ total: z.int() }),
  },
  similar: {
    method: 'GET',
    path: '/v1/offers/:id/similar',
    access: 'public',
    summary: 'List a few open offers of the same trade near this one, nearest first',
    params: offerParams,
    output: pageOf(searchHitSchema),
  },
  trades: {
    method: 'GET',
    path: '/v1/trades',
    access: 'public',
    summary: 'Suggest trades for what has been typed so far, or those with most offers',
    query: z.object({ q: text(200).optional() }),
    output: pageOf(z.object({ name: z.string() })),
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
