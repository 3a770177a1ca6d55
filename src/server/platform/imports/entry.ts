import { Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import type { Language, Translated } from '@shared/language';
import { RowError } from '../sheets/faults';

export interface Rejected {
  reason: Translated;
  /** The API's name for what is at fault. A report gives the file's. */
  field?: string;
}

export interface Accepted<Item = unknown> {
  record: Item;
  /** One owner's records are written in order. */
  owner: string;
  /** Roughly what it weighs in memory. */
  characters: number;
}

/** A record, or why there is none, with the numbers of the rows that it comes from. */
export type Entry<Item = unknown> = { rows: number[] } & (Accepted<Item> | Rejected);

/** What is the row's fault becomes its rejection. Anything else stops the import. */
export function rejectionFor(error: unknown): Rejected {
  if (error instanceof RowError) return { reason: error.text };
  if (!(error instanceof Refusal)) throw error;
  return { reason: { fr: worded(error, 'fr'), en: worded(error, 'en') }, field: error.field };
}

/** The API's limits are in cents and minutes, and a file's figures in euros and hours. */
function worded(refusal: Refusal, language: Language): string {
  const { code, field = '' } = refusal;
  const format = formatFor(language);
  if (code !== 'invalid' || !/(cents|minutes)$/i.test(field)) return refusal.worded(format);
  return refusal.worded({
    ...format,
    number: /cents$/i.test(field) ? format.money : format.duration,
  });
}

export function attempt<Result>(work: () => Result): Result | Rejected {
  try {
    return work();
  } catch (error) {
    return rejectionFor(error);
  }
}
