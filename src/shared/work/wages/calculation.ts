import { z } from 'zod';
import { groupBy, sumOf } from '../../lists';
import type { Day } from '../../time';
import type { PayRules } from './rules';

const hoursLineSchema = z.object({
  minutes: z.int(),
  hourlyRateCents: z.int(),
  /** Zero for plain hours. */
  overtimePercent: z.number(),
  cents: z.int(),
});
export type HoursLine = z.infer<typeof hoursLineSchema>;

/** A gross estimate, line by line. */
export const earningsSchema = z.object({
  lines: z.array(hoursLineSchema),
  minutes: z.int(),
  /** For the hours alone. */
  grossCents: z.int(),
  ifmPercent: z.number(),
  ifmCents: z.int(),
  iccpPercent: z.number(),
  iccpCents: z.int(),
  totalCents: z.int(),
});
export type Earnings = z.infer<typeof earningsSchema>;

/** What a statement says. A week has two when it is cut at a month's end or a change of rate. */
export interface WorkedWeek {
  weekStart: Day;
  hourlyRateCents: number;
  days: { date: Day; minutes: number }[];
}

/** The part of one day that is paid at one price. */
export interface Stretch extends Omit<HoursLine, 'cents'> {
  date: Day;
  weekStart: Day;
}

/** Cuts one assignment's days into overtime bands. A week's overtime is its last hours. */
export function stretchesOf(weeks: readonly WorkedWeek[], rules: PayRules): Stretch[] {
  const secondBandFrom = rules.normalMinutes + rules.firstBandMinutes;
  const bands = [
    { from: 0, to: rules.normalMinutes, overtimePercent: 0 },
    { from: rules.normalMinutes, to: secondBandFrom, overtimePercent: rules.firstBandPercent },
    { from: secondBandFrom, to: Infinity, overtimePercent: rules.secondBandPercent },
  ];
  const days = weeks
    .flatMap((week) => week.days.map((day) => ({ day, week })))
    .sort((a, b) => (a.day.date < b.day.date ? -1 : 1));

  const worked = new Map<Day, number>();
  const stretches: Stretch[] = [];
  for (const { day, week } of days) {
    const { weekStart, hourlyRateCents } = week;
    const before = worked.get(weekStart) ?? 0;
    worked.set(weekStart, before + day.minutes);
    for (const { from, to, overtimePercent } of bands) {
      const minutes = Math.min(to, before + day.minutes) - Math.max(from, before);
      if (minutes <= 0) continue;
      stretches.push({ date: day.date, weekStart, minutes, hourlyRateCents, overtimePercent });
    }
  }
  return stretches;
}

/** Prices stretches of one assignment. Each week's band, the IFM and the ICCP round half up. */
export function priceStretches(
  stretches: readonly Stretch[],
  { ifmPercent, iccpPercent }: PayRules,
): Earnings {
  const byPrice = groupBy(stretches, (one) => `${one.hourlyRateCents} ${one.overtimePercent}`);
  const lines = [...byPrice.values()]
    .map(lineOf)
    .sort((a, b) => a.overtimePercent - b.overtimePercent);
  const grossCents = sumOf(lines, (line) => line.cents);
  const ifmCents = percentOf(grossCents, ifmPercent);
  const iccpCents = percentOf(grossCents + ifmCents, iccpPercent);
  return {
    lines,
    minutes: minutesOf(lines),
    grossCents,
    ifmPercent,
    ifmCents,
    iccpPercent,
    iccpCents,
    totalCents: grossCents + ifmCents + iccpCents,
  };
}

/** What these weeks of one assignment earn. */
export function earningsOf(weeks: readonly WorkedWeek[], rules: PayRules): Earnings {
  return priceStretches(stretchesOf(weeks, rules), rules);
}

export function minutesOf(items: readonly { minutes: number }[]): number {
  return sumOf(items, (item) => item.minutes);
}

function lineOf(stretches: [Stretch, ...Stretch[]]): HoursLine {
  const [{ hourlyRateCents, overtimePercent }] = stretches;
  const weeks = [...groupBy(stretches, (stretch) => stretch.weekStart).values()];
  const cents = sumOf(weeks, (week) =>
    percentOf(minutesOf(week) * hourlyRateCents, 100 + overtimePercent, 60),
  );
  return { minutes: minutesOf(stretches), hourlyRateCents, overtimePercent, cents };
}

/** One division of two integers, so that an exact half cent is never seen as just under it. */
function percentOf(amount: number, percent: number, divisor = 1): number {
  return Math.round((amount * Math.round(percent * 100)) / (10_000 * divisor));
}
