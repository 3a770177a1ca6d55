import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ALLOWANCE_CHOICES } from '@shared/pay/allowances/allowance';
import { instant } from '../../platform/db/columns';
import { assignments } from '../../work/assignments/tables';
import { workerRecordColumns, workerRecordIndexes } from '../../work/workers/tables';

export const allowances = pgTable(
  'allowances',
  {
    ...workerRecordColumns(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    amountCents: integer().notNull(),
    choice: text({ enum: ALLOWANCE_CHOICES }).notNull().default('pending'),
    decidedAt: instant(),
    /** When payroll took note of the choice, at the desk. */
    notedAt: instant(),
  },
  (table) => [
    index('allowances_waiting')
      .on(table.updatedAt, table.id)
      .where(sql`choice <> 'pending' and noted_at is null`),
    ...workerRecordIndexes(table),
  ],
);
export type AllowanceRow = typeof allowances.$inferSelect;
