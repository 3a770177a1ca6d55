import { z } from 'zod';
import { dayField, idField, refField } from '../../api/fields';
import { shiftDay, type DayRange } from '../../time';

export const AVAILABILITY_KINDS = ['available', 'unavailable'] as const;

/** More than a year, entered one day at a time. */
export const MAX_RANGES_AHEAD = 400;

export const availabilityInputSchema = z.object({
  kind: z.enum(AVAILABILITY_KINDS),
  from: dayField,
  to: dayField,
});
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;

export const availabilitySchema = availabilityInputSchema.extend({
  id: idField,
  workerRef: refField,
});

/** What is left of a range on each side of one that overlaps it. */
export function remainsOf(range: DayRange, cut: DayRange): DayRange[] {
  return [
    { from: range.from, to: shiftDay(cut.from, -1) },
    { from: shiftDay(cut.to, 1), to: range.to },
  ].filter(({ from, to }) => from <= to);
}
