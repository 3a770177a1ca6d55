import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { queryOf } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { MINUTE_MS } from '@shared/time';
import { addAlert } from '../../../../dev/fixtures/alerts';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { startLocalServer } from '../../../../dev/server';
import { serverForSuite } from '../../../../test/support/suite';
import { contextOf, transact } from '../../platform/context';
import { sweepJob } from '../../platform/jobs/sweep';
import { withdrawOffers, writeOffers } from '../postings/writes';
import { announceJob } from './announcing';
import { matchJob, submitToAlerts } from './matching';
import { alerts, offerMatches } from './tables';

const server = await serverForSuite();

beforeEach(async () => {
  server.clock.set('2027-03-26T12:00:00Z');
  await server.db.delete(alerts);
});

/** What the schedule does every minute. */
async function tick(instant?: string) {
  if (instant) server.clock.set(instant);
  await server.settle();
  await matchJob.run(server.ctx(), {});
  await announceJob.run(server.ctx(), {});
  await server.settle();
}

async function publish(overrides?: object) {
  const offer = await publishOffer(server, overrides);
  await server.settle();
  return offer;
}

async function subscriber(changes?: object) {
  const user = await server.signUp();
  const alert = await addAlert(user, changes);
  return {
    ...user,
    alert,
    change: (body) => user.call(alertRoutes.update, { params: { id: alert.id }, body }),
    told: async () =>
      (await user.call(notificationRoutes.list)).items.map(({ wording }) => wording.en.body),
  };
}

test('an instant alert sends at once, then at most every five minutes', async () => {
  const user = await subscriber();
  await publish({ title: 'Soudeur A' });
  expect(await server.nextMail(user.email)).toMatchObject({
    subject: '1 new offer for “Soudure”',
    text: expect.stringContaining(`/open?to=alerts/${user.alert.id}`),
  });

  await publish({ title: 'Soudeuse B' });
  await publish({ title: 'Soudeur C' });
  await tick('2027-03-26T12:04:50Z');
  expect(await user.told()).toEqual(['Soudeur A · Lyon']);
  await tick('2027-03-26T12:06:00Z');
  expect(await user.told()).toEqual(['Soudeur C · Lyon\nSoudeuse B · Lyon', 'Soudeur A · Lyon']);
});

test.each([
  ['instant', 300, 'and 297 more'],
  ['daily', 1200, 'and 1,197 more'],
])('%s: an import of %i offers is one message', async (frequency, length, ending) => {
  const model = await publish({ title: 'Tuyauteur' });
  const user = await subscriber({ keywords: 'tuyauteur', frequency });
  const batch = Array.from({ length }, (_, index) => ({
    ...model,
    id: `${frequency}-${index}`,
    company: `${frequency} ${index}`,
  }));
  await writeOffers(server.ctx(), batch, null);
  await tick('2027-03-27T07:00:00Z');
  expect(await user.told()).toEqual([expect.stringContaining(ending)]);
});

test('an alert announces exactly what the same search finds', async () => {
  const criteria = { keywords: 'caristes', location: 'Lyon', radiusKm: 10, contractTypes: ['CDI'] };
  const user = await subscriber({ ...criteria, frequency: 'daily' });
  await publish({ title: 'Cariste', contractType: 'CDI', city: 'Villeurbanne' });
  await publish({ title: 'Cariste', contractType: 'CDI', city: 'Grenoble' });
  await publish({ title: 'Cariste', contractType: 'CDD' });
  await publish({ title: 'Comptable', contractType: 'CDI' });
  await tick('2027-03-27T07:00:00Z');

  const { items } = await user.call(searchRoutes.offers, { query: queryOf(user.alert) });
  expect(items).toMatchObject([{ city: 'Villeurbanne' }]);
  expect(await user.told()).toEqual(['Cariste · Villeurbanne']);
});

test('an edit announces an offer that now matches, but no offer twice and no old one', async () => {
  const old = await publish({ title: 'Soudeur ancien' });
  const user = await subscriber();
  const first = await publish({ title: 'Soudeur A' });
  const mistitled = await publish({ title: 'Peintre' });
  server.clock.advance(10 * MINUTE_MS);
  for (const { id, publishedAt } of [old, first, mistitled]) {
    await publish({ id, publishedAt, title: `Soudeur ${id}` });
  }
  await tick('2027-03-26T13:00:00Z');
  expect(await user.told()).toEqual([`Soudeur ${mistitled.id} · Lyon`, 'Soudeur A · Lyon']);
});

test('an offer whose transaction commits late is not passed over', async () => {
  const publishedAt = '2027-03-26T12:30:00Z';
  const { id } = await publish({ title: 'Soudeur', city: 'Grenoble', publishedAt });
  const user = await subscriber();
  server.clock.set(publishedAt);
  await transact(server.ctx(), async (slow) => {
    await submitToAlerts(slow, [id]);
    await publish({ title: 'Soudeuse' });
    expect(await user.told()).toEqual(['Soudeuse · Lyon']);
  });
  await tick('2027-03-26T13:00:00Z');
  expect(await user.told()).toEqual(['Soudeur · Grenoble', 'Soudeuse · Lyon']);
});

