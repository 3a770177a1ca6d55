import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

export const codes = pgTable('codes', {
  /** A keyed hash of the purpose and the address. Each pair has one code at a time. */
  slot: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  /** The mail that carries it, which may still be waiting to leave. */
  mailId: uuid(),
  /** Once it is used: a keyed hash of the idempotency key of the request that may still retry. */
  usedBy: text(),
  expiresAt: instant().notNull(),
});
export type CodeRow = typeof codes.$inferSelect;
