import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { MOVEMENT_ORIGINS } from '@shared/pay/savings/movement';
import { day, instant } from '../../platform/db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../../work/workers/tables';

export const movements = pgTable(
  'savings_movements',
  {
    ...workerRecordColumns(),
    date: day().notNull(),
    minutes: integer().notNull(),
    amountCents: integer().notNull(),
    label: text().notNull(),
    origin: text({ enum: MOVEMENT_ORIGINS }).notNull(),
    sourceId: uuid(),
    reversedAt: instant(),
  },
  (table) => [
    ...workerRecordIndexes(table),
    // An allowance is in savings once at a time, and a movement is reversed once.
    uniqueIndex()
      .on(table.sourceId)
      .where(sql`reversed_at is null`),
    index().on(table.workerRef, table.date),
  ],
);
export type MovementRow = typeof movements.$inferSelect;
