import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LEAVE_STATUSES, LEAVE_TYPES } from '@shared/work/leave/leave';
import { files } from '../../identity/files/tables';
import { day, randomId, timestamps } from '../../platform/db/columns';
import { ownerWorker } from '../workers/tables';

/** A hand-written migration adds the constraint by which standing requests never overlap. */
export const leaveRequests = pgTable(
  'leave_requests',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    type: text({ enum: LEAVE_TYPES }).notNull(),
    from: day().notNull(),
    to: day().notNull(),
    attachmentKey: uuid().references(() => files.storageKey),
    status: text({ enum: LEAVE_STATUSES }).notNull().default('pending'),
    reason: text(),
    ...timestamps(),
  },
  (table) => [
    index().on(table.workerRef, table.to, table.id),
    index('leave_requests_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'pending' and type <> 'sick'`),
    index('leave_requests_sick_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'pending' and type = 'sick'`),
    index().on(table.updatedAt, table.id),
    index().on(table.attachmentKey),
  ],
);
export type LeaveRow = typeof leaveRequests.$inferSelect;
