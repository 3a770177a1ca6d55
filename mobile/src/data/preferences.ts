import { z } from 'zod';
import { LANGUAGES } from '@shared/language';
import { persistedStore } from './storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** What belongs to the phone rather than to an account. */
const preferencesSchema = z.object({
  welcomed: z.boolean(),
  appearance: z.enum(APPEARANCES),
  /** Null follows the phone. */
  language: z.enum(LANGUAGES).nullable(),
});

export const usePreferences = persistedStore('preferences', preferencesSchema, {
  welcomed: false,
  appearance: 'system',
  language: null,
});
