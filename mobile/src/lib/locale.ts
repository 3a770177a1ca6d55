import { getCalendars, getLocales } from 'expo-localization';
import { timeZoneField } from '@shared/api/fields';
import { preferredLanguage, type Language } from '@shared/language';
import { DEFAULT_TIME_ZONE } from '@shared/time';

export function deviceLanguage(): Language {
  return preferredLanguage(getLocales().map((locale) => locale.languageTag));
}

/** A phone can name a zone that Intl does not know, such as "GMT+01:00". No date could be written in it. */
export function deviceTimeZone(): string {
  return timeZoneField.safeParse(getCalendars()[0]?.timeZone).data ?? DEFAULT_TIME_ZONE;
}
