import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import { sumOf } from '../../lists';
import { shiftDay } from '../../time';
import { earningsOf, minutesOf, wageLinesOf } from './calculation';
import { excessesOf } from './maxima';
import { LEGAL_PAY_RULES, payRulesOf } from './rules';
import { worthOf } from './worth';

const MONDAY = '2027-01-04';
const WEEK_OF_39 = weekOf(MONDAY, [8, 8, 8, 8, 7]);
const earn = (...weeks: object[]) => earnUnder({}, ...weeks);

function earnUnder(own: object, ...weeks: object[]) {
  const terms = { rules: LEGAL_PAY_RULES, rates: [], premiums: [], holidays: new Set(), ...own };
  return earningsOf(
    wageLinesOf(weeks.map((week) => ({ terms, baseRateCents: null, extras: [], ...week }))),
    terms.rules,
  );
}

test('39 h at 13.00 € gives 629.20 €, line by line', () => {
  expect(earn(WEEK_OF_39)).toMatchObject({
    lines: [
      { minutes: 2100, overtimePercent: 0, cents: 45_500 },
      { minutes: 240, overtimePercent: 25, cents: 6500 },
    ],
    grossCents: 52_000,
    ifmCents: 5200,
    iccpCents: 5720,
    totalCents: 62_920,
  });
});

test.each([
  ['CDI_INT', {}, 52_000],
  ['INTERIM', { ifmPercent: 0 }, 57_200],
  ['CDI_INT', { firstBandPercent: 10 }, 51_220],
] as const)('on a %s with the overrides %j, it gives %i cents', (contractType, payRules, cents) => {
  expect(earnUnder({ rules: payRulesOf({ contractType, payRules }) }, WEEK_OF_39).totalCents).toBe(
    cents,
  );
});

test('overtime is counted week by week, and takes 50% past 43 h', () => {
  const { lines } = earn(weekOf(MONDAY, [9, 9, 9, 9, 9]), weekOf('2027-01-11', [5, 5, 5, 5, 5]));
  expect(lines.map((line) => [line.minutes / 60, line.cents])).toEqual([
    [60, 78_000],
    [8, 13_000],
    [2, 3900],
  ]);
});

test('a week in two statements is one week, with overtime at the rate of its last days', () => {
  const { lines } = earn(weekOf(MONDAY, [0, 0, 0, 8, 7], 1400), weekOf(MONDAY, [8, 8, 8]));
  expect(lines.map((line) => line.cents)).toEqual([24 * 1300, 11 * 1400, 4 * 1750]);
});

test('half a cent rounds up, in each week', () => {
  const halfHour = (monday: string) => weekOf(monday, [0.5], 1201);
  expect(earn(halfHour(MONDAY), halfHour('2027-01-11')).grossCents).toBe(1202);
  expect(earn(weekOf(MONDAY, [1], 1205))).toMatchObject({ ifmCents: 121, iccpCents: 133 });
});

test('a raise counts from its day, also in a week whose statement gives the old rate', () => {
  const rates = [{ from: '2027-01-06', hourlyRateCents: 1400 }];
  for (const baseRateCents of [null, 1300]) {
    expect(earnUnder({ rates }, { ...weekOf(MONDAY, [7, 7, 7]), baseRateCents }).grossCents).toBe(
      14 * 1300 + 7 * 1400,
    );
  }
});

test('a premium earns both allowances, a bonus the IFM alone, and an expense neither', () => {
  const premiums = [
    { label: 'Dimanche', kind: 'premium', per: 'sundayHour', percent: 50 },
    { label: '13e mois', kind: 'bonus', per: 'hour', cents: 100 },
    { label: 'Panier', kind: 'expense', per: 'day', cents: 700 },
  ];
  const week = weekOf(MONDAY, [0, 0, 0, 0, 0, 10, 10], 1000);
  expect(earnUnder({ premiums }, week)).toMatchObject({
    grossCents: 20_000,
    premiumsCents: 7000,
    ifmCents: 2700,
    iccpCents: 2770,
    totalCents: 32_470,
    expensesCents: 1400,
  });
  const extras = [{ label: 'PANIERS', kind: 'expense', cents: 700 }];
  expect(earnUnder({ premiums }, { ...week, extras }).expensesCents).toBe(700);
});

