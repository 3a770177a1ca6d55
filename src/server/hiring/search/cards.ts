import { offerCardSchema, type Offer } from '@shared/hiring/offers/offer';
import type { Database } from '../../platform/db/client';

const CARD_FIELDS = offerCardSchema.keyof().options;

/** An offer's card as JSON, less its braces, since each search adds a distance. */
export function cardFieldsOf(offer: Offer): string {
  return JSON.stringify(offer, CARD_FIELDS).slice(1, -1);
}

/** Call it once these offers have their entries. A card is deleted with its entry. */
export async function addCards(db: Database, offers: Offer[]): Promise<void> {
  await db.$client.query(
    'insert into search_cards select * from json_populate_recordset(null::search_cards, $1)',
    [JSON.stringify(offers.map((offer) => ({ offer_id: offer.id, fields: cardFieldsOf(offer) })))],
  );
}
