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
