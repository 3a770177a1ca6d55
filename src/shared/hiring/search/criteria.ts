import { z } from 'zod';
import { latField, lngField, text } from '../../api/fields';
import { CONTRACT_TYPES, SECTORS, WORKING_TIMES } from '../offers/offer';
import { DEFAULT_RADIUS_KM, RADII_KM, type SearchQuery } from './routes';

/** What someone is looking for: the search screen's state, and what an alert keeps. */
export const criteriaSchema = z.object({
  keywords: text(200),
  /** The place's name as it is shown. Empty is anywhere. */
  location: text(100),
  lat: latField.nullable(),
  lng: lngField.nullable(),
  radiusKm: z.literal(RADII_KM),
  contractTypes: z.array(z.enum(CONTRACT_TYPES)).max(CONTRACT_TYPES.length),
  sectors: z.array(z.enum(SECTORS)).max(SECTORS.length),
  workingTime: z.enum(WORKING_TIMES).nullable(),
});
export type Criteria = z.infer<typeof criteriaSchema>;

export const NO_CRITERIA: Criteria = {
  keywords: '',
  location: '',
  lat: null,
  lng: null,
  radiusKm: DEFAULT_RADIUS_KM,
  contractTypes: [],
  sectors: [],
  workingTime: null,
};

/** The one way from criteria to a search, so that an alert finds what the screen finds. */
export function queryOf({
  keywords,
  lat,
  lng,
  radiusKm,
  contractTypes,
  sectors,
  workingTime,
}: Criteria): SearchQuery {
  return {
    ...(keywords !== '' && { q: keywords }),
    ...(lat !== null && lng !== null && { lat, lng, radiusKm }),
    ...(contractTypes.length > 0 && { contractType: contractTypes }),
    ...(sectors.length > 0 && { sector: sectors }),
    ...(workingTime && { workingTime }),
  };
}

/** Criteria as a screen's parameter, which has to be a string. */
export function encodeCriteria(criteria: Criteria): string {
  return JSON.stringify(criteria);
}

/** A link can hold anything, so what cannot be read is no criteria. */
export function decodeCriteria(encoded: string | undefined): Criteria {
  try {
    return criteriaSchema.parse(JSON.parse(encoded ?? ''));
  } catch {
    return NO_CRITERIA;
  }
}
