import { eq } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import type { AdvanceBalance } from '@shared/pay/advances/advance';
import type { Declaration } from '@shared/pay/check/declaration';
import { declarationOf } from '@shared/pay/check/declaredFigures';
import type { Shortfall } from '@shared/pay/check/figures';
import { lessAdvances } from '@shared/pay/check/nextPay';
import { tellsOf } from '@shared/pay/check/query';
import type { payRoutes } from '@shared/pay/check/routes';
import { monthRange, type Month } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { prepared } from '../../platform/db/prepared';
import { notedShifts } from '../diary/entries';
import { readAccount } from './account';
import type { PayDigest } from './digest';
import { payQueries } from './tables';

export function outlookOf(
  digest: PayDigest,
  balance: AdvanceBalance,
): RouteOutput<typeof payRoutes.nextPay> {
  const estimate = lessAdvances(digest.estimate, balance);
  return { nextPay: digest.sent ?? estimate, estimate };
}

const queriesSent = prepared(['workerRef'], (db, { workerRef }) =>
  db
    .select({ salaryId: payQueries.salaryId, check: payQueries.check })
    .from(payQueries)
    .where(eq(payQueries.workerRef, workerRef)),
);

/** The shortfalls that the worker has not queried yet, latest first. */
export async function openShortfalls(
  { db, workerRef }: WorkerContext,
  { shortfalls }: PayDigest,
): Promise<Shortfall[]> {
  if (shortfalls.length === 0) return [];
  const queries = await queriesSent(db, { workerRef });
  return shortfalls.filter(
    ({ judgedWith, shortfallCents }) =>
      !queries.some(
        (query) => judgedWith.includes(query.salaryId) && tellsOf(query, shortfallCents),
      ),
  );
}

export async function readDeclaration(ctx: WorkerContext, period: Month): Promise<Declaration> {
  const month = monthRange(period);
  const [account, noted] = await Promise.all([
    readAccount(ctx, ctx.workerRef, month.to),
    notedShifts(ctx, month),
  ]);
  return declarationOf(account, period, noted, todayOf(ctx));
}
