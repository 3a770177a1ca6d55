import { inArray } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import type { Account } from '@shared/pay/account/account';
import type { AdvanceBalance } from '@shared/pay/advances/advance';
import { missingOf } from '@shared/pay/check/check';
import type { Declaration } from '@shared/pay/check/declaration';
import { declarationOf } from '@shared/pay/check/declaredFigures';
import { estimateNextPay, sentPay } from '@shared/pay/check/estimate';
import type { Shortfall } from '@shared/pay/check/figures';
import type { payRoutes } from '@shared/pay/check/routes';
import { totalCentsOf } from '@shared/pay/salaries/payLines';
import { monthRange, type Month } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { notedShifts } from '../diary/entries';
import { readAccount } from './account';
import { payQueries } from './tables';

export function outlookOf(
  ctx: WorkerContext,
  account: Account,
  balance: AdvanceBalance,
): RouteOutput<typeof payRoutes.nextPay> {
  const today = todayOf(ctx);
  const openCents = balance.requestedCents + balance.approvedCents + balance.paidCents;
  const estimate = estimateNextPay(account, openCents, today);
  return { nextPay: sentPay(account, today) ?? estimate, estimate };
}

/** The shortfalls that the worker has not queried yet, latest first. */
export async function openShortfalls(
  { db }: WorkerContext,
  account: Account,
): Promise<Shortfall[]> {
  const short = account.settlements
    .map((settlement) => ({
      run: settlement.run,
      shortfallCents: totalCentsOf(missingOf(settlement)),
    }))
    .filter(({ shortfallCents }) => shortfallCents > 0);
  if (short.length === 0) return [];
  const ids = short.flatMap(({ run }) => run.salaries.map(({ id }) => id));
  const queries = await db
    .select({ salaryId: payQueries.salaryId })
    .from(payQueries)
    .where(inArray(payQueries.salaryId, ids));
  const queried = new Set(queries.map(({ salaryId }) => salaryId));
  return short
    .reverse()
    .flatMap(({ run: { salaries, latest }, shortfallCents }) =>
      salaries.some(({ id }) => queried.has(id))
        ? []
        : { salaryId: latest.id, period: latest.period, shortfallCents },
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
