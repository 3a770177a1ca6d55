import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { CODE_DIGITS, CODE_MINUTES, CODE_TRIES, type SentCode } from '@shared/identity/codes/code';
import { codeRefusals } from '@shared/identity/codes/refusals';
import type { Language, Translated } from '@shared/language';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import type { Context } from '../../platform/context';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { queueMail } from '../../platform/mail/outbox';
import { codeMail } from './mail';
import { codes } from './tables';

/** With three tries a code, these allow 60 guesses a day at one in a million. */
const RESEND_LIMITS: RateLimit[] = [
  { name: 'codes in a quarter hour', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'codes in a day', max: 20, windowMs: DAY_MS },
];

export interface CodeUse {
  /** All that the code is good for: `sign-in`, or `contract:<id>`. */
  purpose: string;
  email: string;
}

/** Mails a new code, which replaces any earlier one. `action` completes "Your code to …". */
export async function sendCode(
  ctx: Context,
  use: CodeUse,
  wording: { language: Language; action: Translated },
): Promise<SentCode> {
  const slot = slotOf(ctx, use);
  for (const limit of RESEND_LIMITS) await spend(ctx, limit, slot);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const sent = {
    triesLeft: CODE_TRIES,
    expiresAt: shiftInstant(ctx.now, CODE_MINUTES * MINUTE_MS),
  };
  const state = { ...sent, codeHash: ctx.keyring.digest(slot, code) };
  await ctx.db
    .insert(codes)
    .values({ slot, ...state })
    .onConflictDoUpdate({ target: codes.slot, set: state });
  await queueMail(
    ctx,
    { to: use.email, ...codeMail(code, wording.action)[wording.language] },
    sent.expiresAt,
  );
  return sent;
}

/** Uses the code up, or refuses. A wrong one commits the transaction: call this before any write. */
export async function redeemCode(ctx: Context, use: CodeUse, code: string): Promise<void> {
  const slot = slotOf(ctx, use);
  const [held] = await ctx.db.select().from(codes).where(eq(codes.slot, slot)).for('update');
  if (!held || held.expiresAt <= ctx.now) throw codeRefusals.code_expired();
  if (held.triesLeft === 0) throw codeRefusals.code_locked();
  if (held.codeHash === ctx.keyring.digest(slot, code)) return voidCode(ctx, use);

  const triesLeft = held.triesLeft - 1;
  await ctx.db.update(codes).set({ triesLeft }).where(eq(codes.slot, slot));
  const refusal =
    triesLeft === 0 ? codeRefusals.code_locked() : codeRefusals.code_wrong({ triesLeft });
  throw refusal.keepingWrites();
}

export async function voidCode(ctx: Context, use: CodeUse): Promise<void> {
  await ctx.db.delete(codes).where(eq(codes.slot, slotOf(ctx, use)));
}

function slotOf({ keyring }: Context, { purpose, email }: CodeUse): string {
  return keyring.digest('code', purpose, email);
}
