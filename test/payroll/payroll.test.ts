import { beforeAll, describe, expect, test } from 'vitest';
import { checksOf } from '@shared/pay/check/check';
import { declarationOf } from '@shared/pay/check/declaredFigures';
import { ledgerFor } from '../support/ledger';
import { minutesOf, span, sum } from './calendar';
import { lowerRate, plantShortfall, repayShortfall } from './faults';
import { notesDue } from './notes';
import { simulateYear, type Run, type Year } from './year';

const YEARS = Number(process.env.PAYROLL_YEARS ?? 40);
const FIRST_SEED = Number(process.env.PAYROLL_SEED ?? 0);
const SHORTFALLS_A_YEAR = 8;
const MONTHS = [...new Set(span('2025-12-01', '2027-03-01').map((day) => day.slice(0, 7)))];
const LONG_AFTER = '2027-06-01';

let year: Year;
let ledgerOf: ReturnType<typeof ledgerFor>;

const summariesOf = (runs: Run[]) => runs.flatMap(({ summaries }) => summaries);
const accountOf = (runs: Run[]) =>
  ledgerOf(summariesOf(runs), runs.length === year.runs.length ? LONG_AFTER : undefined);
const checks = (runs: Run[]) => [...checksOf(accountOf(runs)).values()];
const missingFrom = (account) =>
  sum([...checksOf(account).values()], ({ shortfallCents }) => shortfallCents);
const missing = (runs: Run[]) => missingFrom(accountOf(runs));

describe.each(Array.from({ length: YEARS }, (_, rank) => FIRST_SEED + rank))('year %i', (seed) => {
  beforeAll(() => {
    year = simulateYear(seed);
    ledgerOf = ledgerFor(year.assignments);
  });

  test('nothing is missing from correct pay, at any point of the year', () => {
    for (const [rank, { to }] of year.runs.entries()) {
      expect(missing(year.runs.slice(0, rank + 1)), to).toBe(0);
    }
  });

  test('a shortfall is found by the salary after it falls due, and is never overstated', () => {
    for (let planted = 0; planted < SHORTFALLS_A_YEAR; planted += 1) {
      const { sent, ...fault } = plantShortfall(year);
      const [atOnce, found] = [missing(sent.slice(0, fault.rank + 1)), missing(sent)];
      const what = JSON.stringify({ ...fault, atOnce, found });
      expect(found, what).toBeGreaterThanOrEqual(fault.proven - fault.tolerance);
      expect(Math.max(atOnce, found), what).toBeLessThanOrEqual(fault.cents + fault.tolerance);
    }
  });

  test('a statement that was never sent makes no correct salary look short', () => {
    const lost = year.random.pick(year.assignments.flatMap(({ weeks }) => weeks));
    const ledger = ledgerFor(
      year.assignments.map((one) => ({ ...one, weeks: one.weeks.filter((week) => week !== lost) })),
    );
    for (const [rank, { to }] of year.runs.entries()) {
      if (to < lost.weekStart) continue;
      expect(missingFrom(ledger(summariesOf(year.runs.slice(0, rank + 1)))), to).toBe(0);
    }
  });

  test('nothing is missing once a shortfall is repaid, at once or in two instalments', () => {
    const repaid = [1, 2, 3].flatMap(() => repayShortfall(year) ?? []);
    const stillShort = repaid.filter(({ sent }) => missing(sent) > 0);
    expect(stillShort.map(({ sent, ...fault }) => fault)).toEqual([]);
  });

  test('a rate that is too low all year is found on every salary', () => {
    const { sent, cents, proven, tolerance } = lowerRate(year);
    expect(missing(sent)).toBeGreaterThanOrEqual(proven - tolerance);
    expect(missing(sent)).toBeLessThanOrEqual(cents + tolerance);
  });

  test('what cannot be proven gets its note, and each hour and euro is declared once', () => {
    const codes = checks(year.runs).flatMap(({ notes }) => notes.map(({ code }) => code));
    expect(notesDue(year).filter((code) => !codes.includes(code))).toEqual([]);

    const [account, summaries] = [accountOf(year.runs), summariesOf(year.runs)];
    const declared = MONTHS.map((month) => declarationOf(account, month, [], LONG_AFTER));
    expect(minutesOf(declared) / 60).toBeCloseTo(minutesOf(summaries) / 60, 1);
    expect(sum(declared, ({ grossCents }) => grossCents)).toBe(
      sum(summaries, (one) => one.grossCents + one.premiumsCents + one.iccpCents),
    );
  });
});
