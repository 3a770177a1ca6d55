import { commonRefusals } from '@shared/api/refusals';
import type { Position } from '@shared/geo';
import { DEFAULT_RADIUS_KM, SOON_DAYS, type SearchQuery } from '@shared/hiring/search/routes';
import { agencyDay, shiftDay, type Day, type Instant } from '@shared/time';
import { placeByCode } from '../cities/places';
import { tradeNamed } from '../trades/trades';
import { factKey, placeKey } from './keys';
import { allOf, anyOf, type KeyTest } from './keyTest';
import { meaningOfTrades, type Meaning } from './meaning';
import { unwantedTraits } from './traits';

/** All that a search asks of an entry, but for its dates. A null part asks nothing. */
export interface Filter {
  keys: KeyTest | null;
  /** Best first. An entry ranks by the first that it passes. */
  preferences: KeyTest[];
  circle: { centre: Position; radiusKm: number } | null;
  unwantedTraits: number;
  minHourlyCents: number | null;
  startsBy: Day | null;
}

/** `words` is the meaning of the query's `q`. Refuses a place or a trade that does not exist. */
export function filterOf(query: SearchQuery, words: Meaning, now: Instant): Filter {
  const { centre, departments } = whereOf(query);
  const trades = meaningOfTrades(
    (query.trade ?? []).map((name) => {
      const trade = tradeNamed(name);
      if (!trade) throw commonRefusals.invalid({ expected: 'trade' }).at('trade');
      return trade;
    }),
  );
  return {
    keys: allOf([
      words.test,
      trades.test,
      anyOf(departments.map(placeKey)),
      anyOf((query.schedule ?? []).map(factKey)),
      query.beginners ? factKey('beginners') : null,
      query.noLicence ? factKey('noLicence') : null,
      query.spot ? placeKey(query.spot) : null,
    ]),
    preferences: [...words.preferences, ...trades.preferences].filter((test) => test !== null),
    circle: centre && { centre, radiusKm: query.radiusKm ?? DEFAULT_RADIUS_KM },
    unwantedTraits: unwantedTraits(query),
    minHourlyCents: query.minHourlyCents ?? null,
    startsBy: query.startsSoon ? shiftDay(agencyDay(now), SOON_DAYS) : null,
  };
}

function whereOf({ city, lat, lng }: SearchQuery): {
  centre: Position | null;
  departments: string[];
} {
  if (lat !== undefined && lng !== undefined) return { centre: { lat, lng }, departments: [] };
  if (lat !== lng) throw commonRefusals.required().at(lat === undefined ? 'lat' : 'lng');
  if (!city) return { centre: null, departments: [] };
  const place = placeByCode(city);
  if (!place) throw commonRefusals.invalid({ expected: 'place' }).at('city');
  return { centre: place.departments ? null : place, departments: place.departments ?? [] };
}
