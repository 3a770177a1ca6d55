import { expect, test } from 'vitest';
import { z } from 'zod';
import { formatFor } from '../format';
import {
  centsField,
  dayField,
  instantField,
  line,
  monthField,
  text,
  timeZoneField,
} from './fields';
import { refusalFromBody } from './refusal';
import { commonRefusals, refusalForIssue } from './refusals';

test.each([
  ['a single line', line(), 'Awa\nDiallo'],
  ['unreadable character', text(20), 'Awa\0'],
  ['a real date', dayField, '2027-02-30'],
  ['from 1900 to 2199', dayField, '0027-01-04'],
  ['a month, such as', monthField, '2027-13'],
  ['a time and an offset', instantField, '2027-01-04 08:00'],
  ['a time zone', timeZoneField, 'Lyon'],
  ['must be a number', centsField, 'ten'],
  ['a whole number', centsField, 12.5],
  ['at least 0', centsField, -1],
  ['at most 100,000,000', centsField, 1e9],
  ['number of items must be at most 1', z.array(z.int()).max(1), [1, 2]],
  ['one of: daily, instant', z.enum(['daily', 'instant']), 'weekly'],
  ['one of: CDI', z.union([z.literal('CDI'), z.array(z.string())]), 'CDX'],
])('a value is refused with its cause: %s', (cause, schema, value) => {
  const [issue] = schema.safeParse(value, { reportInput: true }).error.issues;
  const body = JSON.parse(JSON.stringify(refusalForIssue(issue).body(formatFor('fr'))));

  expect(body.code).toBe('invalid');
  expect(body.message).not.toContain('pas valide');
  expect(refusalFromBody([commonRefusals], 400, body).worded(formatFor('en'))).toContain(cause);
});
