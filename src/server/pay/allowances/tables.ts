import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  },
  workerRecordIndexes,
);
export type AllowanceRow = typeof allowances.$inferSelect;
