import { describe, expect, test } from 'vitest';
import { MAX_SAVED_OFFERS, offerRoutes, savedOfferRoutes } from '@shared/hiring/offers/routes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { cityByCode } from '../cities/communes';
import { writeOffers } from '../postings/writes';

const server = await serverForSuite();
const read = (id) => server.stranger.call(offerRoutes.read, { params: { id } });
const withdraw = (id) => server.agency.call(agencyOfferRoutes.withdraw, { params: { id } });
const inAnHour = () => shiftInstant(server.ctx().now, HOUR_MS);

describe('the agency’s offers', () => {
  test('the least that can be sent is placed and published', async () => {
    const { id } = await publishOffer(server, { city: 'ST ETIENNE', postcode: '42000' });
    expect(await read(id)).toMatchObject({
      city: 'Saint-Étienne',
      cityCode: '42218',
      lat: expect.closeTo(45.43, 1),
      lng: expect.closeTo(4.39, 1),
      sector: 'other',
      company: null,
      workingTime: null,
      salaryPeriod: null,
    });
  });

  test('coordinates are kept, put back in order, or yield to the commune', async () => {
    const site = { lat: 45.76, lng: 4.85 };
    const { lat, lng } = cityByCode('69123');
    expect(await publishOffer(server, site)).toMatchObject(site);
    expect(await publishOffer(server, { lat: 4.85, lng: 45.76 })).toMatchObject(site);
    expect(await publishOffer(server, { lat: 0, lng: 0 })).toMatchObject({ lat, lng });
  });

  test('the period of the pay may be left out when only one fits', async () => {
    expect((await publishOffer(server, { salaryMinCents: 13_00 })).salaryPeriod).toBe('hour');
  });

  test.each([
    [{ city: 'Nulle-Part' }, 'place_unknown', 'city'],
    [{ salaryMinCents: 25_000_00 }, 'pay_period_unclear', 'salaryPeriod'],
    [{ salaryMinCents: 12_00, salaryPeriod: 'year' }, 'pay_impossible', 'salaryPeriod'],
    [{ salaryMinCents: 14_00, salaryMaxCents: 13_00 }, 'pay_reversed', 'salaryMaxCents'],
  ])('%o is refused', async (sent, code, field) => {
    await expect(publishOffer(server, sent)).rejects.toMatchObject({ status: 422, code, field });
  });

  test('sending it again changes nothing, and a change is listed', async () => {
    const first = await publishOffer(server);
    const same = { id: first.id, publishedAt: first.publishedAt };
    server.clock.advance(HOUR_MS);
    const query = { updatedSince: server.ctx().now };
    expect(await publishOffer(server, same)).toEqual(first);
    expect((await server.agency.call(agencyOfferRoutes.list, { query })).items).toEqual([]);

    const changed = await publishOffer(server, { ...same, title: 'Cariste' });
    expect(changed).toMatchObject({ title: 'Cariste', createdAt: first.createdAt });
    expect((await server.agency.call(agencyOfferRoutes.list, { query })).items).toEqual([changed]);
  });

  test('a withdrawn offer is hidden until it is sent again', async () => {
    const { id, publishedAt } = await publishOffer(server);
    const withdrawn = await withdraw(id);
    expect(withdrawn.withdrawnAt).not.toBeNull();
    expect(await withdraw(id)).toEqual(withdrawn);
    expect(await server.agency.call(agencyOfferRoutes.read, { params: { id } })).toEqual(withdrawn);
    await expect(read(id)).rejects.toMatchObject({ status: 404 });

    await publishOffer(server, { id, publishedAt });
    expect((await read(id)).id).toBe(id);
    await expect(withdraw('unknown')).rejects.toMatchObject({ status: 404 });
  });

  test('an expired offer is hidden', async () => {
    const { id } = await publishOffer(server, { expiresAt: inAnHour() });
    expect((await read(id)).id).toBe(id);
    server.clock.advance(HOUR_MS);
    await expect(read(id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('saved offers', () => {
  const save = (user, id) => user.call(savedOfferRoutes.save, { params: { id } });

  test('are one’s own, saved once, and can be removed', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const { id } = await publishOffer(server);
    expect(await save(user, id)).toEqual(await save(user, id));
    await other.call(savedOfferRoutes.unsave, { params: { id } });
    expect(await user.call(savedOfferRoutes.ids)).toEqual({ ids: [id] });
    expect((await other.call(savedOfferRoutes.list)).items).toEqual([]);

    await user.call(savedOfferRoutes.unsave, { params: { id } });
    expect(await user.call(savedOfferRoutes.ids)).toEqual({ ids: [] });
  });

  test('stay listed once closed, latest first', async () => {
    const user = await server.signUp();
    for (const sent of [
      { id: 'expiring', expiresAt: inAnHour() },
      { id: 'gone' },
      { id: 'open' },
    ]) {
      await save(user, (await publishOffer(server, sent)).id);
    }
    await withdraw('gone');
    server.clock.advance(HOUR_MS);
    expect((await user.call(savedOfferRoutes.list)).items).toMatchObject([
      { id: 'open', closed: false },
      { id: 'gone', closed: true },
      { id: 'expiring', closed: true },
    ]);
    await expect(save(user, 'gone')).rejects.toMatchObject({ status: 404 });
  });

  test('stop at the limit, even in a race, and page to the end', async () => {
    const user = await server.signUp();
    const model = await publishOffer(server);
    const batch = Array.from({ length: MAX_SAVED_OFFERS + 5 }, (_, n) => ({
      ...model,
      id: `S${n}`,
    }));
    await writeOffers(server.ctx(), batch, null);
    expect(await race(batch.length, (n) => save(user, `S${n}`))).toEqual({
      ok: MAX_SAVED_OFFERS,
      too_many_saved_offers: 5,
    });

    const listed = [];
    let cursor;
    do {
      const page = await user.call(savedOfferRoutes.list, { query: { cursor } });
      listed.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(listed.sort()).toEqual((await user.call(savedOfferRoutes.ids)).ids.sort());
  });
});
