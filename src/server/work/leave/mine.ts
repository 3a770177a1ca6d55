import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { DAY_MS } from '@shared/time';
import type { LeaveInput } from '@shared/work/leave/leave';
import { checkLeave } from '@shared/work/leave/rules';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { attachedFile, attachUpload } from '../../identity/files/attach';
import type { FileRow } from '../../identity/files/tables';
import { signal } from '../../identity/live/signal';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { lockWorker } from '../workers/records';
import { leaveRequests, type LeaveRow } from './tables';

const REQUESTS: RateLimit = { name: 'leave requests in a day', max: 100, windowMs: DAY_MS };

export function listMyLeave(
  { db, workerRef }: WorkerContext,
  cursor: string | undefined,
): Promise<Page<LeaveRow>> {
  return readPage(db.select().from(leaveRequests).$dynamic(), {
    where: eq(leaveRequests.workerRef, workerRef),
    by: { to: leaveRequests.to, id: leaveRequests.id },
    cursor,
  });
}

export async function requestLeave(ctx: WorkerContext, input: LeaveInput): Promise<LeaveRow> {
  const { db, workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const overlapping = await db
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.workerRef, workerRef),
        gte(leaveRequests.to, input.from),
        lte(leaveRequests.from, input.to),
      ),
    );
  const attached = input.attachmentKey !== null;
  // A phone that missed the answer asks again, perhaps days later.
  const made =
    attached &&
    overlapping.find(
      (row) =>
        row.attachmentKey === input.attachmentKey &&
        row.type === input.type &&
        row.from === input.from &&
        row.to === input.to,
    );
  if (made) return made;
  enforce(checkLeave({ ...input, attached }, overlapping));
  await spend(ctx, REQUESTS, workerRef);

  if (input.attachmentKey) {
    await attachUpload(
      ctx,
      { storageKey: input.attachmentKey, field: 'attachmentKey', purpose: 'leave' },
      { profileId: null, workerRef, agencyMayRead: true },
    );
  }
  const request = only(
    await db
      .insert(leaveRequests)
      .values({ ...input, workerRef, createdAt: now, updatedAt: now })
      .returning(),
  );
  return announce(ctx, 'leave.requested', request);
}

function isMine({ workerRef }: WorkerContext, id: string): SQL | undefined {
  return and(eq(leaveRequests.id, id), eq(leaveRequests.workerRef, workerRef));
}

export function readAttachment(ctx: WorkerContext, id: string): Promise<FileRow> {
  return attachedFile(ctx, leaveRequests.attachmentKey, isMine(ctx, id));
}

export async function cancelLeave(ctx: WorkerContext, id: string): Promise<LeaveRow> {
  const { db, workerRef } = ctx;
  await lockWorker(ctx, workerRef);
  const { status } = found(await db.select().from(leaveRequests).where(isMine(ctx, id)));
  if (status !== 'pending') throw commonRefusals.already_decided();

  const request = await changeRow(ctx, leaveRequests, id, { status: 'cancelled' });
  return announce(ctx, 'leave.cancelled', request);
}

async function announce(
  ctx: WorkerContext,
  type: 'leave.requested' | 'leave.cancelled',
  request: LeaveRow,
): Promise<LeaveRow> {
  const { id: leaveRequestId, workerRef } = request;
  await recordEvent(ctx, type, { leaveRequestId, workerRef });
  await signal(ctx, { workerRef });
  return request;
}
