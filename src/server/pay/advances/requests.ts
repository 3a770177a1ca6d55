import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { checkAdvance, type Advance } from '@shared/pay/advances/advance';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { changeRow, only } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { advanceBalance } from './balance';
import { readAdvance } from './reads';
import { advances } from './tables';

export async function requestAdvance(ctx: WorkerContext, amountCents: number): Promise<Advance> {
  const { db, workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const balance = await advanceBalance(ctx, workerRef);
  enforce(checkAdvance(amountCents, balance));

  const asked = { workerRef, amountCents, ceilingCents: balance.ceilingCents };
  const advance = only(
    await db
      .insert(advances)
      .values({ ...asked, status: 'requested', createdAt: now, updatedAt: now })
      .returning(),
  );
  await recordEvent(ctx, 'advance.requested', { advanceId: advance.id, workerRef });
  return { ...advance, deducted: false };
}

export async function cancelAdvance(ctx: WorkerContext, id: string): Promise<Advance> {
  const { workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const advance = await readAdvance(ctx, id, workerRef);
  if (advance.status === 'cancelled') return advance;
  if (advance.status !== 'requested') throw commonRefusals.already_decided();

  const cancelled = await changeRow(ctx, advances, id, { status: 'cancelled', decidedAt: now });
  await recordEvent(ctx, 'advance.cancelled', { advanceId: id, workerRef });
  return { ...advance, ...cancelled };
}
