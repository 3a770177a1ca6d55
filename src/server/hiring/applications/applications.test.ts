import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { HOUR_MS } from '@shared/time';
import { applyTo, decideApplication } from '../../../../dev/fixtures/applications';
import { addCv, makePdf } from '../../../../dev/fixtures/files';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { notifications } from '../../identity/notifications/tables';

const server = await serverForSuite();
const { agency } = server;
const pdf = await makePdf('Awa Diallo, soudeuse');

async function candidate() {
  const user = await server.signUp({ phone: '06 12 34 56 78' });
  const [offer, cv] = await Promise.all([publishOffer(server), addCv(user, 'Awa.pdf', pdf)]);
  return { user, offer, cv, body: { offerId: offer.id, cvId: cv.id, consent: true } };
}

async function applicant() {
  const { user, offer, cv } = await candidate();
  const { id } = await applyTo(user, offer.id, cv.id);
  return { user, offer, cv, id, params: { id } };
}

const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer());

test('the agency learns of an application from its feed, reads it and downloads its CV', async () => {
  const { user, offer, cv, body } = await candidate();
  expect((await agency.fetch(agencyFileRoutes.download, { params: cv })).status).toBe(404);

  const sent = await user.call(applicationRoutes.create, {
    body: { ...body, message: 'Libre dès lundi.' },
  });
  expect(sent).toMatchObject({
    status: 'sent',
    consentedAt: sent.createdAt,
    history: [{ status: 'sent', at: sent.createdAt }],
  });

  const { items } = await agency.call(agencyEventRoutes.list);
  expect(items.find(({ data }) => data.applicationId === sent.id)).toMatchObject({
    type: 'application.sent',
    data: { offerId: offer.id, storageKey: cv.storageKey },
  });
  const received = await agency.call(agencyApplicationRoutes.read, { params: sent });
  expect(received).toMatchObject({
    message: 'Libre dès lundi.',
    candidate: { email: user.email, lastName: 'Durand', phone: '06 12 34 56 78' },
  });
  const download = await agency.fetch(agencyFileRoutes.download, { params: received.cv });
  expect(await bytesOf(download)).toEqual(pdf);
});

test('it keeps the offer and the CV as they were sent, once both are gone', async () => {
  const { user, offer, cv, params } = await applicant();
  await publishOffer(server, { id: offer.id, title: 'Cariste' });
  await agency.call(agencyOfferRoutes.withdraw, { params: offer });
  await user.call(cvRoutes.update, { params: cv, body: { fileName: 'Ancien' } });
  await user.call(cvRoutes.remove, { params: cv });

  expect(await user.call(applicationRoutes.read, { params })).toMatchObject({
    offerSnapshot: { title: offer.title },
    cv: { fileName: 'Awa.pdf', storageKey: cv.storageKey },
  });
  expect(await bytesOf(await user.fetch(fileRoutes.download, { params: cv }))).toEqual(pdf);
  expect(await bytesOf(await agency.fetch(agencyFileRoutes.download, { params: cv }))).toEqual(pdf);
});

test('twenty simultaneous requests make one application', async () => {
  const { user, body } = await candidate();
  expect(await race(20, () => user.call(applicationRoutes.create, { body }))).toEqual({
    ok: 1,
    already_applied: 19,
  });
});

test('a refusal names its field, and saves nothing', async () => {
  const [{ user, body }, other] = await Promise.all([candidate(), candidate()]);
  await agency.call(agencyOfferRoutes.withdraw, { params: other.offer });
  const faults = [
    ['consent', false, 'consent_required'],
    ['message', 'é'.repeat(1001), 'too_long'],
    ['cvId', other.cv.id, 'not_found'],
    ['offerId', other.offer.id, 'not_found'],
  ] as const;
  for (const [field, value, code] of faults) {
    await expect(
      user.call(applicationRoutes.create, { body: { ...body, [field]: value } }),
    ).rejects.toMatchObject({ code, field });
  }
  expect((await user.call(applicationRoutes.list)).items).toEqual([]);
});

test("someone else's application can be neither read nor withdrawn", async () => {
  const [{ params }, outsider] = await Promise.all([applicant(), server.signUp()]);
  expect((await outsider.fetch(applicationRoutes.read, { params })).status).toBe(404);
  expect((await outsider.fetch(applicationRoutes.withdraw, { params })).status).toBe(404);
});

test('a withdrawal is final, and the agency is told', async () => {
  const { user, offer, id, params } = await applicant();
  await decideApplication(agency, id, 'viewed');
  expect((await user.call(applicationRoutes.withdraw, { params })).status).toBe('withdrawn');

  await expect(applyTo(user, offer.id)).rejects.toMatchObject({ code: 'already_applied' });
  await expect(decideApplication(agency, id, 'hired')).rejects.toMatchObject({ status: 409 });
  const { items } = await agency.call(agencyEventRoutes.list);
  expect(items.filter(({ data }) => data.applicationId === id).map(({ type }) => type)).toEqual([
    'application.sent',
    'application.withdrawn',
  ]);
});

test('decisions only move forward, and a repeat tells nobody twice', async () => {
  const { user, id, params } = await applicant();
  await decideApplication(agency, id, 'interview', 'Mardi à 10 h');
  await decideApplication(agency, id, 'interview', 'Mardi à 10 h');
  await expect(decideApplication(agency, id, 'viewed')).rejects.toMatchObject({ status: 409 });
  expect((await user.fetch(applicationRoutes.withdraw, { params })).status).toBe(409);

  const { history, reason } = await decideApplication(agency, id, 'hired');
  expect(history.map(({ status }) => status)).toEqual(['sent', 'interview', 'hired']);
  expect(reason).toBeNull();
  const aboutIt = eq(notifications.link, `applications/${id}`);
  expect(await server.db.$count(notifications, aboutIt)).toBe(2);
});

test('of a decision and a withdrawal at the same moment, one wins', async () => {
  const { user, id, params } = await applicant();
  const outcomes = await race(2, (turn) =>
    turn === 0
      ? decideApplication(agency, id, 'interview')
      : user.call(applicationRoutes.withdraw, { params }),
  );
  expect(outcomes).toEqual({ ok: 1, already_decided: 1 });
});

test('lists are paged, and filtered by stage, offer or time of change', async () => {
  const { user, offer, cv, id } = await applicant();
  await race(21, async () => applyTo(user, (await publishOffer(server)).id, cv.id));
  server.clock.advance(HOUR_MS);
  const { updatedAt: updatedSince } = await decideApplication(agency, id, 'rejected');
  const list = (query: object) => user.call(applicationRoutes.list, { query });

  const first = await list({ stage: 'open' });
  const second = await list({ stage: 'open', cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(21);
  expect(await list({ stage: 'closed' })).toMatchObject({ items: [{ id }], openCount: 21 });
  expect(await list({ offerId: offer.id })).toMatchObject({ items: [{ id }] });
  expect(
    await agency.call(agencyApplicationRoutes.list, { query: { updatedSince } }),
  ).toMatchObject({ items: [{ id }] });
});
