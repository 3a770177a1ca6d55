import {
  and,
  eq,
  getTableColumns,
  gte,
  lte,
  max,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { groupBy } from '@shared/lists';
import { payRunsOf, workOf, type Ledger } from '@shared/pay/check/ledger';
import type { Day } from '@shared/time';
import type { WorkerContext } from '../../identity/access/callers';
import type { Database } from '../../platform/db/client';
import { prepared } from '../../platform/db/prepared';
import { assignments } from '../../work/assignments/tables';
import { allowances } from '../allowances/tables';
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

type Scope = Record<'workerRef' | 'asOf', Placeholder>;

function firstDay(db: Database, { workerRef, asOf }: Scope): SQL {
  const latest = db
    .select({ day: max(salaries.periodTo) })
    .from(salaries)
    .where(and(eq(salaries.workerRef, workerRef), lte(salaries.periodTo, asOf)));
  return sql`coalesce(${latest} - ${CLAIM_DAYS}::int, '-infinity')`;
}

function isStatedIn(db: Database, scope: Scope): SQL | undefined {
  return and(
    eq(statements.workerRef, scope.workerRef),
    gte(statements.weekStart, sql`${firstDay(db, scope)} - 6`),
  );
}

const { createdAt, updatedAt, lastSent, advanceIds, ...SALARY_COLUMNS } = getTableColumns(salaries);

const salariesIn = prepared(['workerRef', 'asOf'], (db, scope) =>
  db
    .select(SALARY_COLUMNS)
    .from(salaries)
    .where(
      and(eq(salaries.workerRef, scope.workerRef), gte(salaries.periodFrom, firstDay(db, scope))),
    ),
);

const weeksIn = prepared(['workerRef', 'asOf'], (db, scope) =>
  db.select(WEEK_COLUMNS).from(statements).where(isStatedIn(db, scope)),
);

const termsIn = prepared(['workerRef', 'asOf'], (db, scope) => {
  const { id, contractType, payRules, endAt, cancelledAt } = assignments;
  const stated = db
    .select({ id: statements.assignmentId })
    .from(statements)
    .where(isStatedIn(db, scope));
  // Not a join: planned for the average worker, it would read each week again for each assignment.
  return db
    .select({ id, contractType, payRules, endAt, cancelledAt })
    .from(assignments)
    .where(sql`${id} = any(array${stated})`);
});

const placementsOf = prepared(['workerRef'], (db, { workerRef }) => {
  const { assignmentId, amountCents, choice, decidedAt } = allowances;
  return db
    .select({ assignmentId, amountCents, choice, decidedAt })
    .from(allowances)
    .where(eq(allowances.workerRef, workerRef));
});

/** The worker's records from three years before their latest salary, or the latest by `asOf`. */
export async function readLedger(
  { db, workerRef }: WorkerContext,
  asOf: Day = 'infinity',
): Promise<Ledger> {
  const scope = { workerRef, asOf };
  const paid = await salariesIn(db, scope);
  const weeks = groupBy(await weeksIn(db, scope), (week) => week.assignmentId);
  const placements = groupBy(await placementsOf(db, scope), (one) => one.assignmentId);
  const work = (await termsIn(db, scope)).flatMap(
    (terms) => workOf(terms, weeks.get(terms.id) ?? [], placements.get(terms.id) ?? []) ?? [],
  );
  return { work, runs: payRunsOf(paid) };
}