const anyWeeks = fc
  .array(
    fc.tuple(
      fc.array(fc.integer({ min: 1, max: 800 }), { minLength: 1, maxLength: 7 }),
      fc.integer({ min: 1, max: 9999 }),
    ),
    { minLength: 1 },
  )
  .map((weeks) =>
    weeks.map(([days, rate], index) =>
      weekOf(
        shiftDay(MONDAY, 7 * index),
        days.map((minutes) => minutes / 60),
        rate,
      ),
    ),
  );

test('lines add up to the totals', () => {
  fc.assert(
    fc.property(anyWeeks, (weeks) => {
      const { lines, minutes, grossCents, ifmCents, iccpCents, totalCents } = earn(...weeks);
      expect(minutes).toBe(minutesOf(weeks.flatMap((week) => week.days)));
      expect(lines.every((line) => Number.isInteger(line.cents))).toBe(true);
      expect(sumOf(lines, (line) => line.cents)).toBe(grossCents);
      expect(sumOf(weeks, (week) => earn(week).grossCents)).toBe(grossCents);
      expect(grossCents + ifmCents + iccpCents).toBe(totalCents);
    }),
  );
});

test('more hours never pay less', () => {
  fc.assert(
    fc.property(anyWeeks, fc.nat(), fc.integer({ min: 1, max: 600 }), (weeks, pick, extra) => {
      const longer = weeks.map((week) => ({ ...week, days: week.days.map((day) => ({ ...day })) }));
      const days = longer.flatMap((week) => week.days);
      days[pick % days.length]!.minutes += extra;
      expect(earn(...longer).totalCents).toBeGreaterThanOrEqual(earn(...weeks).totalCents);
    }),
  );
});

const PLAN = {
  contractType: 'INTERIM',
  hourlyRateCents: 1300,
  weeklyMinutes: 2100,
  payRules: {},
  premiums: [],
  shifts: [],
};

test.each([
  ['a week', MONDAY, '2027-01-08', 39, 62_920],
  ['four weeks', MONDAY, '2027-01-31', 39, 4 * 62_920],
  ['one week, when it has no end', '2027-01-06', null, 39, 62_920],
  ['a weekend', '2027-01-09', '2027-01-10', 35, 22_022],
  ['Friday to Sunday', '2027-01-08', '2027-01-10', 35, 33_033],
])('a proposal is worth %s of pay', (_, startDate, endDate, hours, cents) => {
  const terms = { startDate, endDate, weeklyMinutes: hours * 60 };
  expect(worthOf({ ...PLAN, ...terms }).totalCents).toBe(cents);
});

test('a proposal with shifts is worth those, with their night hours', () => {
  const shifts = ['2027-01-05', '2027-01-07'].map((date) => ({
    date,
    start: '20:00',
    end: '04:00',
    breakMinutes: 0,
  }));
  const premiums = [{ label: 'Nuit', kind: 'premium', per: 'nightHour', cents: 200 }];
  expect(
    worthOf({ ...PLAN, startDate: MONDAY, endDate: '2027-01-08', shifts, premiums }),
  ).toMatchObject({ days: 2, minutes: 960, premiumsCents: 2800 });
});

test('a day past 10 h and a week past 48 h are flagged, and the maxima themselves are not', () => {
  const flagged = (hours: number[]) =>
    excessesOf(weekOf(MONDAY, hours).days, LEGAL_PAY_RULES).map(({ date }) => date);
  expect(flagged([10, 10, 10, 10, 8])).toEqual([]);
  expect(flagged([10, 10.25, 10, 10, 8])).toEqual(['2027-01-05', null]);
});
