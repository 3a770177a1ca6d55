import { gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AgencyEvent } from '@shared/agency/routes';
import { transact, type Context } from '../context';
import { takeTurn } from '../db/client';
import { decodeCursor, encodeCursor } from '../db/page';
import { events } from './tables';

const PAGE_SIZE = 200;

/** Ids and references only: an event outlives the account that it is about. */
type EventData = Record<`${string}Id` | `${string}Ref` | `${string}Key`, string>;

/** Tells the agency what a user did. `type` reads `application.sent`. */
export async function recordEvent(
  { db, now }: Context,
  type: `${string}.${string}`,
  data: EventData,
): Promise<void> {
  await db.insert(events).values({ type, at: now, data });
}

export async function readEvents(
  ctx: Context,
  cursor: string | undefined,
): Promise<{ items: AgencyEvent[]; nextCursor: string }> {
  const after = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const placed = ctx.db
    .select()
    .from(events)
    .where(gt(events.position, after))
    .orderBy(events.position)
    .limit(PAGE_SIZE);
  let rows = await placed.execute();
  if (rows.length < PAGE_SIZE) {
    await placeCommittedEvents(ctx);
    rows = await placed.execute();
  }
  return {
    items: rows.map(({ position, type, at, data }) => ({ id: String(position), type, at, data })),
    nextCursor: encodeCursor(rows.at(-1)?.position ?? after),
  };
}

/**
 * Ids are drawn before their transactions commit, so a reader could pass one that is not visible
 * yet. Places are only given here, to committed events, one reader at a time.
 */
function placeCommittedEvents(ctx: Context): Promise<void> {
  return transact(ctx, async ({ db }) => {
    await takeTurn(db, 'events');
    await db.execute(sql`
      update events set position = placed.position
      from (
        select id, (select coalesce(max(position), 0) from events) + row_number() over (order by id) as position
        from events where position is null order by id limit ${PAGE_SIZE}
      ) placed
      where events.id = placed.id`);
  });
}
