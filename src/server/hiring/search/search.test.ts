import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '@shared/geo';
import { offerCardSchema } from '@shared/hiring/offers/offer';
import { offerRoutes } from '@shared/hiring/offers/routes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { RADII_KM, searchRoutes, type SearchQuery } from '@shared/hiring/search/routes';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { generateOffers } from '../../../../dev/offers/generate';
import { serverForSuite } from '../../../../test/support/suite';
import { encodeCursor } from '../../platform/db/page';
import { cityByCode } from '../cities/communes';
import { withdrawOffers, writeOffers } from '../postings/writes';
import { cellAt, cellsAround } from './sphere';

const server = await serverForSuite();

const search = (query: SearchQuery) => server.stranger.call(searchRoutes.offers, { query });
const idsFor = async (q: string) => (await search({ q })).items.map(({ id }) => id);
const suggested = async (q: string) =>
  (await server.stranger.call(searchRoutes.titles, { query: { q } })).items.map(
    ({ title }) => title,
  );
const withdraw = ({ id }: { id: string }) =>
  server.agency.call(agencyOfferRoutes.withdraw, { params: { id } });

test('a hit is the offer’s card and its distance, and nothing else', async () => {
  const offer = await publishOffer(server, {
    title: 'Verrier "d’art" \\ <b> 🔥',
    company: "L'Atelier",
    city: 'Givors',
    salaryMinCents: 1300,
    salaryMaxCents: 1450,
  });
  const card = offerCardSchema.parse(offer);
  const km = haversineKm(cityByCode('69123')!, offer);

  expect((await search({ q: 'verrier' })).items).toEqual([{ ...card, distanceKm: null }]);
  expect((await search({ q: 'verrier', city: '69123' })).items).toEqual([
    { ...card, distanceKm: +km.toFixed(2) },
  ]);
  expect(await search({ q: 'verrier', city: '69123', radiusKm: 10 })).toMatchObject({
    items: [],
    nextCursor: null,
    total: 0,
    newToday: 0,
  });
});

test('an offer is found as it now reads, from its publication to its withdrawal or expiry', async () => {
  const { id } = await publishOffer(server, { title: 'Apiculteur' });
  expect(await idsFor('apicultrice')).toEqual([id]);

  await withdraw({ id });
  expect(await idsFor('apicultrice')).toEqual([]);

  await publishOffer(server, { id, title: 'Apiculteur' });
  expect(await idsFor('apicultrice')).toEqual([id]);

  const expiresAt = shiftInstant(server.ctx().now, HOUR_MS);
  await publishOffer(server, { id, title: 'Berger', expiresAt });
  expect([await idsFor('apicultrice'), await idsFor('bergère')]).toEqual([[], [id]]);

  server.clock.set(expiresAt);
  expect(await idsFor('bergère')).toEqual([]);
});

test('an offer dated in the future stays out of sight until then', async () => {
  const publishedAt = shiftInstant(server.ctx().now, HOUR_MS);
  const { id } = await publishOffer(server, { title: 'Tonnelier', publishedAt });
  const status = async () =>
    (await server.stranger.fetch(offerRoutes.read, { params: { id } })).status;
  expect([await idsFor('tonnelier'), await status()]).toEqual([[], 404]);
  server.clock.set(publishedAt);
  expect([await idsFor('tonnelier'), await status()]).toEqual([[id], 200]);
});

test('copies of an offer show as one card, for as long as any of them is open', async () => {
  const copy = { title: 'Horloger', description: 'Montres anciennes.' };
  const expiresAt = shiftInstant(server.ctx().now, HOUR_MS);
  await publishOffer(server, { ...copy, id: 'copy-1' });
  await publishOffer(server, { ...copy, id: 'copy-2', expiresAt });
  await Promise.all([3, 4, 5].map((n) => publishOffer(server, { ...copy, id: `copy-${n}` })));
  expect(await search({ q: 'horloger' })).toMatchObject({ total: 1, items: [{ id: 'copy-1' }] });

  await withdraw({ id: 'copy-1' });
  expect(await idsFor('horloger')).toEqual(['copy-2']);
  server.clock.set(expiresAt);
  expect(await idsFor('horloger')).toHaveLength(1);
  await Promise.all([
    withdraw({ id: 'copy-3' }),
    publishOffer(server, { ...copy, id: 'copy-4', city: 'Lille' }),
  ]);
  expect(await idsFor('horloger')).toEqual(['copy-4', 'copy-5']);
});

