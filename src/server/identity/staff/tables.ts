import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { STAFF_ROLES } from '@shared/identity/staff/role';
import { instant, randomId } from '../../platform/db/columns';

/** Those who may use the desk. They have nothing to do with the app's accounts. */
export const staff = pgTable('staff', {
  id: randomId(),
  email: text().notNull().unique(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  createdAt: instant().notNull(),
});
export type StaffRow = typeof staff.$inferSelect;

export const staffTokens = pgTable(
  'staff_tokens',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.staffId)],
);
