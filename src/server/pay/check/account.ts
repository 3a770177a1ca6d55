import {
  and,
  eq,
  getTableColumns,
  gte,
  lte,
  max,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { accountOf, type Account } from '@shared/pay/account/account';
import type { Posting } from '@shared/pay/account/records';
import { checksOf } from '@shared/pay/check/check';
import type { SalaryCheck } from '@shared/pay/check/figures';
import { agencyDay, shiftDay, type Day } from '@shared/time';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { assignments } from '../../work/assignments/tables';
import { readMinimumWages } from '../../work/wages/minimumWages';
import { allowances } from '../allowances/tables';
import { salaries } from '../salaries/tables';
import { postingsOf, TERMS_COLUMNS } from '../statements/postings';
import { statements } from '../statements/tables';

/** Wages can be claimed for three years (L3245-1), which also bounds the work of a check. */
const CLAIM_DAYS = 3 * 366;

const { createdAt, updatedAt, lastSent, advanceIds, ...SALARY_COLUMNS } = getTableColumns(salaries);

const claimableSalaries = prepared(['workerRef', 'asOf'], (db, { workerRef, asOf }) => {
  const own = eq(salaries.workerRef, workerRef);
  const latest = db
    .select({ day: max(salaries.periodTo) })
    .from(salaries)
    .where(and(own, lte(salaries.periodTo, asOf)));
  const since = sql`coalesce(${latest} - ${CLAIM_DAYS}::int, '-infinity')`;
  return db
    .select(SALARY_COLUMNS)
    .from(salaries)
    .where(and(own, gte(salaries.periodTo, since)));
});

function isStatedSince({
  workerRef,
  since,
}: Record<'workerRef' | 'since', Placeholder>): SQL | undefined {
  return and(
    eq(statements.workerRef, workerRef),
    gte(statements.weekStart, sql`${since}::date - 6`),
  );
}

const weeksSince = prepared(['workerRef', 'since'], (db, scope) => {
  const { assignmentId, weekStart, hourlyRateCents, baseRateCents, days, extras } = statements;
  return db
    .select({ assignmentId, weekStart, hourlyRateCents, baseRateCents, days, extras })
    .from(statements)
    .where(isStatedSince(scope))
    .orderBy(weekStart);
});

const termsSince = prepared(['workerRef', 'since'], (db, scope) => {
  const stated = db
    .select({ id: statements.assignmentId })
    .from(statements)
    .where(isStatedSince(scope));
  // Not a join: planned for the average worker, it would read each week again for each assignment.
  const matters = or(
    gte(assignments.endAt, scope.since),
    sql`${assignments.id} = any(array${stated})`,
  );
  return db
    .select(TERMS_COLUMNS)
    .from(assignments)
    .where(and(eq(assignments.workerRef, scope.workerRef), matters));
});

const choicesOf = prepared(['workerRef'], (db, { workerRef }) => {
  const { assignmentId, amountCents, choice, decidedAt } = allowances;
  return db
    .select({ assignmentId, amountCents, choice, decidedAt })
    .from(allowances)
    .where(eq(allowances.workerRef, workerRef));
});

export async function readPostings(
  { db }: Pick<Context, 'db'>,
  workerRef: string,
  since: Day,
): Promise<Posting[]> {
  const scope = { workerRef, since };
  return postingsOf(
    await termsSince(db, scope),
    await weeksSince(db, scope),
    await choicesOf(db, scope),
  );
}

/** The worker's account from three years before their latest salary, or the latest by `asOf`. */
export async function readAccount(
  ctx: Pick<Context, 'db' | 'now'>,
  workerRef: string,
  asOf: Day = '9999-12-31',
): Promise<Account> {
  const paid = await claimableSalaries(ctx.db, { workerRef, asOf });
  const latest = paid
    .map(({ periodTo }) => periodTo)
    .filter((day) => day <= asOf)
    .sort()
    .at(-1);
  const since = latest ? shiftDay(latest, -CLAIM_DAYS) : null;
  const postings = await readPostings(ctx, workerRef, since ?? '-infinity');
  const minimumWages = await readMinimumWages(ctx);
  return accountOf({ postings, salaries: paid, minimumWages, since, today: agencyDay(ctx.now) });
}

/** The check of each salary that can still be claimed on, by its id. `findingsOf` words one. */
export async function salaryChecks(
  ctx: Pick<Context, 'db' | 'now'>,
  workerRef: string,
): Promise<Map<string, SalaryCheck>> {
  return checksOf(await readAccount(ctx, workerRef));
}
