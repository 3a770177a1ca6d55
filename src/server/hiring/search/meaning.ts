import { CONTRACT_TYPES, WORKING_TIMES } from '@shared/hiring/offers/offer';
import { SENIOR_ROLES } from '../trades/mentions';
import type { Phrase, Trade } from '../trades/trades';
import { stemOf } from '../words/french';
import { stemsOf, type Term } from '../words/terms';
import {
  companyKey,
  factKey,
  mainTradeKey,
  titleKey,
  tradeKey,
  unexplainedKey,
  type Fact,
} from './keys';
import { allOf, anyOf, type KeyTest } from './keyTest';
import type { Reading } from './reading';
import { doubtfulWords, type Spellings } from './spelling';

/** These name a kind of job and no trade. Leading a query, they must be in the title. */
const ROLES = new Set([
  ...SENIOR_ROLES,
  ...stemsOf(
    'technicien assistant conseiller gestionnaire contrôleur préparateur ouvrier employé agent',
  ),
]);

/** An offer needs one fact of each kind that the query names. */
const KINDS_OF_FACT: (readonly Fact[])[] = [
  CONTRACT_TYPES,
  WORKING_TIMES,
  ['beginners'],
  ['noLicence'],
];

/** Which entries a part of a search finds, and which of those come first. */
export interface Meaning {
  test: KeyTest | null;
  /** Best first. An entry ranks by the first that it passes. */
  preferences: (KeyTest | null)[];
}

export function tradesMeantBy(phrases: Phrase[]): Trade[] {
  const trades = phrases.flatMap(({ nameOf, activityOf }) =>
    nameOf.length > 0 ? nameOf : activityOf,
  );
  return [...new Set(trades)];
}

/** These trades first, then those related to them and the `others`. */
export function meaningOfTrades(trades: Trade[], others: Trade[] = []): Meaning {
  const all = new Set([...trades, ...trades.flatMap(({ related }) => related), ...others]);
  return {
    test: anyOf([...all].map(tradeKey)),
    preferences: [anyOf(trades.map(mainTradeKey))],
  };
}

export function meaningOfWords(reading: Reading, spellings: Spellings): Meaning {
  const { terms, companyName, phrases, facts, keywords } = reading;
  const doubtful = doubtfulWords(reading);
  const formsOf = (term: Term): string[] => {
    const completions = doubtful.includes(term) ? spellings.get(term.word)?.completions : [];
    return [...new Set([term.stem, ...(completions ?? []).map(stemOf)])];
  };
  const inTitle = keywords.map((term) => anyOf(formsOf(term).map(titleKey)));
  const leadsWithRole = phrases.length === 0 && ROLES.has(keywords[0]?.stem ?? '');

  const trades = meaningOfTrades(
    tradesMeantBy(phrases),
    phrases.flatMap(({ activityOf }) => activityOf),
  );
  const titled = phrases.map(({ stems }) => allOf(stems.map(titleKey)));
  const asRead = allOf([
    anyOf([trades.test, ...phrases.map(({ stems }) => allOf(stems.map(unexplainedKey)))]),
    ...keywords.map((term, at) => (at === 0 && leadsWithRole ? inTitle[0]! : anyOf(formsOf(term)))),
    ...KINDS_OF_FACT.map((kind) => anyOf(facts.filter((fact) => kind.includes(fact)).map(factKey))),
  ]);

  // "Transports Martin" and "Proman Intérim" are names, whatever else their words may mean.
  const mayBeCompany = keywords.length > 0 && (terms.length > keywords.length || leadsWithRole);
  const asCompany = mayBeCompany ? allOf(terms.map(({ stem }) => companyKey(stem))) : null;
  const best = allOf([...trades.preferences, anyOf(titled), ...inTitle]);
  // So is "Intérim Transport", which has no word of its own, if it is typed whole.
  return {
    test: asRead && anyOf([asRead, asCompany ?? companyName]),
    preferences: [best && anyOf([best, asCompany ? null : companyName]), ...trades.preferences],
  };
}
