import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADVANCE_STATUSES, balanceOf, checkAdvance } from './advance';

const cents = fc.integer({ min: -100, max: 60_000 });

test('whatever is asked and decided, the open advances never pass the ceiling', () => {
  const steps = fc.array(
    fc.record({ amountCents: cents, status: fc.constantFrom(...ADVANCE_STATUSES) }),
  );
  fc.assert(
    fc.property(fc.nat(100_000), steps, (ceilingCents, asked) => {
      const taken = [];
      for (const advance of asked) {
        if (checkAdvance(advance.amountCents, balanceOf(ceilingCents, taken)) === null)
          taken.push(advance);
      }
      const open = taken.filter(({ status }) => status !== 'refused' && status !== 'cancelled');
      const openCents = open.reduce((sum, { amountCents }) => sum + amountCents, 0);
      expect(openCents + balanceOf(ceilingCents, taken).availableCents).toBe(ceilingCents);
      expect(open.filter(({ status }) => status === 'requested').length).toBeLessThan(2);
    }),
  );
});

test('a ceiling lowered below the open advances leaves nothing, not a debt', () => {
  expect(balanceOf(10_000, [{ status: 'paid', amountCents: 25_000 }]).availableCents).toBe(0);
});
