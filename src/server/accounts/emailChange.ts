import { eq } from 'drizzle-orm';
import { accountRefusals } from '@shared/accounts/refusals';
import type { accountRoutes } from '@shared/accounts/routes';
import type { ParsedInput } from '@shared/api/route';
import type { SentCode } from '@shared/codes/code';
import { DAY_MS } from '@shared/time';
import { redeemCode, sendCode } from '../codes/codes';
import { found } from '../db/rows';
import type { AccountContext } from '../http/access';
import { spend, type RateLimit } from '../limits/spend';
import { signal } from '../live/signal';
import { rootError } from '../log';
import { queueMail } from '../mail/outbox';
import { emailChangedMail } from './mails';
import { profiles, type ProfileRow } from './tables';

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
