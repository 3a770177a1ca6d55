import { z } from 'zod';
import { expecting } from '../../api/causes';
import { dayField, timeZoneField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import {
  dayIn,
  daysBetween,
  instantAt,
  MINUTE_MS,
  shiftDay,
  type Day,
  type Instant,
} from '../../time';
import { clockText, DAY_MINUTES, parseClock } from './clock';
import { diaryRefusals } from './refusals';

const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, expecting('time'));

export const shiftSchema = z.object({
  start: timeField,
  /** On the next day if it comes before `start`. */
  end: timeField,
  breakMinutes: z.int().min(0).max(DAY_MINUTES),
  timeZone: timeZoneField,
});
export type Shift = z.infer<typeof shiftSchema>;

/** A shift belongs to the day on which it starts. */
export const diaryEntrySchema = shiftSchema.extend({ date: dayField, minutes: z.int() });
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export function endsNextDay({ start, end }: Shift): boolean {
  return end < start;
}

/** Counts the time that really passed, so a night on which the clocks change is right. */
export function entryOf(date: Day, { start, end, breakMinutes, timeZone }: Shift): DiaryEntry {
  const shift = { start, end, breakMinutes, timeZone };
  const from = instantAt(timeZone, date, start);
  const to = instantAt(timeZone, endsNextDay(shift) ? shiftDay(date, 1) : date, end);
  const minutes = Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS) - breakMinutes;
  return { ...shift, date, minutes };
}

export function spansClockChange(entry: DiaryEntry): boolean {
  return entry.minutes !== entryOf(entry.date, { ...entry, timeZone: 'UTC' }).minutes;
}

export function checkEntry({ minutes, breakMinutes }: DiaryEntry): Refusal | null {
  if (minutes + breakMinutes <= 0) return diaryRefusals.shift_empty();
  return minutes <= 0 ? diaryRefusals.break_too_long() : null;
}

export type TypedShift = Record<'start' | 'end' | 'breakMinutes', string>;

export function readShift(date: Day, typed: TypedShift, timeZone: string): DiaryEntry | Refusal {
  const [start, end] = [typed.start, typed.end]
    .map(parseClock)
    .map((minutes) => (minutes === null ? null : clockText(minutes % DAY_MINUTES)));
  if (!start || !end) return diaryRefusals.times_unreadable();
  if (!/^\d*$/.test(typed.breakMinutes.trim())) return diaryRefusals.break_unreadable();
  const entry = entryOf(date, { start, end, breakMinutes: Number(typed.breakMinutes), timeZone });
  return checkEntry(entry) ?? entry;
}

/** A shift of the past week, worked again today. A night shift is noted on the morning after. */
export function repeatOf(latest: DiaryEntry, timeZone: string, now: Instant): DiaryEntry | null {
  const today = dayIn(timeZone, now);
  const age = daysBetween(latest.date, today);
  if (age < 1 || age > 6) return null;
  const lastNight =
    age > 1 && endsNextDay(latest) && now < instantAt(timeZone, today, latest.start);
  const entry = entryOf(lastNight ? shiftDay(today, -1) : today, { ...latest, timeZone });
  return checkEntry(entry) ? null : entry;
}
