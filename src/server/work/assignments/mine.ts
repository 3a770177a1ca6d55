import { and, eq, gte } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { ParsedInput } from '@shared/api/route';
import type { assignmentRoutes } from '@shared/work/assignments/routes';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { readPage } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { lockWorker } from '../workers/records';
import { assignments, type AssignmentRow } from './tables';

export function listMyAssignments(
  ctx: WorkerContext,
  { query }: ParsedInput<typeof assignmentRoutes.list>,
): Promise<Page<AssignmentRow>> {
  return readPage(ctx.db.select().from(assignments).$dynamic(), {
    where: and(
      eq(assignments.workerRef, ctx.workerRef),
      query.when && gte(assignments.endAt, todayOf(ctx)),
    ),
    by: { startAt: assignments.startAt, id: assignments.id },
    direction: query.when ? 'asc' : 'desc',
    cursor: query.cursor,
  });
}

export async function myAssignment(
  { db, workerRef }: WorkerContext,
  id: string,
): Promise<AssignmentRow> {
  return found(
    await db
      .select()
      .from(assignments)
      .where(and(eq(assignments.id, id), eq(assignments.workerRef, workerRef))),
  );
}

export async function tickChecklist(
  ctx: WorkerContext,
  { params, body }: ParsedInput<typeof assignmentRoutes.tick>,
): Promise<AssignmentRow> {
  await lockWorker(ctx, ctx.workerRef);
  const held = await myAssignment(ctx, params.id);
  const ticked = found(
    held.checklist.filter(({ label }) => label === body.label),
    'label',
  );
  const checklist = held.checklist.map((item) => (item === ticked ? body : item));
  return changeRow(ctx, assignments, held.id, { checklist });
}
