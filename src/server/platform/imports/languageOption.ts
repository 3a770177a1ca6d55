import { Option } from 'commander';
import { LANGUAGES } from '@shared/language';

/** `--language`, for a command that prints a report. The default is the system's. */
export function languageOption(): Option {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return new Option('--language <code>', 'of the report')
    .choices(LANGUAGES)
    .default(locale.startsWith('fr') ? 'fr' : 'en');
}
