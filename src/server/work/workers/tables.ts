import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { instant, randomId, timestamps } from '../../platform/db/columns';

export const workers = pgTable(
  'workers',
  {
    workerRef: text().primaryKey(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    email: text(),
    phone: text(),
    advanceCeilingCents: integer().notNull().default(0),
    branchName: text(),
    branchPhone: text(),
    branchEmail: text(),
    ...timestamps(),
  },
  (table) => [
    index().on(table.updatedAt, table.workerRef),
    index().on(table.lastName, table.firstName, table.workerRef),
    index().on(table.branchName, table.lastName, table.firstName, table.workerRef),
  ],
);
export type WorkerRow = typeof workers.$inferSelect;

export const linkCodes = pgTable(
  'link_codes',
  {
    workerRef: ownerWorker().primaryKey(),
    codeHash: text().notNull(),
    /** The agency keys that may have made it. It is void once any of them is revoked. */
    agencyKeyIds: uuid().array().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.codeHash)],
);

/** A row stays once it has expired or been used, so that nobody is mailed twice. */
export const invitations = pgTable(
  'invitations',
  { workerRef: ownerWorker(), email: text().notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.workerRef, table.email] }), index().on(table.email)],
);

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers column types from the builder chain. */

/** The column of a payroll record, which belongs to the worker and outlives any account. */
export function ownerWorker() {
  return text()
    .notNull()
    .references(() => workers.workerRef);
}

/** The columns of a record that the agency puts under its own reference. */
export function workerRecordColumns() {
  return {
    id: randomId(),
    workerRef: ownerWorker(),
    ref: text().notNull(),
    /** What the agency last sent, by which a repeat is known. Null for a record that Jalon made. */
    lastSent: jsonb(),
    ...timestamps(),
  };
}

export function workerRecordIndexes(
  table: Record<'id' | 'workerRef' | 'ref' | 'updatedAt', ExtraConfigColumn>,
): IndexBuilder[] {
  return [uniqueIndex().on(table.workerRef, table.ref), index().on(table.updatedAt, table.id)];
}
