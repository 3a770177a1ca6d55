import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { INCIDENT_KINDS, INCIDENT_STATUSES } from '@shared/work/incidents/incident';
import { files } from '../../identity/files/tables';
import { day, instant, randomId, timestamps } from '../../platform/db/columns';
import { assignments } from '../assignments/tables';
import { ownerWorker } from '../workers/tables';

/** An accident's `text`, `witness`, photo and `reason` are health data. */
export const incidents = pgTable(
  'incidents',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    kind: text({ enum: INCIDENT_KINDS }).notNull(),
    date: day().notNull(),
    minutes: integer(),
    occurredAt: instant(),
    text: text(),
    witness: text(),
    photoKey: uuid().references(() => files.storageKey, { onDelete: 'set null' }),
    status: text({ enum: INCIDENT_STATUSES }).notNull().default('sent'),
    reason: text(),
    ...timestamps(),
  },
  (table) => [
    index().on(table.workerRef, table.createdAt, table.id),
    index('incidents_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'sent'`),
    index().on(table.updatedAt, table.id),
    index().on(table.assignmentId),
    index().on(table.photoKey),
  ],
);
export type IncidentRow = typeof incidents.$inferSelect;
