import { pathOf } from '@shared/api/route';
import { linkRoutes, type Subscription } from '@shared/identity/notifications/linkRoutes';
import type { Topic } from '@shared/identity/notifications/topics';
import type { Link } from '@shared/links';
import type { Context } from '../../platform/context';
import { findMailboxOwner, mailboxSignature, type Addressee } from '../profiles/mailboxSignature';
import type { ProfileRow } from '../profiles/tables';

/** Mail apps do not follow an app's own scheme, so a message links to a page that does. */
export function appLinkUrl({ settings }: Context, link: Link): string {
  const to = encodeURIComponent(link).replaceAll('%2F', '/');
  return `${settings.PUBLIC_URL}${linkRoutes.open.path}?to=${to}`;
}

export function unsubscribeUrlOf(ctx: Context, profile: Addressee, topic: Topic): string {
  const subscription = {
    profileId: profile.id,
    topic,
    signature: mailboxSignature(ctx, profile, ['unsubscribe', topic]),
  };
  return ctx.settings.PUBLIC_URL + pathOf(linkRoutes.unsubscribe, subscription);
}

export function findSubscriber(
  ctx: Context,
  subscription: Subscription,
): Promise<ProfileRow | null> {
  return findMailboxOwner(ctx, subscription, ['unsubscribe', subscription.topic]);
}
