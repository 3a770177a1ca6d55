import { eq } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { DAY_MS, shiftInstant } from '@shared/time';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { randomSecret, sha256 } from '../../platform/secrets/hash';
import { profiles, tokens, type ProfileRow } from '../profiles/tables';

export const UNUSED_LIFE_MS = 90 * DAY_MS;
/** For this long, an expired token is told from a revoked one, and its phone keeps its data. */
export const EXPIRED_TOKEN_KEPT_MS = 3 * 365 * DAY_MS;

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

const bearerOf = prepared(['tokenHash'], (db, { tokenHash }) =>
  db
    .select({ profile: profiles, expiresAt: tokens.expiresAt })
    .from(tokens)
    .innerJoin(profiles, eq(profiles.id, tokens.profileId))
    .where(eq(tokens.tokenHash, tokenHash)),
);

/** Signing out and deleting the account both remove the row, so an unknown token is a revoked one. */
export async function requireBearer({ db, now }: Context, token: string): Promise<Bearer> {
  const tokenHash = sha256(token);
  const [row] = await bearerOf(db, { tokenHash });
  if (!row) throw commonRefusals.token_revoked();
  if (row.expiresAt <= now) throw commonRefusals.unauthenticated();

  // Use renews a token, but only once a day, so that reads stay reads.
  if (row.expiresAt < shiftInstant(now, UNUSED_LIFE_MS - DAY_MS)) {
    const expiresAt = shiftInstant(now, UNUSED_LIFE_MS);
    await db.update(tokens).set({ expiresAt }).where(eq(tokens.tokenHash, tokenHash));
    await db.update(profiles).set({ lastSeenAt: now }).where(eq(profiles.id, row.profile.id));
  }
  return { profile: row.profile, tokenHash };
}
