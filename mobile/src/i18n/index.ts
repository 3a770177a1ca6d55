// Hermes has no Intl.PluralRules, without which French would read "0 offres".
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@shared/language';
import { usePreferences } from '../data/preferences';
import { deviceLanguage } from '../lib/locale';
import * as domains from './domains';

type Translation = { [Domain in keyof typeof domains]: (typeof domains)[Domain]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function resourcesIn(language: Language): { translation: object } {
  const entries = Object.entries(domains).map(([domain, texts]) => [domain, texts[language]]);
  return { translation: Object.fromEntries(entries) };
}

function wantedLanguage(): Language {
  return usePreferences.getState().language ?? deviceLanguage();
}

export async function startTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: wantedLanguage(),
    resources: { fr: resourcesIn('fr'), en: resourcesIn('en') },
    // React Native shows text as text.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(() => {
    if (i18next.language !== wantedLanguage()) void i18next.changeLanguage(wantedLanguage());
  });
}
