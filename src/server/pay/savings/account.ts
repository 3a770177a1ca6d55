import { and, eq, lte, sql, sum } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import { sumMovements } from '@shared/pay/savings/movement';
import type { savingsRoutes } from '@shared/pay/savings/routes';
import { monthOf, shiftMonth } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { readPage } from '../../platform/db/page';
import { movements } from './tables';

const MONTHS_CHARTED = 12;

/** No balance is stored: it is always the sum of the movements, up to today's. */
export async function readSavings(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof savingsRoutes.list>> {
  const { db, workerRef } = ctx;
  const today = todayOf(ctx);
  const own = eq(movements.workerRef, workerRef);
  const itsMonth = sql<string>`to_char(${movements.date}, 'YYYY-MM')`;
  const [page, monthly] = await Promise.all([
    readPage(db.select().from(movements).$dynamic(), {
      where: own,
      by: { date: movements.date, createdAt: movements.createdAt, id: movements.id },
      cursor,
    }),
    db
      .select({
        month: itsMonth,
        minutes: sum(movements.minutes).mapWith(Number),
        amountCents: sum(movements.amountCents).mapWith(Number),
      })
      .from(movements)
      .where(and(own, lte(movements.date, today)))
      .groupBy(itsMonth),
  ]);

  const thisMonth = monthOf(today);
  const history = Array.from({ length: MONTHS_CHARTED }, (_, index) => {
    const month = shiftMonth(thisMonth, index + 1 - MONTHS_CHARTED);
    return { month, ...sumMovements(monthly.filter((total) => total.month <= month)) };
  });
  return { ...page, balance: sumMovements(monthly), history };
}
