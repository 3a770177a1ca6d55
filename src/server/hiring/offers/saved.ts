import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { offerRefusals } from '@shared/hiring/offers/refusals';
import { MAX_SAVED_OFFERS, type SavedOffer } from '@shared/hiring/offers/routes';
import type { AccountContext } from '../../identity/access/callers';
import { takeTurn } from '../../platform/db/client';
import { readPage } from '../../platform/db/page';
import { only } from '../../platform/db/rows';
import { CARD_COLUMNS, isOpen, readOpenOffer } from './offers';
import { offers, savedOffers } from './tables';

function isMine({ profile }: AccountContext): SQL {
  return eq(savedOffers.userId, profile.id);
}

export async function saveOffer(ctx: AccountContext, offerId: string): Promise<SavedOffer> {
  const { db, profile, now } = ctx;
  const offer = await readOpenOffer(ctx, offerId);
  await takeTurn(db, `saved offers ${profile.id}`);
  const others = await db.$count(savedOffers, and(isMine(ctx), ne(savedOffers.offerId, offerId)));
  if (others >= MAX_SAVED_OFFERS) {
    throw offerRefusals.too_many_saved_offers({ max: MAX_SAVED_OFFERS });
  }
  const rows = await db
    .insert(savedOffers)
    .values({ userId: profile.id, offerId, savedAt: now })
    .onConflictDoUpdate({ target: [savedOffers.userId, savedOffers.offerId], set: { offerId } })
    .returning();
  return { ...offer, ...only(rows), closed: false };
}

export async function unsaveOffer(ctx: AccountContext, offerId: string): Promise<void> {
  await ctx.db.delete(savedOffers).where(and(isMine(ctx), eq(savedOffers.offerId, offerId)));
}

export function listSavedOffers(
  ctx: AccountContext,
  { cursor, size }: { cursor?: string; size?: number },
): Promise<Page<SavedOffer>> {
  const query = ctx.db
    .select({
      ...CARD_COLUMNS,
      ...getTableColumns(savedOffers),
      closed: sql<boolean>`not ${isOpen(ctx.now)}`,
    })
    .from(savedOffers)
    .innerJoin(offers, eq(offers.id, savedOffers.offerId))
    .$dynamic();
  const by = { savedAt: savedOffers.savedAt, id: savedOffers.offerId };
  return readPage(query, { where: isMine(ctx), by, cursor, size });
}

export async function savedOfferIds(ctx: AccountContext): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: savedOffers.offerId })
    .from(savedOffers)
    .where(isMine(ctx));
  return rows.map(({ id }) => id);
}
