import { expect, test } from 'vitest';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { searchRoutes } from '@shared/hiring/search/routes';
import { addAlert } from '../../../../dev/fixtures/alerts';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

const change = (user, { id }, body) => user.call(alertRoutes.update, { params: { id }, body });

test('an alert needs a name, and keywords or a location', async () => {
  const user = await server.signUp();
  await expect(addAlert(user, { name: ' ' })).rejects.toMatchObject({ field: 'name' });
  const tooBroad = { code: 'alert_too_broad', field: 'keywords' };
  for (const keywords of [' ', 'H/F', '(h/f/x) ?', 'offre d’emploi']) {
    await expect(addAlert(user, { keywords })).rejects.toMatchObject(tooBroad);
  }
  await expect(addAlert(user, { trades: ['Rêveur'] })).rejects.toMatchObject({ field: 'trades' });

  const alert = await addAlert(user);
  expect(alert).toMatchObject({ active: true, lastSentAt: null, location: '', lat: null });
  await expect(change(user, alert, { keywords: '' })).rejects.toMatchObject(tooBroad);
});

test.each([{ location: 'lyon' }, { location: '69000' }, { city: '69123' }])(
  'a place given as %o gets its position',
  async (place) => {
    const alert = await addAlert(await server.signUp(), { keywords: undefined, ...place });
    expect(alert).toMatchObject({ location: 'Lyon (69)', lat: expect.closeTo(45.75, 1) });
  },
);

test('typed figures are a postcode, and an area is watched whole', async () => {
  const user = await server.signUp();
  expect((await addAlert(user, { location: '13001' })).location).toBe('Marseille 1er (13)');
  for (const place of [{ location: 'bretagne' }, { city: 'R53' }, { area: 'R53' }]) {
    expect(await addAlert(user, place)).toMatchObject({
      location: 'Bretagne',
      area: 'R53',
      lat: null,
    });
  }
});

test('a place that is unknown, ambiguous or half given is refused at its field', async () => {
  const user = await server.signUp();
  for (const [place, code, field] of [
    [{ location: 'Nulle-Part' }, 'place_unknown', 'location'],
    [{ location: 'Saint-Denis' }, 'place_ambiguous', 'location'],
    [{ area: 'R99' }, 'place_unknown', 'area'],
    [{ lat: 45 }, 'required', 'lng'],
  ]) {
    await expect(addAlert(user, place)).rejects.toMatchObject({ code, field });
  }
});

test('an edit keeps what it does not name, and a new location moves the position', async () => {
  const user = await server.signUp();
  const alert = await addAlert(user, { location: 'Lyon', radiusKm: 10, contractTypes: ['CDI'] });
  expect(await change(user, alert, { name: 'TIG' })).toEqual({ ...alert, name: 'TIG' });
  expect((await change(user, alert, { location: 'Lille' })).lat).toBeCloseTo(50.63, 1);
  expect((await change(user, alert, { city: '69123' })).lat).toBe(alert.lat);
  expect(await change(user, alert, { location: '' })).toMatchObject({ lat: null, lng: null });
});

test('twenty requests at once cannot make an 11th active alert', async () => {
  const user = await server.signUp();
  expect(await race(20, () => addAlert(user))).toEqual({ ok: 10, alert_limit: 10 });
  const { items } = await user.call(alertRoutes.list);
  expect(items).toHaveLength(10);
  await expect(change(user, items[0], { name: 'TIG' })).resolves.toMatchObject({ active: true });
});

test('switching alerts back on counts toward the ten', async () => {
  const user = await server.signUp();
  expect(await race(51, () => addAlert(user, { active: false }))).toEqual({
    ok: 50,
    alert_list_full: 1,
  });
  const { items } = await user.call(alertRoutes.list);
  expect(await race(20, (index) => change(user, items[index], { active: true }))).toEqual({
    ok: 10,
    alert_limit: 10,
  });
});

test('an alert’s offers are those of the same search, page after page', async () => {
  const user = await server.signUp();
  for (let count = 0; count < 21; count++) await publishOffer(server);
  await publishOffer(server, { city: 'Lille' });
  await publishOffer(server, { title: 'Cariste' });
  const params = { id: (await addAlert(user, { location: 'Lyon' })).id };

  const first = await user.call(alertRoutes.offers, { params });
  const query = { q: 'soudeur', city: '69123', sort: 'newest' };
  expect(first).toEqual(await user.call(searchRoutes.offers, { query }));
  expect(
    await user.call(alertRoutes.offers, { params, query: { cursor: first.nextCursor } }),
  ).toMatchObject({ total: 21, items: [{ city: 'Lyon' }], nextCursor: null });
});

test('only its owner reads, edits or deletes an alert', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const params = { id: (await addAlert(user)).id };
  for (const route of [alertRoutes.read, alertRoutes.update, alertRoutes.remove]) {
    expect((await other.fetch(route, { params })).status).toBe(404);
  }
  await user.call(alertRoutes.remove, { params });
  expect((await user.call(alertRoutes.list)).items).toEqual([]);
});
