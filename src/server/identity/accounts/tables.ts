import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { ownerProfile } from '../profiles/tables';

/** A change of address that the current one has not confirmed, and can cancel until it is made. */
export const emailChanges = pgTable('email_changes', {
  profileId: ownerProfile().primaryKey(),
  email: text().notNull(),
  /** The hash of the token that asked for it. */
  askedBy: text().notNull(),
  dueAt: instant().notNull(),
});
