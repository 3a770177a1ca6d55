import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { AVAILABILITY_KINDS } from '@shared/work/availability/availability';
import { day, randomId } from '../../platform/db/columns';
import { ownerWorker } from '../workers/tables';

/** A hand-written migration adds the constraint by which a worker's ranges never overlap. */
export const availability = pgTable(
  'availability',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    kind: text({ enum: AVAILABILITY_KINDS }).notNull(),
    from: day().notNull(),
    to: day().notNull(),
  },
  (table) => [index().on(table.workerRef, table.to)],
);
export type AvailabilityRow = typeof availability.$inferSelect;
