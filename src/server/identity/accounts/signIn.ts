import type { ParsedInput } from '@shared/api/route';
import type { accountRoutes } from '@shared/identity/accounts/routes';
import type { SentCode } from '@shared/identity/codes/code';
import { DEFAULT_TIME_ZONE, MINUTE_MS } from '@shared/time';
import { only } from '../../platform/db/rows';
import { networkOf } from '../../platform/limits/network';
import { spend, type RateLimit } from '../../platform/limits/spend';
import type { PublicContext } from '../access/callers';
import { issueToken } from '../access/tokens';
import { redeemCode, sendCode } from '../codes/codes';
import { profiles, type ProfileRow } from '../profiles/tables';
import { makeDueChanges } from './waitingChange';

const PURPOSE = 'sign-in';

/** A carrier puts many phones behind one address: this is 100 sign-ins, each with one resend. */
const CODES_PER_IP: RateLimit = {
  name: 'sign-in codes per IP',
  max: 200,
  windowMs: 10 * MINUTE_MS,
};

/** Never looks at the profiles, so neither its answer nor its timing says who has an account. */
export async function requestSignInCode(
  ctx: PublicContext,
  { body: { email, language = ctx.language } }: ParsedInput<typeof accountRoutes.requestCode>,
): Promise<SentCode> {
  await spend(ctx, CODES_PER_IP, networkOf(ctx.ip));
  const action = { fr: 'vous connecter à Jalon', en: 'sign in to Jalon' };
  return sendCode(ctx, { purpose: PURPOSE, email }, { language, action });
}

export async function signIn(
  ctx: PublicContext,
  { body }: ParsedInput<typeof accountRoutes.signIn>,
): Promise<{ token: string; profile: ProfileRow }> {
  const { email, code, language = ctx.language, timeZone = DEFAULT_TIME_ZONE } = body;
  await redeemCode(ctx, { purpose: PURPOSE, email }, code, ctx.idempotencyKey);
  // The job may be minutes late, and the address would then get a new, empty account.
  await makeDueChanges(ctx, email);
  const profile = only(
    await ctx.db
      .insert(profiles)
      .values({ email, language, timeZone, createdAt: ctx.now, lastSeenAt: ctx.now })
      .onConflictDoUpdate({ target: profiles.email, set: { lastSeenAt: ctx.now } })
      .returning(),
  );
  return { token: await issueToken(ctx, profile.id), profile };
}
