import { and, desc, eq, inArray } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import { checkRuns } from '@shared/pay/check/check';
import { unstatedDays, type Ledger } from '@shared/pay/check/ledger';
import type { CheckedSalary, salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { minutesOf } from '@shared/work/wages/calculation';
import type { WorkerContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { found, only } from '../../platform/db/rows';
import { advanceBalance } from '../advances/balance';
import { notedDays } from '../diary/entries';
import { salaries, type SalaryRow } from '../salaries/tables';
import { readLedger } from './ledger';
import { nextPayOf } from './outlook';
import { payQueries } from './tables';

const SALARIES_A_PAGE = 12;

export async function listSalaries(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof salaryRoutes.list>> {
  const [page, ledger, balance] = await Promise.all([
    readPage(ctx.db.select().from(salaries).$dynamic(), {
      where: eq(salaries.workerRef, ctx.workerRef),
      by: { periodTo: salaries.periodTo, id: salaries.id },
      cursor,
      size: SALARIES_A_PAGE,
    }),
    readLedger(ctx),
    advanceBalance(ctx, ctx.workerRef),
  ]);
  return {
    ...page,
    items: await withChecks(ctx, ledger, page.items),
    nextPay: nextPayOf(ctx, ledger, balance),
  };
}

export async function readSalary(ctx: WorkerContext, id: string): Promise<CheckedSalary> {
  const owned = and(eq(salaries.id, id), eq(salaries.workerRef, ctx.workerRef));
  const salary = found(await ctx.db.select().from(salaries).where(owned));
  return only(await withChecks(ctx, await readLedger(ctx), [salary]));
}

async function withChecks(
  ctx: WorkerContext,
  ledger: Ledger,
  rows: SalaryRow[],
): Promise<CheckedSalary[]> {
  const bounds = rows.flatMap((row) => [row.periodFrom, row.periodTo]).sort();
  const [from] = bounds;
  if (!from) return [];
  const unstated = unstatedDays(
    ledger.work,
    await notedDays(ctx, { from, to: bounds.at(-1) ?? from }),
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
  const runs = checkRuns(ledger);
  return rows.map((row) => ({
    ...row,
    check: runs.find((run) => run.salaries.some(({ id }) => id === row.id))?.check ?? null,
    unstatedMinutes: minutesOf(
      unstated.filter(({ date }) => row.periodFrom <= date && date <= row.periodTo),
    ),
    queries: queries.filter(({ salaryId }) => salaryId === row.id),
  }));
}
