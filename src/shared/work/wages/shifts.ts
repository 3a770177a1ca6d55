import { z } from 'zod';
import { expecting } from '../../api/causes';
import { dayField } from '../../api/fields';
import { sumOf } from '../../lists';

/** Two a day for the 18 months that an assignment can last. */
const MAX_SHIFTS = 1100;

const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, expecting('time'));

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

export type ShiftHours = Omit<PlannedShift, 'date'>;

const DAY = 24 * 60;

/** From 21:00 to 06:00, where no agreement says otherwise (L3122-20). A shift can touch three. */
const NIGHTS = [-DAY, 0, DAY].map((day) => ({ from: day + 21 * 60, to: day + DAY + 6 * 60 }));

/** By the wall clock. The break is shared between day and night, since its hour is not known. */
export function minutesOfShift({
  start,
  end,
  breakMinutes,
}: ShiftHours): Record<'minutes' | 'nightMinutes', number> {
  const from = sinceMidnight(start);
  const to = sinceMidnight(end) + (end < start ? DAY : 0);
  const minutes = Math.max(0, to - from - breakMinutes);
  const atNight = sumOf(NIGHTS, (night) =>
    Math.max(0, Math.min(to, night.to) - Math.max(from, night.from)),
  );
  return { minutes, nightMinutes: atNight && Math.floor((atNight * minutes) / (to - from)) };
}

function sinceMidnight(time: string): number {
  return 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
}
