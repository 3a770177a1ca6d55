import { eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import type { accountRoutes } from '@shared/identity/accounts/routes';
import { found } from '../../platform/db/rows';
import type { AccountContext } from '../access/callers';
import { checkPhone } from '../profiles/phone';
import { profiles, type ProfileRow } from '../profiles/tables';

/** Looks up a town that was typed. It refuses one that is unknown or in doubt. */
export type FindHome = (typed: string) => Pick<ProfileRow, 'city' | 'lat' | 'lng'>;

export async function updateProfile(
  { db, profile, now }: AccountContext,
  { body }: ParsedInput<typeof accountRoutes.update>,
  findHome: FindHome,
): Promise<ProfileRow> {
  enforce(checkPhone(body.phone, profile.phone));
  const home = body.city && body.lat == null ? findHome(body.city) : null;
  return found(
    await db
      .update(profiles)
      .set({ ...body, ...home, lastSeenAt: now })
      .where(eq(profiles.id, profile.id))
      .returning(),
  );
}
