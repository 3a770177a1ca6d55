import { eq, sql, sum } from 'drizzle-orm';
import type { RouteOutput } from '@shared/api/route';
import { sumMovements } from '@shared/pay/savings/movement';
import type { savingsRoutes } from '@shared/pay/savings/routes';
import { dayIn, shiftMonth } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { movements } from './tables';

const MONTHS_CHARTED = 12;

/** No balance is stored: it is always the sum of the movements. */
export async function readSavings(
  { db, workerRef, profile, now }: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof savingsRoutes.list>> {
  const own = eq(movements.workerRef, workerRef);
  const monthOf = sql<string>`to_char(${movements.date}, 'YYYY-MM')`;
  const [page, monthly] = await Promise.all([
    readPage(db.select().from(movements).$dynamic(), {
      where: own,
      by: { date: movements.date, createdAt: movements.createdAt, id: movements.id },
      cursor,
    }),
    db
      .select({
        month: monthOf,
        minutes: sum(movements.minutes).mapWith(Number),
        amountCents: sum(movements.amountCents).mapWith(Number),
      })
      .from(movements)
      .where(own)
      .groupBy(monthOf),
  ]);

  const thisMonth = dayIn(profile.timeZone, now).slice(0, 7);
  const history = Array.from({ length: MONTHS_CHARTED }, (_, index) => {
    const month = shiftMonth(thisMonth, index + 1 - MONTHS_CHARTED);
    return { month, ...sumMovements(monthly.filter((total) => total.month <= month)) };
  });
  return { ...page, balance: sumMovements(monthly), history };
}
