import { eq } from 'drizzle-orm';
import type { Translated } from '@shared/language';
import { files } from '../../identity/files/tables';
import { downloadFile } from '../../identity/files/transfers';
import type { Content } from '../../platform/http/endpoint';
import type { DeskContext } from './route';
import { deskLog } from './tables';

export type About = Pick<typeof deskLog.$inferInsert, 'workerRef' | 'profileId' | 'decidedId'>;

export async function logAct(
  { db, now, staff }: DeskContext,
  what: Translated,
  { workerRef, profileId, decidedId }: About = {},
): Promise<void> {
  await db
    .insert(deskLog)
    .values({ at: now, staffEmail: staff.email, what, workerRef, profileId, decidedId });
}

/** Every file leaves the desk this way: logged, and as a download. The caller has checked the role. */
export async function handOverFile(
  ctx: DeskContext,
  storageKey: string,
  name: Translated,
  about: About,
): Promise<Content> {
  await logAct(
    ctx,
    { fr: `A ouvert un fichier : ${name.fr}`, en: `Opened a file: ${name.en}` },
    about,
  );
  return downloadFile(ctx, storageKey, eq(files.agencyMayRead, true));
}
