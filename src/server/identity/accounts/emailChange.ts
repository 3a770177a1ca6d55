import { eq } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import type { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { accountRefusals } from '@shared/identity/accounts/refusals';
import type { SentCode } from '@shared/identity/codes/code';
import { DAY_MS } from '@shared/time';
import { rootError } from '../../platform/config/log';
import type { Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { queueMail } from '../../platform/mail/outbox';
import type { AccountContext } from '../access/callers';
import { checkCode, redeemCode, sendCode, voidCode, type CodeUse } from '../codes/codes';
import { signal } from '../live/signal';
import { profiles, type ProfileRow } from '../profiles/tables';
import { emailChangedMail } from './mails';
import { emailChanges } from './tables';

const UNIQUE_VIOLATION = '23505';

const CODES_PER_ACCOUNT: RateLimit = { name: 'new address codes', max: 10, windowMs: DAY_MS };

/** It names no account, so that more accounts give no more guesses at someone else's address. */
export function newAddressCode(email: string): CodeUse {
  return { purpose: 'email-change', email };
}

function currentAddressCode(profile: ProfileRow, newEmail: string): CodeUse {
  return { purpose: `email-change-to:${newEmail}`, email: profile.email, field: 'currentCode' };
}

/** Never looks at the other profiles, so neither its answer nor its timing says who has an account. */
export async function requestEmailCodes(ctx: AccountContext, email: string): Promise<SentCode> {
  const { profile } = ctx;
  const { language } = profile;
  if (email === profile.email) throw accountRefusals.email_unchanged();
  await spend(ctx, CODES_PER_ACCOUNT, profile.id);
  await sendCode(ctx, currentAddressCode(profile, email), {
    language,
    action: {
      fr: `remplacer l’adresse de votre compte par ${email}`,
      en: `change your account’s address to ${email}`,
    },
  });
  const action = { fr: 'confirmer votre nouvelle adresse', en: 'confirm your new address' };
  return sendCode(ctx, newAddressCode(email), { language, action });
}

export async function changeEmailNow(
  ctx: AccountContext,
  { body: { email, code, currentCode } }: ParsedInput<typeof emailChangeRoutes.changeNow>,
): Promise<ProfileRow> {
  // Neither code is used up until both are right.
  await checkCode(ctx, newAddressCode(email), code);
  await redeemCode(ctx, currentAddressCode(ctx.profile, email), currentCode);
  await voidCode(ctx, newAddressCode(email));
  return moveAccount(ctx, ctx.profile, email);
}

export async function moveAccount(
  ctx: Context,
  profile: ProfileRow,
  email: string,
): Promise<ProfileRow> {
  const { db, settings } = ctx;
  const changed = await db
    .update(profiles)
    .set({ email })
    .where(eq(profiles.id, profile.id))
    .returning()
    .catch((error: unknown) => {
      // The code has proved that the mailbox, and so its account, is the caller's own.
      throw rootError(error).code === UNIQUE_VIOLATION ? accountRefusals.email_taken() : error;
    });
  await db.delete(emailChanges).where(eq(emailChanges.profileId, profile.id));
  const letter = emailChangedMail(settings.SUPPORT_EMAIL)[profile.language];
  await queueMail(ctx, { to: profile.email, ...letter });
  await signal(ctx, { profileId: profile.id });
  return found(changed);
}
