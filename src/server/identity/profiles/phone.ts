import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';

/**
 * Refuses a number that a user typed and nobody could call, unless it is the one already `stored`.
 * Only the server checks this, since the world's numbering plans would weigh on the app.
 */
export function checkPhone(
  typed: string | null | undefined,
  stored: string | null,
): Refusal | null {
  if (!typed || typed === stored) return null;
  // The `min` plans take an overseas department's number as people write it there, with no +262.
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'FR', extract: false });
  // Abroad, the right length is enough: a range may be newer than the library.
  const callable = number?.country === 'FR' ? number.isValid() : number?.isPossible();
  return callable ? null : commonRefusals.invalid_phone();
}
