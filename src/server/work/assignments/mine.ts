import { and, eq, gte } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import { shiftDay } from '@shared/time';
import type { assignmentRoutes } from '@shared/work/assignments/routes';
import { isStanding } from '@shared/work/assignments/schedule';
import { checkPattern } from '@shared/work/shifts/pattern';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { signal } from '../../identity/live/signal';
import { readPage } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { lockWorker } from '../workers/records';
import { assignments, type AssignmentRow } from './tables';

export async function listMyAssignments(
  ctx: WorkerContext,
  { query }: ParsedInput<typeof assignmentRoutes.list>,
): Promise<Page<AssignmentRow>> {
  const page = await readPage(ctx.db.select().from(assignments).$dynamic(), {
    where: and(
      eq(assignments.workerRef, ctx.workerRef),
      query.when && gte(assignments.endAt, shiftDay(todayOf(ctx), -1)),
    ),
    by: { startAt: assignments.startAt, id: assignments.id },
    direction: query.when ? 'asc' : 'desc',
    cursor: query.cursor,
  });
  if (!query.when) return page;

  // Of those that ended yesterday, only a night shift is still under way.
  const isAhead = (row: AssignmentRow): boolean =>
    row.endAt >= todayOf(ctx) || isStanding(row, ctx.profile.timeZone, ctx.now);
  return { ...page, items: page.items.filter(isAhead) };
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

export async function setShiftPattern(
  ctx: WorkerContext,
  { params, body: shiftPattern }: ParsedInput<typeof assignmentRoutes.setPattern>,
): Promise<AssignmentRow> {
  enforce(checkPattern(shiftPattern));
  await lockWorker(ctx, ctx.workerRef);
  const { id, workerRef } = await myAssignment(ctx, params.id);
  await signal(ctx, { workerRef });
  return changeRow(ctx, assignments, id, { shiftPattern });
}
