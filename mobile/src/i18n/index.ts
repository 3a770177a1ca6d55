// Hermes has no Intl.PluralRules, without which French would read "0 offres".
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@shared/language';
import { usePreferences } from '../data/preferences';
import { deviceLanguage } from '../lib/locale';
import { texts as common } from './common';
import { gatherTexts, type Texts, type TextSources } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export type FeatureTexts = Omit<TextSources, 'common'>;

function wantedLanguage(): Language {
  return usePreferences.getState().language ?? deviceLanguage();
}

export async function startTranslations(features: FeatureTexts): Promise<void> {
  const all = { ...features, common: { texts: () => common } };
  await i18next.use(initReactI18next).init({
    lng: wantedLanguage(),
    resources: {
      fr: { translation: gatherTexts(all, 'fr') },
      en: { translation: gatherTexts(all, 'en') },
    },
    // React Native shows text as text.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(() => {
    if (i18next.language !== wantedLanguage()) void i18next.changeLanguage(wantedLanguage());
  });
}
