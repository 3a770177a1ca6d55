import { sql } from 'drizzle-orm';
import { transact } from '../context';
import { takeTurn } from '../db/client';
import type { PutOutcome } from '../db/rows';
import type { ImportContext, ImportKind } from './kind';
import type { Entry } from './records';
import { rejectionFor, type ImportReport, type Rejected } from './report';

/** With several at once, PostgreSQL writes while the next one is being prepared. */
const BULK = { size: 2000, atOnce: 3 };
/** Past 64 savepoints in one transaction, PostgreSQL slows every other session. */
const ONE_BY_ONE = { size: 50, atOnce: 1 };

type Result = { outcome: PutOutcome } | Rejected;
type Accepted = Extract<Entry, { record: unknown }>;

export interface Writer {
  add(entry: Entry): Promise<void>;
  end(): Promise<void>;
}

/** Writes entries in short transactions while the file is being read, and fills in the report. */
export function writerFor(ctx: ImportContext, kind: ImportKind, report: ImportReport): Writer {
  const { size, atOnce } = 'writeBatch' in kind ? BULK : ONE_BY_ONE;
  const waiting: Accepted[] = [];
  const writing: Promise<void>[] = [];

  function reject(rows: number[], { reason }: Rejected): void {
    // A copy, since a piece of a cell would keep a whole chunk of the file in memory.
    for (const row of rows) report.rejected.push({ row, reason: structuredClone(reason) });
  }

  function count({ rows, record }: Accepted, result: Result): void {
    if ('reason' in result) return reject(rows, result);
    report[result.outcome] += 1;
    for (const [name, amountOf] of Object.entries(kind.totals ?? {})) {
      report.totals = {
        ...report.totals,
        [name]: (report.totals?.[name] ?? 0) + amountOf!(record),
      };
    }
  }

  async function flush(): Promise<void> {
    // A batch that failed stays first in line, so that nothing more is written.
    if (writing.length === atOnce) await writing[0]!.then(() => void writing.shift());
    const batch = waiting.splice(0);
    if (batch.length === 0) return;
    const records = batch.map(({ record }) => record);
    const written = writeRecords(ctx, kind, records).then((results) =>
      results.forEach((result, index) => count(batch[index]!, result)),
    );
    // Its failure is thrown where it is awaited.
    written.catch(() => undefined);
    writing.push(written);
  }

  return {
    async add(entry) {
      if ('reason' in entry) reject(entry.rows, entry);
      else if (waiting.push(entry) >= size) await flush();
    },
    async end() {
      await flush();
      await Promise.all(writing);
    },
  };
}

function writeRecords(ctx: ImportContext, kind: ImportKind, records: unknown[]): Promise<Result[]> {
  // An import can last minutes, and `updatedSince` must not pass over its later batches.
  return transact({ ...ctx, now: ctx.clock().toISOString() }, async (tx) => {
    if (tx.dryRun) await tx.db.execute(sql`savepoint dry_run`);
    const results =
      'writeBatch' in kind
        ? (await kind.writeBatch(tx, records)).map((outcome) => ({ outcome }))
        : await writeOneByOne(tx, kind.write, records);
    if (tx.dryRun) await tx.db.execute(sql`rollback to dry_run`);
    return results;
  });
}

async function writeOneByOne(
  ctx: ImportContext,
  write: (ctx: ImportContext, record: unknown) => Promise<{ outcome: PutOutcome }>,
  records: unknown[],
): Promise<Result[]> {
  // Two imports could otherwise lock the same workers in opposite orders.
  await takeTurn(ctx.db, 'imports');
  const results: Result[] = [];
  for (const record of records) {
    await ctx.db.execute(sql`savepoint record`);
    try {
      results.push({ outcome: (await write(ctx, record)).outcome });
    } catch (error) {
      results.push(rejectionFor(error));
      await ctx.db.execute(sql`rollback to record`);
    }
    await ctx.db.execute(sql`release record`);
  }
  return results;
}
