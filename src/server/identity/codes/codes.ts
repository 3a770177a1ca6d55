import { randomInt } from 'node:crypto';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { CODE_DIGITS, CODE_MINUTES, CODE_TRIES, type SentCode } from '@shared/identity/codes/code';
import { codeRefusals } from '@shared/identity/codes/refusals';
import type { Language, Translated } from '@shared/language';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import type { Context } from '../../platform/context';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { cancelMail, queueMail } from '../../platform/mail/outbox';
import { codeMail } from './mail';
import { codes, type CodeRow } from './tables';

const LIFE_MS = CODE_MINUTES * MINUTE_MS;

/** With three tries a code, these allow 60 guesses a day at one in a million. */
const RESEND_LIMITS: RateLimit[] = [
  { name: 'codes in a quarter hour', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'codes in a day', max: 20, windowMs: DAY_MS },
];

export interface CodeUse {
  /** All that the code is good for: `sign-in`, or `contract:<id>`. */
  purpose: string;
  email: string;
  /** The input that holds it, where that is not `code`. */
  field?: string;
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
  const sent = { triesLeft: CODE_TRIES, expiresAt: shiftInstant(ctx.now, LIFE_MS) };
  const mail = { to: use.email, ...codeMail(code, wording.action)[wording.language] };
  // The limits' rows stay locked until the commit, so two requests for one slot take turns.
  await voidCode(ctx, use);
  await ctx.db.insert(codes).values({
    ...sent,
    slot,
    codeHash: ctx.keyring.digest(slot, code),
    mailId: await queueMail(ctx, mail, sent.expiresAt),
  });
  return sent;
}

/**
 * Uses the code up, or refuses as `checkCode` does. A route whose answer cannot be stored gives its
 * idempotency key: that one request may then use the code again, in case its answer was lost.
 */
export async function redeemCode(
  ctx: Context,
  use: CodeUse,
  code: string,
  idempotencyKey?: string,
): Promise<void> {
  const request = idempotencyKey ? ctx.keyring.digest('code user', idempotencyKey) : null;
  const { slot, usedBy } = await checkCode(ctx, use, code, request);
  if (!request) return voidCode(ctx, use);
  if (usedBy) return;
  await ctx.db
    .update(codes)
    .set({ usedBy: request, expiresAt: shiftInstant(ctx.now, LIFE_MS) })
    .where(eq(codes.slot, slot));
}

/** Refuses any code but the right one. A wrong one commits the transaction: call this before any write. */
export async function checkCode(
  ctx: Context,
  use: CodeUse,
  code: string,
  request: string | null = null,
): Promise<CodeRow> {
  const { field = 'code' } = use;
  const [held] = await ctx.db.select().from(codes).where(isInSlot(ctx, use)).for('update');
  if (!held || held.expiresAt <= ctx.now || (held.usedBy && held.usedBy !== request)) {
    throw codeRefusals.code_expired().at(field);
  }
  if (held.triesLeft === 0) throw codeRefusals.code_locked().at(field);
  if (ctx.keyring.digests(held.slot, code).includes(held.codeHash)) return held;

  const triesLeft = held.triesLeft - 1;
  await ctx.db.update(codes).set({ triesLeft }).where(eq(codes.slot, held.slot));
  const refusal =
    triesLeft === 0 ? codeRefusals.code_locked() : codeRefusals.code_wrong({ triesLeft });
  throw refusal.at(field).keepingWrites();
}

/** Its mail goes too: arriving late, it would pass for the newest code. */
export async function voidCode(ctx: Context, use: CodeUse): Promise<void> {
  const [voided] = await ctx.db.delete(codes).where(isInSlot(ctx, use)).returning();
  if (voided?.mailId) await cancelMail(ctx, voided.mailId);
}

/** Takes back the mail of a code that was sent in this transaction. Nobody then knows the code. */
export async function withholdCode(ctx: Context, use: CodeUse): Promise<void> {
  const [sent] = await ctx.db.select().from(codes).where(isInSlot(ctx, use));
  if (sent?.mailId) await cancelMail(ctx, sent.mailId);
}

function slotOf({ keyring }: Context, { purpose, email }: CodeUse): string {
  return keyring.digest('code', purpose, email);
}

/** Also finds a code that was sent just before `DATA_KEY` was replaced. */
function isInSlot({ keyring }: Context, { purpose, email }: CodeUse): SQL {
  return inArray(codes.slot, keyring.digests('code', purpose, email));
}
