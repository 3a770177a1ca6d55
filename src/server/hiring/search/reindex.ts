import { transact, type Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { isListed } from '../offers/offers';
import { offers } from '../offers/tables';
import { hideCopies } from './copies';
import { addEntries, tidyIndex } from './indexing';
import { indexKind } from './indexKind';
import { createLexicon } from './lexicon';
import { searchEntries, searchIndexKind, searchWords } from './tables';

const OFFERS_AT_ONCE = 1000;

/** Rebuilds an index that another release made. Call it before anything searches or writes offers. */
export async function refreshIndex(ctx: Pick<Context, 'db' | 'now' | 'log'>): Promise<void> {
  const [stored] = await ctx.db.select().from(searchIndexKind);
  if (stored?.kind === indexKind()) return;
  ctx.log.info('the search index is of another kind: rebuilding it');
  await reindex(ctx);
}

/**
 * Builds the index from nothing, and says how many offers it holds. It is one transaction: searches
 * read the old index until it ends, writes to offers wait, and a crash changes nothing.
 */
export async function reindex(ctx: Pick<Context, 'db' | 'now'>): Promise<number> {
  let count = 0;
  await transact(ctx, async ({ db, now }) => {
    await db.$client.query('lock table offers in share row exclusive mode');
    for (const table of [searchEntries, searchWords, searchIndexKind]) await db.delete(table);

    const lexicon = createLexicon();
    let cursor: string | undefined;
    do {
      const page = await readPage(db.select().from(offers).$dynamic(), {
        where: isListed(now),
        by: { id: offers.id },
        direction: 'asc',
        cursor,
        size: OFFERS_AT_ONCE,
      });
      await hideCopies(db, { added: await addEntries(db, page.items, lexicon) });
      count += page.items.length;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    await lexicon.save(db);
    await db.insert(searchIndexKind).values({ kind: indexKind() });
  });
  await tidyIndex(ctx.db);
  return count;
}
