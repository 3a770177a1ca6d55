import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ADVANCE_STATUSES } from '@shared/pay/advances/advance';
import { day, instant, randomId, timestamps } from '../../platform/db/columns';
import { ownerWorker } from '../../work/workers/tables';

export const advances = pgTable(
  'advances',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    amountCents: integer().notNull(),
    ceilingCents: integer().notNull(),
    status: text({ enum: ADVANCE_STATUSES }).notNull(),
    reason: text(),
    paidOn: day(),
    decidedAt: instant(),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex('advances_one_requested')
      .on(table.workerRef)
      .where(sql`${table.status} = 'requested'`),
    check('advances_within_ceiling', sql`${table.amountCents} between 1 and ${table.ceilingCents}`),
    index().on(table.workerRef, table.createdAt, table.id),
    index('advances_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'requested'`),
    index('advances_to_pay')
      .on(table.createdAt, table.id)
      .where(sql`status = 'approved'`),
    index().on(table.updatedAt, table.id),
  ],
);
