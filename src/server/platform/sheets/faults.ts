import type { Translated } from '@shared/language';

/** Something that the operator can mend, said in both languages. */
class Fault extends Error {
  constructor(readonly text: Translated) {
    super(text.en);
  }
}

/** Refuses a whole file. */
export class FileError extends Fault {}

/** Rejects a row, and lets the import go on. A `Refusal` does the same. */
export class RowError extends Fault {}

export function tooLarge(megabytes: number): FileError {
  return new FileError({
    fr: `Le fichier dépasse ${megabytes} Mo. Scindez-le.`,
    en: `The file is over ${megabytes} MB. Split it.`,
  });
}

export function rowTooLong(): FileError {
  return new FileError({
    fr: 'Une ligne dépasse un million de caractères. Cherchez un guillemet qui n’est pas refermé.',
    en: 'A row is over a million characters long. Look for a quotation mark that is never closed.',
  });
}
