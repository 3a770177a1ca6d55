import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { UploadPurpose } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { found } from '../../platform/db/rows';
import type { AccountContext } from '../access/callers';
import { discardFiles } from './files';
import { files, removedUploads, type FileRow } from './tables';

interface Attachment {
  storageKey: string;
  /** The input that named the file, for the refusal. */
  field: string;
}

/**
 * Attaches one of the caller's own uploads. `changes` opens it to the agency, or hands it over to
 * the worker record, where it outlives the account.
 */
export async function attachUpload(
  { db, profile, now }: AccountContext,
  { storageKey, field, purpose }: Attachment & { purpose: UploadPurpose },
  changes: Partial<Pick<FileRow, 'agencyMayRead' | 'profileId' | 'workerRef'>> = {},
): Promise<FileRow> {
  const own = and(
    eq(files.storageKey, storageKey),
    eq(files.profileId, profile.id),
    eq(files.purpose, purpose),
  );
  const rows = await db
    .update(files)
    .set({ ...changes, attachedAt: now })
    .where(own)
    .returning();
  const removed = and(
    eq(removedUploads.storageKey, storageKey),
    eq(removedUploads.profileId, profile.id),
  );
  if ((await db.$count(removedUploads, removed)) > 0) {
    throw fileRefusals.file_removed().at(field);
  }
  return found(rows, field);
}

/** The file that one record names in this column. */
export async function attachedFile(
  { db }: Context,
  key: PgColumn,
  isRecord: SQL | undefined,
): Promise<FileRow> {
  const rows = await db
    .select({ file: files })
    .from(key.table)
    .innerJoin(files, eq(files.storageKey, key))
    .where(isRecord);
  return found(rows).file;
}

/** Discards the upload of a record that the caller has deleted, if it meets `condition`. */
export async function removeUpload(
  ctx: AccountContext,
  storageKey: string,
  condition?: SQL,
): Promise<void> {
  await ctx.db.insert(removedUploads).values({ storageKey, profileId: ctx.profile.id });
  await discardFiles(ctx, and(eq(files.storageKey, storageKey), condition)!);
}

const attachIfFree = prepared(
  ['storageKey', 'workerRef', 'now'],
  (db, { storageKey, workerRef, now }) => {
    const free = or(isNull(files.workerRef), eq(files.workerRef, workerRef));
    return db
      .update(files)
      .set({ workerRef: sql`${workerRef}`, attachedAt: sql`${now}` })
      .where(and(eq(files.storageKey, storageKey), eq(files.purpose, 'agency'), free))
      .returning();
  },
);

/** Lets a worker read one of the agency's files. A file never serves two workers. */
export async function attachAgencyFile(
  { db, now }: Context,
  { storageKey, field }: Attachment,
  workerRef: string,
): Promise<FileRow> {
  return found(await attachIfFree(db, { storageKey, workerRef, now }), field);
}
