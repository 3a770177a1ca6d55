import { hash } from 'node:crypto';
import type { Offer } from '@shared/hiring/offers/offer';
import { takeTurn, type Database } from '../../platform/db/client';

/** What copies share. The same post under another contract, or with other hours or pay, is another offer. */
export function fingerprintOf(offer: Offer): string {
  const { title, company, cityCode, description, contractType, workingTime, hours } = offer;
  const terms = [contractType, workingTime, hours, offer.salaryMinCents, offer.salaryMaxCents];
  const text = JSON.stringify([title, company, cityCode, description, terms, offer.startDate]);
  return hash('sha256', text, 'base64url').slice(0, 22);
}

/**
 * Among the entries that share each of these fingerprints, shows only the one that came first. Each
 * of the others is hidden until those before it have expired.
 */
export async function hideCopies(db: Database, fingerprints: string[]): Promise<void> {
  // Writers take turns here, so that each sees the copies that the others wrote or withdrew.
  await takeTurn(db, 'search copies');
  // Each step looks rows up by key: before a first import is analysed, a join reads the whole table.
  // A locked entry is being removed by a writer that awaits its turn: waiting for it would deadlock.
  await db.$client.query(
    `with due as (
       select copy.* from unnest($1::text[]) wanted, lateral (
         select offer_id, shown_from, greatest(published_at, max(expires_at) over earlier) as due_from
         from search_entries where fingerprint = wanted
         window earlier as (
           order by greatest(published_at, (select created_at from offers where id = offer_id)), offer_id
           rows between unbounded preceding and 1 preceding
         )
       ) copy where shown_from <> due_from
     )
     update search_entries entry set shown_from = due_from from due
     where entry.offer_id = due.offer_id and entry.offer_id = any(array(
       select offer_id from search_entries where offer_id = any(array(select offer_id from due))
       for update skip locked
     ))`,
    [[...new Set(fingerprints)]],
  );
}
