import { isDeepStrictEqual } from 'node:util';
import { commonRefusals } from '@shared/api/refusals';
import { agencyDay, dayIn, DEFAULT_TIME_ZONE } from '@shared/time';
import {
  assignmentInputSchema,
  keepTicks,
  type AssignmentInput,
  type CancellationInput,
} from '@shared/work/assignments/assignment';
import { hasDaysLeft, lastDayOf } from '@shared/work/assignments/schedule';
import { byStart } from '@shared/work/shifts/hours';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { signal } from '../../identity/live/signal';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { hasKey, lockWorker, putWorkerRecord, type Put } from '../workers/records';
import { assignmentNotice } from './notices';
import { siteOf } from './site';
import { assignments, type AssignmentRow } from './tables';

/** The site's zone is not known, and an evening in the Antilles is already tomorrow in Paris. */
const WESTERNMOST_ZONE = 'America/Guadeloupe';

/** A change to one of these, or to a shift to come, is worth a message. */
const ESSENTIALS = ['startAt', 'endAt', 'address', 'hourlyRateCents', 'rates', 'premiums'] as const;

export async function putAssignment(
  ctx: Context,
  key: WorkerRecordKey,
  input: AssignmentInput,
): Promise<Put<AssignmentRow>> {
  const labels = new Set(input.checklist.map(({ label }) => label));
  const sent = { ...input, checklist: [...labels].map((label) => ({ label })) };
  if (sent.endAt < dayIn(WESTERNMOST_ZONE, sent.startAt))
    throw commonRefusals.range_reversed().at('endAt');
  if (sent.renews === key.ref)
    throw commonRefusals.invalid({ expected: 'anotherRecord' }).at('renews');
  const put = await putWorkerRecord(
    ctx,
    assignments,
    { ...key, sent, schema: assignmentInputSchema },
    (held) => ({
      ...sent,
      ...siteOf(input),
      checklist: keepTicks(sent.checklist, held?.checklist ?? []),
    }),
  );

  const { row, previous } = put;
  // Loading years of history tells nobody.
  const today = dayIn(WESTERNMOST_ZONE, ctx.now);
  const matters = row.cancelledAt
    ? hasDaysLeft(row, DEFAULT_TIME_ZONE, ctx.now)
    : [row, previous].some((version) => version && version.endAt >= today);
  const essentialsOf = (version: AssignmentRow): unknown[] => [
    ...ESSENTIALS.map((name) => version[name]),
    version.shifts.filter(({ date }) => date >= today).sort(byStart),
  ];
  if (matters && !isDeepStrictEqual(essentialsOf(row), previous && essentialsOf(previous))) {
    await notify(
      ctx,
      key,
      assignmentNotice(previous ? 'changed' : 'confirmed', { ...row, endAt: lastDayOf(row) }),
    );
  }
  return put;
}

/** Sending it again can say who ended the assignment, or correct its last day. */
export async function cancelAssignment(
  ctx: Context,
  key: WorkerRecordKey,
  sent: CancellationInput,
): Promise<AssignmentRow> {
  const { db, now } = ctx;
  await lockWorker(ctx, key.workerRef);
  const held = found(await db.select().from(assignments).where(hasKey(assignments, key)));
  const today = agencyDay(now);
  const cancellation = {
    by: sent?.by ?? held.cancellation?.by ?? null,
    lastDay: sent?.lastDay ?? held.cancellation?.lastDay ?? today,
  };
  if (isDeepStrictEqual(cancellation, held.cancellation)) return held;

  const { lastDay } = cancellation;
  const isNews =
    lastDay !== held.cancellation?.lastDay && held.endAt >= dayIn(WESTERNMOST_ZONE, now);
  const notice = hasDaysLeft({ ...held, cancellation }, DEFAULT_TIME_ZONE, now)
    ? assignmentNotice('shortened', { ...held, endAt: lastDay })
    : assignmentNotice('cancelled', held);
  await (isNews ? notify(ctx, key, notice) : signal(ctx, key));
  return changeRow(ctx, assignments, held.id, {
    cancelledAt: held.cancelledAt ?? now,
    cancellation,
  });
}
