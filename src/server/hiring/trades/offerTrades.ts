import type { Offer } from '@shared/hiring/offers/offer';
import { isList, stemsOf } from '../words/terms';
import { MAX_WORDS_BETWEEN, SENIOR_ROLES, tradeMentions } from './mentions';
import { familyOf, TRADES, TRADES_TEXT, type Trade } from './trades';

/** An activity that more trades share ("bâtiment") does not tell which of them a title means. */
const MAX_TRADES_OF_ACTIVITY = 2;

/** What an offer's trades depend on, for the search index to notice a change. */
export const TRADE_RULES = [
  TRADES_TEXT,
  ...SENIOR_ROLES,
  MAX_WORDS_BETWEEN,
  MAX_TRADES_OF_ACTIVITY,
];

/** The trades that a title names, the main one first. */
export function tradesInTitle(title: string): Trade[] {
  const trades = tradeMentions(stemsOf(title), { isList: isList(title) }).flatMap(
    ({ phrase: { nameOf, activityOf, isVague } }) =>
      nameOf.length === 0 && !isVague && activityOf.length <= MAX_TRADES_OF_ACTIVITY
        ? activityOf
        : nameOf,
  );
  return [...new Set(trades)];
}

/**
 * An offer's trades, the main one first: those of its ROME code, else those of its title. A code
 * can cover several trades, and an old one a whole family, so the title chooses among those.
 */
export function tradesOf(
  { title, romeCode }: Pick<Offer, 'title' | 'romeCode'>,
  named = tradesInTitle(title),
): Trade[] {
  if (!romeCode) return named;
  const coded = TRADES.filter(({ romeCodes }) => romeCodes.includes(romeCode));
  if (coded.length === 0 || named.some((trade) => coded.includes(trade))) return named;

  const inFamily = named.filter(({ romeCodes }) =>
    romeCodes.some((code) => familyOf(code) === familyOf(romeCode)),
  );
  const likeliest = coded.find(({ romeCodes }) => romeCodes[0] === romeCode) ?? coded[0]!;
  return [...inFamily, likeliest];
}
