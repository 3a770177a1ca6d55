import { describe, expect, test } from 'vitest';
import { checksOf } from '@shared/pay/check/check';
import { declarationOf } from '@shared/pay/check/declaredFigures';
import { ledgerOf } from '../support/ledger';
import { span, sum } from './calendar';
import { notesDue, plantShortfall } from './faults';
import { simulateYear, type Year } from './year';

const YEARS = Number(process.env.PAYROLL_YEARS ?? 40);
const SHORTFALLS_A_YEAR = 8;
const MONTHS = [...new Set(span('2025-12-01', '2027-03-01').map((day) => day.slice(0, 7)))];

const checks = ({ assignments }: Year, summaries: object[]) => [
  ...checksOf(ledgerOf(assignments, summaries)).values(),
];
const missing = (year: Year, summaries: object[]) =>
  sum(checks(year, summaries), ({ shortfallCents }) => shortfallCents);
const summariesOf = (runs: Year['runs']) => runs.flatMap(({ summaries }) => summaries);

describe.each(Array.from({ length: YEARS }, (_, seed) => seed))('year %i', (seed) => {
  test('nothing is missing from correct pay, at any point of the year', () => {
    const year = simulateYear(seed);
    for (const [rank, { to }] of year.runs.entries()) {
      expect(missing(year, summariesOf(year.runs.slice(0, rank + 1))), to).toBe(0);
    }
  });

  test('a shortfall is found by the salary after it falls due', () => {
    const year = simulateYear(seed);
    for (let planted = 0; planted < SHORTFALLS_A_YEAR;) {
      const fault = plantShortfall(year);
      if (!fault) continue;
      planted += 1;
      const { summaries, ...what } = fault;
      const found = missing(year, summaries);
      expect(Math.abs(found - fault.cents), JSON.stringify({ ...what, found })).toBeLessThanOrEqual(
        fault.tolerance,
      );
    }
  });

  test('what cannot be proven gets its note, and each hour and euro is declared once', () => {
    const year = simulateYear(seed);
    const summaries = summariesOf(year.runs);
    const codes = checks(year, summaries).flatMap(({ notes }) => notes.map(({ code }) => code));
    expect(notesDue(year).filter((code) => !codes.includes(code))).toEqual([]);

    const account = ledgerOf(year.assignments, summaries);
    const declared = MONTHS.map((month) => declarationOf(account, month, [], '2027-06-01'));
    const hours = (parts: { minutes: number }[]) => sum(parts, ({ minutes }) => minutes) / 60;
    expect(hours(declared)).toBeCloseTo(hours(summaries), 1);
    expect(sum(declared, ({ grossCents }) => grossCents)).toBe(
      sum(summaries, (one) => one.grossCents + one.premiumsCents + one.iccpCents),
    );
  });
});
