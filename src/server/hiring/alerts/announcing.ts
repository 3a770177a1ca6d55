import { desc, eq, inArray, lte } from 'drizzle-orm';
import { sendingTime } from '@shared/hiring/alerts/rules';
import { notify } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import { contextOf, transact, type Context } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs/job';
import { offers } from '../offers/tables';
import { matchOffers } from '../search/match';
import { notYetAnnounced, recordNotice } from './announced';
import { newOffersNotice } from './notices';
import { alertFinds, alerts, type AlertRow } from './tables';

const ALERTS_PER_JOB = 500;
const OFFERS_NAMED = 3;

export const announceJob: Job = {
  name: 'announce-alerts',
  cron: '* * * * *',
  async run(ctx) {
    for (let settled = 0; settled < ALERTS_PER_JOB; settled += 1) {
      if (!(await transact(contextOf(ctx), settleNextAlert))) return;
    }
    await enqueue(ctx, announceJob, {});
  },
};

/** Finds are used up in the transaction that announces them. False when no alert is due. */
async function settleNextAlert(ctx: Context): Promise<boolean> {
  const { db, now } = ctx;
  const [due] = await db
    .select({ alert: alerts, timeZone: profiles.timeZone })
    .from(alertFinds)
    .innerJoin(alerts, eq(alerts.id, alertFinds.alertId))
    .innerJoin(profiles, eq(profiles.id, alerts.userId))
    .where(lte(alertFinds.dueAt, now))
    .orderBy(alertFinds.daily, alertFinds.dueAt)
    .limit(1)
    .for('no key update', { of: [alerts, profiles], skipLocked: true });
  if (!due) return false;

  const { alert, timeZone } = due;
  const finds = await db.delete(alertFinds).where(eq(alertFinds.alertId, alert.id)).returning();
  if (!alert.active || finds.length === 0) return true;

  const offerIds = finds.flatMap((find) => find.offerIds);
  const foundAt = finds.map((find) => find.foundAt).sort()[0]!;
  // The alert may have been sent, or its owner may have moved, since these were found.
  const dueAt = sendingTime(alert, { timeZone, foundAt, now });
  const daily = alert.frequency === 'daily';
  if (dueAt <= now) await announce(ctx, alert, offerIds);
  else await db.insert(alertFinds).values({ alertId: alert.id, offerIds, foundAt, dueAt, daily });
  return true;
}

async function announce(ctx: Context, alert: AlertRow, foundIds: string[]): Promise<void> {
  const { db, now } = ctx;
  // Matched again, because an offer may have closed and the alert may have been edited.
  const [matched = []] = await matchOffers(ctx, [alert], foundIds);
  const offerIds = await notYetAnnounced(ctx, alert.userId, matched);
  if (offerIds.length === 0) return;
  const named = await db
    .select({ title: offers.title, city: offers.city })
    .from(offers)
    .where(inArray(offers.id, offerIds.slice(0, OFFERS_NAMED)))
    .orderBy(desc(offers.publishedAt));
  await db.update(alerts).set({ lastSentAt: now }).where(eq(alerts.id, alert.id));
  const noticeId = await recordNotice(ctx, alert, offerIds);
  await notify(
    ctx,
    { profileId: alert.userId },
    newOffersNotice(alert, noticeId, offerIds.length, named),
  );
}
