import { and, eq, exists, gt, not, or, type SQL } from 'drizzle-orm';
import { MINUTE_MS, shiftInstant } from '@shared/time';
import { transact, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/db/client';
import type { Job } from '../../platform/jobs/job';
import { queueMail } from '../../platform/mail/outbox';
import { hasStaff } from '../staff/staff';
import { newsLetter } from './letter';
import { branchMailings, branchNews } from './tables';

const QUIET_MS = 15 * MINUTE_MS;

export const branchMailJob: Job = { name: 'mail-branches', run: mailBranches };
/** Sends what had to wait for the end of a quiet time. */
export const heldBranchMailJob: Job = {
  name: 'mail-branches-later',
  cron: '* * * * *',
  run: mailBranches,
};

/** The news that need not wait any longer. */
export function isDue({ db, now }: Context): SQL | undefined {
  const recentMail = and(
    eq(branchMailings.address, branchNews.address),
    gt(branchMailings.lastSentAt, shiftInstant(now, -QUIET_MS)),
  );
  return or(branchNews.atOnce, not(exists(db.select().from(branchMailings).where(recentMail))));
}

function mailBranches(services: Context): Promise<void> {
  return transact(services, async (ctx) => {
    const { db, now, settings } = ctx;
    await takeTurn(db, 'branch mail');
    const due = await db
      .selectDistinct({ address: branchNews.address })
      .from(branchNews)
      .where(isDue(ctx));
    const deskUrl = (await hasStaff(ctx)) ? `${settings.PUBLIC_URL}/desk` : null;

    for (const { address } of due) {
      const news = await db.delete(branchNews).where(eq(branchNews.address, address)).returning();
      // Its only sender may just have deleted their account.
      if (news.length === 0) continue;
      await queueMail(ctx, { to: address, ...newsLetter(news, deskUrl) });
      await db
        .insert(branchMailings)
        .values({ address, lastSentAt: now })
        .onConflictDoUpdate({ target: branchMailings.address, set: { lastSentAt: now } });
    }
  });
}
