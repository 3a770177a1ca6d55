import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { SalaryCheck } from '@shared/pay/check/figures';
import { PAY_QUERY_STATUSES } from '@shared/pay/check/query';
import { instant, randomId, timestamps } from '../../platform/db/columns';
import { ownerWorker } from '../../work/workers/tables';
import { salaries } from '../salaries/tables';

export const payQueries = pgTable(
  'pay_queries',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    salaryId: uuid()
      .notNull()
      .references(() => salaries.id),
    salaryRef: text().notNull(),
    period: text().notNull(),
    message: text().notNull(),
    check: jsonb().$type<SalaryCheck>(),
    status: text({ enum: PAY_QUERY_STATUSES }).notNull(),
    answer: text(),
    answeredAt: instant(),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex('pay_queries_one_open')
      .on(table.salaryId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.salaryId),
    index().on(table.workerRef, table.createdAt, table.id),
    index('pay_queries_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index().on(table.updatedAt, table.id),
  ],
);
