import { and, eq } from 'drizzle-orm';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
import { storeFile } from './files';
import { files, type FileRow } from './tables';

/** The SHA-256 of one of the agency's PDFs. Files compare by it, since each upload has a new key. */
export async function agencyPdfHash(
  { db }: Context,
  storageKey: string,
  field: string,
): Promise<string> {
  const ofAgency = and(eq(files.storageKey, storageKey), eq(files.purpose, 'agency'));
  const file = found(await db.select().from(files).where(ofAgency), field);
  if (file.mime !== MIMES.pdf) throw fileRefusals.pdf_required().at(field);
  return file.sha256;
}

export function storeAgencyPdf(
  ctx: Context,
  fileName: string,
  content: Uint8Array,
): Promise<FileRow> {
  return storeFile(ctx, { purpose: 'agency', mime: MIMES.pdf, fileName, profileId: null }, content);
}
