import { eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import type { accountRoutes } from '@shared/identity/accounts/routes';
import { found } from '../../platform/db/rows';
import type { AccountContext } from '../access/callers';
import { checkPhone } from '../profiles/phone';
import { profiles, type ProfileRow } from '../profiles/tables';

export async function updateProfile(
  { db, profile, now }: AccountContext,
  { body }: ParsedInput<typeof accountRoutes.update>,
): Promise<ProfileRow> {
  enforce(checkPhone(body.phone, profile.phone));
  return found(
    await db
      .update(profiles)
      .set({ ...body, lastSeenAt: now })
      .where(eq(profiles.id, profile.id))
      .returning(),
  );
}
