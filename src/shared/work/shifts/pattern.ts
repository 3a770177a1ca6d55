import { z } from 'zod';
import { dayField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { daysBetween, daysFromTo, mondayOf, weekdayOf, type Day, type DayRange } from '../../time';
import { plannedShiftSchema, type PlannedShift, type ShiftHours } from '../wages/shifts';
import { checkHours } from './hours';

/** What a worker says of their own hours, where the agency sends no shifts. */
export const shiftPatternSchema = z.object({
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('1 is Monday.'),
  weeks: z
    .array(plannedShiftSchema.omit({ date: true }))
    .min(1)
    .max(3)
    .describe("Each week's hours in turn: one for fixed days, two for 2×8, three for 3×8."),
  firstWeek: dayField.describe('Any day of a week that has the first of those hours.'),
});
export type ShiftPattern = z.infer<typeof shiftPatternSchema>;

export function checkPattern({ weeks }: ShiftPattern): Refusal | null {
  return weeks.map(checkHours).find(Boolean)?.at('weeks') ?? null;
}

/** The same turn of weeks, `steps` weeks later. */
export function rotated<Week>(weeks: readonly Week[], steps: number): Week[] {
  const first = steps % weeks.length;
  return [...weeks.slice(first), ...weeks.slice(0, first)];
}

/** The hours of that day's week, then those of the weeks that follow. */
export function weeksFrom({ weeks, firstWeek }: ShiftPattern, day: Day): ShiftHours[] {
  return rotated(weeks, daysBetween(mondayOf(firstWeek), mondayOf(day)) / 7);
}

export function shiftsOfPattern(pattern: ShiftPattern, { from, to }: DayRange): PlannedShift[] {
  return daysFromTo(from, to)
    .filter((date) => pattern.weekdays.includes(weekdayOf(date)))
    .map((date) => ({ ...weeksFrom(pattern, date)[0]!, date }));
}
