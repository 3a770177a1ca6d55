import { and, eq, gte, lt, lte } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { checkRange } from '@shared/api/refusals';
import type { Day } from '@shared/time';
import {
  MAX_RANGES_AHEAD,
  remainsOf,
  type AvailabilityInput,
} from '@shared/work/availability/availability';
import { availabilityRefusals } from '@shared/work/availability/refusals';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { recordEvent } from '../../identity/events/events';
import { signal } from '../../identity/live/signal';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { found, only } from '../../platform/db/rows';
import { lockWorker } from '../workers/records';
import { availability, type AvailabilityRow } from './tables';

export function listRanges(
  { db }: Context,
  workerRef: string,
  { cursor, before }: { cursor?: string; before?: Day },
): Promise<Page<AvailabilityRow>> {
  return readPage(db.select().from(availability).$dynamic(), {
    where: and(
      eq(availability.workerRef, workerRef),
      before ? lt(availability.to, before) : undefined,
    ),
    by: { to: availability.to },
    cursor,
  });
}

/** With an `id`, it takes the place of that range. */
export async function saveRange(
  ctx: WorkerContext,
  range: AvailabilityInput,
  id?: string,
): Promise<AvailabilityRow> {
  const { db, workerRef } = ctx;
  enforce(checkRange(range));
  await beginChange(ctx);
  if (id) await deleteRange(ctx, id);

  const isMine = eq(availability.workerRef, workerRef);
  const overlapped = await db
    .delete(availability)
    .where(and(isMine, gte(availability.to, range.from), lte(availability.from, range.to)))
    .returning();
  const remains = overlapped.flatMap((old) =>
    remainsOf(old, range).map((part) => ({ ...part, workerRef, kind: old.kind })),
  );
  if (remains.length > 0) await db.insert(availability).values(remains);

  const ahead = await db.$count(availability, and(isMine, gte(availability.to, todayOf(ctx))));
  if (ahead >= MAX_RANGES_AHEAD) throw availabilityRefusals.too_many_ranges();
  return only(
    await db
      .insert(availability)
      .values({ ...range, id, workerRef })
      .returning(),
  );
}

export async function removeRange(ctx: WorkerContext, id: string): Promise<void> {
  await beginChange(ctx);
  await deleteRange(ctx, id);
}

/** The event and the signal go out only if the change commits. */
async function beginChange(ctx: WorkerContext): Promise<void> {
  const { workerRef } = await lockWorker(ctx, ctx.workerRef);
  await recordEvent(ctx, 'availability.changed', { workerRef });
  await signal(ctx, { workerRef });
}

async function deleteRange({ db, workerRef }: WorkerContext, id: string): Promise<void> {
  const isNamed = and(eq(availability.id, id), eq(availability.workerRef, workerRef));
  found(await db.delete(availability).where(isNamed).returning());
}
