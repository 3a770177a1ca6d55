import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { profiles } from '../profiles/tables';

export const LIVE_CHANNEL = 'jalon_live';

/** `revoked` ends the open streams, so that each phone has to show its token again. */
export type Signal = 'changed' | 'revoked';

/** A profile, or whichever profile a worker is linked to, if any. */
export type Audience = { profileId: string } | { workerRef: string };

export function isAudience(audience: Audience): ReturnType<typeof eq> {
  return 'profileId' in audience
    ? eq(profiles.id, audience.profileId)
    : eq(profiles.workerRef, audience.workerRef);
}

/** Once the transaction commits, has that person's open screens read their data again. */
export async function signal(
  { db }: Pick<Context, 'db'>,
  audience: Audience,
  what: Signal = 'changed',
): Promise<void> {
  await db
    .select({ sent: sql`pg_notify(${LIVE_CHANNEL}, ${profiles.id} || ' ' || ${what})` })
    .from(profiles)
    .where(isAudience(audience));
}
