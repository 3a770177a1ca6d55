import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../../platform/db/columns';
import { profiles } from '../profiles/tables';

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
