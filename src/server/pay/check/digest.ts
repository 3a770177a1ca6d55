import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { missingOf } from '@shared/pay/check/check';
import { estimateNextPay, sentPay } from '@shared/pay/check/estimate';
import type { Shortfall } from '@shared/pay/check/figures';
import type { NextPay } from '@shared/pay/check/nextPay';
import { totalCentsOf } from '@shared/pay/salaries/payLines';
import { agencyDay, type Day } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { prepared } from '../../platform/db/prepared';
import { only } from '../../platform/db/rows';
import { assignments } from '../../work/assignments/tables';
import { minimumWages } from '../../work/wages/tables';
import { workers } from '../../work/workers/tables';
import { allowances } from '../allowances/tables';
import { salaries } from '../salaries/tables';
import { statements } from '../statements/tables';
import { readAccount } from './account';

/** The little that the home needs of three years' account. */
export interface PayDigest {
  sent: NextPay | null;
  /** Before advances. */
  estimate: NextPay | null;
  /** Latest first, each with the salaries that were judged together. */
  shortfalls: (Shortfall & { judgedWith: string[] })[];
}

/** The home is read many times a day, and the records under it change about once a week. */
const digests = new LRUCache<string, PayDigest>({ max: 10_000 });

// `xmin` is the transaction that last wrote a row, so any write, from any instance, changes the sum.
const recordsVersion = prepared(['workerRef'], (db, { workerRef }) => {
  const rows = [assignments, statements, salaries, allowances].map(
    (table) => sql`select xmin from ${table} where worker_ref = ${workerRef}`,
  );
  const all = sql.join([...rows, sql`select xmin from ${minimumWages}`], sql` union all `);
  return db
    .select({ version: sql<string>`(select sum(xmin::text::bigint) from (${all}) as records)` })
    .from(workers)
    .where(eq(workers.workerRef, workerRef));
});

export async function readPayDigest(ctx: WorkerContext): Promise<PayDigest> {
  const { db, workerRef } = ctx;
  const today = todayOf(ctx);
  const { version } = only(await recordsVersion(db, { workerRef }));
  const key = `${today} ${agencyDay(ctx.now)} ${version} ${workerRef}`;
  const digest = digests.get(key) ?? (await workOutDigest(ctx, today));
  digests.set(key, digest);
  return digest;
}

async function workOutDigest(ctx: WorkerContext, today: Day): Promise<PayDigest> {
  const account = await readAccount(ctx, ctx.workerRef);
  const shortfalls = account.settlements.map((settlement) => ({
    salaryId: settlement.run.latest.id,
    period: settlement.run.latest.period,
    shortfallCents: totalCentsOf(missingOf(settlement)),
    judgedWith: settlement.run.salaries.map(({ id }) => id),
  }));
  return {
    sent: sentPay(account, today),
    estimate: estimateNextPay(account, today),
    shortfalls: shortfalls.filter(({ shortfallCents }) => shortfallCents > 0).reverse(),
  };
}
