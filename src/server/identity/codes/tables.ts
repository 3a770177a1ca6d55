import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

export const codes = pgTable('codes', {
  /** A keyed hash of the purpose and the address. Each pair has one code at a time. */
  slot: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
