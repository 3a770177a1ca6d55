import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { Instant } from '@shared/time';
import type { Context } from '../context';
import { found } from '../db/rows';
import { offers, type OfferRow } from './tables';

export function isOpen(now: Instant): SQL | undefined {
  return and(isNull(offers.withdrawnAt), or(isNull(offers.expiresAt), gt(offers.expiresAt, now)));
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
