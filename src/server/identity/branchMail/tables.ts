import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Translated } from '@shared/language';
import { instant } from '../../platform/db/columns';
import { profiles } from '../profiles/tables';

/** What a branch has not been told yet. */
export const branchNews = pgTable(
  'branch_news',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    address: text().notNull(),
    /** Set for what goes away with its sender's account. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    senderName: text().notNull(),
    what: jsonb().$type<Translated>().notNull(),
    atOnce: boolean().notNull(),
  },
  (table) => [index().on(table.address), index().on(table.profileId)],
);
export type NewsRow = typeof branchNews.$inferSelect;

export const branchMailings = pgTable('branch_mailings', {
  address: text().primaryKey(),
  lastSentAt: instant().notNull(),
});
