import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import type { Account } from '@shared/pay/account/account';
import { checksOf } from '@shared/pay/check/check';
import { unstatedDays } from '@shared/pay/check/declaredFigures';
import { estimateNextPay } from '@shared/pay/check/estimate';
import { lessAdvances } from '@shared/pay/check/nextPay';
import {
  MONTHS_CHARTED,
  type ChartedSalary,
  type CheckedSalary,
  type salaryRoutes,
} from '@shared/pay/check/salaryRoutes';
import { shiftMonth } from '@shared/time';
import { minutesOf } from '@shared/work/wages/calculation';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { readPage } from '../../platform/db/page';
import { found, only } from '../../platform/db/rows';
import { advanceBalance } from '../advances/balance';
import { notedForAgency } from '../diary/entries';
import { salaries, type SalaryRow } from '../salaries/tables';
import { readAccount } from './account';
import { payQueries } from './tables';

const SALARIES_A_PAGE = 12;

export async function listSalaries(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof salaryRoutes.list>> {
  const [page, account, balance] = await Promise.all([
    readPage(ctx.db.select().from(salaries).$dynamic(), {
      where: eq(salaries.workerRef, ctx.workerRef),
      by: { periodTo: salaries.periodTo, id: salaries.id },
      cursor,
      size: SALARIES_A_PAGE,
    }),
    readAccount(ctx, ctx.workerRef),
    advanceBalance(ctx, ctx.workerRef),
  ]);
  return {
    ...page,
    items: await withChecks(ctx, account, page.items),
    nextPay: lessAdvances(estimateNextPay(account, todayOf(ctx)), balance),
    year: cursor ? [] : await yearUpTo(ctx, page.items[0]),
  };
}

/** Pay by the week makes a year longer than a page. */
async function yearUpTo(
  { db, workerRef }: WorkerContext,
  latest: SalaryRow | undefined,
): Promise<ChartedSalary[]> {
  if (!latest) return [];
  const { id, period, netCents, paidOn } = salaries;
  return db
    .select({ id, period, netCents })
    .from(salaries)
    .where(
      and(
        eq(salaries.workerRef, workerRef),
        gt(period, shiftMonth(latest.period, -MONTHS_CHARTED)),
      ),
    )
    .orderBy(period, paidOn, id);
}

export async function readSalary(ctx: WorkerContext, id: string): Promise<CheckedSalary> {
  const owned = and(eq(salaries.id, id), eq(salaries.workerRef, ctx.workerRef));
  const salary = found(await ctx.db.select().from(salaries).where(owned));
  return only(await withChecks(ctx, await readAccount(ctx, ctx.workerRef), [salary]));
}

async function withChecks(
  ctx: WorkerContext,
  account: Account,
  rows: SalaryRow[],
): Promise<CheckedSalary[]> {
  const bounds = rows.flatMap((row) => [row.periodFrom, row.periodTo]).sort();
  const [from] = bounds;
  if (!from) return [];
  const unstated = unstatedDays(
    account,
    await notedForAgency(ctx, { from, to: bounds.at(-1) ?? from }),
  );
  const queries = await ctx.db
    .select()
    .from(payQueries)
    .where(
      inArray(
        payQueries.salaryId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(desc(payQueries.createdAt));
  const checks = checksOf(account);
  return rows.map((row) => ({
    ...row,
    check: checks.get(row.id) ?? null,
    unstatedMinutes: minutesOf(
      unstated.filter(({ date }) => row.periodFrom <= date && date <= row.periodTo),
    ),
    queries: queries.filter(({ salaryId }) => salaryId === row.id),
  }));
}
