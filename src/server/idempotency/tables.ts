import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../accounts/tables';
import { bytes, instant } from '../db/columns';

export const storedAnswers = pgTable(
  'stored_answers',
  {
    /** A keyed hash of the caller, the route, the input and the idempotency key. */
    scope: text().primaryKey(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    sealed: bytes().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.expiresAt)],
);
