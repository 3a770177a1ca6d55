import { eq } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import { accountRefusals } from '@shared/identity/accounts/refusals';
import type { accountRoutes } from '@shared/identity/accounts/routes';
import type { SentCode } from '@shared/identity/codes/code';
import { DAY_MS } from '@shared/time';
import { rootError } from '../../platform/config/log';
import { found } from '../../platform/db/rows';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { queueMail } from '../../platform/mail/outbox';
import type { AccountContext } from '../access/callers';
import { redeemCode, sendCode } from '../codes/codes';
import { signal } from '../live/signal';
import { profiles, type ProfileRow } from '../profiles/tables';
import { emailChangedMail } from './mails';

/** It names no account, so that more accounts give no more guesses at someone else's address. */
const PURPOSE = 'email-change';
const UNIQUE_VIOLATION = '23505';

const CODES_PER_ACCOUNT: RateLimit = { name: 'new address codes', max: 10, windowMs: DAY_MS };

/** Never looks at the other profiles, so neither its answer nor its timing says who has an account. */
export async function requestEmailCode(
  ctx: AccountContext,
  { body: { email } }: ParsedInput<typeof accountRoutes.requestEmailCode>,
): Promise<SentCode> {
  const { profile } = ctx;
  if (email === profile.email) throw accountRefusals.email_unchanged();
  await spend(ctx, CODES_PER_ACCOUNT, profile.id);
  const action = { fr: 'confirmer votre nouvelle adresse', en: 'confirm your new address' };
  return sendCode(ctx, { purpose: PURPOSE, email }, { language: profile.language, action });
}

export async function changeEmail(
  ctx: AccountContext,
  { body: { email, code } }: ParsedInput<typeof accountRoutes.changeEmail>,
): Promise<ProfileRow> {
  const { db, profile, settings } = ctx;
  await redeemCode(ctx, { purpose: PURPOSE, email }, code);
  const changed = await db
    .update(profiles)
    .set({ email })
    .where(eq(profiles.id, profile.id))
    .returning()
    .catch((error: unknown) => {
      // The code has proved that the mailbox, and so its account, is the caller's own.
      throw rootError(error).code === UNIQUE_VIOLATION ? accountRefusals.email_taken() : error;
    });
  const letter = emailChangedMail(settings.SUPPORT_EMAIL)[profile.language];
  await queueMail(ctx, { to: profile.email, ...letter });
  await signal(ctx, { profileId: profile.id });
  return found(changed);
}
