import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../platform/db/columns';

export const agencyKeys = pgTable(
  'agency_keys',
  {
    id: randomId(),
    name: text().notNull(),
    keyHash: text().notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [uniqueIndex().on(table.keyHash)],
);
