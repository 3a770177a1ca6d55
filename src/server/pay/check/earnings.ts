import { and, eq, exists, inArray, min } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { groupBy } from '@shared/lists';
import { engagementsOf, rulesWithin } from '@shared/pay/account/engagements';
import type { Posting } from '@shared/pay/account/records';
import type { AssignmentEarnings } from '@shared/pay/check/routes';
import { earningsOf, type Earnings } from '@shared/work/wages/calculation';
import { payRulesOf } from '@shared/work/wages/rules';
import type { WorkerContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { found, only } from '../../platform/db/rows';
import { assignments, type AssignmentRow } from '../../work/assignments/tables';
import { statements } from '../statements/tables';
import { readPostings } from './account';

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

/** A renewal's overtime depends on the days before it, and its IFM on how the last one ends. */
async function withEarnings(
  ctx: WorkerContext,
  rows: AssignmentRow[],
): Promise<AssignmentEarnings[]> {
  const ids = rows.map(({ id }) => id);
  const { since } = only(
    await ctx.db
      .select({ since: min(statements.weekStart) })
      .from(statements)
      .where(inArray(statements.assignmentId, ids)),
  );
  const earned = earningsByRef(since ? await readPostings(ctx, ctx.workerRef, since) : []);
  return rows.map((row) => ({
    ...row,
    earnings: earned.get(row.ref) ?? earningsOf([], payRulesOf(row)),
  }));
}

function earningsByRef(postings: Posting[]): Map<string, Earnings> {
  const earned = new Map<string, Earnings>();
  for (const engagement of engagementsOf(postings)) {
    const lines = groupBy(engagement.lines, ({ week }) => week.terms);
    for (const { ref, terms } of engagement.postings) {
      earned.set(ref, earningsOf(lines.get(terms) ?? [], rulesWithin(engagement, terms.rules)));
    }
  }
  return earned;
}
