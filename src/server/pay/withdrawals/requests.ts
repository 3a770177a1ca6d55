import { and, eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { RouteOutput } from '@shared/api/route';
import type { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import { checkWithdrawal, type Withdrawal } from '@shared/pay/withdrawals/withdrawal';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { fundsOf } from './funds';
import { withdrawals } from './tables';

export async function listWithdrawals(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<RouteOutput<typeof withdrawalRoutes.list>> {
  const page = await readPage(ctx.db.select().from(withdrawals).$dynamic(), {
    where: eq(withdrawals.workerRef, ctx.workerRef),
    by: { createdAt: withdrawals.createdAt, id: withdrawals.id },
    cursor,
  });
  return { ...page, ...(await fundsOf(ctx, ctx.workerRef)) };
}

export async function requestWithdrawal(
  ctx: WorkerContext,
  amountCents: number,
): Promise<Withdrawal> {
  const { db, workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  enforce(checkWithdrawal(amountCents, (await fundsOf(ctx, workerRef)).availableCents));

  const withdrawal = only(
    await db
      .insert(withdrawals)
      .values({ workerRef, amountCents, status: 'requested', createdAt: now, updatedAt: now })
      .returning(),
  );
  await recordEvent(ctx, 'savings-withdrawal.requested', {
    workerRef,
    withdrawalId: withdrawal.id,
  });
  return withdrawal;
}

export async function cancelWithdrawal(ctx: WorkerContext, id: string): Promise<Withdrawal> {
  const { db, workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const isMine = and(eq(withdrawals.id, id), eq(withdrawals.workerRef, workerRef));
  const withdrawal = found(await db.select().from(withdrawals).where(isMine));
  if (withdrawal.status === 'cancelled') return withdrawal;
  if (withdrawal.status !== 'requested') throw commonRefusals.already_decided();

  await recordEvent(ctx, 'savings-withdrawal.cancelled', {
    workerRef,
    withdrawalId: withdrawal.id,
  });
  return changeRow(ctx, withdrawals, id, { status: 'cancelled', decidedAt: now });
}
