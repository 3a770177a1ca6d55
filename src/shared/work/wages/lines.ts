import type { Day } from '../../time';
import type { Extra, Premium, PremiumKind } from './premiums';
import { rateOn, type DatedRate } from './rates';
import type { PayRules } from './rules';

/** What an assignment's hours are priced by. */
export interface PayTerms {
  rules: PayRules;
  rates: readonly DatedRate[];
  premiums: readonly Premium[];
  holidays: ReadonlySet<Day>;
}

export interface PricedDay {
  date: Day;
  minutes: number;
  nightMinutes?: number | null;
  holidayMinutes?: number | null;
  rateCents?: number | null;
}

/** What a statement says. A week has two when it is cut at a month's end or by a renewal. */
export interface WorkedWeek {
  terms: PayTerms;
  weekStart: Day;
  hourlyRateCents: number;
  /** Null if the statement gave its own rate. Otherwise the rate before any of `terms.rates`. */
  baseRateCents: number | null;
  days: readonly PricedDay[];
  extras: readonly Extra[];
}

/** What one day earns at one price. */
export interface WageLine {
  week: WorkedWeek;
  date: Day;
  kind: 'hours' | 'holiday' | PremiumKind;
  /** The contract's premium or the statement's sum that it comes from. Null for time. */
  source: Premium | Extra | null;
  /** The time that it pays, so zero for a premium. */
  minutes: number;
  hourlyRateCents: number;
  overtimePercent: number;
  /** Plain hours that are overtime if the week's public holiday was really worked. */
  mayBeOvertime: boolean;
  cents: number;
}

/** A statement keeps the rate that it gives, but for a raise that falls within its week. */
export function rateOf(week: WorkedWeek, { date, rateCents }: PricedDay): number {
  const { terms, baseRateCents, hourlyRateCents, weekStart } = week;
  if (rateCents) return rateCents;
  const dated = rateOn(terms.rates, date);
  if (baseRateCents !== null) return dated ?? baseRateCents;
  const isRaised = dated !== null && dated !== rateOn(terms.rates, weekStart);
  return isRaised ? Math.max(dated, hourlyRateCents) : hourlyRateCents;
}

export function daysInOrder(weeks: readonly WorkedWeek[]): { day: PricedDay; week: WorkedWeek }[] {
  const days = [];
  for (const week of weeks) for (const day of week.days) days.push({ day, week });
  return days.sort((a, b) => (a.day.date < b.day.date ? -1 : 1));
}

/** One division of two integers, so that an exact half cent is never seen as just under it. */
export function percentOf(amount: number, percent: number, divisor = 1): number {
  return Math.round((amount * Math.round(percent * 100)) / (10_000 * divisor));
}

export function priceOf(minutes: number, hourlyRateCents: number, overtimePercent = 0): number {
  return percentOf(minutes * hourlyRateCents, 100 + overtimePercent, 60);
}
