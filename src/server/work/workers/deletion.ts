import { eq } from 'drizzle-orm';
import { workerRefusals } from '@shared/work/workers/refusals';
import { rootError } from '../../platform/config/log';
import type { Context } from '../../platform/context';
import { unlinkAccount } from './linking';
import { invitations, workers } from './tables';

const FOREIGN_KEY_VIOLATION = '23503';

/** Any linked account stays, as a candidate's. The foreign keys know every kind of record. */
export async function deleteWorker(ctx: Context, workerRef: string): Promise<void> {
  await unlinkAccount(ctx, workerRef);
  await ctx.db.delete(invitations).where(eq(invitations.workerRef, workerRef));
  try {
    await ctx.db.delete(workers).where(eq(workers.workerRef, workerRef));
  } catch (error) {
    throw rootError(error).code === FOREIGN_KEY_VIOLATION
      ? workerRefusals.worker_has_records()
      : error;
  }
}
