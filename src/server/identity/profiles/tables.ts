import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '@shared/identity/accounts/profile';
import { LANGUAGES } from '@shared/language';
import { instant, randomId } from '../../platform/db/columns';

/** The key of the workers' table, for foreign keys. The rest of that table is the work area's. */
export const workerKey = pgTable('workers', { workerRef: text().primaryKey() }).workerRef;

export const profiles = pgTable(
  'profiles',
  {
    id: randomId(),
    email: text().notNull().unique(),
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    phone: text(),
    city: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    language: text({ enum: LANGUAGES }).notNull(),
    timeZone: text().notNull(),
    workerRef: text().references(() => workerKey),
    role: text({ enum: ROLES })
      .notNull()
      .generatedAlwaysAs(sql`case when worker_ref is null then 'candidate' else 'worker' end`),
    createdAt: instant().notNull(),
    /** To the day. */
    lastSeenAt: instant().notNull(),
    /** When its deletion for inactivity was announced. A later visit voids the warning. */
    warnedAt: instant(),
  },
  (table) => [uniqueIndex().on(table.workerRef)],
);
export type ProfileRow = typeof profiles.$inferSelect;

/** The column of a record that belongs to an account, and is deleted with it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function ownerProfile() {
  return uuid('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
}

export const tokens = pgTable(
  'tokens',
  { tokenHash: text().primaryKey(), profileId: ownerProfile(), expiresAt: instant().notNull() },
  (table) => [index().on(table.profileId)],
);
