import { describe, expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import {
  checks,
  HOURS_35,
  HOURS_39,
  pay,
  shortfalls,
  weekLong,
  weeksFrom,
} from '../../../../test/support/ledger';

const MEAL = { label: 'Panier', kind: 'expense', per: 'day', cents: 700 };

describe('hours on a public holiday, Ascension Day', () => {
  const meals = (count: number, ...others: object[]) =>
    checks(
      [weekLong('2027-05-03', { endAt: '2027-12-31', premiums: [MEAL, ...others] })],
      pay('05', 35, 45_500, { expensesCents: count * 700, premiumsCents: others.length * 3500 }),
    );

  test('may be a day off, so its meal alone is only to check', () => {
    expect(meals(5)).toMatchObject([{ verdict: 'right' }]);
    expect(meals(4)).toMatchObject([
      { shortfallCents: 0, notes: [{ code: 'holiday_worked', cents: 700 }] },
    ]);
    expect(meals(3)).toMatchObject([{ shortfallCents: 1400 }]);
  });

  test('were worked if the contract has a premium for them', () => {
    const premium = { label: 'Férié', kind: 'premium', per: 'holidayHour', cents: 500 };
    expect(meals(4, premium)).toMatchObject([{ shortfallCents: 700, notes: [] }]);
  });

  test('may make overtime that waits', () => {
    const work = [{ endAt: '2027-12-31', weeks: weeksFrom('2027-04-26', 2, HOURS_39) }];
    const period = { periodFrom: '2027-04-08', periodTo: '2027-05-07' };
    expect(checks(work, pay('05', 74, 97_500, period))).toMatchObject([
      { shortfallCents: 0, deferredCents: 5200 },
    ]);
  });
});

test('the last week of an assignment may wait, unless its leave has been paid', () => {
  const work = [
    weekLong('2027-06-07'),
    { endAt: '2027-06-30', weeks: [weekOf('2027-06-28', [7, 7, 7])] },
  ];
  expect(shortfalls(work, pay('06', 35, 45_500, { ifmCents: 4550, iccpCents: 5005 }))).toEqual([0]);
  expect(shortfalls(work, pay('06', 35, 45_500, { ifmCents: 7280, iccpCents: 8008 }))).toEqual([
    27_300,
  ]);
});

test('meals show that a week waited, beside a shorter one whose statement was not sent', () => {
  const weeks = [weekOf('2027-04-12', HOURS_35), weekOf('2027-04-26', [9, 9, 9, 9, 9])];
  const work = [{ endAt: '2027-12-31', premiums: [MEAL], weeks }];
  expect(checks(work, pay('04', 70, 91_000, { expensesCents: 6300 }))).toMatchObject([
    { shortfallCents: 0, uncheckedMinutes: 35 * 60 },
  ]);
});

test('a job that starts on a Saturday has hours that day, though no statement shows them', () => {
  const work = [
    weekLong('2027-04-26', { startAt: '2027-04-24T06:00:00.000Z', endAt: '2027-12-31' }),
  ];
  expect(checks(work, pay('04', 8, 10_400))).toMatchObject([
    { shortfallCents: 0, uncheckedMinutes: 480 },
  ]);
});

test('hours that top a CDI intérimaire up to its guarantee are at the minimum wage', () => {
  const work = [
    { contractType: 'CDI_INT', endAt: '2027-12-31', weeks: weeksFrom('2027-04-05', 4, HOURS_39) },
  ];
  expect(shortfalls(work, pay('04', 117 + 27, 156_000 + 27 * 1251))).toEqual([0]);
});

describe('a level month of 39 h weeks', () => {
  const contract = { contractType: 'CDD', client: 'Sud', endAt: '2027-12-31' };

  test('runs across a renewal that is not named', () => {
    const work = [
      { ...contract, endAt: '2027-03-12', weeks: weeksFrom('2027-03-01', 2, HOURS_39) },
      { ...contract, weeks: weeksFrom('2027-03-15', 3, HOURS_39) },
    ];
    expect(shortfalls(work, pay('03', 0, 197_167 + 26_000, { minutes: 9100 + 960 }))).toEqual([0]);
  });

  test('may pay on top the overtime that a worked 14 July makes', () => {
    const work = [
      {
        ...contract,
        weeks: [weekOf('2027-06-28', [0, 0, 0, 8, 7]), ...weeksFrom('2027-07-05', 4, HOURS_39)],
        startAt: '2027-07-01T06:00:00.000Z',
      },
    ];
    expect(checks(work, pay('07', 0, 197_167 + 26_000, { minutes: 9100 + 960 }))).toMatchObject([
      { verdict: 'right' },
    ]);
  });

  test('may take off one week’s absence, whatever the other weeks add', () => {
    const weeks = [weekOf('2027-08-02', [8, 0, 8, 8, 7]), ...weeksFrom('2027-08-09', 4, HOURS_39)];
    const work = [{ ...contract, startAt: '2027-08-01T06:00:00.000Z', weeks }];
    const august = pay('08', 0, 197_167 - 5200 + 19_500, { minutes: 9100 - 240 + 720 });
    expect(checks(work, august)).toMatchObject([{ verdict: 'right' }]);
  });
});
