import { beforeEach, expect, test } from 'vitest';
import { statementRoutes } from '@shared/pay/statements/routes';
import { DAY_MS, shiftDay } from '@shared/time';
import { noteShift, workerOnAssignment } from '../../../../dev/fixtures/pay';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-08T17:00:00Z'));

const MEAL = { label: 'Panier', kind: 'expense', per: 'day', cents: 700 };
const NIGHT = { label: 'Nuit', kind: 'premium', per: 'nightHour', cents: 200 };

test.each(['2027-01-29', '2027-01-07'])(
  'a noted day is flagged on the day of sending, on an assignment planned until %s',
  async (endAt) => {
    const { worker, putStatement } = await workerOnAssignment(server, { endAt });
    await noteShift(worker, '2027-01-08');
    const params = await putStatement([7, 7, 7, 7]);
    expect((await worker.call(statementRoutes.read, { params })).differences).toEqual([
      { date: '2027-01-08', statedMinutes: 0, notedMinutes: 570 },
    ]);
  },
);

test.each([
  ['2027-01-04', [7, 7, 7, 7, 7], '2027-01-09', 1],
  ['2027-03-29', [7, 7, 7], '2027-04-01', 0],
])(
  'a day worked after the sending is flagged, unless the month ended first: week of %s',
  async (weekStart, hours, date, count) => {
    server.clock.set(`${shiftDay(date, -1)}T16:00:00Z`);
    const { worker, putStatement } = await workerOnAssignment(server, { endAt: '2027-04-30' });
    const params = await putStatement(hours, { weekStart });
    server.clock.advance(DAY_MS);
    await noteShift(worker, date);
    expect((await worker.call(statementRoutes.read, { params })).differences).toHaveLength(count);
  },
);

test('in a week cut in two, each statement flags only what is missing from its own days', async () => {
  const { worker, putStatement } = await workerOnAssignment(server, {
    startAt: '2026-12-28T05:00:00Z',
    premiums: [MEAL],
  });
  const week = { weekStart: '2026-12-28', extras: [MEAL] };
  const december = await putStatement([7, 7], week);
  const january = await putStatement([0, 0, 0, 0, 0, 7], { ...week, ref: 'rest' });
  await noteShift(worker, '2026-12-31');
  expect(await worker.call(statementRoutes.read, { params: december })).toMatchObject({
    differences: [{ date: '2026-12-31' }],
    lacks: [{ kind: 'premium', cents: 700 }],
  });
  expect(await worker.call(statementRoutes.read, { params: january })).toMatchObject({
    differences: [],
    lacks: [{ kind: 'holiday', date: '2027-01-01' }],
  });
});

test('what the contract gives and a statement lacks is flagged, disputed and corrected', async () => {
  const { worker, putStatement } = await workerOnAssignment(server, { premiums: [MEAL, NIGHT] });
  await noteShift(worker, '2027-01-04', '22:00', '05:00', 0);
  const params = await putStatement([7, 7], { extras: [{ ...MEAL, cents: 700 }] });
  expect((await worker.call(statementRoutes.read, { params })).lacks).toMatchObject([
    { kind: 'premium', label: 'Panier', cents: 700 },
    { kind: 'nightHours', label: 'Nuit', cents: 1400 },
  ]);
  await worker.call(statementRoutes.dispute, {
    params,
    body: { version: 1, days: [], comment: 'Il manque un panier.' },
  });

  const days = [{ date: '2027-01-04', minutes: 420, nightMinutes: 420 }, params.days[1]];
  await putStatement([], { days, extras: [{ ...MEAL, cents: 1400 }] });
  expect(await worker.call(statementRoutes.read, { params })).toMatchObject({
    version: 2,
    status: 'toSign',
    lacks: [{ kind: 'unlisted', label: 'Nuit' }],
    earnings: { premiumsCents: 1400, expensesCents: 1400 },
  });
  await expect(
    putStatement([], { days: [{ ...days[0], nightMinutes: 421 }] }),
  ).rejects.toMatchObject({ code: 'night_exceeds_day' });
});

test.each([
  [{ lat: null, lng: null, city: 'Metz', postcode: '57000' }, 1],
  [{ lat: 48.58, lng: 7.75 }, 1],
  [{ lat: 48.69, lng: 6.18 }, 0],
])('Good Friday is a holiday in Alsace and Moselle alone: %j', async (site, count) => {
  const { worker, putStatement } = await workerOnAssignment(server, {
    ...site,
    endAt: '2027-04-30',
  });
  const params = await putStatement([7, 7, 7, 7], { weekStart: '2027-03-22' });
  expect((await worker.call(statementRoutes.read, { params })).lacks).toEqual(
    Array(count).fill({ kind: 'holiday', label: null, date: '2027-03-26', cents: 9100 }),
  );
});

test('a renewal in mid-week carries the week’s overtime', async () => {
  const { worker, putStatement } = await workerOnAssignment(server, { endAt: '2027-01-06' });
  await putAssignment(server, worker.workerRef, {
    ref: 'B',
    renews: 'A',
    startAt: '2027-01-07T05:00:00Z',
  });
  await putStatement([8, 8, 8]);
  const params = await putStatement([0, 0, 0, 8, 7], { ref: 'B', assignmentRef: 'B' });
  expect((await worker.call(statementRoutes.read, { params })).earnings.grossCents).toBe(20_800);
});
