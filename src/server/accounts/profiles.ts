import { eq } from 'drizzle-orm';
import type { accountRoutes } from '@shared/accounts/routes';
import type { ParsedInput } from '@shared/api/route';
import type { Context } from '../context';
import { found } from '../db/rows';
import type { AccountContext } from '../http/access';
import { profiles, type ProfileRow } from './tables';

/** Makes one account's writes take turns, for a rule that counts its records. */
export async function lockProfile(
  { db }: Pick<Context, 'db'>,
  profileId: string,
): Promise<ProfileRow> {
  return found(
    await db.select().from(profiles).where(eq(profiles.id, profileId)).for('no key update'),
  );
}

export async function updateProfile(
  { db, profile, now }: AccountContext,
  { body }: ParsedInput<typeof accountRoutes.update>,
): Promise<ProfileRow> {
  return found(
    await db
      .update(profiles)
      .set({ ...body, lastSeenAt: now })
      .where(eq(profiles.id, profile.id))
      .returning(),
  );
}
