import type { Day } from '../../time';
import { dailyTotals, minutesOf } from './calculation';
import type { PayRules } from './rules';

export type Maxima = Pick<PayRules, 'maxDayMinutes' | 'maxWeekMinutes'>;

export interface Excess {
  /** Null for the week as a whole. */
  date: Day | null;
  minutes: number;
  maxMinutes: number;
}

/** Where one week goes past the legal maxima. */
export function excessesOf(
  days: readonly { date: Day; minutes: number }[],
  { maxDayMinutes, maxWeekMinutes }: Maxima,
): Excess[] {
  return [
    ...dailyTotals(days).map(({ date, minutes }) => ({ date, minutes, maxMinutes: maxDayMinutes })),
    { date: null, minutes: minutesOf(days), maxMinutes: maxWeekMinutes },
  ].filter(({ minutes, maxMinutes }) => minutes > maxMinutes);
}
