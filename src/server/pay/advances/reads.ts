import { and, eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import type { RouteOutput } from '@shared/api/route';
import type { Advance } from '@shared/pay/advances/advance';
import type { advanceRoutes } from '@shared/pay/advances/routes';
import type { WorkerContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readChanges, readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { advanceBalance, isDeducted } from './balance';
import { advances } from './tables';

const COLUMNS = { ...getTableColumns(advances), deducted: isDeducted() };

/** With `workerRef`, it must be that worker's. */
export async function readAdvance(
  { db }: Context,
  id: string,
  workerRef?: string,
): Promise<Advance> {
  const owned = workerRef === undefined ? undefined : eq(advances.workerRef, workerRef);
  return found(
    await db
      .select(COLUMNS)
      .from(advances)
      .where(and(eq(advances.id, id), owned)),
  );
}

export async function listAdvances(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof advanceRoutes.list>> {
  const columns = { ...COLUMNS, deducted: isDeducted(ctx.workerRef) };
  const [page, balance] = await Promise.all([
    readPage(ctx.db.select(columns).from(advances).$dynamic(), {
      where: eq(advances.workerRef, ctx.workerRef),
      by: { createdAt: advances.createdAt, id: advances.id },
      cursor,
    }),
    advanceBalance(ctx, ctx.workerRef),
  ]);
  return { ...page, balance };
}

export function listAdvanceChanges({ db }: Context, query: ChangesQuery): Promise<Page<Advance>> {
  return readChanges(db.select(COLUMNS).from(advances).$dynamic(), advances, query);
}
