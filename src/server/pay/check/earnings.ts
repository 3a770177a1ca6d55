import { and, eq, exists, inArray } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { groupBy } from '@shared/lists';
import type { AssignmentEarnings } from '@shared/pay/check/routes';
import { earningsOf, type Earnings } from '@shared/work/wages/calculation';
import { payRulesOf } from '@shared/work/wages/rules';
import type { WorkerContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { assignments, type AssignmentRow } from '../../work/assignments/tables';
import { statements } from '../statements/tables';
import { WEEK_COLUMNS } from './ledger';

const ASSIGNMENTS_A_PAGE = 10;

export async function readEarnings(ctx: WorkerContext, id: string): Promise<Earnings> {
  const owned = and(eq(assignments.id, id), eq(assignments.workerRef, ctx.workerRef));
  return found(await withEarnings(ctx, await ctx.db.select().from(assignments).where(owned)))
    .earnings;
}

export async function listEarnings(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<AssignmentEarnings>> {
  const { db, workerRef } = ctx;
  const stated = exists(
    db.select().from(statements).where(eq(statements.assignmentId, assignments.id)),
  );
  const page = await readPage(db.select().from(assignments).$dynamic(), {
    where: and(eq(assignments.workerRef, workerRef), stated),
    by: { startAt: assignments.startAt, id: assignments.id },
    cursor,
    size: ASSIGNMENTS_A_PAGE,
  });
  return { ...page, items: await withEarnings(ctx, page.items) };
}

async function withEarnings(
  { db }: WorkerContext,
  rows: AssignmentRow[],
): Promise<AssignmentEarnings[]> {
  const ids = rows.map(({ id }) => id);
  const stated = await db
    .select(WEEK_COLUMNS)
    .from(statements)
    .where(inArray(statements.assignmentId, ids));
  const weeks = groupBy(stated, (week) => week.assignmentId);
  return rows.map((row) => ({
    ...row,
    earnings: earningsOf(weeks.get(row.id) ?? [], payRulesOf(row)),
  }));
}
