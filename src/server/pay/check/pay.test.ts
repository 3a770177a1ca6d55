import { expect, test } from 'vitest';
import { homeRoutes } from '@shared/home/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencyPayQueryRoutes } from '@shared/pay/check/agencyRoutes';
import { payRoutes } from '@shared/pay/check/routes';
import { noteShift, workerOnAssignment } from '../../../../dev/fixtures/pay';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

test.each([
  ['INTERIM', { grossCents: 52_000, ifmCents: 5200, iccpCents: 5720, totalCents: 62_920 }],
  ['CDI_INT', { grossCents: 52_000, ifmCents: 0, iccpCents: 0, totalCents: 52_000 }],
] as const)(
  'an assignment on an %s earns what its current statements say',
  async (contractType, earnings) => {
    const {
      worker,
      assignment: params,
      putStatement,
    } = await workerOnAssignment(server, { contractType });
    expect((await worker.call(payRoutes.earnings, { params })).totalCents).toBe(0);
    await putStatement([7]);
    await putStatement();
    expect(await worker.call(payRoutes.earnings, { params })).toMatchObject(earnings);
    expect((await worker.call(payRoutes.listEarnings)).items).toMatchObject([
      { id: params.id, earnings },
    ]);
    expect((await (await server.signUpWorker()).fetch(payRoutes.earnings, { params })).status).toBe(
      404,
    );
  },
);

test('the next pay and the declaration follow statements, advances and salaries', async () => {
  server.clock.set('2027-02-02T09:00:00Z');
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  const nextPay = async () => (await worker.call(payRoutes.nextPay)).nextPay;
  const declaration = () => worker.call(payRoutes.declaration, { params: { period: '2027-01' } });
  expect(await nextPay()).toBeNull();

  await putStatement();
  await noteShift(worker, '2027-01-12');
  await worker.call(advanceRoutes.request, { body: { amountCents: 10_000 } });
  expect(await nextPay()).toMatchObject({
    period: '2027-01',
    grossCents: 62_920,
    netCents: 40_543,
  });
  expect(await declaration()).toMatchObject({
    status: 'estimated',
    minutes: 2340,
    grossCents: 57_720,
    unstatedMinutes: 570,
  });

  const { id } = await putSalary({ premiumsCents: 2000 });
  server.clock.set('2027-02-12T20:00:00Z');
  expect(await nextPay()).toMatchObject({
    salaryId: id,
    netCents: 49_078,
    expectedOn: '2027-02-12',
  });
  server.clock.set('2027-02-13T06:00:00Z');
  expect(await nextPay()).toBeNull();
  expect(await declaration()).toMatchObject({ status: 'final', minutes: 2340, grossCents: 59_720 });
});

test('a query reaches the agency once, with its figures, and its answer comes back once', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement();
  const salary = await putSalary({ ifmCents: 0 });
  const body = { salaryId: salary.id, message: 'Où est mon IFM ?' };
  expect((await (await server.signUpWorker()).fetch(payRoutes.sendQuery, { body })).status).toBe(
    404,
  );
  expect(await race(20, () => worker.call(payRoutes.sendQuery, { body }))).toEqual({
    ok: 1,
    pay_query_open: 19,
  });

  const events = (await server.agency.call(agencyEventRoutes.list)).items.filter(
    ({ data }) => data.payQueryId,
  );
  expect(events).toHaveLength(1);
  const params = { id: events[0]!.data.payQueryId! };
  await putSalary();
  expect((await server.agency.call(agencyPayQueryRoutes.list)).items).toMatchObject([
    { ...body, ...params, status: 'open', salaryRef: 'S', check: { shortfallCents: 5200 } },
  ]);

  const unread = async () => (await worker.call(notificationRoutes.unread)).count;
  const before = await unread();
  const reply = (answer: string) =>
    server.agency.call(agencyPayQueryRoutes.answer, { params, body: { answer } });
  expect(await race(5, () => reply('Corrigé.'))).toEqual({ ok: 5 });
  await expect(reply('Non.')).rejects.toMatchObject({ status: 409 });
  expect(await unread()).toBe(before + 1);
  expect((await worker.call(payRoutes.listQueries)).items).toMatchObject([
    { status: 'answered', answer: 'Corrigé.' },
  ]);
});

test('a shortfall stays on the home until a query has told the agency of it', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  const isOnHome = async () =>
    (await worker.call(homeRoutes.read)).chores.some(({ kind }) => kind === 'shortfall');
  await putStatement();
  const body = { salaryId: (await putSalary()).id, message: 'Et mon samedi ?' };
  const params = await worker.call(payRoutes.sendQuery, { body });
  await server.agency.call(agencyPayQueryRoutes.answer, { params, body: { answer: 'Ajouté.' } });
  await putStatement([8, 8, 8, 8, 7, 4]);
  expect(await isOnHome()).toBe(true);
  await worker.call(payRoutes.sendQuery, { body });
  expect(await isOnHome()).toBe(false);
});
