import { z } from 'zod';
import type { Refusal } from '../../api/refusal';
import { criteriaSchema, hasPlace, NO_CRITERIA, type Criteria } from '../search/criteria';
import type { RadiusKm } from '../search/routes';
import { EVERY_OFFER, type Search } from '../search/search';
import { wishRefusals } from './refusals';

export const TRANSPORTS = ['car', 'scooter', 'transit', 'foot'] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const STARTS = ['now', 'month', 'later'] as const;

/** A daily journey that most people accept. The user may choose another. */
export const USUAL_RADIUS_KM: Record<Transport, RadiusKm> = {
  car: 25,
  scooter: 10,
  transit: 10,
  foot: 5,
};

/** The answers to "Je cherche du travail". */
export const wishesSchema = criteriaSchema
  .pick({
    trades: true,
    location: true,
    area: true,
    lat: true,
    lng: true,
    radiusKm: true,
    workingTime: true,
    schedules: true,
    minHourlyCents: true,
  })
  .extend({ transport: z.enum(TRANSPORTS).nullable(), start: z.enum(STARTS).nullable() });
export type Wishes = z.infer<typeof wishesSchema>;

export const NO_WISHES = wishesSchema.parse({ ...NO_CRITERIA, transport: null, start: null });

export function checkWishes(wishes: Wishes): Refusal | null {
  return wishes.trades.length > 0 || hasPlace(wishes) ? null : wishRefusals.wishes_too_broad();
}

/** What suits these wishes. A job that asks for a licence mostly means a car. */
export function criteriaFor({ transport, start, ...criteria }: Wishes): Criteria {
  return {
    ...NO_CRITERIA,
    ...criteria,
    startsSoon: start === 'now',
    noLicence: transport !== null && transport !== 'car',
  };
}

export function searchFor(wishes: Wishes): Search {
  return { ...EVERY_OFFER, ...criteriaFor(wishes) };
}
