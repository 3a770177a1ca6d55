import type { Refusal } from '../../api/refusal';
import { instantAt, shiftDay, type Day, type Instant } from '../../time';
import { minutesOfShift, type PlannedShift, type ShiftHours } from '../wages/shifts';
import { clockText, DAY_MINUTES, parseClock } from './clock';
import { shiftRefusals } from './refusals';

export function endsNextDay({ start, end }: ShiftHours): boolean {
  return end < start;
}

function endDayOf(shift: PlannedShift): Day {
  return endsNextDay(shift) ? shiftDay(shift.date, 1) : shift.date;
}

/** To compare with `wallClockIn`, like `endOf`. */
export function startOf({ date, start }: PlannedShift): string {
  return `${date}T${start}`;
}

export function endOf(shift: PlannedShift): string {
  return `${endDayOf(shift)}T${shift.end}`;
}

export function byStart(a: PlannedShift, b: PlannedShift): number {
  return startOf(a) < startOf(b) ? -1 : 1;
}

export function shiftsOverlap(a: PlannedShift, b: PlannedShift): boolean {
  return startOf(a) < endOf(b) && startOf(b) < endOf(a);
}

export function instantsOf(
  shift: PlannedShift,
  timeZone: string,
): Record<'startAt' | 'endAt', Instant> {
  return {
    startAt: instantAt(timeZone, shift.date, shift.start),
    endAt: instantAt(timeZone, endDayOf(shift), shift.end),
  };
}

/** `minutes` is the time worked, where a change of the clocks makes it differ from what they show. */
export function checkHours(hours: ShiftHours & { minutes?: number }): Refusal | null {
  const { start, end, minutes = minutesOfShift(hours).minutes } = hours;
  if (start === end) return shiftRefusals.shift_empty();
  return minutes <= 0 ? shiftRefusals.break_too_long() : null;
}

export type TypedShift = Record<keyof ShiftHours, string>;

export function typedFrom({ start, end, breakMinutes }: ShiftHours): TypedShift {
  return { start, end, breakMinutes: String(breakMinutes) };
}

export function readHours(typed: TypedShift): ShiftHours | Refusal {
  const [start, end] = [typed.start, typed.end]
    .map(parseClock)
    .map((minutes) => (minutes === null ? null : clockText(minutes % DAY_MINUTES)));
  if (!start || !end) return shiftRefusals.times_unreadable();
  if (!/^\d*$/.test(typed.breakMinutes.trim())) return shiftRefusals.break_unreadable();

  const hours = { start, end, breakMinutes: Number(typed.breakMinutes) };
  return checkHours(hours) ?? hours;
}
