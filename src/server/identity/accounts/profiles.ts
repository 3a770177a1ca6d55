import { eq } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import type { accountRoutes } from '@shared/identity/accounts/routes';
import { found } from '../../platform/db/rows';
import type { AccountContext } from '../access/callers';
import { profiles, type ProfileRow } from '../profiles/tables';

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
