import { eq } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { Allowance } from '@shared/pay/allowances/allowance';
import { minutesWorth } from '@shared/pay/savings/movement';
import type { WorkerContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { withAssignments } from '../../work/assignments/find';
import { allowances, type AllowanceRow } from './tables';

export async function presentAllowances(ctx: Context, rows: AllowanceRow[]): Promise<Allowance[]> {
  return (await withAssignments(ctx, rows)).map(({ assignment, ...row }) => ({
    ...row,
    title: assignment.title,
    client: assignment.client,
    minutes: minutesWorth(row.amountCents, assignment.hourlyRateCents),
  }));
}

export async function listAllowances(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<Allowance>> {
  const page = await readPage(ctx.db.select().from(allowances).$dynamic(), {
    where: eq(allowances.workerRef, ctx.workerRef),
    by: { createdAt: allowances.createdAt, id: allowances.id },
    cursor,
  });
  return { ...page, items: await presentAllowances(ctx, page.items) };
}
