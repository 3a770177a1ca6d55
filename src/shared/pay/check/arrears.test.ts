import { describe, expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import {
  checks,
  HOURS_35,
  pay,
  shortfalls,
  weekLong,
  weeksFrom,
} from '../../../../test/support/ledger';

const running = (...weeks: ReturnType<typeof weekOf>[]) => [{ endAt: '2028-06-30', weeks }];
const allowances = (ifmCents: number, iccpCents: number) => ({ ifmCents, iccpCents });

describe('a rate that is too low every month', () => {
  const work = running(...weeksFrom('2027-08-02', 22));
  const paid = [154, 154, 147, 154].map((hours, rank) =>
    pay(String(8 + rank).padStart(2, '0'), hours, hours * 1280),
  );

  test('is missing from each, and is not read as weeks that wait', () => {
    expect(shortfalls(work, ...paid)).toEqual([3080, 3080, 2940, 3080]);
  });

  test('is cleared by one sum', () => {
    expect(shortfalls(work, ...paid, pay('12', 161, 209_300 + 12_180))).toEqual([0, 0, 0, 0, 0]);
  });
});

describe('back pay', () => {
  test('reaches a last small debt, which the rounding of the others does not swallow', () => {
    const mondays = ['01-04', '02-01', '03-01', '04-05'];
    const work = running(
      ...mondays.flatMap((day, rank) => weeksFrom(`2027-${day}`, rank === 2 ? 1 : 3)),
    );
    const paid = [pay('01', 105, 135_900), pay('02', 105, 136_020), pay('03', 35, 45_380)];
    expect(shortfalls(work, ...paid)).toEqual([600, 480, 120]);
    expect(shortfalls(work, ...paid, pay('04', 105, 137_700))).toEqual([0, 0, 0, 0]);
  });

  // Easter Monday, 29 March, is off the statements.
  const easter = running(
    weekOf('2027-02-08', HOURS_35),
    weekOf('2027-03-29', [0, 7, 7]),
    weekOf('2027-04-05', HOURS_35),
  );

  test.each([7, 14])('of %i h, in halves, is not taken for a holiday that goes unpaid', (hours) => {
    const paid = [35 - hours, 14 + hours / 2, 35 + hours / 2].map((count, rank) =>
      pay(`0${rank + 2}`, count, count * 1300),
    );
    expect(checks(easter, ...paid)).toMatchObject([
      { verdict: 'madeUp' },
      { shortfallCents: 0, notes: [{ code: 'holiday_unpaid' }] },
      { verdict: 'right' },
    ]);
  });

  test('of a week’s meals is not taken for those of a week that waits', () => {
    const premiums = [{ label: 'Panier', kind: 'expense', per: 'day', cents: 700 }];
    const weeks = [...weeksFrom('2027-03-15', 3), ...weeksFrom('2027-04-19', 2)];
    const march = pay('03', 35, 45_500, { expensesCents: 3500 });
    const april = pay('04', 105, 136_500, { expensesCents: 10_500 });
    expect(shortfalls([{ endAt: '2027-12-31', premiums, weeks }], march, april)).toEqual([0, 0]);
  });

  test('of allowances, in halves, does not go to weekly contracts that are still renewed', () => {
    const weekly = weeksFrom('2027-02-01', 10).map(({ weekStart }) =>
      weekLong(weekStart, { client: 'Sud' }),
    );
    const work = [{ endAt: '2027-01-22', weeks: weeksFrom('2027-01-04', 3) }, ...weekly];
    const paid = [pay('01', 105, 136_500), pay('02', 140, 182_000, allowances(6825, 7507))];
    expect(shortfalls(work, ...paid)).toEqual([6825 + 7508, 0]);
    expect(shortfalls(work, ...paid, pay('03', 161, 209_300, allowances(6825, 7508)))).toEqual([
      0, 0, 0,
    ]);
  });
});

describe('allowances that are paid month by month', () => {
  const twoMonths = { endAt: '2027-02-05', weeks: weeksFrom('2027-01-25', 2) };

  test('do not repay a shortfall with what a cut week’s sum earns', () => {
    const extras = [{ label: 'Qualité', kind: 'premium', cents: 2000 }];
    const work = [twoMonths, ...running({ ...weekOf('2027-04-26', HOURS_35), extras })];
    const paid = [
      pay('01', 35, 45_500, allowances(4550, 5005)),
      pay('02', 35, 45_500, allowances(4350, 5005)),
      pay('04', 35, 45_500, { premiumsCents: 2000, ...allowances(4750, 5225) }),
    ];
    expect(shortfalls(work, ...paid)).toEqual([0, 200, 0]);
  });

  test('do not fill a short share from that of the next assignment', () => {
    const work = [twoMonths, ...running(weekOf('2027-02-08', HOURS_35))];
    const january = pay('01', 35, 45_500, allowances(4550, 4005));
    expect(shortfalls(work, january, pay('02', 70, 91_000, allowances(9100, 10_010)))).toEqual([
      0, 1000,
    ]);
  });

  test('keep the rounding of every month, where the ICCP on the IFM comes at the end', () => {
    const work = [
      { endAt: '2027-03-01', weeks: [...weeksFrom('2027-01-04', 8), weekOf('2027-03-01', [7])] },
    ];
    const paid = ['01', '02'].map((month) => pay(month, 140, 181_930, allowances(0, 18_193)));
    expect(shortfalls(work, ...paid, pay('03', 7, 9100, allowances(37_296, 910 + 3730)))).toEqual([
      0, 0, 0,
    ]);
  });

  test('do not go to an IFM that may be forfeit', () => {
    const cancellation = { by: 'worker', lastDay: '2027-01-15' };
    const work = [
      weekLong('2027-01-04', { client: 'Sud' }),
      weekLong('2027-01-11', { client: 'Sud', endAt: '2027-01-22', cancellation }),
      twoMonths,
    ];
    const january = pay('01', 105, 136_500, allowances(4550, 9100 + 5005));
    expect(shortfalls(work, january, pay('02', 35, 45_500, allowances(4550, 5005)))).toEqual([
      0, 0,
    ]);
  });
});
