import { gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AgencyEvent, AgencyEvents } from '@shared/identity/events/event';
import type { Translated } from '@shared/language';
import { transact, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/db/client';
import { decodeCursor, encodeCursor } from '../../platform/db/page';
import { tellBranch } from '../branchMail/tell';
import { events } from './tables';

const PAGE_SIZE = 200;

/** Tells the agency what a user did. `what` words it for the branch's mail, where the type says too little. */
export async function recordEvent<Type extends keyof AgencyEvents>(
  ctx: Context,
  type: Type,
  data: AgencyEvents[Type],
  what?: Translated,
): Promise<void> {
  await ctx.db.insert(events).values({ type, at: ctx.now, data });
  await tellBranch(ctx, type, data, what);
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
