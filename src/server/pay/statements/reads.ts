import { and, eq } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import type { WorkerContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { reviewStatements } from './review';
import { statements, type StatementRow } from './tables';

const WEEKS_A_PAGE = 15;

/** With `workerRef`, it must be that worker's. */
export async function findStatement(
  { db }: Context,
  id: string,
  workerRef?: string,
): Promise<StatementRow> {
  const owned = workerRef === undefined ? undefined : eq(statements.workerRef, workerRef);
  return found(
    await db
      .select()
      .from(statements)
      .where(and(eq(statements.id, id), owned)),
  );
}

export async function listStatements(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<ReviewedStatement>> {
  const page = await readPage(ctx.db.select().from(statements).$dynamic(), {
    where: eq(statements.workerRef, ctx.workerRef),
    by: { weekStart: statements.weekStart, id: statements.id },
    cursor,
    size: WEEKS_A_PAGE,
  });
  return { ...page, items: await reviewStatements(ctx, page.items) };
}
