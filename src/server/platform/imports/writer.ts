import { crc32 } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { transact } from '../context';
import { takeTurn } from '../db/client';
import { rejectionFor, type Accepted, type Entry, type Rejected } from './entry';
import { MAX_GROUP_ROWS } from './gather';
import type { ImportContext, Writing, Written } from './kind';
import type { Tally } from './report';

/** With several transactions at once, PostgreSQL and the disk work while the next is being prepared. */
const BULK = { records: 2000, lanes: 3 };
/** Past 64 savepoints in one transaction, PostgreSQL slows every other session. */
const ONE_BY_ONE = { records: 50, lanes: 4 };
/** Long records make smaller batches, so that memory does not grow with them. */
const CHARACTERS_A_BATCH = 2_000_000;

type Waiting<Item> = Accepted<Item> & { rows: number[] };
type Result = Written[] | Rejected;

/** Writes entries in short transactions while the file is being read. */
export async function writeEntries<Item>(
  ctx: ImportContext,
  writing: Writing<Item>,
  entries: AsyncIterable<Entry<Item>> | Iterable<Entry<Item>>,
  tally: Tally,
): Promise<void> {
  const bulk = 'writeBatch' in writing;
  const limits = bulk ? BULK : ONE_BY_ONE;
  const lanes = Array.from({ length: limits.lanes }, (_, number) => ({
    number,
    waiting: [] as Waiting<Item>[],
    characters: 0,
    underWay: Promise.resolve(),
  }));
  let batches = 0;

  function count({ rows, record }: Waiting<Item>, result: Result): void {
    if ('reason' in result) tally.reject(rows, result);
    else tally.accept(rows, result, record, writing);
  }

  /** A dry run's batches do not see one another, and a review must see all of an owner's records. */
  function mustJoin(batch: Waiting<Item>[], { owner }: Waiting<Item>): boolean {
    const isReviewed = ctx.dryRun && writing.review !== undefined;
    return isReviewed && batch.at(-1)?.owner === owner && batch.length < MAX_GROUP_ROWS;
  }

  async function flush(lane: (typeof lanes)[number]): Promise<void> {
    await lane.underWay;
    const batch = lane.waiting.splice(0);
    if (batch.length === 0) return;
    batches += 1;
    lane.characters = 0;
    const records = batch.map(({ record }) => record);
    lane.underWay = writeRecords(ctx, writing, records, lane.number).then((results) =>
      results.forEach((result, index) => count(batch[index]!, result)),
    );
    // Its failure is thrown where it is awaited.
    lane.underWay.catch(() => undefined);
  }

  try {
    for await (const entry of entries) {
      if ('reason' in entry) {
        tally.reject(entry.rows, entry);
        continue;
      }
      // An owner always has the same lane, so no two lanes wait for one another's locks.
      const lane = lanes[(bulk ? batches : crc32(entry.owner)) % lanes.length]!;
      const full = lane.waiting.length >= limits.records || lane.characters >= CHARACTERS_A_BATCH;
      if (full && !mustJoin(lane.waiting, entry)) await flush(lane);
      lane.waiting.push(entry);
      lane.characters += entry.characters;
    }
    for (const lane of lanes) await flush(lane);
    for (const lane of lanes) await lane.underWay;
  } finally {
    await Promise.allSettled(lanes.map((lane) => lane.underWay));
  }
}

function writeRecords<Item>(
  ctx: ImportContext,
  writing: Writing<Item>,
  records: Item[],
  lane: number,
): Promise<Result[]> {
  // An import can last minutes, and `updatedSince` must not pass over its later batches.
  return transact({ ...ctx, now: ctx.clock().toISOString() }, async (tx) => {
    if (tx.dryRun) await tx.db.execute(sql`savepoint dry_run`);
    const results: Result[] =
      'writeBatch' in writing
        ? (await writing.writeBatch(tx, records)).map((outcome) => [{ outcome }])
        : await writeOneByOne(tx, writing.write, records, lane);
    if (!tx.dryRun) return results;
    for (const [index, result] of results.entries()) {
      if ('reason' in result || !result[0] || !writing.review) continue;
      const review = await writing.review(tx, records[index]!).catch(rejectionFor);
      results[index] = 'reason' in review ? review : [{ ...result[0], warnings: review }];
    }
    await tx.db.execute(sql`rollback to dry_run`);
    return results;
  });
}

async function writeOneByOne<Item>(
  ctx: ImportContext,
  write: (ctx: ImportContext, record: Item) => Promise<Written | Written[]>,
  records: Item[],
  lane: number,
): Promise<Result[]> {
  // Two imports could otherwise lock the same workers in opposite orders.
  await takeTurn(ctx.db, `imports ${lane}`);
  const results: Result[] = [];
  for (const record of records) {
    await ctx.db.execute(sql`savepoint record`);
    try {
      results.push([await write(ctx, record)].flat());
    } catch (error) {
      results.push(rejectionFor(error));
      await ctx.db.execute(sql`rollback to record`);
    }
  }
  return results;
}
