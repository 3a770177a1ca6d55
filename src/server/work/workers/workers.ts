import { eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import type { Worker, WorkerInput } from '@shared/work/workers/worker';
import { signal } from '../../identity/live/signal';
import { profiles } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { readChanges } from '../../platform/db/page';
import { prepared } from '../../platform/db/prepared';
import { found, type PutOutcome } from '../../platform/db/rows';
import { lockWorker } from './records';
import { workers } from './tables';

const COLUMNS = {
  ...getTableColumns(workers),
  profileId: profiles.id,
  account: { email: profiles.email, firstName: profiles.firstName, lastName: profiles.lastName },
};
const IS_LINKED = eq(profiles.workerRef, workers.workerRef);

const workerByRef = prepared(['workerRef'], (db, { workerRef }) =>
  db
    .select(COLUMNS)
    .from(workers)
    .leftJoin(profiles, IS_LINKED)
    .where(eq(workers.workerRef, workerRef)),
);

export async function readWorker({ db }: Context, workerRef: string): Promise<Worker> {
  return found(await workerByRef(db, { workerRef }), 'workerRef');
}

export function listWorkers({ db }: Context, query: ChangesQuery): Promise<Page<Worker>> {
  const order = { updatedAt: workers.updatedAt, id: workers.workerRef };
  return readChanges(
    db
      .select({ ...COLUMNS, ...order })
      .from(workers)
      .leftJoin(profiles, IS_LINKED)
      .$dynamic(),
    order,
    query,
  );
}

export async function putWorker(
  ctx: Context,
  workerRef: string,
  sent: WorkerInput,
): Promise<PutOutcome> {
  const { db, now } = ctx;
  const inserted = await db
    .insert(workers)
    .values({ ...sent, workerRef, createdAt: now, updatedAt: now })
    .onConflictDoNothing();
  if (inserted.rowCount) return 'created';

  const held: Record<string, unknown> = await lockWorker(ctx, workerRef);
  if (Object.entries(sent).every(([name, value]) => value === undefined || value === held[name])) {
    return 'unchanged';
  }
  await db
    .update(workers)
    .set({ ...sent, updatedAt: now })
    .where(eq(workers.workerRef, workerRef));
  await signal(ctx, { workerRef });
  return 'updated';
}
