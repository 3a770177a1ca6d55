import { getCalendars, getLocales } from 'expo-localization';
import { preferredLanguage, type Language } from '@shared/language';
import { DEFAULT_TIME_ZONE } from '@shared/time';

export function deviceLanguage(): Language {
  return preferredLanguage(getLocales().map((locale) => locale.languageTag));
}

export function deviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? DEFAULT_TIME_ZONE;
}