test('similar offers are those of the same trade nearby, nearest first', async () => {
  const { id } = await publishOffer(server, { title: 'Cuisinier' });
  for (const [title, city] of [
    ['Chef de partie', 'Givors'],
    ['Cuisinière', 'Villeurbanne'],
    ['Cuisinier', 'Lille'],
    ['Plongeur', 'Lyon'],
  ]) {
    await publishOffer(server, { title, city });
  }
  const { items } = await server.stranger.call(searchRoutes.similar, { params: { id } });
  expect(items.map(({ city }) => city)).toEqual(['Villeurbanne', 'Givors']);
});

test('trades are suggested by any of their names, those with most offers first', async () => {
  const trades = async (q?: string) =>
    (await server.stranger.call(searchRoutes.trades, { query: { q } })).items.map(
      ({ name }) => name,
    );
  await publishOffer(server, { title: 'Carreleur' });
  expect((await trades('car'))[0]).toBe('Carreleur');
  expect(await trades('nounou')).toEqual(['Garde d’enfants']);
  expect(await trades('femme de mén')).toEqual(
    expect.arrayContaining(['Aide ménager', 'Agent d’entretien']),
  );
  expect(await trades('carerleur')).toContain('Carreleur');
  expect(await trades()).toContain('Carreleur');
});

test('today is the caller’s own, and changes at their midnight', async () => {
  await publishOffer(server, { title: 'Luthier', publishedAt: '2031-07-01T19:59:59.999Z' });
  await publishOffer(server, { title: 'Luthier', publishedAt: '2031-07-01T20:00:00.000Z' });
  const newToday = async (timeZone?: string) => (await search({ q: 'luthier', timeZone })).newToday;

  server.clock.set('2031-07-01T21:50:00Z');
  expect([await newToday(), await newToday('Indian/Reunion')]).toEqual([2, 1]);
  server.clock.set('2031-07-01T22:00:00Z');
  expect([await newToday(), await newToday('Indian/Reunion')]).toEqual([0, 1]);
});

test('offers that come and go between two pages cause no repeat and no gap', async () => {
  const baker = { title: 'Boulanger', publishedAt: '2020-05-04T08:00:00Z' };
  const all = await Promise.all(Array.from({ length: 25 }, () => publishOffer(server, baker)));
  const first = await search({ q: 'boulanger' });
  await publishOffer(server, { title: 'Boulanger' });
  await withdraw(first.items.at(-1)!);
  const second = await search({ q: 'boulanger', cursor: first.nextCursor! });

  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    all.map(({ id }) => id).sort(),
  );
});

test('one offer’s slip or clipped word does not hide the offers that spell it out', async () => {
  await publishOffer(server, { title: 'Secrétaire', description: 'Un peu de comptab.' });
  await publishOffer(server, { title: 'Secrétaire', description: 'Vous aidez le comtable.' });
  await Promise.all(Array.from({ length: 10 }, () => publishOffer(server, { title: 'Comptable' })));

  expect(await idsFor('comptab')).toHaveLength(11);
  expect(await idsFor('comtable')).toHaveLength(11);
});

