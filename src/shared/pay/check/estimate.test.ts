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

test('is the unpaid statements with the allowances that fall due, less open advances', () => {
  expect(
    estimateNextPay(ledgerOf([TWO_MONTHS], [pay('01', 39, 52_000)]), 15_000, '2027-02-20'),
  ).toEqual({
    period: '2027-02',
    expectedOn: '2027-03-12',
    minutes: 2340,
    grossCents: 73_840,
    allowancesCents: 21_840,
    advancesCents: 15_000,
    afterAdvancesCents: 58_840,
  });
});

test('is last month’s until that is paid, and nothing once all is', () => {
  expect(estimateNextPay(ledgerOf([RUNNING], []), 0, '2027-02-10')).toMatchObject({
    period: '2027-01',
    expectedOn: null,
    grossCents: 52_000,
  });
  expect(
    estimateNextPay(ledgerOf([ENDED], [pay('01', 39, 52_000, ALLOWANCES)]), 0, '2027-02-20'),
  ).toBeNull();
});

test('takes in the days that a period ending on a Sunday left out', () => {
  const march = pay('03', 0, 0, { periodTo: '2027-03-28' });
  expect(estimateNextPay(ledgerOf([STRADDLING], [march]), 0, '2027-05-03')).toMatchObject({
    period: '2027-04',
    grossCents: 52_000,
  });
});
