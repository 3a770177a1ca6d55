import fc from 'fast-check';
import { expect, test } from 'vitest';
import { APPLICATION_STATUSES, canMove, type ApplicationStatus } from './application';

test.each([
  ['sent', ['viewed', 'interview', 'rejected', 'hired', 'withdrawn']],
  ['viewed', ['interview', 'rejected', 'hired', 'withdrawn']],
  ['interview', ['rejected', 'hired']],
  ['rejected', []],
  ['hired', []],
  ['withdrawn', []],
] as const)('%s leads to %j', (from, next) => {
  expect(APPLICATION_STATUSES.filter((to) => canMove(from, to))).toEqual(next);
});

test('whatever is attempted, no status comes twice', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...APPLICATION_STATUSES)), (attempts) => {
      const history: ApplicationStatus[] = ['sent'];
      for (const status of attempts) if (canMove(history.at(-1)!, status)) history.push(status);
      expect(new Set(history).size).toBe(history.length);
    }),
  );
});
