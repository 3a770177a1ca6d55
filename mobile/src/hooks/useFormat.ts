import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFor, type Format } from '@shared/format';
import type { Language } from '@shared/language';
import { deviceTimeZone } from '../lib/locale';

/** Figures and dates in the app's language and the phone's time zone. */
export function useFormat(): Format {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => formatFor(language, deviceTimeZone()), [language]);
}
