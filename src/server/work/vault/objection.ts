import { eq } from 'drizzle-orm';
import type { PayslipObjection } from '@shared/work/vault/vaultItem';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import type { Context } from '../../platform/context';
import { found, only } from '../../platform/db/rows';
import { lockWorker } from '../workers/records';
import { workers } from '../workers/tables';
import { payslipObjections } from './tables';

export async function readObjection({ db }: Context, workerRef: string): Promise<PayslipObjection> {
  const { objects, updatedAt } = found(
    await db
      .select({ objects: payslipObjections.objects, updatedAt: payslipObjections.updatedAt })
      .from(workers)
      .leftJoin(payslipObjections, eq(payslipObjections.workerRef, workers.workerRef))
      .where(eq(workers.workerRef, workerRef)),
  );
  return { workerRef, objects: objects ?? false, updatedAt };
}

export async function setObjection(
  ctx: WorkerContext,
  objects: boolean,
): Promise<PayslipObjection> {
  const { db, now, workerRef } = ctx;
  await lockWorker(ctx, workerRef);
  const current = await readObjection(ctx, workerRef);
  if (current.objects === objects) return current;

  await recordEvent(ctx, objects ? 'payslip-objection.raised' : 'payslip-objection.lifted', {
    workerRef,
  });
  return only(
    await db
      .insert(payslipObjections)
      .values({ workerRef, objects, createdAt: now, updatedAt: now })
      .onConflictDoUpdate({ target: payslipObjections.workerRef, set: { objects, updatedAt: now } })
      .returning(),
  );
}
