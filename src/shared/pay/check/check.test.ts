import { describe, expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import {
  ALLOWANCES,
  checks,
  ENDED,
  HOURS_39,
  ledgerOf,
  pay,
  shortfalls,
  RUNNING,
  STRADDLING,
  TWO_MONTHS,
  type Assignment,
  type Summary,
} from '../../../../test/support/ledger';
import { checksOf } from './check';

const missingOn = (today: string, work: Assignment[], summary: Summary) =>
  checksOf(ledgerOf(work, [summary], today)).get('0')!.shortfallCents;

describe('hours', () => {
  test('missing hours are counted and priced, and premiums do not hide them', () => {
    expect(checks([RUNNING], pay('01', 37, 48_750, { premiumsCents: 20_000 }))).toMatchObject([
      { verdict: 'short', shortfallCents: 3250, missing: { minutes: 120, ifmCents: 0 } },
    ]);
  });

  test('a lower rate or unpaid overtime is a shortfall, and rounding is not', () => {
    expect(checks([RUNNING], pay('01', 39, 39 * 1300))).toMatchObject([
      { missing: { minutes: 0, grossCents: 1300 } },
    ]);
    expect(checks([RUNNING], pay('01', 39, 51_996))).toMatchObject([{ verdict: 'right' }]);
    expect(shortfalls([RUNNING], pay('01', 39, 40 * 1299))).toEqual([40]);
  });

  test('a straddling week is split by day, with its overtime at its end', () => {
    expect(shortfalls([STRADDLING], pay('06', 24, 31_200), pay('07', 15, 20_800))).toEqual([0, 0]);
    expect(shortfalls([STRADDLING], pay('06', 24, 31_200), pay('07', 15, 19_500))).toEqual([
      0, 1300,
    ]);
  });

  test('its overtime may be shared between the two months', () => {
    expect(shortfalls([STRADDLING], pay('06', 24, 32_000), pay('07', 15, 20_000))).toEqual([0, 0]);
    expect(shortfalls([STRADDLING], pay('06', 24, 32_000), pay('07', 15, 19_500))).toEqual([
      0, 500,
    ]);
  });

  test('overtime put off to the month in which its week ends is owed by that month', () => {
    const work = [
      { endAt: '2027-12-31', weeks: [weekOf('2027-04-26', HOURS_39), weekOf('2027-05-03', [7])] },
    ];
    const april = pay('04', 39, 50_700);
    expect(checks(work, april)).toMatchObject([{ verdict: 'right', deferredCents: 1300 }]);
    expect(shortfalls(work, april, pay('05', 7, 10_400))).toEqual([0, 0]);
    expect(shortfalls(work, april, pay('05', 7, 9100))).toEqual([0, 1300]);
  });

  test('a salary that pays hours with no statement is not called right', () => {
    expect(checks([RUNNING], pay('01', 74, 97_500))).toMatchObject([{ verdict: 'partial' }]);
    expect(checks([], pay('01', 35, 45_500))).toMatchObject([{ verdict: 'partial' }]);
  });

  test('back pay makes up one shortfall, once', () => {
    const verdicts = checks(
      [RUNNING],
      pay('01', 37, 48_750),
      pay('02', 41, 55_250),
      pay('03', 37, 48_750),
    );
    expect(verdicts.map(({ verdict }) => verdict)).toEqual(['madeUp', 'right', 'short']);
  });

  test('an overpayment may be taken back', () => {
    expect(shortfalls([RUNNING], pay('01', 39, 55_250), pay('02', 39, 48_750))).toEqual([0, 0]);
  });

  test('paid hours that no statement shows hide nothing, and accuse nobody', () => {
    expect(shortfalls([RUNNING], pay('01', 41, 55_250), pay('02', 37, 48_750))).toEqual([0, 3250]);
    expect(shortfalls([RUNNING], pay('01', 46, 52_000 + 9100))).toEqual([0]);
    expect(shortfalls([RUNNING], pay('01', 46, 46 * 1300))).toEqual([1300]);
  });

  test('a holiday off the statements has its own rate, whatever another assignment pays', () => {
    const work = [
      { endAt: '2027-07-09', contractType: 'CDI_INT', weeks: [weekOf('2027-07-05', [7])] },
      {
        endAt: '2027-12-31',
        hourlyRateCents: 1800,
        weeks: [weekOf('2027-07-12', [7, 7, 0, 7, 7], 1800)],
      },
    ];
    expect(shortfalls(work, pay('07', 42, 72_100))).toEqual([0]);
    // 7 € less brings the average to 17 €, so the 35 h on the statements have had their 595 €.
    expect(shortfalls(work, pay('07', 42, 71_400))).toEqual([0]);
    expect(shortfalls(work, pay('07', 42, 69_300))).toEqual([59_500 - 35 * 1650]);
  });

  test('beside that holiday, a day of a week with no statement keeps its lower rate', () => {
    const work = [
      { startAt: '2027-07-05T06:00:00.000Z', endAt: '2027-07-05', weeks: [] },
      {
        endAt: '2027-12-31',
        hourlyRateCents: 1800,
        weeks: [weekOf('2027-07-12', [7, 7, 0, 7, 7], 1800)],
      },
    ];
    expect(shortfalls(work, pay('07', 38, 35 * 1800 + 3 * 1300))).toEqual([0]);
  });

  test('a holiday that is paid late, after a raise, keeps its rate', () => {
    const weeks = [weekOf('2027-07-12', [7, 7, 0, 7, 7]), weekOf('2027-08-09', HOURS_39, 1400)];
    const work = [
      { endAt: '2027-07-16', contractType: 'CDI_INT', weeks: weeks.slice(0, 1) },
      { endAt: '2027-12-31', hourlyRateCents: 1400, weeks: weeks.slice(1) },
    ];
    expect(shortfalls(work, pay('07', 28, 36_400), pay('08', 46, 56_000 + 9100))).toEqual([0, 0]);
  });

  test.each([
    ['its overtime', 35, 45_500, 11, 15_600],
    ['its uplift', 39, 50_700, 7, 10_400],
  ])(
    'a short month does not also lack %s, which may wait',
    (_, hours, cents, nextHours, nextCents) => {
      const weeks = [
        weekOf('2027-04-19', [7, 7]),
        weekOf('2027-04-26', HOURS_39),
        weekOf('2027-05-03', [7]),
      ];
      const work = [{ endAt: '2027-12-31', weeks }];
      const april = pay('04', hours + 7, cents + 9100);
      expect(shortfalls(work, april)[0]).toBeLessThanOrEqual(9100);
      expect(shortfalls(work, { ...april, minutes: april.minutes + 420 })).toEqual([9100]);
      expect(shortfalls(work, april, pay('05', nextHours, nextCents))).toEqual([9100, 0]);
    },
  );

  test('the last week of an assignment that has ended does not wait for ever', () => {
    const work = [
      {
        contractType: 'CDI',
        endAt: '2027-06-29',
        weeks: [weekOf('2027-06-21', [7]), weekOf('2027-06-28', [7, 7])],
      },
    ];
    expect(missingOn('2027-08-31', work, pay('06', 7, 9100))).toBe(0);
    expect(missingOn('2027-09-01', work, pay('06', 7, 9100))).toBe(18_200);
  });

  test('a week that waits does not hide a shortfall from an earlier one', () => {
    const work = [{ ...STRADDLING, weeks: [weekOf('2027-06-21', [7, 7]), ...STRADDLING.weeks] }];
    expect(shortfalls(work, pay('06', 7, 9100))).toEqual([9100]);
    expect(shortfalls(work, pay('06', 7, 9100), pay('07', 39, 52_000))).toEqual([9100, 0]);
  });

  test('two assignments in a week have their own overtime, and may have a summary each', () => {
    const work = [RUNNING, { ...RUNNING, weeks: [weekOf('2027-01-11', [0, 0, 0, 0, 0, 6], 1500)] }];
    expect(checks(work, pay('01', 39, 52_000), pay('01', 6, 9000))).toMatchObject([
      { shortfallCents: 0, summaries: 2, notes: [] },
      { shortfallCents: 0, summaries: 2, notes: [{ code: 'overtime_across' }] },
    ]);
    expect(shortfalls(work, pay('01', 39, 52_000), pay('01', 5, 7500))).toEqual([0, 1500]);
    expect(shortfalls(work, pay('01', 39, 52_000))).toEqual([9000]);
  });
});

describe('IFM and ICCP', () => {
  const january = (rest: Partial<Summary> = {}) => pay('01', 39, 52_000, rest);
  const february = (rest: Partial<Summary> = {}) => pay('02', 39, 52_000, rest);
  const placed = (choice: 'pending' | 'payout' | 'savings', decidedAt: string | null = null) => ({
    ...ENDED,
    allowances: [{ amountCents: 5200, choice, decidedAt }],
  });

  test('they are due at the end, on the whole assignment, and never on a CDI intérimaire', () => {
    expect(
      shortfalls([TWO_MONTHS], january(), february({ ifmCents: 10_400, iccpCents: 11_440 })),
    ).toEqual([0, 0]);
    expect(shortfalls([TWO_MONTHS], january(), february(ALLOWANCES))).toEqual([0, 10_920]);
    expect(shortfalls([{ ...ENDED, contractType: 'CDI_INT' }], january())).toEqual([0]);
  });

  test('a cancelled assignment ends when it is cancelled', () => {
    const cancelled = {
      ...ENDED,
      endAt: '2027-06-30',
      cancellation: { by: null, lastDay: '2027-02-02' },
    };
    expect(shortfalls([cancelled], january(), pay('02', 0, 0))).toEqual([0, 10_920]);
  });

  test('they may be paid month by month, or made up late', () => {
    expect(shortfalls([TWO_MONTHS], january(ALLOWANCES), february(ALLOWANCES))).toEqual([0, 0]);
    expect(checks([ENDED], january(), pay('02', 0, 0, ALLOWANCES))).toMatchObject([
      { verdict: 'madeUp' },
      { verdict: 'right' },
    ]);
  });

  test('what premiums add to one assignment’s does not hide a gap in the next one’s', () => {
    const both = pay('01', 78, 104_000, { premiumsCents: 10_000, ifmCents: 6200, iccpCents: 6820 });
    expect(
      shortfalls([ENDED, TWO_MONTHS], both, february({ ifmCents: 9400, iccpCents: 11_440 })),
    ).toEqual([0, 1000]);
  });

  test.each([
    ['left out of the IFM', { iccpCents: 5720, savingsCents: 5200 }, 0],
    ['listed as IFM too', { ...ALLOWANCES, savingsCents: 5200 }, 0],
    ['made of both allowances', { savingsCents: 10_920 }, 0],
    ['too small', { iccpCents: 5720, savingsCents: 4000 }, 1200],
    ['too small, and listed too', { ifmCents: 4000, iccpCents: 5720, savingsCents: 4000 }, 1200],
    ['listed too, with no ICCP', { ifmCents: 5200, savingsCents: 5200 }, 5720],
    ['beside short hours', { ...ALLOWANCES, grossCents: 50_000, savingsCents: 5200 }, 2000],
  ])('an amount moved to savings counts once when it is %s', (_, figures, cents) => {
    expect(shortfalls([ENDED], january(figures))).toEqual([cents]);
  });

  test('an allowance that is pending or saved is not missing, whichever summary reports it', () => {
    expect(checks([placed('pending')], january({ iccpCents: 5720 }))).toMatchObject([
      { verdict: 'right', setAsideCents: 5200 },
    ]);
    const saved = placed('savings', '2027-02-20T09:00:00.000Z');
    expect(shortfalls([saved], january({ savingsCents: 5200 }))).toEqual([5720]);
    const next = { endAt: '2027-02-12', weeks: [weekOf('2027-02-08', HOURS_39)] };
    expect(
      shortfalls(
        [saved, next],
        january({ iccpCents: 5720 }),
        february({ iccpCents: 5720, savingsCents: 5200 }),
      ),
    ).toEqual([0, 5200]);
  });

  test('a payout chosen late is owed by the salary of that month, unless it was paid already', () => {
    const work = [placed('payout', '2027-02-03T09:00:00.000Z')];
    expect(shortfalls(work, january({ iccpCents: 5720 }), pay('02', 0, 0))).toEqual([0, 5200]);
    expect(
      shortfalls(work, january({ iccpCents: 5720 }), pay('02', 0, 0, { ifmCents: 5200 })),
    ).toEqual([0, 0]);
    expect(shortfalls(work, january(ALLOWANCES), pay('02', 0, 0))).toEqual([0, 0]);
  });

  test('those of an assignment that ends on the Sunday after its last salary do not wait for ever', () => {
    const work = [{ endAt: '2027-08-01', weeks: [weekOf('2027-07-26', HOURS_39)] }];
    expect(missingOn('2027-09-30', work, pay('07', 39, 52_000))).toBe(0);
    expect(missingOn('2027-10-01', work, pay('07', 39, 52_000))).toBe(10_920);
    expect(missingOn('2027-10-01', work, pay('07', 39, 52_000, ALLOWANCES))).toBe(0);
  });

  test('a payout waits for as long as later work waits for its salary', () => {
    const chosen = placed('payout', '2027-02-20T09:00:00.000Z');
    const later = { endAt: '2027-02-12', weeks: [weekOf('2027-02-08', HOURS_39)] };
    expect(missingOn('2027-06-01', [chosen], january({ iccpCents: 5720 }))).toBe(5200);
    expect(missingOn('2027-06-01', [chosen], january(ALLOWANCES))).toBe(0);
    expect(missingOn('2027-06-01', [chosen, later], january({ iccpCents: 5720 }))).toBe(0);
  });
});

test('the trial period goes by calendar months: July and August are two', () => {
  const codes = (endAt: string) => {
    const weeks = [weekOf('2027-06-28', [0, 0, 0, 7, 7]), weekOf('2027-07-05', [7, 7])];
    const cut = {
      startAt: '2027-07-01T06:00:00.000Z',
      endAt,
      weeks,
      cancellation: { by: 'client', lastDay: '2027-07-06' },
    };
    return checks([cut], pay('07', 28, 36_400)).flatMap(({ notes }) =>
      notes.map(({ code }) => code),
    );
  };
  expect(codes('2027-08-31')).toEqual(['ended_early']);
  expect(codes('2027-09-01')).toEqual([]);
});
