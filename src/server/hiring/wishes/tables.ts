import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { Wishes } from '@shared/hiring/wishes/wishes';
import { ownerProfile } from '../../identity/profiles/tables';

export const jobWishes = pgTable('job_wishes', {
  userId: ownerProfile().primaryKey(),
  wishes: jsonb().$type<Wishes>().notNull(),
});
