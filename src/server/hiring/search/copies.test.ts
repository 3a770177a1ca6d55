import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { generateOffers } from '../../../../dev/offers/generate';
import { serverForSuite } from '../../../../test/support/suite';
import { transact } from '../../platform/context';
import { withdrawOffers, writeOffers } from '../postings/writes';

const server = await serverForSuite();
const { now } = server.ctx();
const [model] = generateOffers({ count: 1, now });
const copies = (prefix, length) =>
  Array.from({ length }, (_, n) => ({ ...model, id: `${prefix}${n}`, expiresAt: null }));

/** Writes a batch, and gives how many times it read each index that it used. */
function indexScans(batch) {
  return transact(server.ctx(), async (tx) => {
    const read = async () =>
      (
        await tx.db.$client.query(
          `select indexrelid::regclass::text as name, pg_stat_get_xact_numscans(indexrelid)::int as count
           from pg_index where indrelid in ('offers'::regclass, 'search_entries'::regclass) order by 1`,
        )
      ).rows;
    const before = await read();
    await writeOffers(tx, batch, null);
    const moves = (await read()).map(({ name, count }, at) => [name, count - before[at].count]);
    return Object.fromEntries(moves.filter(([, move]) => move > 0));
  });
}

test('offers are looked up by their keys in tables that were vacuumed while empty', async () => {
  await writeOffers(server.ctx(), copies('gone', 1000), null);
  await server.db.$client.query('delete from search_entries; delete from offers');
  await server.db.$client.query('vacuum (truncate off) search_entries, offers');

  expect(Object.keys(await indexScans(copies('new', 1000)))).toEqual([
    'offers_pkey',
    'search_entries_copies_index',
    'search_entries_pkey',
  ]);
});

test('one more copy is not compared with those that will never show', async () => {
  await writeOffers(server.ctx(), copies('many', 500), null);
  // Once to write it, then once each for its date of arrival and that of the copy shown.
  expect(await indexScans(copies('last', 1))).toMatchObject({ offers_pkey: 3 });
});

test('after any writes and withdrawals, the copy shown at each hour is the first that is open', async () => {
  const hour = (count) => shiftInstant(now, count * HOUR_MS);
  const change = fc.record({
    number: fc.nat(5),
    from: fc.nat(2),
    lasts: fc.option(fc.integer({ min: 1, max: 4 })),
  });
  const step = fc.record({
    withdraws: fc.boolean(),
    changes: fc.uniqueArray(change, { selector: ({ number }) => number }),
  });
  let runs = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3 }), async (steps) => {
      const title = `Horloger ${(runs += 1)}`;
      const ctx = { ...server.ctx(), now };
      const listed = new Map();
      for (const { withdraws, changes } of steps) {
        const batch = changes.map(({ number, from, lasts }) => ({
          ...model,
          id: `${title}/${number}`,
          title,
          publishedAt: hour(from),
          expiresAt: lasts && hour(from + lasts),
        }));
        const ids = batch.map(({ id }) => id);
        await (withdraws ? withdrawOffers(ctx, ids) : writeOffers(ctx, batch, null));
        for (const offer of batch) {
          if (withdraws) listed.delete(offer.id);
          else listed.set(offer.id, offer);
        }
      }

      for (const at of [0, 1, 2, 3, 4, 5, 6].map(hour)) {
        const open = [...listed.values()]
          .filter(
            ({ publishedAt, expiresAt }) => publishedAt <= at && (!expiresAt || expiresAt > at),
          )
          .sort((a, b) => (a.publishedAt + a.id < b.publishedAt + b.id ? -1 : 1));
        const { rows } = await server.db.$client.query(
          `select offer_id as id from search_entries
           where starts_with(offer_id, $1) and shown_from <= $2 and expires_at > $2`,
          [`${title}/`, at],
        );
        expect(rows).toEqual(open.slice(0, 1).map(({ id }) => ({ id })));
      }
    }),
    { numRuns: 30 },
  );
});
