import { z } from 'zod';
import { groupBy, sumOf } from '../../lists';
import type { Day } from '../../time';
import { percentOf, type WageLine, type WorkedWeek } from './lines';
import { netOf } from './net';
import { premiumLinesOf } from './premiumLines';
import { extraSchema } from './premiums';
import type { PayRules } from './rules';
import { timeLinesOf } from './timeLines';

const hoursLineSchema = z.object({
  minutes: z.int(),
  hourlyRateCents: z.int(),
  /** Zero for plain hours. */
  overtimePercent: z.number(),
  /** A public holiday, paid and not worked. */
  holiday: z.boolean().default(false),
  cents: z.int(),
});
export type HoursLine = z.infer<typeof hoursLineSchema>;

/** A gross estimate, line by line. */
export const earningsSchema = z.object({
  lines: z.array(hoursLineSchema),
  /** Premiums, bonuses and expenses, one for each label. */
  extras: z.array(extraSchema.extend({ cents: z.int() })).default([]),
  minutes: z.int(),
  /** For the hours and the paid holidays alone. */
  grossCents: z.int(),
  premiumsCents: z.int().default(0),
  ifmPercent: z.number(),
  ifmCents: z.int(),
  iccpPercent: z.number(),
  iccpCents: z.int(),
  /** All the gross. Expenses come on top. */
  totalCents: z.int(),
  expensesCents: z.int().default(0),
});
export type Earnings = z.infer<typeof earningsSchema>;

/** Prices the statements of one assignment and its renewals, day by day. */
export function wageLinesOf(statements: readonly WorkedWeek[]): WageLine[] {
  const lines: WageLine[] = [];
  for (const week of groupBy(statements, ({ weekStart }) => weekStart).values()) {
    lines.push(...timeLinesOf(week), ...premiumLinesOf(week));
  }
  return lines;
}

/** Adds lines up as a payslip would. */
export function earningsOf(wages: readonly WageLine[], rules: PayRules): Earnings {
  const time = wages.filter(({ source }) => !source);
  const lines = [
    ...groupBy(time, (one) => `${one.kind} ${one.hourlyRateCents} ${one.overtimePercent}`).values(),
  ]
    .map(hoursLineOf)
    .sort((a, b) => Number(a.holiday) - Number(b.holiday) || a.overtimePercent - b.overtimePercent);
  const sums = wages.flatMap(({ source, cents }) =>
    source ? { label: source.label, kind: source.kind, cents } : [],
  );
  const extras = [...groupBy(sums, ({ kind, label }) => `${kind} ${label}`).values()].map(
    (same) => ({ ...same[0], cents: centsOf(same) }),
  );
  const ofKind = (wanted: WageLine['kind']): number =>
    centsOf(extras.filter(({ kind }) => kind === wanted));

  const grossCents = centsOf(lines);
  const premiumsCents = ofKind('premium') + ofKind('bonus');
  const { ifmCents, iccpCents } = allowancesOn(grossCents + premiumsCents, rules, ofKind('bonus'));
  return {
    lines,
    extras,
    minutes: minutesOf(lines),
    grossCents,
    premiumsCents,
    ifmPercent: rules.ifmPercent,
    ifmCents,
    iccpPercent: rules.iccpPercent,
    iccpCents,
    totalCents: grossCents + premiumsCents + ifmCents + iccpCents,
    expensesCents: ofKind('expense'),
  };
}

/** `bonusCents` are among `grossCents`, and earn no paid leave. */
export function allowancesOn(
  grossCents: number,
  { ifmPercent, iccpPercent }: PayRules,
  bonusCents = 0,
): Pick<Earnings, 'ifmCents' | 'iccpCents'> {
  const ifmCents = percentOf(grossCents, ifmPercent);
  return { ifmCents, iccpCents: percentOf(grossCents + ifmCents - bonusCents, iccpPercent) };
}

export function netEarned({ lines, totalCents, expensesCents }: Earnings): number {
  const overtimeCents = centsOf(lines.filter((line) => line.overtimePercent > 0));
  return netOf({ grossCents: totalCents, overtimeCents, expensesCents });
}

export function minutesOf(items: readonly { minutes: number }[]): number {
  return sumOf(items, (item) => item.minutes);
}

export function centsOf(items: readonly { cents: number }[]): number {
  return sumOf(items, (item) => item.cents);
}

function hoursLineOf(same: [WageLine, ...WageLine[]]): HoursLine {
  const [{ kind, hourlyRateCents, overtimePercent }] = same;
  return {
    minutes: minutesOf(same),
    hourlyRateCents,
    overtimePercent,
    holiday: kind === 'holiday',
    cents: centsOf(same),
  };
}

/** One total for each day, where a day may have several shifts. */
export function dailyTotals(
  shifts: readonly { date: Day; minutes: number }[],
): { date: Day; minutes: number }[] {
  return [...groupBy(shifts, ({ date }) => date)].map(([date, own]) => ({
    date,
    minutes: minutesOf(own),
  }));
}
