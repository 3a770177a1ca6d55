import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  STATEMENT_STATUSES,
  type Dispute,
  type StatedDay,
  type StatementVersion,
} from '@shared/pay/statements/statement';
import type { Extra } from '@shared/work/wages/premiums';
import { day, instant } from '../../platform/db/columns';
import { assignments } from '../../work/assignments/tables';
import { workerRecordColumns, workerRecordIndexes } from '../../work/workers/tables';

export const statements = pgTable(
  'statements',
  {
    ...workerRecordColumns(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    assignmentRef: text().notNull(),
    weekStart: day().notNull(),
    days: jsonb().$type<StatedDay[]>().notNull(),
    extras: jsonb().$type<Extra[]>().notNull().default([]),
    hourlyRateCents: integer().notNull(),
    /** The assignment's undated rate when the week was first sent. Null if the week gave its own. */
    baseRateCents: integer(),
    version: integer().notNull(),
    status: text({ enum: STATEMENT_STATUSES }).notNull(),
    signedAt: instant(),
    dispute: jsonb().$type<Dispute>(),
    earlierVersions: jsonb().$type<StatementVersion[]>().notNull(),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.workerRef, table.weekStart, table.id),
    index().on(table.assignmentId, table.weekStart),
    index('statements_disputed')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'disputed'`),
    index('statements_unsigned')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'toSign'`),
    index('statements_to_sign')
      .on(table.workerRef, table.weekStart)
      .where(sql`status = 'toSign'`),
  ],
);
export type StatementRow = typeof statements.$inferSelect;
