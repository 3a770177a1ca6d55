import { eq } from 'drizzle-orm';
import type { Allowance } from '@shared/allowances/allowance';
import type { Page } from '@shared/api/list';
import { minutesWorth } from '@shared/savings/movement';
import { withAssignments } from '../assignments/find';
import type { Context } from '../context';
import { readPage } from '../db/page';
import type { WorkerContext } from '../http/access';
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
