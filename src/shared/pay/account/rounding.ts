import { unpaidOf, type Entry } from './entries';

/** Payroll software rounds hours and rates in its own way. A rate one cent too low still shows. */
const CENTS_AN_HOUR = 0.6;

/** Decimal hours do not come back to the very minute. */
export const ROUNDING_MINUTES = 2;

export function roundingCents(minutes: number): number {
  return Math.ceil((minutes / 60) * CENTS_AN_HOUR) + 2;
}

/** An allowance inherits a little over a tenth of what rounding did to the hours. */
export function allowanceRoundingCents(minutes: number): number {
  return roundingCents(minutes / 8);
}

export function isNear(a: number, b: number, tolerance: number): boolean {
  return Math.abs(a - b) <= tolerance;
}

/**
 * Takes payroll's figure for entries that it paid within rounding, so that the odd cents stay in
 * their month and none is left owing. Gives the cents that no entry could take.
 */
export function roundTo(entries: readonly Entry[], paidCents: number): number {
  let odd = paidCents - unpaidOf(entries);
  for (const entry of entries.filter(({ unpaidCents }) => unpaidCents > 0).reverse()) {
    const part = Math.max(odd, -entry.unpaidCents);
    entry.cents += part;
    entry.unpaidCents += part;
    entry.oddCents = (entry.oddCents ?? 0) + part;
    odd -= part;
  }
  return odd;
}
