import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';

export const agencyKeys = pgTable(
  'agency_keys',
  {
    id: randomId(),
    name: text().notNull(),
    keyHash: text().notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [uniqueIndex().on(table.keyHash)],
);

export const events = pgTable(
  'events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Its place in the feed, given once it is committed. */
    position: bigint({ mode: 'number' }).unique(),
    type: text().notNull(),
    at: instant().notNull(),
    data: jsonb().$type<Record<string, string>>().notNull(),
  },
  (table) => [
    index('events_unplaced')
      .on(table.id)
      .where(sql`${table.position} is null`),
  ],
);
