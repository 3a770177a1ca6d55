import { and, eq, gte, inArray, lte, max, sql } from 'drizzle-orm';
import { groupBy } from '@shared/lists';
import { payRunsOf, workOf, type Ledger } from '@shared/pay/ledger';
import type { Day } from '@shared/time';
import { allowances } from '../allowances/tables';
import { assignments } from '../assignments/tables';
import type { WorkerContext } from '../http/access';
import { salaries } from '../salaries/tables';
import { statements } from '../statements/tables';

/** Wages can be claimed for three years (L3245-1), which also bounds the work of a check. */
const CLAIM_DAYS = 3 * 366;

export const WEEK_COLUMNS = {
  assignmentId: statements.assignmentId,
  weekStart: statements.weekStart,
  hourlyRateCents: statements.hourlyRateCents,
  days: statements.days,
};

/** The worker's records from three years before their latest salary, or the latest by `asOf`. */
export async function readLedger({ db, workerRef }: WorkerContext, asOf?: Day): Promise<Ledger> {
  const ownSalary = eq(salaries.workerRef, workerRef);
  const latest = db
    .select({ day: max(salaries.periodTo) })
    .from(salaries)
    .where(and(ownSalary, asOf ? lte(salaries.periodTo, asOf) : undefined));
  const since = sql`coalesce(${latest} - ${CLAIM_DAYS}::int, '-infinity')`;

  const paid = await db
    .select()
    .from(salaries)
    .where(and(ownSalary, gte(salaries.periodFrom, since)));
  const stated = await db
    .select(WEEK_COLUMNS)
    .from(statements)
    .where(and(eq(statements.workerRef, workerRef), gte(statements.weekStart, sql`${since} - 6`)));
  const weeks = groupBy(stated, (week) => week.assignmentId);

  const { id, contractType, payRules, endAt, cancelledAt } = assignments;
  const { amountCents, choice, decidedAt } = allowances;
  const terms = await db
    .select({
      id,
      contractType,
      payRules,
      endAt,
      cancelledAt,
      allowance: { amountCents, choice, decidedAt },
    })
    .from(assignments)
    .leftJoin(allowances, and(eq(allowances.workerRef, workerRef), eq(allowances.assignmentId, id)))
    .where(inArray(id, [...weeks.keys()]));

  const work = [...groupBy(terms, (row) => row.id).values()].flatMap(
    (rows) =>
      workOf(
        rows[0],
        weeks.get(rows[0].id) ?? [],
        rows.flatMap((row) => row.allowance ?? []),
      ) ?? [],
  );
  return { work, runs: payRunsOf(paid) };
}
