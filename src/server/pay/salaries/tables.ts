import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { day } from '../../platform/db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../../work/workers/tables';

export const salaries = pgTable(
  'salaries',
  {
    ...workerRecordColumns(),
    period: text().notNull(),
    periodFrom: day().notNull(),
    periodTo: day().notNull(),
    minutes: integer().notNull(),
    grossCents: integer().notNull(),
    premiumsCents: integer().notNull(),
    expensesCents: integer().notNull().default(0),
    ifmCents: integer().notNull(),
    iccpCents: integer().notNull(),
    savingsCents: integer().notNull(),
    advancesCents: integer().notNull(),
    advanceIds: uuid().array(),
    netCents: integer().notNull(),
    netSocialCents: integer(),
    paidOn: day().notNull(),
  },
  (table) => [...workerRecordIndexes(table), index().on(table.workerRef, table.periodTo, table.id)],
);
export type SalaryRow = typeof salaries.$inferSelect;
