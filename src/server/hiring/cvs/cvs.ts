import { desc, eq, not } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import type { cvRoutes } from '@shared/hiring/cvs/routes';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { attachUpload, removeUpload } from '../../identity/files/attach';
import { files } from '../../identity/files/tables';
import { storeUpload } from '../../identity/files/transfers';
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
  const cv = only(
    await db
      .insert(cvs)
      .values({ ...file, userId: profile.id, isDefault: mine.length === 0, uploadedAt: now })
      .returning(),
  );
  await recordEvent(ctx, 'cv.added', { cvId: cv.id, profileId: profile.id });
  return cv;
}

/** Adds a PDF that the server has written for the caller. */
export async function addGeneratedCv(
  ctx: AccountContext,
  name: string,
  content: Uint8Array,
): Promise<CvRow> {
  const { storageKey } = await storeUpload(ctx, 'cv', { name, mime: MIMES.pdf, content });
  return addCv(ctx, storageKey);
}

export async function updateCv(
  ctx: AccountContext,
  { params, body }: ParsedInput<typeof cvRoutes.update>,
): Promise<CvRow> {
  const { db, profile } = ctx;
  const cv = found((await lockCvs(ctx)).filter(({ id }) => id === params.id));
  if (body.isDefault) {
    await db.update(cvs).set({ isDefault: false }).where(eq(cvs.userId, profile.id));
  }
  const changes = {
    fileName: fileNameFor(body.fileName ?? cv.fileName, cv.mime),
    isDefault: body.isDefault,
  };
  return only(await db.update(cvs).set(changes).where(eq(cvs.id, cv.id)).returning());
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

  // A CV is only ever opened to the agency by an application, which keeps its file.
  await removeUpload(ctx, cv.storageKey, not(files.agencyMayRead));
  await recordEvent(ctx, 'cv.deleted', { cvId: cv.id, profileId: profile.id });
}
