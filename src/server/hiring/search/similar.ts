import type { Page } from '@shared/api/list';
import type { SearchHit } from '@shared/hiring/search/routes';
import type { Context } from '../../platform/context';
import { readOpenOffer } from '../offers/offers';
import { tradesOf } from '../trades/offerTrades';
import { searchAsJson } from './search';

const SIMILAR_OFFERS = 5;

/** The nearest offers of the same trade, or with the same words in their title if it has none. */
export async function similarOffers(ctx: Context, id: string): Promise<SearchHit[]> {
  const offer = await readOpenOffer(ctx, id);
  const trade = tradesOf(offer).map(({ name }) => name);
  const json = await searchAsJson(ctx, {
    ...(trade.length > 0 ? { trade } : { q: offer.title }),
    lat: offer.lat,
    lng: offer.lng,
    radiusKm: 50,
    sort: 'distance',
  });
  const { items } = JSON.parse(json) as Page<SearchHit>;
  return items.filter((hit) => hit.id !== id).slice(0, SIMILAR_OFFERS);
}
