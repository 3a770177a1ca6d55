import { and, eq, isNull, or } from 'drizzle-orm';
import type { UploadPurpose } from '@shared/files/file';
import type { Context } from '../context';
import { found } from '../db/rows';
import type { AccountContext } from '../http/access';
import { files, type FileRow } from './tables';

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
  return found(
    await db
      .update(files)
      .set({ ...changes, attachedAt: now })
      .where(own)
      .returning(),
    field,
  );
}

/** Lets a worker read one of the agency's files. A file never serves two workers. */
export async function attachAgencyFile(
  { db, now }: Context,
  { storageKey, field }: Attachment,
  workerRef: string,
): Promise<FileRow> {
  const free = or(isNull(files.workerRef), eq(files.workerRef, workerRef));
  const usable = and(eq(files.storageKey, storageKey), eq(files.purpose, 'agency'), free);
  return found(
    await db.update(files).set({ workerRef, attachedAt: now }).where(usable).returning(),
    field,
  );
}
