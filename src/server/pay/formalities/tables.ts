import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownerProfile } from '../../identity/profiles/tables';

/** One row for each person who asked to be reminded. */
export const declarationReminders = pgTable('declaration_reminders', {
  profileId: ownerProfile().primaryKey(),
  /** The last month whose opening needs no telling any more. */
  lastMonth: text().notNull(),
});
