import { z } from 'zod';
import { dayField, timeZoneField } from '../../api/fields';
import { Refusal } from '../../api/refusal';
import {
  dayIn,
  daysBetween,
  instantAt,
  MINUTE_MS,
  shiftDay,
  type Day,
  type Instant,
} from '../../time';
import {
  checkHours,
  endsNextDay,
  instantsOf,
  readHours,
  shiftsOverlap,
  type TypedShift,
} from '../../work/shifts/hours';
import { plannedShiftSchema, type ShiftHours } from '../../work/wages/shifts';

export const shiftSchema = plannedShiftSchema.omit({ date: true }).extend({
  timeZone: timeZoneField,
  otherEmployer: z
    .boolean()
    .default(false)
    .describe('Such hours are never set against a statement.'),
});
export type Shift = z.infer<typeof shiftSchema>;

/** A shift belongs to the day on which it starts. */
export const diaryEntrySchema = shiftSchema.extend({ date: dayField, minutes: z.int() });
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** Counts the time that really passed, so a night on which the clocks change is right. */
export function entryOf(
  date: Day,
  given: ShiftHours & { timeZone: string; otherEmployer?: boolean },
): DiaryEntry {
  const { start, end, breakMinutes, timeZone, otherEmployer = false } = given;
  const shift = { date, start, end, breakMinutes, timeZone, otherEmployer };
  const { startAt, endAt } = instantsOf(shift, timeZone);
  const minutes = Math.round((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS) - breakMinutes;
  return { ...shift, minutes };
}

/** A day holds any number of shifts, but no two at the same time. */
export function replaces(entry: DiaryEntry, noted: DiaryEntry): boolean {
  return entry.date === noted.date && shiftsOverlap(entry, noted);
}

export function spansClockChange(entry: DiaryEntry): boolean {
  return entry.minutes !== entryOf(entry.date, { ...entry, timeZone: 'UTC' }).minutes;
}

export function readShift(date: Day, typed: TypedShift, timeZone: string): DiaryEntry | Refusal {
  const hours = readHours(typed);
  if (hours instanceof Refusal) return hours;
  const entry = entryOf(date, { ...hours, timeZone });
  return checkHours(entry) ?? entry;
}

/** A shift of the past week, worked again today. A night shift is noted on the morning after. */
export function repeatOf(latest: DiaryEntry, timeZone: string, now: Instant): DiaryEntry | null {
  const today = dayIn(timeZone, now);
  const age = daysBetween(latest.date, today);
  if (age < 1 || age > 6) return null;
  const lastNight =
    age > 1 && endsNextDay(latest) && now < instantAt(timeZone, today, latest.start);
  const entry = entryOf(lastNight ? shiftDay(today, -1) : today, { ...latest, timeZone });
  return checkHours(entry) ? null : entry;
}
