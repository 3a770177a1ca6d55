import { and, eq, gt } from 'drizzle-orm';
import { DAY_MS, shiftInstant } from '@shared/time';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { randomSecret, sha256 } from '../../platform/secrets/hash';
import { profiles, tokens, type ProfileRow } from '../profiles/tables';

const UNUSED_LIFE_MS = 90 * DAY_MS;

export interface Bearer {
  profile: ProfileRow;
  tokenHash: string;
}

export async function issueToken({ db, now }: Context, profileId: string): Promise<string> {
  const token = randomSecret('jat');
  await db
    .insert(tokens)
    .values({ tokenHash: sha256(token), profileId, expiresAt: shiftInstant(now, UNUSED_LIFE_MS) });
  return token;
}

const bearerOf = prepared(['tokenHash', 'now'], (db, { tokenHash, now }) =>
  db
    .select({ profile: profiles, expiresAt: tokens.expiresAt })
    .from(tokens)
    .innerJoin(profiles, eq(profiles.id, tokens.profileId))
    .where(and(eq(tokens.tokenHash, tokenHash), gt(tokens.expiresAt, now))),
);

export async function findBearer({ db, now }: Context, token: string): Promise<Bearer | null> {
  const tokenHash = sha256(token);
  const [row] = await bearerOf(db, { tokenHash, now });
  if (!row) return null;

  // Use renews a token, but only once a day, so that reads stay reads.
  if (row.expiresAt < shiftInstant(now, UNUSED_LIFE_MS - DAY_MS)) {
    const expiresAt = shiftInstant(now, UNUSED_LIFE_MS);
    await db.update(tokens).set({ expiresAt }).where(eq(tokens.tokenHash, tokenHash));
    await db.update(profiles).set({ lastSeenAt: now }).where(eq(profiles.id, row.profile.id));
  }
  return { profile: row.profile, tokenHash };
}
