import { createHash } from 'node:crypto';
import type { Offer } from '@shared/hiring/offers/offer';
import { takeTurn, type Database } from '../../platform/db/client';

/** What copies share. The same post under another contract, or with other hours or pay, is another offer. */
export function fingerprintOf(offer: Offer): string {
  const { title, company, cityCode, description, contractType, workingTime, hours } = offer;
  const terms = [contractType, workingTime, hours, offer.salaryMinCents, offer.salaryMaxCents];
  return createHash('sha256')
    .update(JSON.stringify([title, company, cityCode, description, terms, offer.startDate]))
    .digest('base64url')
    .slice(0, 22);
}

/**
 * Among the entries that share each of these fingerprints, shows only the one that came first. Each
 * of the others is hidden until those before it have expired.
 */
export async function hideCopies(db: Database, fingerprints: string[]): Promise<void> {
  // Writers take turns here, so that each sees the copies that the others wrote or withdrew.
  await takeTurn(db, 'search copies');
  // A locked entry is being removed by a writer that awaits its turn: waiting for it would deadlock.
  await db.$client.query(
    `with due as (
       select offer_id, greatest(entry.published_at, max(entry.expires_at) over earlier) as shown_from
       from search_entries entry join offers on id = offer_id
       where fingerprint = any($1)
       window earlier as (
         partition by fingerprint order by greatest(created_at, entry.published_at), offer_id
         rows between unbounded preceding and 1 preceding
       )
     ), changed as (
       select due.* from due join search_entries entry using (offer_id)
       where entry.shown_from <> due.shown_from for update of entry skip locked
     )
     update search_entries entry set shown_from = changed.shown_from
     from changed where entry.offer_id = changed.offer_id`,
    [fingerprints],
  );
}
