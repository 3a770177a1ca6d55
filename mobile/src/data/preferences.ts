import type { Language } from '@shared/language';
import { persistedStore } from './storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** What belongs to the phone rather than to an account. */
interface Preferences {
  welcomed: boolean;
  appearance: Appearance;
  /** Null follows the phone. */
  language: Language | null;
}

export const usePreferences = persistedStore<Preferences>('preferences', {
  welcomed: false,
  appearance: 'system',
  language: null,
});
