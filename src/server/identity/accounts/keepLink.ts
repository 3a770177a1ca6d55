import { pathOf } from '@shared/api/route';
import { emailChangeRoutes, type KeepLink } from '@shared/identity/accounts/emailChange';
import type { Context } from '../../platform/context';
import {
  findMailboxOwner,
  mailboxSignature,
  type Addressee,
  type LinkUse,
} from '../profiles/mailboxSignature';
import type { ProfileRow } from '../profiles/tables';

/** It names no change, so asking again cannot make the link in an earlier warning useless. */
const USE: LinkUse = ['keep address'];

export function keepUrlOf(ctx: Context, profile: Addressee): string {
  const link = { profileId: profile.id, signature: mailboxSignature(ctx, profile, USE) };
  return ctx.settings.PUBLIC_URL + pathOf(emailChangeRoutes.keep, link);
}

export function findKeeper(ctx: Context, link: KeepLink): Promise<ProfileRow | null> {
  return findMailboxOwner(ctx, link, USE);
}
