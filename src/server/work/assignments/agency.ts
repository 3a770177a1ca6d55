import { commonRefusals } from '@shared/api/refusals';
import { dayIn } from '@shared/time';
import {
  assignmentInputSchema,
  keepTicks,
  type AssignmentInput,
} from '@shared/work/assignments/assignment';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { hasKey, lockWorker, putWorkerRecord } from '../workers/records';
import { assignmentNotice } from './notices';
import { assignments, type AssignmentRow } from './tables';

/** The site's zone is not known, and an evening in the Antilles is already tomorrow in Paris. */
const WESTERNMOST_ZONE = 'America/Guadeloupe';

/** A change to one of these is worth a message. */
const ESSENTIALS = ['startAt', 'endAt', 'address', 'hourlyRateCents'] as const;

export async function putAssignment(
  ctx: Context,
  key: WorkerRecordKey,
  input: AssignmentInput,
): Promise<AssignmentRow> {
  const labels = new Set(input.checklist.map(({ label }) => label));
  const sent = { ...input, checklist: [...labels].map((label) => ({ label })) };
  if (sent.endAt < dayIn(WESTERNMOST_ZONE, sent.startAt))
    throw commonRefusals.range_reversed().at('endAt');
  const { row, previous } = await putWorkerRecord(
    ctx,
    assignments,
    { ...key, sent, schema: assignmentInputSchema },
    (held) => ({
      ...sent,
      checklist: keepTicks(sent.checklist, held?.checklist ?? []),
    }),
  );

  // Loading years of history tells nobody.
  const today = dayIn(WESTERNMOST_ZONE, ctx.now);
  const matters =
    !row.cancelledAt && [row, previous].some((version) => version && version.endAt >= today);
  if (matters && ESSENTIALS.some((name) => row[name] !== previous?.[name])) {
    await notify(ctx, key, assignmentNotice(previous ? 'changed' : 'confirmed', row));
  }
  return row;
}

export async function cancelAssignment(ctx: Context, key: WorkerRecordKey): Promise<AssignmentRow> {
  const { db, now } = ctx;
  await lockWorker(ctx, key.workerRef);
  const held = found(await db.select().from(assignments).where(hasKey(assignments, key)));
  if (held.cancelledAt) return held;

  await notify(ctx, key, assignmentNotice('cancelled', held));
  return changeRow(ctx, assignments, held.id, { cancelledAt: now });
}
