import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { searchRoutes } from '@shared/hiring/search/routes';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { startLocalServer } from '../../../../dev/server';
import { serverForSuite } from '../../../../test/support/suite';
import { withdrawOffers } from '../postings/writes';
import { indexKind } from './indexKind';
import { refreshIndex, reindex } from './reindex';
import { searchEntries, searchIndexKind, searchWords } from './tables';
import { TRAITS } from './traits';

const server = await serverForSuite();

const idsFor = async (query) =>
  (await server.stranger.call(searchRoutes.offers, { query })).items.map(({ id }) => id);
const words = () => server.db.select().from(searchWords).orderBy(searchWords.word);

test('reindexing keeps no old stem or word, and counts no use twice', async () => {
  await publishOffer(server, { title: 'Tonnelière' });
  const before = await words();
  await server.db.update(searchWords).set({ stem: 'old' });
  await withdrawOffers(server.ctx(), [(await publishOffer(server, { title: 'Verrier' })).id]);

  await reindex(server.ctx());
  expect(await words()).toEqual(before);
  expect(await idsFor({ q: 'verrier' })).toEqual([]);
});

test('a server that starts on an index of another kind has rebuilt it before it answers', async () => {
  const { id } = await publishOffer(server, { sector: 'health' });
  await server.db.update(searchEntries).set({ traits: sql`traits >> 1` });
  await refreshIndex(server.ctx());
  expect(await idsFor({ sector: ['health'] })).toEqual([]);

  await server.db.update(searchIndexKind).set({ kind: 'older' });
  const next = await startLocalServer(server.env, { clock: server.clock.now });
  await next.http.close();
  expect(await idsFor({ sector: ['health'] })).toEqual([id]);
});

test('a new contract type makes another kind of index', async () => {
  vi.resetModules();
  vi.doMock('@shared/hiring/offers/offer', async (original) => {
    const offer = await original();
    return { ...offer, CONTRACT_TYPES: [...offer.CONTRACT_TYPES, 'STAGE'] };
  });
  expect((await import('./indexKind')).indexKind()).not.toBe(indexKind());
  vi.doUnmock('@shared/hiring/offers/offer');
  vi.resetModules();
});

test('the traits fit in their integer', () => {
  expect(TRAITS.length).toBeLessThan(32);
});
