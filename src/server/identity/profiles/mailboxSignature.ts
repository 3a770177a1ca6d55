import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets/hash';
import { profiles, type ProfileRow } from './tables';

export type Addressee = Pick<ProfileRow, 'id' | 'email'>;

/** What a link lets its holder do, then on what. */
export type LinkUse = [action: string, ...details: string[]];

/** Signs a link in a mail. It covers the address, so a mailbox that the user has left loses its say. */
export function mailboxSignature({ keyring }: Context, profile: Addressee, use: LinkUse): string {
  return keyring.digest(...signedParts(profile, use));
}

export async function findMailboxOwner(
  ctx: Context,
  { profileId, signature }: { profileId: string; signature: string },
  use: LinkUse,
): Promise<ProfileRow | null> {
  const [profile] = await ctx.db.select().from(profiles).where(eq(profiles.id, profileId));
  if (!profile) return null;
  // Comparing hashes takes a time that says nothing of the signature.
  const valid = ctx.keyring.digests(...signedParts(profile, use)).map(sha256);
  return valid.includes(sha256(signature)) ? profile : null;
}

function signedParts({ id, email }: Addressee, [action, ...details]: LinkUse): string[] {
  return [action, id, email, ...details];
}
