import { boolean, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

/** For a contract or a version of a statement: its one automatic reminder, and the latest by hand. */
export const signingReminders = pgTable(
  'signing_reminders',
  {
    recordId: uuid().notNull(),
    version: integer().notNull(),
    automatic: boolean().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.version, table.automatic] })],
);
