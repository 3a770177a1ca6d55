import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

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
