import { and, eq } from 'drizzle-orm';
import type { Decision } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { checkConsent } from '@shared/hiring/applications/application';
import {
  canAdvance,
  type OpenApplication,
  type OpenApplicationInput,
  type OpenApplicationStatus,
} from '@shared/hiring/openApplications/openApplication';
import { openApplicationRefusals } from '@shared/hiring/openApplications/refusals';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { lockProfile } from '../../identity/profiles/lock';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { handOverCv } from '../cvs/cvs';
import { wishesIn } from '../wishes/wishes';
import { openApplications } from './tables';

export async function sendOpenApplication(
  ctx: AccountContext,
  { wishes, cvId, message, consent }: OpenApplicationInput,
): Promise<OpenApplication> {
  const { db, profile, now } = ctx;
  enforce(checkConsent(consent));
  const [sent] = await db
    .insert(openApplications)
    .values({
      userId: profile.id,
      wishes: wishesIn(wishes),
      cv: cvId ? await handOverCv(ctx, cvId) : null,
      message: message || null,
      status: 'sent',
      consentedAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!sent) throw openApplicationRefusals.open_application_standing();
  await recordEvent(ctx, 'open-application.sent', {
    openApplicationId: sent.id,
    profileId: profile.id,
  });
  return sent;
}

export function listOpenApplications(
  { db, profile }: AccountContext,
  cursor: string | undefined,
): Promise<Page<OpenApplication>> {
  return readPage(db.select().from(openApplications).$dynamic(), {
    where: eq(openApplications.userId, profile.id),
    by: { createdAt: openApplications.createdAt, id: openApplications.id },
    cursor,
  });
}

export function exportOpenApplications({
  db,
  profile,
}: AccountContext): Promise<OpenApplication[]> {
  return db.select().from(openApplications).where(eq(openApplications.userId, profile.id));
}

/** The lock is the account's, so a decision also takes turns with the account's deletion. */
export async function lockOpenApplication(
  ctx: Context,
  { id, userId }: Pick<OpenApplication, 'id' | 'userId'>,
): Promise<OpenApplication> {
  await lockProfile(ctx, userId);
  const wanted = and(eq(openApplications.id, id), eq(openApplications.userId, userId));
  return found(await ctx.db.select().from(openApplications).where(wanted));
}

export function advance(
  ctx: Context,
  locked: OpenApplication,
  { status, reason }: Decision<OpenApplicationStatus>,
): Promise<OpenApplication> {
  if (!canAdvance(locked.status, status)) throw commonRefusals.already_decided();
  return changeRow(ctx, openApplications, locked.id, { status, reason: reason || null });
}

export async function withdrawOpenApplication(
  ctx: AccountContext,
  id: string,
): Promise<OpenApplication> {
  const profileId = ctx.profile.id;
  const current = await lockOpenApplication(ctx, { id, userId: profileId });
  const withdrawn = await advance(ctx, current, { status: 'withdrawn' });
  await recordEvent(ctx, 'open-application.withdrawn', {
    openApplicationId: withdrawn.id,
    profileId,
  });
  return withdrawn;
}
