import { transact, type Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { isOpen } from '../offers/offers';
import { offers } from '../offers/tables';
import { indexOffers, tidyIndex } from './indexing';

const OFFERS_AT_ONCE = 1000;

/** Indexes every open offer again, while search keeps answering, and says how many there were. */
export async function reindex(ctx: Context): Promise<number> {
  let count = 0;
  let cursor: string | undefined;
  do {
    await transact(ctx, async ({ db, now }) => {
      const page = await readPage(db.select().from(offers).for('no key update').$dynamic(), {
        where: isOpen(now),
        by: { id: offers.id },
        direction: 'asc',
        cursor,
        size: OFFERS_AT_ONCE,
      });
      await indexOffers(db, page.items);
      count += page.items.length;
      cursor = page.nextCursor ?? undefined;
    });
  } while (cursor);
  await tidyIndex(ctx.db);
  return count;
}
