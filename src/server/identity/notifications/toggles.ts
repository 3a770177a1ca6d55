import { eq, sql } from 'drizzle-orm';
import { DEFAULT_TOGGLES, type Toggles } from '@shared/identity/notifications/notification';
import { notificationRefusals } from '@shared/identity/notifications/refusals';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import type { ProfileRow } from '../profiles/tables';
import { notificationToggles } from './tables';

export async function readToggles({ db }: Context, profile: ProfileRow): Promise<Toggles> {
  const [row] = await db
    .select()
    .from(notificationToggles)
    .where(eq(notificationToggles.profileId, profile.id));
  return { ...DEFAULT_TOGGLES, ...row?.chosen };
}

export async function setToggles(
  { db }: Context,
  profile: ProfileRow,
  changes: Partial<Toggles>,
): Promise<Toggles> {
  if (changes.sms && profile.phone === null) throw notificationRefusals.phone_needed();
  const { chosen } = only(
    await db
      .insert(notificationToggles)
      .values({ profileId: profile.id, chosen: changes })
      .onConflictDoUpdate({
        target: notificationToggles.profileId,
        set: { chosen: sql`${notificationToggles.chosen} || excluded.chosen` },
      })
      .returning(),
  );
  return { ...DEFAULT_TOGGLES, ...chosen };
}
