import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '@shared/geo';
import { CONTRACT_TYPES, SECTORS, WORKING_TIMES, type Offer } from '@shared/hiring/offers/offer';
import { NO_CRITERIA, queryOf, type Criteria } from '@shared/hiring/search/criteria';
import {
  MAX_TOTAL,
  PUBLISHED_WINDOWS,
  RADII_KM,
  searchRoutes,
  SORTS,
  type SearchQuery,
} from '@shared/hiring/search/routes';
import { DAY_MS, dayIn, HOUR_MS, shiftInstant } from '@shared/time';
import { serverForSuite } from '../../../../test/support/suite';
import { offerFrom } from '../postings/posting';
import { withdrawOffers, writeOffers } from '../postings/writes';
import { matchOffers } from './match';
import { searchOffers } from './search';

// The clocks go forward in Paris on this day, so it lasts 23 hours.
const NOW = '2031-03-30T21:00:00.000Z';
const ZONES = ['Europe/Paris', 'Indian/Reunion', 'America/Martinique', 'Asia/Kathmandu'];

const server = await serverForSuite();
const ctx = { ...server.ctx(), db: server.ctx().patientDb, now: NOW };

/** What may be typed, and the words of the offers that it must find. None names a trade. */
const MEANT: Record<string, string[]> = {
  voisines: ['voisin'],
  Rêveuse: ['rêveur'],
  rêve: ['rêveur', 'rêverie'],
  palnète: ['planète'],
  nuit: ['nuit'],
  équipes: ['équipe'],
  astronaute: [],
};

const usually = <T>(value: T, otherwise: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(value) }, otherwise);
const phrase = (words: string[], maxLength: number) =>
  fc.shuffledSubarray(words, { maxLength }).map((chosen) => chosen.join(' '));
const hoursAway = (min: number, max: number) =>
  fc.integer({ min, max }).map((hours) => shiftInstant(NOW, hours * HOUR_MS));
const around = (lat: number, lng: number, spread: number) => {
  const step = fc.integer({ min: -20, max: 20 }).map((steps) => (steps * spread) / 20);
  return fc.tuple(step, step).map(([north, east]) => ({ lat: lat + north, lng: lng + east }));
};

const position = fc.oneof(
  { weight: 6, arbitrary: around(48.86, 2.35, 0.05) },
  { weight: 3, arbitrary: around(48.86, 2.35, 0.7) },
  around(45.65, 0, 0.5),
  around(-21.1, 55.5, 0.3),
);
const wording = phrase(['rêveur', 'rêverie', 'planète', 'nuit', 'équipe', 'voisin'], 4);

const anyOffer = fc.record({
  title: fc.tuple(usually('Voisin', fc.constant('Aide')), wording).map((parts) => parts.join(' ')),
  description: wording,
  contractType: fc.constantFrom(...CONTRACT_TYPES),
  sector: fc.constantFrom(...SECTORS),
  workingTime: fc.constantFrom(...WORKING_TIMES, null),
  publishedAt: fc.oneof(hoursAway(-30, 5), hoursAway(-400, 0)),
  expiresAt: usually<string | null>(null, hoursAway(-2, 8)),
  salaryMinCents: fc.constantFrom(null, 1200, 1500),
  position,
});

const anyCriteria: fc.Arbitrary<Criteria> = fc
  .record({
    keywords: phrase(Object.keys(MEANT), 2),
    // Off the offers' grid, where two places would be equally far but for a rounding error.
    centre: fc.oneof(
      position.map(({ lat, lng }) => ({ lat: lat + 0.000_37, lng: lng + 0.000_71 })),
      fc.constant({ lat: null, lng: null }),
    ),
    minHourlyCents: usually<number | null>(null, fc.constantFrom(1200, 1300)),
    radiusKm: fc.constantFrom(...RADII_KM),
    contractTypes: usually([], fc.subarray([...CONTRACT_TYPES])),
    sectors: usually([], fc.subarray([...SECTORS])),
    workingTime: usually<Criteria['workingTime']>(null, fc.constantFrom(...WORKING_TIMES)),
  })
  .map(({ centre, ...criteria }) => ({ ...NO_CRITERIA, ...criteria, ...centre }));

const BLANK = offerFrom('', {
  title: '',
  description: 'Bienvenue.',
  contractType: 'CDI',
  city: 'Lyon',
  publishedAt: NOW,
});

async function publish(count: number, seed: number): Promise<Offer[]> {
  const offers = fc
    .sample(fc.noBias(anyOffer), { numRuns: count, seed })
    .map(({ position, ...offer }, at) => ({
      ...BLANK,
      ...offer,
      ...position,
      id: `${10_000 + at}`,
      company: `${at}`,
      salaryPeriod: 'hour',
    }));
  await writeOffers(ctx, offers, null);
  return offers;
}

