import { and, eq, lte, ne } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import { formatFor } from '@shared/format';
import {
  EMAIL_CHANGE_HOURS,
  type emailChangeRoutes,
  type WaitingChange,
} from '@shared/identity/accounts/emailChange';
import { accountRefusals } from '@shared/identity/accounts/refusals';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { transact, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { queueMail } from '../../platform/mail/outbox';
import type { AccountContext } from '../access/callers';
import { redeemCode } from '../codes/codes';
import { signal } from '../live/signal';
import { lockProfile } from '../profiles/lock';
import { profiles, type ProfileRow } from '../profiles/tables';
import { moveAccount, newAddressCode } from './emailChange';
import { keepUrlOf } from './keepLink';
import { changeFailedMail, changeMadeMail, changeWaitingMail } from './mails';
import { emailChanges } from './tables';

/** Stands for a token's hash where the agency acts, at its desk, for an account's owner. */
export const ASKED_BY_AGENCY = 'agency';

/** For someone who has lost their mailbox. If they have not, it is warned and has time to cancel. */
export async function changeEmailLater(
  ctx: AccountContext,
  { body: { email, code } }: ParsedInput<typeof emailChangeRoutes.changeLater>,
): Promise<{ waiting: WaitingChange }> {
  await redeemCode(ctx, newAddressCode(email), code);
  return { waiting: await startWaitingChange(ctx, ctx.profile, { email, askedBy: ctx.tokenHash }) };
}

export async function startWaitingChange(
  ctx: Context,
  profile: ProfileRow,
  { email, askedBy }: { email: string; askedBy: string },
): Promise<WaitingChange> {
  const { db, now } = ctx;
  if (await isTaken(ctx, email)) throw accountRefusals.email_taken();

  const waiting = {
    email,
    askedBy,
    dueAt: shiftInstant(now, EMAIL_CHANGE_HOURS * HOUR_MS),
  };
  await db
    .insert(emailChanges)
    .values({ profileId: profile.id, ...waiting })
    .onConflictDoUpdate({ target: emailChanges.profileId, set: waiting });
  const format = formatFor(profile.language, profile.timeZone);
  const letter = changeWaitingMail(
    { ...waiting, byAgency: askedBy === ASKED_BY_AGENCY },
    keepUrlOf(ctx, profile),
    format,
  );
  await queueMail(ctx, { to: profile.email, ...letter[profile.language] });
  await signal(ctx, { profileId: profile.id });
  return waiting;
}

export async function waitingChangeOf(
  { db }: Context,
  profileId: string,
): Promise<WaitingChange | null> {
  const [waiting] = await db
    .select({ email: emailChanges.email, dueAt: emailChanges.dueAt })
    .from(emailChanges)
    .where(eq(emailChanges.profileId, profileId));
  return waiting ?? null;
}

/** Says whether one was waiting. */
export async function cancelChange(ctx: Context, profileId: string): Promise<boolean> {
  const { rowCount } = await ctx.db
    .delete(emailChanges)
    .where(eq(emailChanges.profileId, profileId));
  await signal(ctx, { profileId });
  return Boolean(rowCount);
}

/** What a lost phone asked for must not go ahead after its owner has signed it out. */
export async function cancelChangeAskedElsewhere({
  db,
  profile,
  tokenHash,
}: AccountContext): Promise<void> {
  await db
    .delete(emailChanges)
    .where(and(eq(emailChanges.profileId, profile.id), ne(emailChanges.askedBy, tokenHash)));
}

/** Makes the changes whose wait is over: all of them, or those to one address. */
export async function makeDueChanges(ctx: Context, to?: string): Promise<void> {
  const due = await ctx.db
    .delete(emailChanges)
    .where(and(lte(emailChanges.dueAt, ctx.now), to ? eq(emailChanges.email, to) : undefined))
    .returning();
  for (const { profileId, email } of due) {
    const profile = await lockProfile(ctx, profileId);
    const taken = await isTaken(ctx, email);
    if (!taken) await moveAccount(ctx, profile, email);
    const letter = taken ? changeFailedMail : changeMadeMail;
    await queueMail(ctx, { to: email, ...letter[profile.language] });
  }
}

export const dueChangesJob: Job = {
  name: 'change-emails',
  cron: '*/10 * * * *',
  run: (ctx) => transact(ctx, (tx) => makeDueChanges(tx)),
};

async function isTaken({ db }: Context, email: string): Promise<boolean> {
  return (await db.$count(profiles, eq(profiles.email, email))) > 0;
}