test.each(['offer_matches', 'notifications'])(
  'an offer is announced once after a failure to write %s',
  async (table) => {
    const user = await subscriber();
    const alter = (how) => server.db.execute(sql.raw(`alter table ${table} ${how}`));
    await alter('add constraint broken check (false) not valid');
    await publish({ title: 'Soudeur A' });
    expect(await user.told()).toEqual([]);

    await alter('drop constraint broken');
    await tick();
    await tick('2027-03-26T13:00:00Z');
    expect(await user.told()).toEqual(['Soudeur A · Lyon']);
  },
);

test('a daily alert goes at 08:00 where its owner is, across a clock change', async () => {
  const paris = await subscriber({ frequency: 'daily' });
  const moved = await subscriber({ frequency: 'daily' });
  server.clock.set('2027-03-27T09:00:00Z');
  await publish();
  await moved.call(accountRoutes.update, { body: { timeZone: 'America/Martinique' } });
  const counts = async () => [(await paris.told()).length, (await moved.told()).length];

  await tick('2027-03-28T05:59:00Z');
  expect(await counts()).toEqual([0, 0]);
  await tick('2027-03-28T06:00:00Z');
  expect(await counts()).toEqual([1, 0]);
  await publish();
  await tick('2027-03-28T12:00:00Z');
  expect(await counts()).toEqual([1, 1]);
});

test('after days of downtime, two instances send one daily message between them', async () => {
  const user = await subscriber({ frequency: 'daily' });
  await publish({ title: 'Soudeur A' });
  await publish({ title: 'Soudeur B' });
  const twin = await startLocalServer(server.env, { clock: server.clock.now });
  server.clock.set('2027-03-30T13:00:00Z');
  const instances = [server.ctx(), contextOf(twin.services)];
  await Promise.all([...instances, ...instances].map((ctx) => announceJob.run(ctx, {})));
  await server.settle();
  await twin.http.close();
  expect(await user.told()).toEqual(['Soudeur B · Lyon\nSoudeur A · Lyon']);
  const mails = server.mails.filter(
    ({ to, subject }) => to === user.email && /offers/.test(subject),
  );
  expect(mails).toHaveLength(1);
});

test('nothing is sent for an offer that has closed, or by an alert that was switched off', async () => {
  const closed = await subscriber({ frequency: 'daily', keywords: 'maçon' });
  const off = await subscriber({ frequency: 'daily' });
  await withdrawOffers(server.ctx(), [(await publish({ title: 'Maçon' })).id]);
  await publish();
  await off.change({ active: false });
  await tick('2027-03-27T07:00:00Z');
  expect([await closed.told(), await off.told()]).toEqual([[], []]);
});

test('what waits for the morning goes at once when the alert becomes instant', async () => {
  const user = await subscriber({ frequency: 'daily' });
  await publish({ title: 'Soudeur A' });
  await user.change({ frequency: 'instant' });
  await tick();
  expect(await user.told()).toEqual(['Soudeur A · Lyon']);
});

test('two alerts announce an offer once between them, and its copy never', async () => {
  const user = await subscriber();
  await addAlert(user, { keywords: 'soudure' });
  await addAlert(user, { keywords: '', location: 'Lyon', frequency: 'daily' });
  await publish({ title: 'Soudeur A', description: 'Cuves en inox' });
  await tick('2027-03-26T13:00:00Z');
  await publish({ title: 'Soudeur A', description: 'Cuves en inox' });
  await publish({ title: 'Peintre' });
  await tick('2027-03-27T07:00:00Z');
  expect(await user.told()).toEqual(['Peintre · Lyon', 'Soudeur A · Lyon']);
});

test('a notice opens the offers that it announced, and no other', async () => {
  await publish();
  const user = await subscriber();
  const offer = await publish({ publishedAt: '2027-03-01T08:00:00Z' });
  const [{ link }] = (await user.call(notificationRoutes.list)).items;
  const [, id, , noticeId] = link.split('/');
  expect(await user.call(alertRoutes.notice, { params: { id, noticeId } })).toMatchObject({
    total: 1,
    items: [{ id: offer.id }],
  });
});

test('an offer dated in the future is announced on its day', async () => {
  const user = await subscriber();
  await publish({ title: 'Soudeur A', publishedAt: '2027-03-29T09:00:00Z' });
  await tick('2027-03-29T08:59:00Z');
  expect(await user.told()).toEqual([]);
  await tick('2027-03-29T09:00:00Z');
  expect(await user.told()).toEqual(['Soudeur A · Lyon']);
});

test('old matches are swept, and an edit does not announce their offer again', async () => {
  const user = await subscriber();
  const { id, publishedAt } = await publish({ title: 'Soudeur A' });
  server.clock.set('2027-05-10T12:00:00Z');
  await sweepJob(offerMatches).run(server.ctx(), {});
  expect(await server.db.$count(offerMatches)).toBe(0);

  await publish({ id, publishedAt, title: 'Soudeur B' });
  await tick();
  expect(await user.told()).toEqual(['Soudeur A · Lyon']);
});