// Enough for searches on both sides of MAX_TOTAL. Some are rewritten, and some withdrawn.
const first = await publish(4000, 1);
const catalogue = [...(await publish(300, 2)), ...first.slice(300)];
await withdrawOffers(
  ctx,
  catalogue.splice(200, 200).map(({ id }) => id),
);

const TODAY = new Map(
  ZONES.map((zone) => [
    zone,
    new Set(catalogue.filter(({ publishedAt }) => dayIn(zone, publishedAt) === dayIn(zone, NOW))),
  ]),
);

function reference(query: SearchQuery): Offer[] {
  const { q, lat, lng, radiusKm = 0, contractType, sector, workingTime, published, sort } = query;
  const says = (text: string) =>
    !q ||
    q.split(' ').every((typed) => MEANT[typed]!.some((word) => text.toLowerCase().includes(word)));
  const km = (offer: Offer) => (lat === undefined ? 0 : haversineKm({ lat, lng: lng! }, offer));
  const rank = (offer: Offer) =>
    ({ relevance: says(offer.title) ? 0 : 1, newest: 0, distance: km(offer) })[sort ?? 'newest'];
  return catalogue
    .filter(
      (offer) =>
        (offer.expiresAt === null || offer.expiresAt > NOW) &&
        offer.publishedAt <= NOW &&
        (offer.salaryMinCents ?? 0) >= (query.minHourlyCents ?? 0) &&
        says(`${offer.title} ${offer.description}`) &&
        km(offer) <= radiusKm &&
        (!contractType || contractType.includes(offer.contractType)) &&
        (!sector || sector.includes(offer.sector)) &&
        (!workingTime || workingTime === offer.workingTime) &&
        (published !== 'today' || TODAY.get(query.timeZone!)!.has(offer)) &&
        (published !== 'week' || offer.publishedAt >= shiftInstant(NOW, -7 * DAY_MS)),
    )
    .map((offer) => ({ offer, rank: rank(offer), age: -Date.parse(offer.publishedAt) }))
    .sort((a, b) => a.rank - b.rank || a.age - b.age || +b.offer.id - +a.offer.id)
    .map(({ offer }) => offer);
}

const idsOf = (offers: { id: string }[]) => offers.map(({ id }) => id);

async function expectAsReference(query: SearchQuery, pages: number) {
  const expected = reference(query);
  const counts = {
    total: Math.min(expected.length, MAX_TOTAL + 1),
    newToday: expected.filter((offer) => TODAY.get(query.timeZone!)!.has(offer)).length,
  };
  let cursor: string | undefined;
  for (let page = 0; page === 0 || (page < pages && cursor); page++) {
    const { body: json } = await searchOffers(ctx, { ...query, cursor });
    const { items, nextCursor, ...answer } = searchRoutes.offers.output.parse(JSON.parse(json));
    expect(idsOf(items)).toEqual(idsOf(expected.splice(0, 20)));
    expect(answer).toMatchObject(counts);
    expect(nextCursor === null).toBe(expected.length === 0);
    cursor = nextCursor ?? undefined;
  }
}

test('any search gives the pages and counts of a plain filter and haversine', async () => {
  const view = fc.record({
    published: usually<SearchQuery['published']>(undefined, fc.constantFrom(...PUBLISHED_WINDOWS)),
    sort: fc.constantFrom(...SORTS),
    timeZone: fc.constantFrom(...ZONES),
  });
  await fc.assert(
    fc.asyncProperty(anyCriteria, view, (criteria, rest) =>
      expectAsReference({ ...queryOf(criteria), ...rest }, 3),
    ),
    { numRuns: 200 },
  );
});

test.each<SearchQuery>([
  { q: 'nuit', sort: 'relevance' },
  { q: 'rêve voisines', sort: 'newest' },
  { lat: 48.8731, lng: 2.3377, radiusKm: 50, sort: 'distance' },
])('paging through thousands of results repeats and skips none: %j', async (query) => {
  expect(reference(query).length).toBeGreaterThan(MAX_TOTAL);
  await expectAsReference({ ...query, timeZone: 'Europe/Paris' }, Infinity);
});

test('criteria match, among new offers, exactly those that the same search finds', async () => {
  const fresh = new Set(idsOf(first.slice(0, 600)));
  await fc.assert(
    fc.asyncProperty(fc.array(anyCriteria, { maxLength: 30, size: 'max' }), async (alerts) => {
      expect(await matchOffers(ctx, alerts, [...fresh])).toEqual(
        alerts.map((alert) => idsOf(reference(queryOf(alert))).filter((id) => fresh.has(id))),
      );
    }),
    { numRuns: 15 },
  );
});
