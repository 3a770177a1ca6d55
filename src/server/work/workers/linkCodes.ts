import { randomInt } from 'node:crypto';
import { and, gt, inArray, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, shiftInstant, type Instant } from '@shared/time';
import {
  LINK_CODE_ALPHABET,
  LINK_CODE_DAYS,
  LINK_CODE_LENGTH,
  plainLinkCode,
} from '@shared/work/workers/linkCode';
import { workerRefusals } from '@shared/work/workers/refusals';
import { isSamePerson } from '@shared/work/workers/samePerson';
import type { AccountContext } from '../../identity/access/callers';
import { agencyKeys } from '../../identity/keys/tables';
import type { ProfileRow } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { linkAccount } from './linking';
import { lockWorker } from './records';
import { linkCodes } from './tables';

const HASH_LABEL = 'link code';
const TRIES: RateLimit = { name: 'link code tries', max: 5, windowMs: 15 * MINUTE_MS };

export async function createLinkCode(
  ctx: Context,
  workerRef: string,
  agencyKeyId?: string,
): Promise<{ code: string; expiresAt: Instant }> {
  await lockWorker(ctx, workerRef);
  const code = Array.from(
    { length: LINK_CODE_LENGTH },
    () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)],
  )
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');
  const state = {
    codeHash: ctx.keyring.digest(HASH_LABEL, plainLinkCode(code)),
    agencyKeyIds: agencyKeyId ? [agencyKeyId] : [],
    expiresAt: shiftInstant(ctx.now, LINK_CODE_DAYS * DAY_MS),
  };
  await ctx.db
    .insert(linkCodes)
    .values({ workerRef, ...state })
    .onConflictDoUpdate({ target: linkCodes.workerRef, set: state });
  return { code, expiresAt: state.expiresAt };
}

export async function linkByCode(ctx: AccountContext, code: string): Promise<ProfileRow> {
  const { db, profile } = ctx;
  await spend(ctx, TRIES, profile.id);
  const isValid = and(
    inArray(linkCodes.codeHash, ctx.keyring.digests(HASH_LABEL, plainLinkCode(code))),
    isInForce(ctx),
  );
  const [held] = await db.select().from(linkCodes).where(isValid);
  if (!held) throw workerRefusals.link_code_wrong().keepingWrites();
  const worker = await lockWorker(ctx, held.workerRef);
  if (!isSamePerson(worker, profile)) throw workerRefusals.link_code_not_yours().keepingWrites();

  // The code may have been used or voided during the wait for the worker's lock.
  const [used] = await db.delete(linkCodes).where(isValid).returning();
  if (!used) throw workerRefusals.link_code_wrong().keepingWrites();
  return linkAccount(ctx, used.workerRef, profile.id);
}

function isInForce({ db, now }: Context): SQL | undefined {
  const revokedMakers = db
    .select({ id: agencyKeys.id })
    .from(agencyKeys)
    .where(
      and(sql`${agencyKeys.id} = any(${linkCodes.agencyKeyIds})`, isNotNull(agencyKeys.revokedAt)),
    );
  return and(gt(linkCodes.expiresAt, now), notExists(revokedMakers));
}
