import { index, pgTable, text } from 'drizzle-orm/pg-core';
import type { MailKind } from '../context/adapters';
import { bytes, instant, randomId } from '../db/columns';

/** Mail that has not left yet. It waits encrypted: it holds an address, often a code. */
export const outbox = pgTable(
  'outbox',
  {
    id: randomId(),
    /** A keyed hash of the address. */
    recipient: text().notNull(),
    kind: text().$type<MailKind>().notNull().default('notice'),
    sealed: bytes().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.recipient)],
);
