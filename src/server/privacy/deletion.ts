import { eq } from 'drizzle-orm';
import { recordEvent } from '../identity/events/events';
import { discardFiles } from '../identity/files/files';
import { files } from '../identity/files/tables';
import { signal } from '../identity/live/signal';
import { profiles, type ProfileRow } from '../identity/profiles/tables';
import type { Context } from '../platform/context';
import { cancelMailTo } from '../platform/mail/outbox';
import { unlinkAccount } from '../work/workers/linking';
import { lockWorker } from '../work/workers/records';

/** Whatever belongs to the profile goes with its row. What belongs to its worker stays. */
export async function deleteAccount(
  ctx: Context,
  { id: profileId, workerRef }: ProfileRow,
): Promise<void> {
  const { db } = ctx;
  // The worker's row is always locked first. The profile's lock then keeps new files out.
  if (workerRef !== null) await lockWorker(ctx, workerRef);
  const [profile] = await db
    .select()
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('update');
  if (!profile) return;

  if (profile.workerRef !== null) await unlinkAccount(ctx, profile.workerRef);
  await signal(ctx, { profileId }, 'revoked');
  await cancelMailTo(ctx, profile.email);
  await discardFiles(ctx, eq(files.profileId, profileId));
  await db.delete(profiles).where(eq(profiles.id, profileId));
  await recordEvent(ctx, 'account.deleted', { profileId });
}
