import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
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
