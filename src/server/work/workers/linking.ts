import { and, eq, inArray } from 'drizzle-orm';
import type { Topic } from '@shared/identity/notifications/topics';
import { workerRefusals } from '@shared/work/workers/refusals';
import { recordEvent } from '../../identity/events/events';
import { signal } from '../../identity/live/signal';
import { notifications } from '../../identity/notifications/tables';
import { lockProfile } from '../../identity/profiles/lock';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { found, only } from '../../platform/db/rows';
import { lockWorker } from './records';
import { invitations, linkCodes, workers } from './tables';

const WORKER_TOPICS: Topic[] = ['assignments', 'contracts', 'pay'];

/** Not now, which a request that began a moment earlier would take for the future. */
const LONG_AGO = '2000-01-01T00:00:00.000Z';

export async function linkAccount(
  ctx: Context,
  workerRef: string,
  profileId: string,
): Promise<ProfileRow> {
  const { db } = ctx;
  await lockWorker(ctx, workerRef);
  const profile = await lockProfile(ctx, profileId);
  if (profile.workerRef === workerRef) return profile;
  if (profile.workerRef !== null) throw workerRefusals.account_already_linked();
  if ((await db.$count(profiles, eq(profiles.workerRef, workerRef))) > 0) {
    throw workerRefusals.worker_already_linked();
  }

  const linked = only(
    await db.update(profiles).set({ workerRef }).where(eq(profiles.id, profileId)).returning(),
  );
  await voidCodeAndInvitations(ctx, workerRef);
  await announce(ctx, 'worker.linked', { workerRef, profileId });
  return linked;
}

/** The agency gives both, so that one slip cannot open someone's payslips to someone else. */
export async function linkByProfile(
  ctx: Context,
  workerRef: string,
  { profileId, email }: { profileId: string; email: string },
): Promise<void> {
  const isNamed = and(eq(profiles.id, profileId), eq(profiles.email, email));
  const { id } = found(await ctx.db.select().from(profiles).where(isNamed), 'profileId');
  await linkAccount(ctx, workerRef, id);
}

export async function unlinkAccount(ctx: Context, workerRef: string): Promise<void> {
  const { db } = ctx;
  await lockWorker(ctx, workerRef);
  await voidCodeAndInvitations(ctx, workerRef);
  const [profile] = await db
    .update(profiles)
    .set({ workerRef: null })
    .where(eq(profiles.workerRef, workerRef))
    .returning();
  if (!profile) return;

  // The inbox names assignments and contracts, which are no longer this account's to see.
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.profileId, profile.id), inArray(notifications.topic, WORKER_TOPICS)),
    );
  await announce(ctx, 'worker.unlinked', { workerRef, profileId: profile.id });
}

async function voidCodeAndInvitations({ db }: Context, workerRef: string): Promise<void> {
  await db.delete(linkCodes).where(eq(linkCodes.workerRef, workerRef));
  await db
    .update(invitations)
    .set({ expiresAt: LONG_AGO })
    .where(eq(invitations.workerRef, workerRef));
}

async function announce(
  ctx: Context,
  type: 'worker.linked' | 'worker.unlinked',
  { workerRef, profileId }: { workerRef: string; profileId: string },
): Promise<void> {
  await ctx.db.update(workers).set({ updatedAt: ctx.now }).where(eq(workers.workerRef, workerRef));
  await recordEvent(ctx, type, { workerRef, profileId });
  await signal(ctx, { profileId });
}
