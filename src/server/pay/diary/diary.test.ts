import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { payRoutes } from '@shared/pay/check/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { noteShift, workerOnAssignment } from '../../../../dev/fixtures/pay';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { diaryEntries } from './tables';

const server = await serverForSuite();

test('a day is noted, changed and erased by its owner alone, and goes with the account', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const params = { date: '2027-10-30' };
  await noteShift(user, '2027-10-29');
  await noteShift(user, params.date, '20:00', '23:00');
  await noteShift(user, params.date, '21:00', '05:00', 20);
  await other.call(diaryRoutes.remove, { params });
  expect((await user.call(diaryRoutes.list)).items).toMatchObject([
    { minutes: 520 },
    { minutes: 570 },
  ]);
  expect((await other.call(diaryRoutes.list)).items).toEqual([]);
  await expect(noteShift(user, params.date, '08:00', '08:20')).rejects.toMatchObject({
    field: 'breakMinutes',
  });

  await user.call(diaryRoutes.remove, { params });
  expect((await user.call(diaryRoutes.list)).items).toHaveLength(1);
  await user.call(privacyRoutes.deleteAccount);
  expect(await server.db.$count(diaryEntries, eq(diaryEntries.profileId, user.profile.id))).toBe(0);
});

test('a statement shows its worker where the diary differs, and shows the agency nothing of it', async () => {
  server.clock.set('2027-01-11T09:00:00Z');
  const { worker, putStatement } = await workerOnAssignment(server);
  const sent = await putStatement();
  const { nextCursor: cursor } = await server.agency.call(agencyEventRoutes.list);
  await noteShift(worker, '2027-01-06', '08:00', '16:30');
  await noteShift(worker, '2027-01-07');
  await noteShift(worker, '2027-01-09', '08:00', '12:00', 0);

  expect((await worker.call(statementRoutes.read, { params: sent })).differences).toEqual([
    { date: '2027-01-07', statedMinutes: 480, notedMinutes: 570 },
    { date: '2027-01-09', statedMinutes: 0, notedMinutes: 240 },
  ]);
  expect(await server.agency.call(agencyStatementRoutes.read, { params: sent })).toEqual(sent);
  expect((await server.agency.call(agencyEventRoutes.list, { query: { cursor } })).items).toEqual(
    [],
  );
});

test('a day that belongs on another statement is no difference', async () => {
  server.clock.set('2027-01-06T19:00:00Z');
  const { worker, putStatement } = await workerOnAssignment(server);
  const differences = async () =>
    (await worker.call(statementRoutes.list)).items.flatMap((one) => one.differences);
  await putAssignment(server, worker.workerRef, { ref: 'B', endAt: '2027-01-05' });
  for (const day of ['04', '05', '06', '07'])
    await noteShift(worker, `2027-01-${day}`, '08:00', '16:00', 0);
  await putStatement([5, 0, 8]);
  await putStatement([3, 8], { ref: 'other', assignmentRef: 'B' });
  expect(await differences()).toEqual([]);
});

test('a day’s shifts add up, and those for another employer reach only the declaration', async () => {
  server.clock.set('2027-01-11T09:00:00Z');
  const { worker, putStatement } = await workerOnAssignment(server);
  const sent = await putStatement();
  const params = { date: '2027-01-04' };
  const differences = async () =>
    (await worker.call(statementRoutes.read, { params: sent })).differences;
  await noteShift(worker, params.date, '06:00', '10:00', 0);
  await noteShift(worker, params.date, '14:00', '18:00', 0);
  const body = { start: '19:00', end: '22:00', otherEmployer: true };
  for (const date of [params.date, '2027-01-09'])
    await worker.call(diaryRoutes.put, { params: { date }, body });

  expect(await differences()).toEqual([]);
  expect(await worker.call(payRoutes.declaration, { params: { period: '2027-01' } })).toMatchObject(
    { minutes: 39 * 60, unstatedMinutes: 0, otherEmployerMinutes: 360 },
  );

  await worker.call(diaryRoutes.remove, { params, query: { start: '14:00' } });
  expect(await differences()).toEqual([{ ...params, statedMinutes: 480, notedMinutes: 240 }]);
});
