import { expect, test } from 'vitest';
import { checks, pay, RUNNING } from '../../../../test/support/ledger';
import { formatFor } from '../../format';
import { findingsOf } from './findings';

const SHORT_HOURS = pay('01', 29, 390_00);

test.each([
  [[SHORT_HOURS], 'The statements show 39 h and 29 h were paid: 10 h and €130.00 are missing.'],
  [
    [SHORT_HOURS, pay('02', 46, 611_00)],
    'The statements show 39 h and 29 h were paid: 3 h and €39.00 are missing (€91.00 has been made up since).',
  ],
  [
    [pay('01', 39, 490_00), pay('02', 39, 530_00)],
    '€20.00 is missing on the hours: the rate and overtime give €520.00, the salary €490.00 (€10.00 has been made up since).',
  ],
])('a shortfall’s figures add up, after part of it is repaid too: %#', (salaries, sentence) => {
  const [{ text }] = findingsOf(checks([RUNNING], ...salaries)[0], formatFor('en'));
  expect(text.replace(/\s/g, ' ')).toBe(sentence);
});
