import { z } from 'zod';
import { dayField, idField } from '../../api/fields';
import { rangesOverlap, shiftDay, type Day, type DayRange } from '../../time';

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
  /** Leave on which the agency has yet to decide. */
  pending: z.boolean(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

export function kindOn(entries: CalendarEntry[], day: Day): CalendarKind | null {
  const onDay = entries.filter((entry) => rangesOverlap(entry, { from: day, to: day }));
  return CALENDAR_KINDS.find((kind) => onDay.some((entry) => entry.kind === kind)) ?? null;
}

export function clashesWith(entries: CalendarEntry[], range: DayRange): CalendarEntry[] {
  return entries.filter((entry) => entry.kind !== 'available' && rangesOverlap(entry, range));
}

export function firstFreeDay(entries: CalendarEntry[], day: Day): Day {
  const [busy] = clashesWith(entries, { from: day, to: day });
  return busy ? firstFreeDay(entries, shiftDay(busy.to, 1)) : day;
}
