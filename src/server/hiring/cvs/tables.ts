import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import type { CvContent } from '@shared/hiring/cvs/content';
import { storedFileColumns } from '../../identity/files/tables';
import { ownerProfile } from '../../identity/profiles/tables';
import { instant, randomId } from '../../platform/db/columns';

export const cvs = pgTable(
  'cvs',
  {
    id: randomId(),
    userId: ownerProfile(),
    ...storedFileColumns(),
    isDefault: boolean().notNull(),
    uploadedAt: instant().notNull(),
    content: jsonb().$type<CvContent>(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.storageKey),
    uniqueIndex('cvs_one_default')
      .on(table.userId)
      .where(sql`is_default`),
  ],
);
export type CvRow = typeof cvs.$inferSelect;
