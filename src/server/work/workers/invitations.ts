import { and, eq, gt, isNull } from 'drizzle-orm';
import { DAY_MS, shiftInstant } from '@shared/time';
import { isSamePerson } from '@shared/work/workers/samePerson';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import { transact, type Context } from '../../platform/context';
import { queueMail } from '../../platform/mail/outbox';
import { INVITATION_DAYS, invitationMail } from './invitationMail';
import { linkAccount } from './linking';
import { lockWorker } from './records';
import { invitations, workers, type WorkerRow } from './tables';

export type InvitationCounts = Record<'invited' | 'alreadyInvited' | 'withoutAddress', number>;

export interface InviteOptions {
  dryRun?: boolean;
  /** Also mails those whose invitation has expired or was used. */
  again?: boolean;
}

/** Mails each unlinked worker who has an address, once for that address. */
export async function inviteWorkers(
  ctx: Context,
  options: InviteOptions = {},
): Promise<InvitationCounts> {
  const unlinked = await ctx.db
    .select({ workerRef: workers.workerRef })
    .from(workers)
    .leftJoin(profiles, eq(profiles.workerRef, workers.workerRef))
    .where(isNull(profiles.id));
  const counts = { invited: 0, alreadyInvited: 0, withoutAddress: 0 };
  for (const { workerRef } of unlinked) {
    counts[await transact(ctx, (tx) => inviteWorker(tx, workerRef, options))] += 1;
  }
  if (!options.dryRun) await linkExistingAccounts(ctx);
  return counts;
}

async function inviteWorker(
  ctx: Context,
  workerRef: string,
  { dryRun, again }: InviteOptions,
): Promise<keyof InvitationCounts> {
  const { db, now } = ctx;
  const { email } = await lockWorker(ctx, workerRef);
  if (email === null) return 'withoutAddress';
  const [sent] = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.workerRef, workerRef), eq(invitations.email, email)));
  if (sent && !(again && sent.expiresAt <= now)) return 'alreadyInvited';
  if (!dryRun) await sendInvitation(ctx, workerRef, email);
  return 'invited';
}

/** Mails one unlinked worker at the address on their record, whether or not they were invited before. */
export async function inviteByHand(ctx: Context, workerRef: string, email: string): Promise<void> {
  await sendInvitation(ctx, workerRef, email);
  const [account] = await ctx.db.select().from(profiles).where(eq(profiles.email, email));
  if (account) await linkIfInvited(ctx, account);
}

async function sendInvitation(ctx: Context, workerRef: string, email: string): Promise<void> {
  const { db, now } = ctx;
  const expiresAt = shiftInstant(now, INVITATION_DAYS * DAY_MS);
  await db
    .insert(invitations)
    .values({ workerRef, email, expiresAt })
    .onConflictDoUpdate({ target: [invitations.workerRef, invitations.email], set: { expiresAt } });
  await queueMail(ctx, invitationMail(ctx, email));
}

/** Someone who already uses the app may not sign in again for months. */
async function linkExistingAccounts(ctx: Context): Promise<void> {
  const invited = await ctx.db
    .selectDistinctOn([profiles.id], { profile: profiles })
    .from(profiles)
    .innerJoin(invitations, eq(invitations.email, profiles.email))
    .where(and(isNull(profiles.workerRef), gt(invitations.expiresAt, ctx.now)));
  for (const { profile } of invited) await transact(ctx, (tx) => linkIfInvited(tx, profile));
}

/** Links an account to the worker who was invited at its address, under the rule of a link code. */
export async function linkIfInvited(ctx: Context, profile: ProfileRow): Promise<ProfileRow> {
  const worker = profile.workerRef === null && (await invitedWorker(ctx, profile));
  if (!worker) return profile;
  // The invitation may be voided, or the worker changed, during the wait for the lock.
  await lockWorker(ctx, worker.workerRef);
  const stillInvited = (await invitedWorker(ctx, profile))?.workerRef === worker.workerRef;
  return stillInvited ? linkAccount(ctx, worker.workerRef, profile.id) : profile;
}

async function invitedWorker({ db, now }: Context, profile: ProfileRow): Promise<WorkerRow | null> {
  const invited = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.email, profile.email), gt(invitations.expiresAt, now)));
  if (invited.length === 0) return null;
  const atAddress = await db.select().from(workers).where(eq(workers.email, profile.email));
  // A family may share a mailbox and a surname, so the address then proves nothing.
  const email = atAddress.length > 1 ? null : profile.email;
  const [match, another] = atAddress.filter((worker) =>
    isSamePerson({ ...worker, email }, profile),
  );
  return match && !another && invited.some(({ workerRef }) => workerRef === match.workerRef)
    ? match
    : null;
}
