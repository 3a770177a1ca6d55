import { z } from 'zod';
import { dayField, idField } from '../../api/fields';
import { isWeekday, isWithin, rangesOverlap, shiftDay, type Day, type DayRange } from '../../time';

/** Where several fall on one day, the day shows the first. */
export const CALENDAR_KINDS = ['leave', 'assignment', 'unavailable', 'available'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

export const calendarEntrySchema = z.object({
  /** That of the leave request, the assignment or the availability range. */
  id: idField,
  kind: z.enum(CALENDAR_KINDS),
  from: dayField,
  to: dayField,
  /** An assignment's. */
  title: z.string().nullable(),
  /** Leave, or an accepted proposal, on which the agency has yet to decide. */
  pending: z.boolean(),
  /** The days on which an assignment has a shift, where its hours are known. */
  workDays: z.array(dayField).optional(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** With no hours known, an assignment marks its first day and its weekdays, or a lone weekend. */
function marks(entry: CalendarEntry, day: Day): boolean {
  const { kind, from, to, workDays } = entry;
  if (!isWithin(entry, day)) return false;
  if (kind !== 'assignment') return true;
  return workDays?.includes(day) ?? (isWeekday(day) || day === from || to === shiftDay(from, 1));
}

export function kindOn(entries: CalendarEntry[], day: Day): CalendarKind | null {
  const onDay = entries.filter((entry) => marks(entry, day));
  return CALENDAR_KINDS.find((kind) => onDay.some((entry) => entry.kind === kind)) ?? null;
}

export function clashesWith(entries: CalendarEntry[], range: DayRange): CalendarEntry[] {
  return entries.filter((entry) => entry.kind !== 'available' && rangesOverlap(entry, range));
}

export function firstFreeDay(entries: CalendarEntry[], day: Day): Day {
  const [busy] = clashesWith(entries, { from: day, to: day });
  return busy ? firstFreeDay(entries, shiftDay(busy.to, 1)) : day;
}
