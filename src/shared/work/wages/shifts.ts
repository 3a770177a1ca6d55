import { z } from 'zod';
import { dayField } from '../../api/fields';

/** Two a day for the 18 months that an assignment can last. */
const MAX_SHIFTS = 1100;

const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A shift belongs to the day on which it starts. */
export const plannedShiftSchema = z.object({
  date: dayField,
  start: timeField,
  end: timeField.describe('On the next day if it comes before `start`.'),
  breakMinutes: z
    .int()
    .min(0)
    .max(24 * 60)
    .default(0),
});
export type PlannedShift = z.infer<typeof plannedShiftSchema>;

export const shiftsField = z.array(plannedShiftSchema).max(MAX_SHIFTS).default([]);
