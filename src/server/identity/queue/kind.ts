import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Format } from '@shared/format';
import type { StaffRole } from '@shared/identity/staff/role';
import type { Translated } from '@shared/language';
import type { Instant } from '@shared/time';
import type { Context } from '../../platform/context';
import type { Field, Typed, Words } from '../../platform/pages/field';

/** In the queue's order. A `followUp` has had its first answer, and is only listed on request. */
export const RANKS = ['urgent', 'normal', 'followUp'] as const;

type ItemTable = PgTable & Record<'id' | 'updatedAt', PgColumn>;

/** One kind of thing that waits for the agency. A domain lists its own under `queue`. */
export interface QueueKind<Table extends ItemTable = ItemTable> {
  /** Names it in the desk's addresses. */
  name: string;
  title: Translated;
  /** The lowest role that may see it, open its file and decide it. */
  role: StaffRole;
  rank: (typeof RANKS)[number];
  table: Table;
  /** The rows that wait. Give them a partial index on `since` and `id`. */
  waiting(now: Instant): SQL | undefined;
  since: PgColumn;
  sender: { workerRef: PgColumn } | { profileId: PgColumn };
  describe(row: Table['$inferSelect'], format: Format, ctx: Context): Card | Promise<Card>;
}

/** All that is needed to decide an item. */
export interface Card {
  summary: Words;
  /** One with no value is left out. */
  facts?: [label: Words, value: Words | null][];
  warning?: Words | null;
  fileKey?: string | null;
  /** The usual one first. */
  choices: Choice[];
}

export interface Choice {
  name: string;
  label: Translated;
  /** Asked for before it is made. */
  fields?: Field[];
  /** Runs in a transaction, for one colleague only, if the item still waits as it was shown. */
  decide(ctx: Context, typed: Typed): Promise<unknown>;
}

export function defineQueueKind<Table extends ItemTable>(kind: QueueKind<Table>): QueueKind {
  return kind;
}
