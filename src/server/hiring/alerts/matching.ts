import { eq, inArray, lte, sql } from 'drizzle-orm';
import { sendingTime } from '@shared/hiring/alerts/rules';
import type { Criteria } from '@shared/hiring/search/criteria';
import { DAY_MS, type Instant } from '@shared/time';
import { transact, type Context } from '../../platform/context';
import { tryTurn } from '../../platform/db/client';
import { enqueue, type Job } from '../../platform/jobs/job';
import { offers } from '../offers/tables';
import { matchOffers } from '../search/match';
import { announceJob } from './announcing';
import { offerMatches, offersToMatch, type AlertRow, type FindRow } from './tables';

const OFFERS_AT_ONCE = 1000;
/** A large page is cheaper, since the alerts that share their words are matched together. */
const ALERTS_AT_ONCE = 50_000;
/** How long an offer is news. After that no alert announces it, so its matches can be swept. */
const NEWS_MS = 30 * DAY_MS;

type ActiveAlert = Criteria &
  Pick<AlertRow, 'id' | 'number' | 'frequency' | 'lastSentAt'> & {
    activeSinceMs: number;
    timeZone: string;
  };

interface Arrival {
  /** When it could first be seen as it now reads. */
  shownAt: Instant;
  /** It is news to the alerts that were on by then. */
  newAtMs: number;
  /** The numbers of the alerts that had found it already, and of those that find it now. */
  foundBefore: Set<number>;
  foundNow: number[];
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
  // For offers dated in the future, and those whose job gave way to one that was about to end.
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

async function takeArrivals({ db, now }: Context): Promise<Map<string, Arrival>> {
  const oldest = db
    .select({ id: offersToMatch.id })
    .from(offersToMatch)
    .innerJoin(offers, eq(offers.id, offersToMatch.offerId))
    .where(lte(offers.publishedAt, now))
    .orderBy(offersToMatch.id)
    .limit(OFFERS_AT_ONCE);
  const taken = await db.delete(offersToMatch).where(inArray(offersToMatch.id, oldest)).returning();
  const offerIds = taken.map(({ offerId }) => offerId);
  const { id, createdAt, publishedAt, updatedAt } = offers;
  const newAt = sql`greatest(${createdAt}, ${publishedAt})`.mapWith(createdAt);
  const shownAt = sql`greatest(${updatedAt}, ${publishedAt})`.mapWith(updatedAt);
  const rows = await db
    .select({ id, shownAt, newAt, numbers: offerMatches.alertNumbers })
    .from(offers)
    .leftJoin(offerMatches, eq(offerMatches.offerId, id))
    .where(inArray(id, offerIds));
  return new Map(
    rows.map((row) => [
      row.id,
      {
        shownAt: row.shownAt,
        newAtMs: Date.parse(row.newAt),
        foundBefore: new Set(row.numbers),
        foundNow: [],
      },
    ]),
  );
}

/** Not through Drizzle, whose mapping of each cell would cost as much as the matching. */
async function readActiveAlerts({ db }: Context, afterNumber: number): Promise<ActiveAlert[]> {
  const { rows } = await db.execute<ActiveAlert>(sql`
    select alerts.id, number, keywords, location, alerts.lat, alerts.lng, radius_km as "radiusKm",
      contract_types as "contractTypes", sectors, working_time as "workingTime", frequency,
      trades, area, min_hourly_cents as "minHourlyCents", schedules, starts_soon as "startsSoon",
      beginners, no_licence as "noLicence",
      to_char(last_sent_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "lastSentAt",
      round(date_part('epoch', active_since) * 1000) as "activeSinceMs", time_zone as "timeZone"
    from alerts join profiles on profiles.id = profile_id
    where active and number > ${afterNumber} order by number limit ${ALERTS_AT_ONCE}`);
  return rows;
}

/** Gives what these alerts find for the first time, and notes it in the arrivals. */
async function findNews(
  ctx: Context,
  page: ActiveAlert[],
  arrivals: Map<string, Arrival>,
): Promise<FindRow[]> {
  const matches = await matchOffers(ctx, page, [...arrivals.keys()]);
  const foundAt = [...arrivals.values()].map(({ shownAt }) => shownAt).sort()[0]!;
  const dueTimeOf = dueTimes(foundAt, ctx.now);
  const oldestNewsMs = Date.parse(ctx.now) - NEWS_MS;
  return page.flatMap((alert, index) => {
    const sinceMs = Math.max(alert.activeSinceMs, oldestNewsMs);
    const offerIds = matches[index]!.filter((id) => {
      const { newAtMs, foundBefore } = arrivals.get(id)!;
      return newAtMs >= sinceMs && !foundBefore.has(alert.number);
    });
    if (offerIds.length === 0) return [];
    for (const id of offerIds) arrivals.get(id)!.foundNow.push(alert.number);
    const daily = alert.frequency === 'daily';
    return { alertId: alert.id, offerIds, foundAt, dueAt: dueTimeOf(alert), daily };
  });
}

/** Time zones are slow to work with, so daily alerts share one morning for each zone. */
function dueTimes(foundAt: Instant, now: Instant): (alert: ActiveAlert) => Instant {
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
    select * from json_to_recordset(${JSON.stringify(finds)})
      as find ("alertId" uuid, "offerIds" text[], "foundAt" timestamptz, "dueAt" timestamptz, daily boolean)
    where exists (select from alerts where id = find."alertId" for key share)`);
}

async function saveMatches({ db }: Context, arrivals: Map<string, Arrival>): Promise<void> {
  const matches = [...arrivals].map(([offerId, { newAtMs, foundBefore, foundNow }]) => ({
    offerId,
    alertNumbers: [...foundBefore, ...foundNow],
    expiresAt: new Date(newAtMs + NEWS_MS).toISOString(),
  }));
  await db
    .insert(offerMatches)
    .values(matches)
    .onConflictDoUpdate({
      target: offerMatches.offerId,
      set: { alertNumbers: sql`excluded.alert_numbers`, expiresAt: sql`excluded.expires_at` },
    });
}
