import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateWindows = pgTable('rate_windows', {
  /** A keyed hash of the limit's name and of whom it counts. */
  subject: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: instant().notNull(),
});
