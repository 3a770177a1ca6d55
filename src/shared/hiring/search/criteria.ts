import { z } from 'zod';
import { centsField, latField, lngField, text } from '../../api/fields';
import { CONTRACT_TYPES, SCHEDULES, SECTORS, WORKING_TIMES } from '../offers/offer';
import {
  DEFAULT_RADIUS_KM,
  MAX_TRADES,
  placeCodeField,
  RADII_KM,
  tradeField,
  type SearchQuery,
} from './routes';

/** What someone is looking for: the search screen's state, and what an alert keeps. */
export const criteriaSchema = z.object({
  keywords: text(200),
  trades: z.array(tradeField).max(MAX_TRADES),
  /** The place's name as it is shown. Empty is anywhere. */
  location: text(100),
  /** The code of a department or a region. It stands in place of a position and a radius. */
  area: placeCodeField.nullable(),
  lat: latField.nullable(),
  lng: lngField.nullable(),
  radiusKm: z.literal(RADII_KM),
  contractTypes: z.array(z.enum(CONTRACT_TYPES)).max(CONTRACT_TYPES.length),
  sectors: z.array(z.enum(SECTORS)).max(SECTORS.length),
  workingTime: z.enum(WORKING_TIMES).nullable(),
  minHourlyCents: centsField.nullable(),
  schedules: z.array(z.enum(SCHEDULES)).max(SCHEDULES.length),
  startsSoon: z.boolean(),
  beginners: z.boolean(),
  noLicence: z.boolean(),
});
export type Criteria = z.infer<typeof criteriaSchema>;

export const ANYWHERE = { location: '', area: null, lat: null, lng: null };

export const ANY_TERMS = {
  contractTypes: [],
  workingTime: null,
  minHourlyCents: null,
  schedules: [],
  startsSoon: false,
  beginners: false,
  noLicence: false,
} satisfies Partial<Criteria>;

export const NO_CRITERIA: Criteria = {
  keywords: '',
  trades: [],
  ...ANYWHERE,
  radiusKm: DEFAULT_RADIUS_KM,
  sectors: [],
  ...ANY_TERMS,
};

export function hasPlace({ area, lat }: Pick<Criteria, 'area' | 'lat'>): boolean {
  return area !== null || lat !== null;
}

/** The one way from criteria to a search, so that an alert finds what the screen finds. */
export function queryOf({
  keywords,
  trades,
  area,
  lat,
  lng,
  radiusKm,
  contractTypes,
  sectors,
  workingTime,
  minHourlyCents,
  schedules,
  startsSoon,
  beginners,
  noLicence,
}: Criteria): SearchQuery {
  return {
    ...(keywords !== '' && { q: keywords }),
    ...(trades.length > 0 && { trade: trades }),
    ...(area ? { city: area } : lat !== null && lng !== null && { lat, lng, radiusKm }),
    ...(contractTypes.length > 0 && { contractType: contractTypes }),
    ...(sectors.length > 0 && { sector: sectors }),
    ...(workingTime && { workingTime }),
    ...(minHourlyCents !== null && { minHourlyCents }),
    ...(schedules.length > 0 && { schedule: schedules }),
    ...(startsSoon && { startsSoon }),
    ...(beginners && { beginners }),
    ...(noLicence && { noLicence }),
  };
}

export function findsTheSame(a: Criteria, b: Criteria): boolean {
  return JSON.stringify(queryOf(a)) === JSON.stringify(queryOf(b));
}

/** Criteria as a screen's parameter, which has to be a string. */
export function encodeCriteria(criteria: Criteria): string {
  return JSON.stringify(criteria);
}

/** A link can hold anything, so what cannot be read is no criteria. */
export function decodeCriteria(encoded: string | undefined): Criteria {
  try {
    return criteriaSchema.parse({ ...NO_CRITERIA, ...JSON.parse(encoded ?? '') });
  } catch {
    return NO_CRITERIA;
  }
}
