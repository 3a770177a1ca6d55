import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { DOCUMENT_STATUSES, DOCUMENT_TYPES } from '@shared/hiring/documents/document';
import { storedFileColumns } from '../../identity/files/tables';
import { ownerProfile } from '../../identity/profiles/tables';
import { day, instant, randomId, timestamps } from '../../platform/db/columns';

/** What a job may ask of a worker, once the agency has checked it. A query that says it this way has an index. */
export const IS_CERTIFICATE = sql`status = 'validated' and type in ('certificate', 'drivingLicence', 'medicalCheck')`;
export const CERTIFICATE_KEY = sql<string>`lower(coalesce(label, type))`;

/** A row's file never changes, so a decision on an id is a decision on the file that was seen. */
export const documents = pgTable(
  'documents',
  {
    id: randomId(),
    userId: ownerProfile(),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    label: text(),
    ...storedFileColumns(),
    expiresOn: day(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    rejectReason: text(),
    changesBankDetails: boolean().notNull().default(false),
    remindedAt: instant(),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex('documents_one_per_slot').on(table.userId, table.type, sql`coalesce(label, '')`),
    uniqueIndex().on(table.storageKey),
    index('documents_waiting')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'uploaded' and type <> 'bank'`),
    index('documents_bank_waiting')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'uploaded' and type = 'bank'`),
    index().on(table.updatedAt, table.id),
    index('documents_qualifying').on(CERTIFICATE_KEY, table.id).where(IS_CERTIFICATE),
    index('documents_running')
      .on(table.expiresOn)
      .where(sql`status <> 'expired'`),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;

/** Who has ever sent bank details. Deleting the old ones first does not make new ones the first. */
export const bankDetailsSenders = pgTable('bank_details_senders', {
  profileId: ownerProfile().primaryKey(),
});
