import { z } from 'zod';
import { centsField, dayField } from '../../api/fields';
import type { Day } from '../../time';

export const hourlyRateField = centsField.min(1).max(100_000);

export const datedRateSchema = z.object({ from: dayField, hourlyRateCents: hourlyRateField });
export type DatedRate = z.infer<typeof datedRateSchema>;

/** The rate in force that day, or null before the first. Of two with one date, the last listed wins. */
export function rateOn(rates: readonly DatedRate[], day: Day): number | null {
  let inForce: DatedRate | undefined;
  for (const rate of rates) {
    if (rate.from <= day && rate.from >= (inForce?.from ?? '')) inForce = rate;
  }
  return inForce?.hourlyRateCents ?? null;
}
