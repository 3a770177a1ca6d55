import { and, eq, isNull } from 'drizzle-orm';
import { movementInputSchema, type MovementInput } from '@shared/pay/savings/movement';
import { savingsRefusals } from '@shared/pay/savings/refusals';
import { agencyDay } from '@shared/time';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found, only } from '../../platform/db/rows';
import { hasKey, lockWorker, putWorkerRecord, type Put } from '../../work/workers/records';
import { movementNotice } from './notices';
import { movements, type MovementRow } from './tables';

export async function putMovement(
  ctx: Context,
  key: WorkerRecordKey,
  sent: MovementInput,
): Promise<Put<MovementRow>> {
  if (sent.minutes * sent.amountCents < 0) throw savingsRefusals.movement_signs_differ();
  const put = await putWorkerRecord(
    ctx,
    movements,
    { ...key, sent, schema: movementInputSchema },
    (previous) => {
      if (previous && (previous.origin !== 'agency' || previous.reversedAt))
        throw savingsRefusals.movement_final();
      return { ...sent, origin: 'agency' as const };
    },
  );
  if (put.outcome !== 'unchanged') await notify(ctx, key, movementNotice(put.outcome, sent.date));
  return put;
}

/** Adds a movement that follows from something else. The caller holds the worker's lock. */
export async function deriveMovement(
  { db, now }: Context,
  movement: MovementInput & {
    workerRef: string;
    origin: Exclude<MovementRow['origin'], 'agency'>;
    sourceId: string;
  },
): Promise<MovementRow> {
  const earlier = await db.$count(
    movements,
    and(eq(movements.workerRef, movement.workerRef), eq(movements.sourceId, movement.sourceId)),
  );
  const ref = `${movement.origin}-${movement.sourceId}${earlier > 0 ? `-${earlier + 1}` : ''}`;
  return only(
    await db
      .insert(movements)
      .values({ ...movement, ref, createdAt: now, updatedAt: now })
      .returning(),
  );
}

/** For each origin, how to put what a movement came from back as it was before. */
type Reopeners = Record<
  Exclude<MovementRow['origin'], 'agency' | 'reversal'>,
  (ctx: Context, sourceId: string) => Promise<void>
>;

/** Both movements stay on the account, so the worker sees what was undone and why. */
export async function reverseMovement(
  ctx: Context,
  key: WorkerRecordKey,
  reason: string,
  reopen: Reopeners,
): Promise<MovementRow> {
  const { db, now } = ctx;
  await lockWorker(ctx, key.workerRef);
  const original = found(await db.select().from(movements).where(hasKey(movements, key)));
  if (original.origin === 'reversal') throw savingsRefusals.movement_final();
  if (original.reversedAt)
    return only(
      await db
        .select()
        .from(movements)
        .where(and(eq(movements.sourceId, original.id), isNull(movements.reversedAt))),
    );

  await changeRow(ctx, movements, original.id, { reversedAt: now });
  await notify(ctx, key, movementNotice('reversed', original.date));
  if (original.origin !== 'agency' && original.sourceId)
    await reopen[original.origin](ctx, original.sourceId);
  const today = agencyDay(now);
  return deriveMovement(ctx, {
    workerRef: key.workerRef,
    origin: 'reversal',
    sourceId: original.id,
    date: original.date > today ? original.date : today,
    minutes: -original.minutes,
    amountCents: -original.amountCents,
    label: reason,
  });
}