test('titles are suggested after the trades, once each, without the gender notice', async () => {
  for (const title of [
    'Plombier chauffagiste (H/F)',
    'Plombier chauffagiste (H/F)',
    'PLOMBIÈRE CHAUFFAGISTE F/H',
    '"Plombier - F-H" (H/F)',
    'Chauffeur poids lourd H/F',
  ]) {
    await publishOffer(server, { title });
  }
  await publishOffer(server, { title: 'Manœuvre', description: 'Vous aidez le plombier.' });

  expect(await suggested('plom')).toEqual(['Plombier', 'Plombier chauffagiste']);
  expect(await suggested('plombiere c')).toEqual(['Plombier', 'Plombier chauffagiste']);
  expect(await suggested('plombeir')).toEqual(['Plombier', 'Plombier chauffagiste']);
  expect((await suggested('poids lourd'))[0]).toBe('Chauffeur poids lourd');
  expect(await suggested('')).toEqual([]);
});

test.each<[SearchQuery, string]>([
  [{ city: '00000' }, 'city'],
  [{ trade: ['Allumeur de réverbères'] }, 'trade'],
  [{ lat: 45.76 }, 'lng'],
  [{ lat: '', lng: '' } as never, 'lat'],
  [{ cursor: 'x' }, 'cursor'],
  [{ cursor: encodeCursor([1, '2031-02-30T00:00:00Z', 'A']) }, 'cursor'],
  [{ timeZone: 'Europe/Lyon' }, 'timeZone'],
])('%j is refused at %s', async (query, field) => {
  await expect(search(query)).rejects.toMatchObject({ status: 400, field });
});

test('whatever a title holds, typing it finds the offer', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'\'"\\:*&|!()<->^@#{},% é.', 'NULL', 'ŉ', 'ʼ'),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 8 }), async (text) => {
      const { id, title } = await publishOffer(server, { id: 'odd', title: `Potier ${text}` });
      expect(await idsFor(title)).toEqual([id]);
      expect(await suggested(title)).not.toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('the cells around a circle hold all of it, at the poles and the date line too', () => {
  const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const offset = fc.integer({ min: -600, max: 600 }).map((steps) => steps / 1000);
  fc.assert(
    fc.property(within(90), within(180), offset, offset, (lat, lng, north, east) => {
      const place = {
        lat: Math.max(-90, Math.min(90, lat + north)),
        lng: ((lng + east + 540) % 360) - 180,
      };
      for (const km of RADII_KM.filter((radius) => haversineKm({ lat, lng }, place) <= radius)) {
        expect(cellsAround({ lat, lng }, km)).toContain(cellAt(place));
      }
    }),
    { numRuns: 1000 },
  );
});

test('writers at once lose no offer, and a full page is under 5 KB on the wire', async () => {
  const ctx = server.ctx();
  const before = (await search({})).total;
  const offers = [...generateOffers({ count: 600, now: ctx.now })];
  const batches = [
    offers.slice(0, 400),
    offers.slice(200).reverse(),
    offers.slice(500),
    offers.slice(400, 500),
  ];
  await Promise.all(batches.map((batch, at) => writeOffers(ctx, batch, `feed ${at}`)));

  const response = await server.stranger.fetch(searchRoutes.offers, { query: {} });
  expect(await response.json()).toMatchObject({ total: before + 600, items: { length: 20 } });
  expect(Number(response.headers.get('content-length') ?? NaN)).toBeLessThan(5000);

  await withdrawOffers(
    ctx,
    offers.map(({ id }) => id),
  );
  expect((await search({})).total).toBe(before);
});

test('the map counts every match, by department when the communes are too many', async () => {
  const ctx = server.ctx();
  await writeOffers(ctx, [...generateOffers({ count: 400, now: ctx.now, seed: 2 })], null);
  const spots = (query: SearchQuery) => server.stranger.call(searchRoutes.spots, { query });

  const country = await spots({});
  expect(country.items.reduce((sum, { count }) => sum + count, 0)).toBe((await search({})).total);
  expect(country.items[0]).toMatchObject({ id: '69', name: 'Rhône' });
  const [town] = (await spots({ city: '69' })).items;
  expect(town.name).toBe('Lyon');
  for (const { id, count } of [country.items[0], town]) {
    expect((await search({ spot: id })).total).toBe(count);
  }
});
