import { eq } from 'drizzle-orm';
import { pathOf } from '@shared/api/route';
import { linkRoutes, type Subscription } from '@shared/identity/notifications/linkRoutes';
import type { Topic } from '@shared/identity/notifications/topics';
import type { Link } from '@shared/links';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets/hash';
import { profiles, type ProfileRow } from '../profiles/tables';

/** Mail apps do not follow an app's own scheme, so a message links to a page that does. */
export function appLinkUrl({ settings }: Context, link: Link): string {
  const to = encodeURIComponent(link).replaceAll('%2F', '/');
  return `${settings.PUBLIC_URL}${linkRoutes.open.path}?to=${to}`;
}

type Addressee = Pick<ProfileRow, 'id' | 'email'>;

/** It covers the address, so a mailbox that the user has left loses its say. */
function signatureOf({ keyring }: Context, profile: Addressee, topic: Topic): string {
  return keyring.digest('unsubscribe', profile.id, profile.email, topic);
}

export function unsubscribeUrlOf(ctx: Context, profile: Addressee, topic: Topic): string {
  const subscription = {
    profileId: profile.id,
    topic,
    signature: signatureOf(ctx, profile, topic),
  };
  return ctx.settings.PUBLIC_URL + pathOf(linkRoutes.unsubscribe, subscription);
}

export async function findSubscriber(
  ctx: Context,
  { profileId, topic, signature }: Subscription,
): Promise<ProfileRow | null> {
  const [profile] = await ctx.db.select().from(profiles).where(eq(profiles.id, profileId));
  // Comparing hashes takes a time that says nothing of the signature.
  return profile && sha256(signature) === sha256(signatureOf(ctx, profile, topic)) ? profile : null;
}
