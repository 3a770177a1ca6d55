import { and, eq, ne, or, sum, type SQL } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { UploadPurpose } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { fileRefusals } from '@shared/platform/files/refusals';
import { checkQuota } from '@shared/platform/files/rules';
import type { Context } from '../../platform/context';
import { found, only } from '../../platform/db/rows';
import type { Upload } from '../../platform/files/receive';
import { Content } from '../../platform/http/endpoint';
import { nameOfCaller, type AccountContext, type PublicContext } from '../access/callers';
import { lockProfile } from '../profiles/lock';
import type { ProfileRow } from '../profiles/tables';
import { reportIfLost, streamFileContent } from './contents';
import { storeFile } from './files';
import { noteOpened } from './openings';
import { files, type FileRow } from './tables';

/** The files of a profile, and those of the worker that it is linked to. */
export function belongsTo({ id, workerRef }: ProfileRow): SQL {
  const own = eq(files.profileId, id);
  return workerRef === null ? own : or(own, eq(files.workerRef, workerRef))!;
}

/** Stores a file within the caller's quota, which what the agency sends does not use up. */
export async function storeUpload(
  ctx: AccountContext,
  purpose: UploadPurpose,
  { name, mime, content }: Upload,
): Promise<FileRow> {
  const profile = await lockProfile(ctx, ctx.profile.id);
  const { used } = only(
    await ctx.db
      .select({ used: sum(files.sizeBytes) })
      .from(files)
      .where(and(belongsTo(profile), ne(files.purpose, 'agency'))),
  );
  enforce(checkQuota(Number(used) + content.length));
  const fileName = fileNameFor(name, mime);
  return storeFile(ctx, { purpose, fileName, mime, profileId: profile.id }, content);
}

export function storeAgencyUpload(ctx: Context, { name, mime, content }: Upload): Promise<FileRow> {
  const fileName = fileNameFor(name, mime);
  return storeFile(ctx, { purpose: 'agency', fileName, mime, profileId: null }, content);
}

/** The file is read twice, so that none of it is sent before all of it is known to be intact. */
export async function downloadFile(
  ctx: PublicContext,
  storageKey: string,
  allowed: SQL,
): Promise<Content> {
  const { mime, fileName, sizeBytes } = found(
    await ctx.db
      .select()
      .from(files)
      .where(and(eq(files.storageKey, storageKey), allowed)),
  );
  const who = nameOfCaller(ctx);
  const leave = await ctx.lanes.downloads.enter(who);
  try {
    if (await reportIfLost(ctx, storageKey, who)) throw fileRefusals.file_lost({ fileName });
  } catch (error) {
    leave();
    throw error;
  }
  const content = streamFileContent(ctx, storageKey).once('close', leave);
  return new Content(mime, content, fileName, sizeBytes);
}

export async function downloadMyFile(ctx: AccountContext, storageKey: string): Promise<Content> {
  const isMine = and(eq(files.storageKey, storageKey), belongsTo(ctx.profile))!;
  await noteOpened(ctx, isMine);
  return downloadFile(ctx, storageKey, isMine);
}
