import { eq, inArray } from 'drizzle-orm';
import type { Allowance } from '@shared/allowances/allowance';
import type { Page } from '@shared/api/list';
import { minutesWorth } from '@shared/savings/movement';
import { assignments } from '../assignments/tables';
import type { Context } from '../context';
import { readPage } from '../db/page';
import type { WorkerContext } from '../http/access';
import { allowances, type AllowanceRow } from './tables';

export async function presentAllowances(
  { db }: Context,
  rows: AllowanceRow[],
): Promise<Allowance[]> {
  const { id, ref, title, client, hourlyRateCents } = assignments;
  const named = await db
    .select({ id, assignmentRef: ref, title, client, hourlyRateCents })
    .from(assignments)
    .where(
      inArray(
        id,
        rows.map((row) => row.assignmentId),
      ),
    );
  const byId = new Map(named.map((assignment) => [assignment.id, assignment]));
  return rows.map((row) => {
    const assignment = byId.get(row.assignmentId)!;
    return {
      ...assignment,
      ...row,
      minutes: minutesWorth(row.amountCents, assignment.hourlyRateCents),
    };
  });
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
