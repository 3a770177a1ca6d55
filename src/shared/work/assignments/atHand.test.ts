import { expect, test } from 'vitest';
import { assignmentAtHand } from './atHand';

const standing = { cancelledAt: null, cancellation: null, shifts: [], shiftPattern: null };
const ending = { ...standing, startAt: '2027-01-04T05:00:00.000Z', endAt: '2027-01-08' };
const next = { ...standing, startAt: '2027-01-09T05:00:00.000Z', endAt: '2027-01-15' };
const sameDay = { ...next, startAt: '2027-01-08T20:00:00.000Z' };
const cancelled = { ...next, cancelledAt: '2027-01-05T09:00:00.000Z' };

test.each([
  ['the first to come', [next, ending], '2027-01-02T09:00', ending],
  ['the one under way, on its last day', [next, ending], '2027-01-08T15:00', ending],
  ['the next, at 05:45 the day after', [ending, next], '2027-01-09T04:45', next],
  ['the one under way, long before another starts', [ending, sameDay], '2027-01-08T06:00', ending],
  [
    'the one about to start, on the other’s last day',
    [ending, sameDay],
    '2027-01-08T19:45',
    sameDay,
  ],
  ['none that is over or cancelled', [ending, cancelled], '2027-01-09T04:45', null],
])('the home leads to %s', (_name, assignments, utc, expected) => {
  expect(assignmentAtHand(assignments, 'Europe/Paris', `${utc}:00.000Z`)).toBe(expected);
});
