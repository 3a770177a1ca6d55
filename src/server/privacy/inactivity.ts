import { and, eq, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import { formatFor } from '@shared/format';
import { linkTo } from '@shared/links';
import { DAY_MS, shiftInstant } from '@shared/time';
import { appLinkUrl } from '../identity/notifications/links';
import { profiles, type ProfileRow } from '../identity/profiles/tables';
import { transact, type Context } from '../platform/context';
import type { Job } from '../platform/jobs/job';
import { queueMail } from '../platform/mail/outbox';
import { deleteAccount } from './deletion';
import { inactivityMail } from './mails';

export const INACTIVE_MS = 2 * 365 * DAY_MS;
export const NOTICE_MS = 30 * DAY_MS;

/** The notice runs from the warning, so nobody is deleted unwarned after a long stop. */
export const inactivityJob: Job = {
  name: 'retire-inactive-candidates',
  cron: '23 9 * * *',
  async run(ctx) {
    const { warnedAt, lastSeenAt } = profiles;
    const noticeIsOver = lte(warnedAt, shiftInstant(ctx.now, -NOTICE_MS));
    await forEachInactive(ctx, or(isNull(warnedAt), lte(warnedAt, lastSeenAt)), warn);
    await forEachInactive(ctx, and(gt(warnedAt, lastSeenAt), noticeIsOver), deleteAccount);
  },
};

async function forEachInactive(
  ctx: Context,
  condition: SQL | undefined,
  act: (ctx: Context, profile: ProfileRow) => Promise<void>,
): Promise<void> {
  const isConcerned = and(
    isNull(profiles.workerRef),
    lte(profiles.lastSeenAt, shiftInstant(ctx.now, -INACTIVE_MS)),
    condition,
  );
  for (const { id } of await ctx.db.select({ id: profiles.id }).from(profiles).where(isConcerned)) {
    await transact(ctx, async (tx) => {
      const [stillConcerned] = await tx.db
        .select()
        .from(profiles)
        .where(and(eq(profiles.id, id), isConcerned))
        .for('update');
      if (stillConcerned) await act(tx, stillConcerned);
    });
  }
}

async function warn(ctx: Context, { id, email, language, timeZone }: ProfileRow): Promise<void> {
  await ctx.db.update(profiles).set({ warnedAt: ctx.now }).where(eq(profiles.id, id));
  const deadline = formatFor(language, timeZone).date(shiftInstant(ctx.now, NOTICE_MS));
  const letter = inactivityMail(deadline, appLinkUrl(ctx, linkTo('SignIn')))[language];
  await queueMail(ctx, { to: email, ...letter });
}
