import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { FilePurpose } from '@shared/platform/files/file';
import { instant } from '../../platform/db/columns';
import { ownerProfile, profiles, workerKey } from '../profiles/tables';

/** A file belongs to a profile or to a worker. The agency's has no owner until it is attached. */
export const files = pgTable(
  'files',
  {
    storageKey: uuid().primaryKey(),
    // No cascade: an account can only be deleted once its files' bytes are on their way out.
    profileId: uuid().references(() => profiles.id),
    workerRef: text().references(() => workerKey),
    purpose: text().$type<FilePurpose>().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    agencyMayRead: boolean().notNull(),
    createdAt: instant().notNull(),
    /** Null until a record names it. */
    attachedAt: instant(),
    /** Its bytes were missing or damaged when they were last looked for. */
    lost: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.profileId),
    index().on(table.workerRef),
    index().on(table.sha256),
    index('files_unattached')
      .on(table.createdAt)
      .where(sql`attached_at is null`),
  ],
);
export type FileRow = typeof files.$inferSelect;

/** When a worker's account first fetched one of the agency's files, which matters if it was not theirs. */
export const fileOpenings = pgTable(
  'file_openings',
  {
    storageKey: uuid()
      .notNull()
      .references(() => files.storageKey, { onDelete: 'cascade' }),
    workerRef: text().notNull(),
    /** Null where it is not known: the file was in their vault before openings were recorded. */
    openedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.storageKey, table.workerRef] })],
);

/** Uploads that were attached, then deleted: a phone that missed the answer must not send them again. */
export const removedUploads = pgTable(
  'removed_uploads',
  { storageKey: uuid().primaryKey(), profileId: ownerProfile() },
  (table) => [index().on(table.profileId)],
);

/** The columns of a record that stands for one file, and goes with it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function storedFileColumns() {
  return {
    storageKey: uuid()
      .notNull()
      .references(() => files.storageKey, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
  };
}
