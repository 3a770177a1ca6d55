import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import type { Instant } from '@shared/time';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { WorkerRecordRoutes } from '@shared/work/workers/recordRoutes';
import { serve } from '../../identity/access/serve';
import { signal } from '../../identity/live/signal';
import type { Context } from '../../platform/context';
import { readChanges } from '../../platform/db/page';
import { prepared } from '../../platform/db/prepared';
import { found, only, type PutOutcome } from '../../platform/db/rows';
import type { Endpoint } from '../../platform/http/endpoint';
import { isRepeat } from './repeats';
import { workers, type workerRecordColumns, type WorkerRow } from './tables';

type CommonColumn = keyof ReturnType<typeof workerRecordColumns>;
type RecordTable = PgTable & Record<CommonColumn, PgColumn>;
type Values<Table extends RecordTable> = Omit<Table['$inferInsert'], CommonColumn>;

export interface Put<Row> {
  outcome: PutOutcome;
  row: Row;
  previous: Row | null;
}

const lockedWorker = prepared(['workerRef'], (db, { workerRef }) =>
  db.select().from(workers).where(eq(workers.workerRef, workerRef)).for('no key update'),
);

/**
 * Every write to a worker's records starts here, the agency's and the worker's alike. They then
 * take turns, so a rule can read, decide and write with no race, and no two locks can cross.
 */
export async function lockWorker(
  { db }: Pick<Context, 'db'>,
  workerRef: string,
): Promise<WorkerRow> {
  return found(await lockedWorker(db, { workerRef }), 'workerRef');
}

export function hasKey(table: RecordTable, { workerRef, ref }: WorkerRecordKey): SQL | undefined {
  return and(eq(table.workerRef, workerRef), eq(table.ref, ref));
}

/**
 * The agency's upsert. If `sent` is what it sent last time, nothing is written, so a repeat cannot
 * undo what the worker has done since. Otherwise `valuesFor` gives the columns, or refuses.
 */
export async function putWorkerRecord<Table extends RecordTable>(
  ctx: Context,
  table: Table,
  { workerRef, ref, sent, schema }: WorkerRecordKey & { sent: object; schema: z.ZodType },
  valuesFor: (previous: Table['$inferSelect'] | null) => Values<Table> | Promise<Values<Table>>,
): Promise<Put<Table['$inferSelect']>> {
  const { db, now } = ctx;
  const anyTable: RecordTable = table;
  await lockWorker(ctx, workerRef);
  const where = hasKey(table, { workerRef, ref });
  const [previous = null] = await db.select().from(anyTable).where(where);
  if (previous && isRepeat(schema, previous.lastSent, sent))
    return { outcome: 'unchanged', row: previous, previous };

  const values = { ...(await valuesFor(previous)), lastSent: sent, updatedAt: now };
  const rows = previous
    ? await db.update(anyTable).set(values).where(where).returning()
    : await db
        .insert(anyTable)
        .values({ ...values, workerRef, ref, createdAt: now })
        .returning();
  await signal(ctx, { workerRef });
  return { outcome: previous ? 'updated' : 'created', row: only(rows), previous };
}

/** The three routes by which the agency reads a kind of record back. */
export function serveWorkerRecordReads<Table extends RecordTable, Item extends z.ZodType>(
  routes: WorkerRecordRoutes<z.ZodType, Item>,
  table: Table,
  present: (
    ctx: Context,
    rows: Table['$inferSelect'][],
  ) => z.output<Item>[] | Promise<z.output<Item>[]>,
  /** For a kind whose status is read from the clock. */
  statusAt?: (now: Instant) => SQL,
): Endpoint[] {
  const anyTable: RecordTable = table;
  const { read, list, listForWorker }: WorkerRecordRoutes<z.ZodType, z.ZodType> = routes;

  async function changes(ctx: Context, query: ChangesQuery, where?: SQL): Promise<Page<unknown>> {
    const { id, updatedAt } = table;
    const columns = statusAt ? { id, updatedAt, status: statusAt(ctx.now) } : table;
    const page = await readChanges(
      ctx.db.select().from(anyTable).$dynamic(),
      columns,
      query,
      where,
    );
    return { ...page, items: await present(ctx, page.items) };
  }

  return [
    serve(read, async (ctx, { params }) =>
      found(await present(ctx, await ctx.db.select().from(anyTable).where(hasKey(table, params)))),
    ),
    serve(list, (ctx, { query }) => changes(ctx, query)),
    serve(listForWorker, (ctx, { params, query }) =>
      changes(ctx, query, eq(table.workerRef, params.workerRef)),
    ),
  ];
}
