import { describe, expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import {
  ALLOWANCES,
  checks,
  ENDED,
  HOURS_35,
  HOURS_39,
  pay,
  shortfalls,
  weeksFrom,
} from '../../../../test/support/ledger';
import { shiftDay } from '../../time';

const weeksOf = (hours: number[], ...mondays: string[]) =>
  mondays.map((monday) => weekOf(`2027-${monday}`, hours));

describe('a cut week that another sum resembles', () => {
  // January and February both end on a Saturday.
  const to =
    (month: string, periodFrom: string, periodTo: string) => (hours: number, cents: number) =>
      pay(month, hours, cents, { periodFrom, periodTo });
  const january = to('01', '2027-01-01', '2027-01-30');
  const february = to('02', '2027-01-31', '2027-02-27');
  const march = to('03', '2027-02-28', '2027-03-28');
  const work = [
    { endAt: '2027-12-31', weeks: weeksOf(HOURS_35, '01-18', '01-25', '02-22', '03-08') },
  ];

  test('two months that cut an equal week leave it to the third to show what waited', () => {
    const both = [january(28, 36_400), february(35, 45_500)];
    expect(shortfalls(work, ...both)).toEqual([9100, 0]);
    expect(shortfalls(work, ...both, march(70, 91_000))).toEqual([9100, 0, 0]);
    expect(shortfalls(work, ...both, march(35, 45_500))).toEqual([54_600, 0, 0]);
  });

  test('a week that usually waits still does, beside a longer one whose statement was not sent', () => {
    const weeks = [...weeksOf(HOURS_35, '03-22', '03-29'), ...weeksOf(HOURS_39, '07-26')];
    const paid = [pay('03', 35, 45_500), pay('04', 35, 45_500), pay('07', 37, 48_750)];
    expect(shortfalls([{ endAt: '2027-12-31', weeks }], ...paid)).toEqual([0, 0, 0]);
  });

  test('days that seemed to wait are missing, though the next salary cuts a longer week', () => {
    const weeks = weeksOf(HOURS_35, '08-23', '08-30', '09-27');
    const paid = [pay('08', 35, 45_500), pay('09', 49, 63_700)];
    expect(shortfalls([{ endAt: '2027-12-31', weeks }], ...paid)).toEqual([18_200, 0]);
  });

  test('a last day that was paid is not taken for a holiday, and claimed again', () => {
    const weeks = [
      ...weeksOf(HOURS_35, '04-19', '04-26'),
      ...weeksOf([7, 7, 7, 0, 7], '05-03'),
      ...weeksOf([7], '05-31'),
    ];
    const ended = [{ contractType: 'APPRENTISSAGE', endAt: '2027-05-31', weeks }];
    expect(
      shortfalls(ended, pay('04', 35, 45_500), pay('05', 70, 91_000), pay('06', 1, 1300)),
    ).toEqual([0, 0, 0]);
  });

  test('a statement’s sum is due when its assignment ends, though a renewal finishes the week', () => {
    const extras = [{ label: 'Qualité', kind: 'premium', cents: 2000 }];
    const renewed = [
      { endAt: '2027-06-29', weeks: [{ ...weekOf('2027-06-28', [7, 7]), extras }] },
      {
        renews: 'A0',
        startAt: '2027-06-30T06:00:00.000Z',
        endAt: '2027-12-31',
        weeks: weeksOf([0, 0, 7, 7, 7], '06-28'),
      },
    ];
    expect(shortfalls(renewed, pay('06', 21, 27_300))).toEqual([2000]);
  });
});

test('hours off a level month are missing, beyond its absences', () => {
  const weeks = [
    ...weeksOf(HOURS_35, '02-01', '02-08', '02-15'),
    ...weeksOf([7, 7, 7, 7], '02-22'),
  ];
  const missing = (minutes: number) =>
    shortfalls(
      [{ contractType: 'CDI', endAt: '2027-12-31', weeks }],
      pay('02', 0, Math.round((minutes * 1300) / 60), { minutes }),
    );
  expect([9100, 9100 - 210, 9100 - 420, 9100 - 540].flatMap(missing)).toEqual([0, 0, 0, 2600]);
});

test('the next salary shows whether a short first month was level', () => {
  const weeks = weeksFrom('2027-02-01', 9);
  const work = [{ contractType: 'CDI', endAt: '2027-12-31', weeks }];
  const paid = (month: string, minutes: number) =>
    pay(month, 0, Math.round((minutes * 1300) / 60), { minutes });
  const february = paid('02', 140 * 60 - 66);
  expect(shortfalls(work, february)).toEqual([1430]);
  expect(shortfalls(work, february, paid('03', 161 * 60))).toEqual([1430, 0]);
  expect(shortfalls(work, february, paid('03', 9100))).toEqual([1430 + 15_167, 0]);
});

describe('an allowance that could be taken for another', () => {
  const offered = (
    monday: string,
    hours: number[],
    amountCents: number,
    choice: string,
    decidedAt: string | null = null,
  ) => ({
    endAt: shiftDay(`2027-${monday}`, 4),
    weeks: weeksOf(hours, monday),
    allowances: [{ amountCents, choice, decidedAt }],
  });

  test('most of a payout, paid ahead, does not go to an allowance that waits', () => {
    const work = [
      offered('01-04', [7], 910, 'pending'),
      offered('01-18', HOURS_39, 5200, 'payout', '2027-02-03T09:00:00.000Z'),
    ];
    const january = pay('01', 46, 61_100, { ifmCents: 5000, iccpCents: 6721 });
    expect(shortfalls(work, january, pay('02', 0, 0))).toEqual([0, 200]);
  });

  test('nor does it go on account of an assignment that still runs', () => {
    const work = [
      { endAt: '2027-12-31', weeks: weeksOf([7], '01-04') },
      offered('01-18', [7], 910, 'payout', '2027-02-03T09:00:00.000Z'),
    ];
    const january = pay('01', 14, 18_200, { ifmCents: 700, iccpCents: 1001 });
    expect(shortfalls(work, january, pay('02', 0, 0))).toEqual([0, 210]);
  });

  test('what an unchecked premium earns is not the next assignment’s, paid ahead', () => {
    const work = [ENDED, { endAt: '2027-02-05', weeks: weeksOf([7], '01-25', '02-01') }];
    const january = pay('01', 46, 61_100, {
      premiumsCents: 20_000,
      ifmCents: 7200,
      iccpCents: 7920,
    });
    const february = pay('02', 7, 9100, { ifmCents: 1000, iccpCents: 2002 });
    expect(shortfalls(work, january, february)).toEqual([0, 820]);
  });

  test('a month’s share is not back pay for a sum that is only close to it', () => {
    const work = [ENDED, { endAt: '2027-12-31', weeks: weeksOf([7], '02-08') }];
    const january = pay('01', 39, 52_000, { ...ALLOWANCES, ifmCents: 5200 - 913 });
    const after = (ifmCents: number) => shortfalls(work, january, pay('02', 7, 9100, { ifmCents }));
    expect(after(910)).toEqual([913, 0]);
    expect(after(913)).toEqual([0, 0]);
  });

  test('savings that are listed twice do not pay an allowance that waits', () => {
    const work = [
      offered('01-04', HOURS_39, 5200, 'savings'),
      offered('01-11', HOURS_39, 5200, 'savings'),
      offered('01-18', [7], 910, 'pending'),
    ];
    const saved = { ifmCents: 5200, savingsCents: 5200 };
    expect(
      checks(work, pay('01', 85, 113_100, { ...saved, iccpCents: 12_441 }), pay('02', 0, 0, saved)),
    ).toMatchObject([{ notes: [{ code: 'allowance_waiting', cents: 910 }] }, { notes: [] }]);
  });

  test('an IFM that might have been forfeit earns its ICCP once it is paid', () => {
    const work = [
      { client: 'Sud', endAt: '2027-01-29', weeks: weeksOf(HOURS_39, '01-25') },
      {
        client: 'Sud',
        endAt: '2027-02-26',
        weeks: weeksOf(HOURS_39, '02-01'),
        cancellation: { by: 'hired', lastDay: '2027-02-05' },
      },
    ];
    const after = (ifmCents: number) =>
      shortfalls(
        work,
        pay('01', 39, 52_000, { ifmCents }),
        pay('02', 39, 52_000, { iccpCents: 10_400 }),
      );
    expect(after(0)).toEqual([0, 0]);
    expect(after(5200)).toEqual([0, 520]);
    expect(
      checks(work, pay('01', 39, 52_000), pay('02', 39, 52_000, { iccpCents: 10_400 })),
    ).toMatchObject([{ notes: [{ code: 'allowance_waiting', cents: 5200 + 520 }] }, { notes: [] }]);
  });

  test('a month’s rounding does not add to the allowances of the assignment that starts last', () => {
    const work = [
      { contractType: 'CDI', endAt: '2027-01-29', weeks: weeksFrom('2027-01-04', 4) },
      {
        startAt: '2027-01-31T06:00:00.000Z',
        endAt: '2027-02-01',
        weeks: [weekOf('2027-01-25', [0, 0, 0, 0, 0, 0, 7]), weekOf('2027-02-01', [7])],
      },
    ];
    const february = pay('02', 7, 9100, { ifmCents: 1820, iccpCents: 2002 });
    expect(shortfalls(work, pay('01', 147, 191_100 + 80), february)).toEqual([0, 0]);
  });

  test('months whose share was paid do not widen the last one’s rounding', () => {
    const work = [
      { endAt: '2027-03-12', weeks: [...ENDED.weeks, ...weeksOf(HOURS_39, '02-08', '03-08')] },
    ];
    const paid = ['01', '02'].map((month) => pay(month, 39, 52_000, ALLOWANCES));
    const last = pay('03', 39, 52_000, { ...ALLOWANCES, ifmCents: 5190 });
    expect(shortfalls(work, ...paid, last)).toEqual([0, 0, 10]);
  });
});
