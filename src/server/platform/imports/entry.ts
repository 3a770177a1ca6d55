import { Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import type { Translated } from '@shared/language';
import { RowError } from '../sheets/faults';

export interface Rejected {
  reason: Translated;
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
  const [fr, en] = [error.worded(formatFor('fr')), error.message];
  return {
    reason: error.field
      ? { fr: `${error.field} : ${fr}`, en: `${error.field}: ${en}` }
      : { fr, en },
  };
}

export function attempt<Result>(work: () => Result): Result | Rejected {
  try {
    return work();
  } catch (error) {
    return rejectionFor(error);
  }
}
