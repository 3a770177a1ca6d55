import { and, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import { sendingTime } from '@shared/alerts/rules';
import type { Instant } from '@shared/time';
import { transact, type Context } from '../context';
import { tryTurn } from '../db/client';
import { profiles } from '../accounts/tables';
import { enqueue, type Job } from '../jobs/job';
import { offers } from '../offers/tables';
import { matchOffers } from '../search/match';
import { announceJob } from './announcing';
import { alerts, offerMatches, offersToMatch, type AlertRow, type FindRow } from './tables';

const OFFERS_AT_ONCE = 1000;
const ALERTS_AT_ONCE = 10_000;

type ZonedAlert = AlertRow & { timeZone: string };

interface Arrival {
  updatedAt: Instant;
  /** It is news to the alerts that were on by then. */
  newAt: Instant;
  /** The numbers of the alerts that have found it. */
  foundBy: Set<number>;
}

/** Has the alerts look at these offers. Call it in the transaction that wrote them. */
export async function submitToAlerts(ctx: Context, offerIds: string[]): Promise<void> {
  const { rowCount } = await ctx.db.execute(sql`
    insert into offers_to_match (offer_id) select unnest(${sql.param(offerIds)}::text[])
    where exists (select from alerts where active)`);
  if (rowCount) await enqueue(ctx, matchJob, {});
}

export const matchJob: Job = {
  name: 'match-alerts',
  // For offers whose own job stood aside just as another instance was finishing.
  cron: '* * * * *',
  async run(ctx) {
    // Announcing comes after the last batch, so that one message covers them all.
    let batches = 0;
    while (await transact(ctx, matchBatch)) batches += 1;
    if (batches > 0) await enqueue(ctx, announceJob, {});
  },
};

/** Offers leave the queue in the transaction that records their finds. False if there were none. */
async function matchBatch(ctx: Context): Promise<boolean> {
  if (!(await tryTurn(ctx.db, 'alert matching'))) return false;
  const arrivals = await takeArrivals(ctx);
  if (arrivals.size === 0) return false;

  let page = await readActiveAlerts(ctx, 0);
  while (page.length > 0) {
    await saveFinds(ctx, await findNews(ctx, page, arrivals));
    page = await readActiveAlerts(ctx, page.at(-1)!.number);
  }
  await saveMatches(ctx, arrivals);
  return true;
}

async function takeArrivals({ db }: Context): Promise<Map<string, Arrival>> {
  const oldest = db
    .select({ id: offersToMatch.id })
    .from(offersToMatch)
    .orderBy(offersToMatch.id)
    .limit(OFFERS_AT_ONCE);
  const taken = await db.delete(offersToMatch).where(inArray(offersToMatch.id, oldest)).returning();
  const offerIds = taken.map(({ offerId }) => offerId);
  const { id, createdAt, publishedAt, updatedAt } = offers;
  const newAt = sql`greatest(${createdAt}, ${publishedAt})`.mapWith(createdAt);
  const rows = await db
    .select({ id, updatedAt, newAt, numbers: offerMatches.alertNumbers })
    .from(offers)
    .leftJoin(offerMatches, eq(offerMatches.offerId, id))
    .where(inArray(id, offerIds));
  return new Map(rows.map((row) => [row.id, { ...row, foundBy: new Set(row.numbers) }]));
}

function readActiveAlerts({ db }: Context, afterNumber: number): Promise<ZonedAlert[]> {
  return db
    .select({ ...getTableColumns(alerts), timeZone: profiles.timeZone })
    .from(alerts)
    .innerJoin(profiles, eq(profiles.id, alerts.profileId))
    .where(and(eq(alerts.active, true), gt(alerts.number, afterNumber)))
    .orderBy(alerts.number)
    .limit(ALERTS_AT_ONCE);
}

/** Gives what these alerts find for the first time, and notes it in the arrivals. */
async function findNews(
  ctx: Context,
  page: ZonedAlert[],
  arrivals: Map<string, Arrival>,
): Promise<FindRow[]> {
  const matches = await matchOffers(ctx, page, [...arrivals.keys()]);
  const foundAt = [...arrivals.values()].map(({ updatedAt }) => updatedAt).sort()[0]!;
  const dueTimeOf = dueTimes(foundAt, ctx.now);
  return page.flatMap((alert, index) => {
    const offerIds = matches[index]!.filter((id) => {
      const { newAt, foundBy } = arrivals.get(id)!;
      return newAt >= alert.activeSince && !foundBy.has(alert.number);
    });
    if (offerIds.length === 0) return [];
    for (const id of offerIds) arrivals.get(id)!.foundBy.add(alert.number);
    const daily = alert.frequency === 'daily';
    return { alertId: alert.id, offerIds, foundAt, dueAt: dueTimeOf(alert), daily };
  });
}

/** Time zones are slow to work with, so daily alerts share one morning for each zone. */
function dueTimes(foundAt: Instant, now: Instant): (alert: ZonedAlert) => Instant {
  const mornings = new Map<string, Instant>();
  return ({ frequency, lastSentAt, timeZone }) => {
    const moment = { timeZone, foundAt, now };
    if (frequency === 'instant') return sendingTime({ frequency, lastSentAt }, moment);
    const morning = mornings.get(timeZone) ?? sendingTime({ frequency, lastSentAt: null }, moment);
    mornings.set(timeZone, morning);
    return morning;
  };
}

async function saveFinds({ db }: Context, finds: FindRow[]): Promise<void> {
  await db.execute(sql`
    insert into alert_finds (alert_id, offer_ids, found_at, due_at, daily)
    select find.* from json_to_recordset(${JSON.stringify(finds)})
      as find ("alertId" uuid, "offerIds" text[], "foundAt" timestamptz, "dueAt" timestamptz, daily boolean)
    where exists (select from alerts where id = find."alertId" for key share)`);
}

async function saveMatches({ db }: Context, arrivals: Map<string, Arrival>): Promise<void> {
  await db
    .insert(offerMatches)
    .values(
      [...arrivals].map(([offerId, { foundBy }]) => ({ offerId, alertNumbers: [...foundBy] })),
    )
    .onConflictDoUpdate({
      target: offerMatches.offerId,
      set: { alertNumbers: sql`excluded.alert_numbers` },
    });
}
