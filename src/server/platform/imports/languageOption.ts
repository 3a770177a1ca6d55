import { Option } from 'commander';
import { Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import { LANGUAGES, type Language } from '@shared/language';
import { FileError } from '../sheets/faults';

/** `--language`, for a command that prints a report. The default is the system's. */
export function languageOption(): Option {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return new Option('--language <code>', 'of the report')
    .choices(LANGUAGES)
    .default(locale.startsWith('fr') ? 'fr' : 'en');
}

/** For `catch`: words in that language what the operator can mend. */
export function failIn(language: Language): (error: unknown) => never {
  return (error) => {
    if (error instanceof FileError) throw new Error(error.text[language]);
    throw error instanceof Refusal ? new Error(error.worded(formatFor(language))) : error;
  };
}
