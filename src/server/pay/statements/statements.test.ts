import { expect, test } from 'vitest';
import { formatFor } from '@shared/format';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { agencyDisputeRoutes } from '@shared/pay/statements/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import type { Client } from '../../../../dev/client';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { disputeQueue } from './queue';

const server = await serverForSuite();

type Shown = { id: string; version: number };
const THURSDAY = { date: '2027-01-07', minutes: 570 };
const CORRECTED = [8, 8, 8, 9.5, 7];

const sign = (user: Client, { id, version }: Shown) =>
  user.call(statementRoutes.sign, { params: { id }, body: { version } });
const dispute = (user: Client, { id, version }: Shown, days = [THURSDAY]) =>
  user.call(statementRoutes.dispute, {
    params: { id },
    body: { version, days, comment: 'Parti à 18 h' },
  });
const turnDown = ({ id }: Shown, reason?: string) =>
  server.agency.call(agencyDisputeRoutes.decide, {
    params: { id },
    body: { status: 'refused', reason },
  });
const noticeCount = async (user: Client) =>
  (await user.call(notificationRoutes.list)).items.filter(({ topic }) => topic === 'pay').length;
const eventsAbout = async ({ id }: Shown) =>
  (await server.agency.call(agencyEventRoutes.list)).items
    .filter(({ data }) => data.statementId === id)
    .map(({ type }) => type);

test('a disputed statement is corrected as a new version, and only that one can be signed', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const first = await putStatement();
  await dispute(worker, first);
  expect(await putStatement()).toMatchObject({ status: 'disputed', dispute: { days: [THURSDAY] } });

  const second = await putStatement(CORRECTED);
  expect(second).toMatchObject({
    id: first.id,
    version: 2,
    status: 'toSign',
    dispute: { status: 'corrected' },
  });
  await expect(sign(worker, first)).rejects.toMatchObject({
    status: 409,
    code: 'statement_changed',
  });
  expect(await race(20, () => sign(worker, second))).toEqual({ ok: 20 });
  expect(await eventsAbout(first)).toEqual(['statement.disputed', 'statement.signed']);
  expect(await noticeCount(worker)).toBe(2);
});

test('the same hours sent again keep the signature, and other hours keep it on record', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const { signedAt, days } = await sign(worker, await putStatement());
  const respelt = {
    hourlyRateCents: 1300,
    days: [{ date: '2027-01-10', minutes: 0 }, ...days.toReversed()],
  };
  expect(await putStatement(undefined, respelt)).toMatchObject({
    version: 1,
    status: 'signed',
    signedAt,
  });
  expect(await noticeCount(worker)).toBe(1);
  expect(await putStatement(CORRECTED)).toMatchObject({
    status: 'toSign',
    signedAt: null,
    earlierVersions: [{ version: 1, signedAt }],
  });
});

test('a statement keeps the rate of its own week, through a correction too', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  await putStatement();
  await putAssignment(server, worker.workerRef, { ref: 'A', hourlyRateCents: 1400 });
  expect((await putStatement(CORRECTED)).hourlyRateCents).toBe(1300);
  expect((await putStatement([7], { weekStart: '2027-01-11' })).hourlyRateCents).toBe(1400);
});

test('a holiday that is granted as worked is no longer paid as a day off too', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const params = await putStatement([], {
    days: [{ ...THURSDAY, minutes: 0, holidayMinutes: 420 }],
  });
  const disputed = await dispute(worker, params);
  const { choices } = await disputeQueue[0].describe(disputed, formatFor('en'), server.ctx());
  await choices[0].decide(server.ctx(), {});
  expect((await worker.call(statementRoutes.read, { params })).earnings.minutes).toBe(570);
});

test('the agency turns a dispute down with a reason, and the worker is told once', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const statement = await putStatement();
  await expect(turnDown(statement, 'Badgeuse')).rejects.toMatchObject({ status: 409 });
  await dispute(worker, statement);
  await expect(turnDown(statement)).rejects.toMatchObject({ field: 'reason' });
  await turnDown(statement, 'Badgeuse');
  expect(await turnDown(statement, 'Badgeuse')).toMatchObject({
    status: 'toSign',
    version: 1,
    dispute: { status: 'refused', reason: 'Badgeuse' },
  });
  expect(await noticeCount(worker)).toBe(2);
});

test('of signatures and disputes sent at once, one counts', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const statement = await putStatement();
  await race(20, (index) => (index % 2 ? sign : dispute)(worker, statement));
  expect(await eventsAbout(statement)).toHaveLength(1);
});

test('days that do not fit are refused, and someone else’s statement is not found', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const statement = await putStatement();
  const other = await server.signUpWorker();
  const refusals = {
    week_not_monday: () => putStatement([7], { weekStart: '2027-01-12' }),
    day_outside_week: () => dispute(worker, statement, [{ date: '2027-01-11', minutes: 60 }]),
    day_repeated: () => putStatement([], { days: [THURSDAY, THURSDAY] }),
    day_already_stated: () => putStatement([7], { ref: 'again' }),
    nothing_disputed: () => dispute(worker, statement, [{ ...THURSDAY, minutes: 480 }]),
    not_found: () => sign(other, statement),
  };
  for (const [code, attempt] of Object.entries(refusals))
    await expect(attempt()).rejects.toMatchObject({ code });
  expect((await other.fetch(statementRoutes.read, { params: statement })).status).toBe(404);
});

test('the second statement of a week carries its overtime', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  await putStatement([8, 8, 8]);
  const params = await putStatement([0, 0, 0, 8, 7], { ref: 'rest' });
  expect((await worker.call(statementRoutes.read, { params })).earnings.grossCents).toBe(
    11 * 1300 + 6500,
  );
});
