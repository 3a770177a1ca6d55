import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ADVANCE_STATUSES } from '@shared/pay/advances/advance';
import { day, instant, randomId, timestamps } from '../../platform/db/columns';
import { ownerWorker } from '../../work/workers/tables';

export const withdrawals = pgTable(
  'savings_withdrawals',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    amountCents: integer().notNull(),
    status: text({ enum: ADVANCE_STATUSES }).notNull(),
    reason: text(),
    paidOn: day(),
    decidedAt: instant(),
    ...timestamps(),
  },
  (table) => [
    check('savings_withdrawals_positive', sql`${table.amountCents} > 0`),
    index().on(table.workerRef, table.createdAt, table.id),
    index('savings_withdrawals_open')
      .on(table.createdAt, table.id)
      .where(sql`status in ('requested', 'approved')`),
    index().on(table.updatedAt, table.id),
  ],
);
