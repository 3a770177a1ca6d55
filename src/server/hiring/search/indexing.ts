import type { Offer } from '@shared/hiring/offers/offer';
import type { Database } from '../../platform/db/client';
import { cellKey, dayKey, titleKey } from './keys';
import { createLexicon, type Lexicon } from './lexicon';
import { cellAt, pointAt } from './sphere';
import { traitsOf } from './traits';

/** People search for trades, so a word in a title counts as this many uses. */
const TITLE_USES = 10;

/** Makes search find these offers as they now read. Call it in the transaction that wrote them. */
export async function indexOffers(db: Database, offers: Offer[]): Promise<void> {
  if (offers.length === 0) return;
  const lexicon = createLexicon();
  // In the order of their titles, so that the offers of one trade share pages on disk.
  const entries = offers
    .toSorted((a, b) => (a.title < b.title ? -1 : 1))
    .map((offer) => entryOf(offer, lexicon));

  await unindexOffers(
    db,
    offers.map(({ id }) => id),
  );
  await db.$client.query(
    'insert into search_entries select * from json_populate_recordset(null::search_entries, $1)',
    [JSON.stringify(entries)],
  );
  // Otherwise the last keys would slow every search until more came.
  await db.$client.query("select gin_clean_pending_list('search_entries_keys_index')");
  // Last, since it locks words that every writer needs.
  await lexicon.save(db);
}

export async function unindexOffers(db: Database, ids: string[]): Promise<void> {
  await db.$client.query('delete from search_entries where offer_id = any($1)', [ids]);
}

/** Brings search to its full speed after many writes, sooner than autovacuum. In no transaction. */
export async function tidyIndex(db: Database): Promise<void> {
  await db.$client.query('vacuum (skip_locked, truncate off) search_entries, search_words');
}

function entryOf(offer: Offer, lexicon: Lexicon): object {
  const title = lexicon.read(offer.title, TITLE_USES);
  const rest = lexicon.read([offer.company, offer.city, offer.description].join('\n'), 1);
  const cell = cellAt(offer);
  return {
    offer_id: offer.id,
    published_at: offer.publishedAt,
    expires_at: offer.expiresAt ?? 'infinity',
    ...pointAt(offer),
    cell,
    traits: traitsOf(offer),
    keys: title
      .concat(rest, title.map(titleKey), cellKey(cell), dayKey(offer.publishedAt))
      .join(' '),
  };
}
