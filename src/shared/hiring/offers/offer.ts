import { z } from 'zod';
import { dayField, instantField } from '../../api/fields';

export const CONTRACT_TYPES = [
  'CDI',
  'CDD',
  'CDI_INT',
  'INTERIM',
  'ALTERNANCE',
  'APPRENTISSAGE',
  'JOB',
] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const WORKING_TIMES = ['full', 'part'] as const;
export type WorkingTime = (typeof WORKING_TIMES)[number];

/** When in the day or the week the work is done. */
export const SCHEDULES = ['morning', 'afternoon', 'night', 'weekend'] as const;
export type Schedule = (typeof SCHEDULES)[number];

export const SALARY_PERIODS = ['hour', 'month', 'year'] as const;
export type SalaryPeriod = (typeof SALARY_PERIODS)[number];

/** The ROME's fourteen domains, in the order of their letters A to N, then the rest. */
export const SECTORS = [
  'agriculture',
  'crafts',
  'finance',
  'sales',
  'media',
  'construction',
  'hospitality',
  'industry',
  'maintenance',
  'health',
  'services',
  'entertainment',
  'office',
  'transport',
  'other',
] as const;
export type Sector = (typeof SECTORS)[number];

/** The defaults let a phone open the offers and cards that it stored before they had these fields. */
export const offerSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  /** Null is "confidential". */
  company: z.string().nullable(),
  contractType: z.enum(CONTRACT_TYPES),
  /** Null is unknown, and matches neither filter. */
  workingTime: z.enum(WORKING_TIMES).nullable().default(null),
  hours: z.string().nullable().default(null),
  sector: z.enum(SECTORS),
  /** Its trade in France Travail's list, such as N1101. */
  romeCode: z.string().nullable().default(null),
  /** Null, here and for the licence, if the feed does not say. */
  beginnersWelcome: z.boolean().nullable().default(null),
  licenceRequired: z.boolean().nullable().default(null),
  city: z.string(),
  /** INSEE's code. */
  cityCode: z.string(),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
  salaryMinCents: z.int().nullable(),
  salaryMaxCents: z.int().nullable(),
  salaryPeriod: z.enum(SALARY_PERIODS).nullable(),
  startDate: dayField.nullable().default(null),
  publishedAt: instantField,
  expiresAt: instantField.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

/** What a list shows of an offer. */
export const offerCardSchema = offerSchema.pick({
  id: true,
  title: true,
  company: true,
  contractType: true,
  workingTime: true,
  hours: true,
  city: true,
  lat: true,
  lng: true,
  salaryMinCents: true,
  salaryMaxCents: true,
  salaryPeriod: true,
  startDate: true,
  publishedAt: true,
});
export type OfferCard = z.infer<typeof offerCardSchema>;
