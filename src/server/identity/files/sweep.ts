import { and, inArray, isNull, lt } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, shiftInstant } from '@shared/time';
import { transact, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { discardFiles } from './files';
import { files } from './tables';

const BATCH_SIZE = 1000;

export const sweepFilesJob: Job = {
  name: 'sweep-files',
  cron: '23 * * * *',
  async run(ctx) {
    const old = lt(files.createdAt, shiftInstant(ctx.now, -DAY_MS));
    await transact(ctx, (tx) => discardFiles(tx, and(isNull(files.attachedAt), old)!));
    await eraseUncommitted(ctx);
  },
};

/** Bytes are written before their row, so a crash or a rollback leaves some that nothing names. */
async function eraseUncommitted({ db, files: store, now }: Context): Promise<void> {
  const waiting = await store.unconfirmed(shiftInstant(now, -HOUR_MS));
  while (waiting.length > 0) {
    const batch = waiting.splice(-BATCH_SIZE);
    const rows = await db
      .select({ storageKey: files.storageKey })
      .from(files)
      .where(inArray(files.storageKey, batch));
    const committed = new Set(rows.map((row) => row.storageKey));
    for (const key of batch) await (committed.has(key) ? store.confirm(key) : store.remove(key));
  }
}
