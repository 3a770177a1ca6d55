import { and, eq, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import { offerCardSchema, type OfferCard } from '@shared/hiring/offers/offer';
import type { Instant } from '@shared/time';
import type { Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
import { offers, type OfferRow } from './tables';

export const CARD_COLUMNS = Object.fromEntries(
  offerCardSchema.keyof().options.map((name) => [name, offers[name]]),
) as Pick<typeof offers, keyof OfferCard>;

/** Neither withdrawn nor expired, though its date of publication may be still to come. */
export function isListed(now: Instant): SQL | undefined {
  return and(isNull(offers.withdrawnAt), or(isNull(offers.expiresAt), gt(offers.expiresAt, now)));
}

export function isOpen(now: Instant): SQL | undefined {
  return and(isListed(now), lte(offers.publishedAt, now));
}

export async function readOpenOffer(
  { db, now }: Context,
  id: string,
  field?: string,
): Promise<OfferRow> {
  return found(
    await db
      .select()
      .from(offers)
      .where(and(eq(offers.id, id), isOpen(now))),
    field,
  );
}

export async function readOffer({ db }: Context, id: string): Promise<OfferRow> {
  return found(await db.select().from(offers).where(eq(offers.id, id)));
}
