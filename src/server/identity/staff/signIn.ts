import { and, eq, gt } from 'drizzle-orm';
import { codeRefusals } from '@shared/identity/codes/refusals';
import { HOUR_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import type { Context } from '../../platform/context';
import { networkOf } from '../../platform/limits/network';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { randomSecret, sha256 } from '../../platform/secrets/hash';
import type { PublicContext } from '../access/callers';
import { redeemCode, sendCode, withholdCode } from '../codes/codes';
import { staff, staffTokens, type StaffRow } from './tables';

const PURPOSE = 'desk';
/** A working day. */
const TOKEN_LIFE_MS = 12 * HOUR_MS;
const CODES_PER_IP: RateLimit = { name: 'desk codes per IP', max: 100, windowMs: 10 * MINUTE_MS };

/** Any address gets a code, so that no answer says who is staff. Only staff are mailed theirs. */
export async function requestStaffCode(ctx: PublicContext, email: string): Promise<void> {
  await spend(ctx, CODES_PER_IP, networkOf(ctx.ip));
  const use = { purpose: PURPOSE, email };
  const action = { fr: 'ouvrir le bureau de l’agence', en: 'open the agency’s desk' };
  await sendCode(ctx, use, { language: ctx.language, action });
  if ((await ctx.db.$count(staff, eq(staff.email, email))) === 0) await withholdCode(ctx, use);
}

/** Gives the token that the browser keeps. */
export async function signInStaff(ctx: Context, email: string, code: string): Promise<string> {
  await redeemCode(ctx, { purpose: PURPOSE, email }, code);
  const [colleague] = await ctx.db
    .select()
    .from(staff)
    .where(eq(staff.email, email))
    .for('key share');
  if (!colleague) throw codeRefusals.code_expired();

  const token = randomSecret('jst');
  await ctx.db.insert(staffTokens).values({
    tokenHash: sha256(token),
    staffId: colleague.id,
    expiresAt: shiftInstant(ctx.now, TOKEN_LIFE_MS),
  });
  return token;
}

export async function findStaff({ db, now }: Context, token: string): Promise<StaffRow | null> {
  const [row] = await db
    .select({ staff })
    .from(staffTokens)
    .innerJoin(staff, eq(staff.id, staffTokens.staffId))
    .where(and(eq(staffTokens.tokenHash, sha256(token)), gt(staffTokens.expiresAt, now)));
  return row?.staff ?? null;
}

export async function signOutStaff({ db }: Context, token: string): Promise<void> {
  await db.delete(staffTokens).where(eq(staffTokens.tokenHash, sha256(token)));
}
