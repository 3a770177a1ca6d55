import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerProfile } from '../../identity/profiles/tables';
import { day } from '../../platform/db/columns';

export const diaryEntries = pgTable(
  'diary_entries',
  {
    profileId: ownerProfile(),
    date: day().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    breakMinutes: integer().notNull(),
    timeZone: text().notNull(),
    minutes: integer().notNull(),
    otherEmployer: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.date, table.start] })],
);
