import { expect, test } from 'vitest';
import { weekOf } from '../../../../dev/fixtures/week';
import {
  ALLOWANCES,
  ENDED,
  ledgerOf,
  pay,
  STRADDLING,
  type Assignment,
  type Summary,
} from '../../../../test/support/ledger';
import { figuresToCopy, monthToDeclare } from './declaration';
import { declarationOf } from './declaredFigures';

const declare = (
  work: Assignment[],
  summaries: Summary[],
  period: string,
  noted = weekOf('2027-01-04', []).days,
) => declarationOf(ledgerOf(work, summaries), period, noted, '2027-06-01');

test('is estimated from the days of the calendar month', () => {
  expect(declare([STRADDLING], [], '2027-06')).toMatchObject({
    status: 'estimated',
    minutes: 1440,
    grossCents: 31_200,
  });
  const noted = weekOf('2027-01-04', [0, 0, 0, 0, 9, 4]).days;
  expect(declare([ENDED], [], '2027-01', noted)).toMatchObject({
    grossCents: 57_720,
    ifmCents: 5200,
    unstatedMinutes: 240,
  });
});

test('is final once a salary covers it, with its premiums', () => {
  const declaration = declare(
    [ENDED],
    [pay('01', 39, 52_000, { ...ALLOWANCES, premiumsCents: 3000 })],
    '2027-01',
  );
  expect(declaration.status).toBe('final');
  expect(figuresToCopy(declaration)).toEqual({ hours: '39', gross: '607,20' });
});

test('does not take another month’s days from a salary', () => {
  const july = pay('07', 39, 52_000, { periodFrom: '2027-06-28', periodTo: '2027-07-25' });
  expect(declare([STRADDLING], [july], '2027-07')).toMatchObject({
    status: 'estimated',
    minutes: 900,
    grossCents: 20_800,
  });
});

test('rounding stays in the month of what was rounded', () => {
  const late = pay('02', 0, 0, { ifmCents: 5200, iccpCents: 5719 });
  const gross = (month: string) =>
    declare([ENDED], [pay('01', 39, 52_000), late], month).grossCents;
  expect(['2027-01', '2027-02'].map(gross)).toEqual([57_719, 0]);
});

test('an allowance paid ahead within rounding leaves no cent for a later month', () => {
  const work = [{ ...ENDED, endAt: '2027-02-01' }];
  const january = pay('01', 39, 52_000, { ifmCents: 5200, iccpCents: 5719 });
  const gross = (month: string) => declare(work, [january], month).grossCents;
  expect(['2027-01', '2027-02'].map(gross)).toEqual([57_719, 0]);
});

test('is about last month until the 15th', () => {
  expect(['2027-01-15', '2027-01-16'].map(monthToDeclare)).toEqual(['2026-12', '2027-01']);
});

test('a month whose only week was paid by the next one’s salary is final', () => {
  const work = [{ ...STRADDLING, endAt: '2027-07-02' }];
  expect(declare(work, [pay('07', 39, 52_000, ALLOWANCES)], '2027-06')).toMatchObject({
    status: 'final',
    minutes: 24 * 60,
  });
});
