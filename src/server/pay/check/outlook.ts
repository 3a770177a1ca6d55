import { inArray } from 'drizzle-orm';
import type { AdvanceBalance } from '@shared/pay/advances/advance';
import { checkRuns } from '@shared/pay/check/check';
import type { Declaration } from '@shared/pay/check/declaration';
import { declarationOf } from '@shared/pay/check/declaredFigures';
import { estimateNextPay } from '@shared/pay/check/estimate';
import type { Shortfall } from '@shared/pay/check/figures';
import type { Ledger } from '@shared/pay/check/ledger';
import type { NextPay } from '@shared/pay/check/nextPay';
import { monthRange, type Month } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { notedDays } from '../diary/entries';
import { readLedger } from './ledger';
import { payQueries } from './tables';

export function nextPayOf(
  ctx: WorkerContext,
  ledger: Ledger,
  balance: AdvanceBalance,
): NextPay | null {
  const openCents = balance.requestedCents + balance.approvedCents + balance.paidCents;
  return estimateNextPay(ledger, openCents, todayOf(ctx));
}

/** The shortfalls that the worker has not queried yet, latest first. */
export async function openShortfalls({ db }: WorkerContext, ledger: Ledger): Promise<Shortfall[]> {
  const short = checkRuns(ledger).filter(({ check }) => check.verdict === 'short');
  if (short.length === 0) return [];
  const ids = short.flatMap((run) => run.salaries.map(({ id }) => id));
  const queries = await db
    .select({ salaryId: payQueries.salaryId })
    .from(payQueries)
    .where(inArray(payQueries.salaryId, ids));
  const queried = new Set(queries.map(({ salaryId }) => salaryId));
  return short.reverse().flatMap(({ salaries, check: { shortfallCents } }) => {
    const [first] = salaries;
    if (!first || salaries.some(({ id }) => queried.has(id))) return [];
    return { salaryId: first.id, period: first.period, shortfallCents };
  });
}

export async function readDeclaration(ctx: WorkerContext, period: Month): Promise<Declaration> {
  const month = monthRange(period);
  const [ledger, noted] = await Promise.all([readLedger(ctx, month.to), notedDays(ctx, month)]);
  return declarationOf(ledger, period, noted, todayOf(ctx));
}
