import type { Offer } from '@shared/hiring/offers/offer';
import type { Database } from '../../platform/db/client';
import { recountIfOutgrown } from '../../platform/db/statistics';
import { addCards } from './cards';
import { hideCopies } from './copies';
import { entryOf } from './entry';
import { createLexicon, type Lexicon } from './lexicon';

/** Makes search find these offers as they now read. Call it in the transaction that wrote them. */
export async function indexOffers(db: Database, offers: Offer[]): Promise<void> {
  if (offers.length === 0) return;
  const lexicon = createLexicon();
  const removed = await deleteEntries(
    db,
    offers.map(({ id }) => id),
  );
  const added = await addEntries(db, offers, lexicon);
  // These two come last, since they make other writers wait.
  await hideCopies(db, { added, removed });
  await lexicon.save(db);
}

export async function unindexOffers(db: Database, ids: string[]): Promise<void> {
  await hideCopies(db, { removed: await deleteEntries(db, ids) });
}

/** Gives the fingerprints of the new entries. */
export async function addEntries(
  db: Database,
  offers: Offer[],
  lexicon: Lexicon,
): Promise<string[]> {
  // In the order of their titles, so that the offers of one trade share pages on disk.
  const entries = offers
    .toSorted((a, b) => (a.title < b.title ? -1 : 1))
    .map((offer) => entryOf(offer, lexicon));
  await db.$client.query(
    'insert into search_entries select * from json_populate_recordset(null::search_entries, $1)',
    [JSON.stringify(entries)],
  );
  await recountIfOutgrown(db, { table: 'search_entries', key: 'offer_id' }, entries.length);
  await addCards(db, offers);
  // GIN holds new keys in a list that every search reads whole, until it is told to file them.
  await db.$client.query("select gin_clean_pending_list('search_entries_keys_index')");
  return entries.map(({ fingerprint }) => fingerprint);
}

/** Gives the fingerprints that the entries had. */
async function deleteEntries(db: Database, ids: string[]): Promise<string[]> {
  const { rows } = await db.$client.query<{ fingerprint: string }>(
    'delete from search_entries where offer_id = any($1) returning fingerprint',
    [ids],
  );
  return rows.map(({ fingerprint }) => fingerprint);
}

/** Brings search to its full speed after many writes, sooner than autovacuum. In no transaction. */
export async function tidyIndex(db: Database): Promise<void> {
  await db.$client.query('vacuum (skip_locked, truncate off) search_entries, search_words');
}
