import { expect, test } from 'vitest';
import {
  ALLOWANCES,
  ENDED,
  ledgerOf,
  pay,
  RUNNING,
  STRADDLING,
  TWO_MONTHS,
} from '../../../../test/support/ledger';
import { estimateNextPay } from './estimate';

test('is the unpaid statements with the allowances that fall due, and their net', () => {
  expect(estimateNextPay(ledgerOf([TWO_MONTHS], [pay('01', 39, 52_000)]), '2027-02-20')).toEqual({
    period: '2027-02',
    expectedOn: '2027-03-12',
    minutes: 2340,
    grossCents: 73_840,
    allowancesCents: 21_840,
    advancesCents: 0,
    salaryId: null,
    premiumsCents: 0,
    expensesCents: 0,
    deductionsCents: 14_653,
    netCents: 59_187,
  });
});

test('is last month’s until that is paid, and nothing once all is', () => {
  expect(estimateNextPay(ledgerOf([RUNNING], []), '2027-02-10')).toMatchObject({
    period: '2027-01',
    expectedOn: null,
    grossCents: 52_000,
  });
  expect(
    estimateNextPay(ledgerOf([ENDED], [pay('01', 39, 52_000, ALLOWANCES)]), '2027-02-20'),
  ).toBeNull();
});

test('takes in the days that a period ending on a Sunday left out', () => {
  const june = pay('06', 0, 0, { periodTo: '2027-06-27' });
  expect(estimateNextPay(ledgerOf([STRADDLING], [june]), '2027-08-02')).toMatchObject({
    period: '2027-07',
    grossCents: 52_000,
  });
});
