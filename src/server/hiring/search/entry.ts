import type { Offer } from '@shared/hiring/offers/offer';
import { unaccented } from '@shared/plainWords';
import { remembered } from '../../platform/remembered';
import { departmentOf } from '../cities/communes';
import { tradesInTitle, tradesOf } from '../trades/offerTrades';
import type { Trade } from '../trades/trades';
import { hourlyCentsOf, needsLicence, schedulesOf, startOf, welcomesBeginners } from './conditions';
import { fingerprintOf } from './copies';
import {
  cellKey,
  companyKey,
  companyNameKey,
  dayKey,
  factKey,
  mainTradeKey,
  payKey,
  placeKey,
  titleKey,
  tradeKey,
  unexplainedKey,
  type Fact,
} from './keys';
import type { Lexicon } from './lexicon';
import { cellAt, pointAt } from './sphere';
import { traitsOf } from './traits';

/** People search for trades, so a word in a title counts as this many uses. */
const TITLE_USES = 10;

/** A feed gives the same titles again and again. */
const tradesNamedIn = remembered(tradesInTitle);

/** An offer's row of `search_entries`, by the names of its columns. */
export function entryOf(
  offer: Offer,
  lexicon: Lexicon,
): { fingerprint: string } & Record<string, unknown> {
  const named = tradesNamedIn(offer.title);
  const trades = tradesOf(offer, named);
  const isExplained = named.some((trade) => trades.includes(trade));
  const cell = cellAt(offer);
  const hourlyCents = hourlyCentsOf(offer);
  const keys = [
    ...wordKeys(offer, lexicon, isExplained),
    companyNameKey(offer.company ?? ''),
    ...trades.map(tradeKey),
    ...trades.slice(0, 1).map(mainTradeKey),
    ...factsOf(offer, trades).map(factKey),
    hourlyCents === null ? null : payKey(hourlyCents),
    placeKey(offer.cityCode),
    placeKey(departmentOf(offer.cityCode)),
    cellKey(cell),
    dayKey(offer.publishedAt),
  ].filter((key) => key !== null);
  return {
    offer_id: offer.id,
    published_at: offer.publishedAt,
    shown_from: offer.publishedAt,
    expires_at: offer.expiresAt ?? 'infinity',
    ...pointAt(offer),
    cell,
    city_code: offer.cityCode,
    traits: traitsOf(offer),
    hourly_cents: hourlyCents,
    starts_on: startOf(offer),
    main_trade: trades[0]?.number ?? null,
    fingerprint: fingerprintOf(offer),
    keys: keys.join(' '),
  };
}

function wordKeys(offer: Offer, lexicon: Lexicon, isExplained: boolean): string[] {
  const { title, company, city, hours, description } = offer;
  const inTitle = lexicon.read(title, TITLE_USES);
  const inCompany = lexicon.read(company ?? '', 1);
  // The town is read twice, so that Mâcon is found with its accent and without.
  const elsewhere = lexicon.read([city, unaccented(city), hours, description].join('\n'), 1);
  return inTitle.concat(
    inCompany,
    elsewhere,
    inTitle.map(titleKey),
    inCompany.map(companyKey),
    isExplained ? [] : inTitle.map(unexplainedKey),
  );
}

function factsOf(offer: Offer, trades: Trade[]): Fact[] {
  const facts: Fact[] = [offer.contractType, offer.sector, ...schedulesOf(offer)];
  if (offer.workingTime) facts.push(offer.workingTime);
  if (welcomesBeginners(offer)) facts.push('beginners');
  if (!needsLicence(offer, trades)) facts.push('noLicence');
  return facts;
}
