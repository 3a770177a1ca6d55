import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ALLOWANCE_CHOICES } from '@shared/allowances/allowance';
import { assignments } from '../assignments/tables';
import { instant } from '../db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../workers/tables';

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
