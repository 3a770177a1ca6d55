import { desc, eq, not } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import type { cvRoutes } from '@shared/hiring/cvs/routes';
import { storedFileSchema, type StoredFile } from '@shared/platform/files/file';
import { distinctName, fileNameFor } from '@shared/platform/files/names';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { attachUpload, removeUpload } from '../../identity/files/attach';
import { files } from '../../identity/files/tables';
import { lockProfile } from '../../identity/profiles/lock';
import { found, only } from '../../platform/db/rows';
import { cvs, type CvRow } from './tables';

export function listCvs({ db, profile }: AccountContext): Promise<CvRow[]> {
  return db
    .select()
    .from(cvs)
    .where(eq(cvs.userId, profile.id))
    .orderBy(desc(cvs.uploadedAt), cvs.id);
}

/** The caller's CVs, which nobody else can change until the transaction ends. */
export async function lockCvs(ctx: AccountContext): Promise<CvRow[]> {
  await lockProfile(ctx, ctx.profile.id);
  return listCvs(ctx);
}

export async function addCv(ctx: AccountContext, storageKey: string): Promise<CvRow> {
  const { db, profile, now } = ctx;
  const mine = await lockCvs(ctx);
  const file = await attachUpload(ctx, { storageKey, field: 'storageKey', purpose: 'cv' });
  const made = mine.find((cv) => cv.storageKey === file.storageKey);
  if (made) return made;

  enforce(checkRoomForCv(mine.length));
  const fileName = distinctName(
    file.fileName,
    mine.map((other) => other.fileName),
  );
  const fresh = { fileName, userId: profile.id, isDefault: mine.length === 0, uploadedAt: now };
  const cv = only(
    await db
      .insert(cvs)
      .values({ ...file, ...fresh })
      .returning(),
  );
  await nameFileAfter(ctx, cv);
  await recordEvent(ctx, 'cv.added', { cvId: cv.id, profileId: profile.id });
  return cv;
}

export async function lockCv(ctx: AccountContext, id: string): Promise<CvRow> {
  return found((await lockCvs(ctx)).filter((cv) => cv.id === id));
}

/** Opens a CV's file to the agency, and gives it as it is now, for an application to keep. */
export async function handOverCv(ctx: AccountContext, cvId: string): Promise<StoredFile> {
  const cv = found(
    (await lockCvs(ctx)).filter(({ id }) => id === cvId),
    'cvId',
  );
  const { storageKey } = cv;
  await attachUpload(ctx, { storageKey, field: 'cvId', purpose: 'cv' }, { agencyMayRead: true });
  return storedFileSchema.parse(cv);
}

export async function updateCv(
  ctx: AccountContext,
  { params, body }: ParsedInput<typeof cvRoutes.update>,
): Promise<CvRow> {
  const cv = await lockCv(ctx, params.id);
  const fileName = fileNameFor(body.fileName ?? cv.fileName, cv.mime);
  return changeCv(ctx, cv, { fileName, isDefault: body.isDefault });
}

/** Changes a CV that is locked. A new `storageKey` must already be attached. */
export async function changeCv(
  ctx: AccountContext,
  before: CvRow,
  changes: Partial<CvRow>,
): Promise<CvRow> {
  const { db, profile } = ctx;
  if (changes.isDefault) {
    await db.update(cvs).set({ isDefault: false }).where(eq(cvs.userId, profile.id));
  }
  const cv = only(await db.update(cvs).set(changes).where(eq(cvs.id, before.id)).returning());
  await nameFileAfter(ctx, cv);
  if (cv.storageKey !== before.storageKey) await releaseFile(ctx, before);
  return cv;
}

export async function removeCv(
  ctx: AccountContext,
  { params }: ParsedInput<typeof cvRoutes.remove>,
): Promise<void> {
  const { db, profile } = ctx;
  const mine = await lockCvs(ctx);
  const cv = found(mine.filter(({ id }) => id === params.id));
  await db.delete(cvs).where(eq(cvs.id, cv.id));

  const heir = cv.isDefault && mine.find((other) => other !== cv);
  if (heir) await db.update(cvs).set({ isDefault: true }).where(eq(cvs.id, heir.id));

  await releaseFile(ctx, cv);
  await recordEvent(ctx, 'cv.deleted', { cvId: cv.id, profileId: profile.id });
}

/** A download and the export take their name from the file. */
async function nameFileAfter(
  { db }: AccountContext,
  { storageKey, fileName }: CvRow,
): Promise<void> {
  await db.update(files).set({ fileName }).where(eq(files.storageKey, storageKey));
}

/** A CV is only ever opened to the agency by an application, which keeps its file. */
function releaseFile(ctx: AccountContext, { storageKey }: CvRow): Promise<void> {
  return removeUpload(ctx, storageKey, not(files.agencyMayRead));
}
