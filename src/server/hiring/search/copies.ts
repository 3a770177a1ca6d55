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
 * Takes the fingerprints of the entries just added and removed. Among the entries that share each,
 * shows only the one that came first. Each of the others is hidden until those before it have expired.
 */
export async function hideCopies(
  db: Database,
  { added = [], removed = [] }: { added?: string[]; removed?: string[] },
): Promise<void> {
  // An entry that is hidden until it expires hides no other, and only a removal can bring it back.
  const withHidden = new Set(removed);
  const fingerprints = [...new Set([...added, ...removed])];
  // Writers take turns here, so that each sees the copies that the others wrote or withdrew.
  await takeTurn(db, 'search copies');
  // Each step looks rows up: a join's plan rests on statistics, which an import leaves far behind.
  // A locked entry is being removed by a writer that awaits its turn: waiting for it would deadlock.
  await db.$client.query(
    `with due as (
       select copy.* from unnest($1::text[], $2::boolean[]) wanted (fingerprint, must_show), lateral (
         select ctid, offer_id, shown_from, greatest(published_at, max(expires_at) over earlier) as due_from
         from search_entries
         where fingerprint = wanted.fingerprint and (shown_from < expires_at) >= must_show
         window earlier as (
           order by greatest(published_at, (select created_at from offers where id = offer_id)), offer_id
           rows between unbounded preceding and 1 preceding
         )
       ) copy where shown_from <> due_from
     )
     update search_entries
     set shown_from = ((select jsonb_object_agg(offer_id, due_from) from due) ->> offer_id)::timestamptz
     where ctid = any(array(
       select ctid from search_entries where ctid = any(array(select ctid from due))
       for update skip locked
     ))`,
    [fingerprints, fingerprints.map((one) => !withHidden.has(one))],
  );
}
