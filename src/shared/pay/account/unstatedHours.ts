import {
  daysFromTo,
  isWeekday,
  isWithin,
  latestOf,
  mondayOf,
  rangesOverlap,
  shiftDay,
  type Day,
  type DayRange,
} from '../../time';
import { lastDayOf } from '../../work/assignments/schedule';
import { priceOf, rateOf } from '../../work/wages/lines';
import type { MinimumWages } from '../../work/wages/minimumWage';
import { rateOn } from '../../work/wages/rates';
import { LEGAL_PAY_RULES } from '../../work/wages/rules';
import type { Engagement } from './engagements';
import type { Hours } from './entries';
import { isToppedUp } from './legalDoubts';
import type { Posting } from './records';
import { isNear, roundingCents } from './rounding';
import type { PayRun } from './runs';

/** The plain rates at which a run may pay hours that no statement shows. */
interface PlainRates {
  /** One for each public holiday that the statements leave out. */
  ofHolidays: number[];
  /** One for each working day of an assignment's weeks that have no statement. */
  ofWeeks: number[];
  /** Those of all its assignments. */
  all: number[];
  /** Those of the previous run's holidays, which may be paid late. */
  late: number[];
}

export type RatedRun = PayRun & { rates: PlainRates; isToppedUp: boolean };

const { normalMinutes, maxDayMinutes } = LEGAL_PAY_RULES;
export const DAY_OFF_MINUTES = normalMinutes / 5;

export function withRates(
  runs: readonly PayRun[],
  engagements: readonly Engagement[],
  wages: MinimumWages,
): RatedRun[] {
  let late: number[] = [];
  return runs.map((run) => {
    // From the Monday of its first week, which may have waited for it.
    const days = { from: mondayOf(run.from), to: run.to };
    const rates = { ofHolidays: [], ofWeeks: [], all: [], late };
    for (const { postings, job } of engagements.filter((one) => rangesOverlap(one, days))) {
      for (const posting of postings) addRates(rates, posting, days, job.from);
    }
    late = rates.ofHolidays;
    return { rates, isToppedUp: isToppedUp(run, engagements, wages), ...run };
  });
}

function addRates(
  { ofHolidays, ofWeeks, all }: PlainRates,
  posting: Posting,
  days: DayRange,
  firstDay: Day,
): void {
  const lastDay = lastDayOf(posting);
  const term = {
    from: latestOf([posting.startsOn, days.from]),
    to: lastDay < days.to ? lastDay : days.to,
  };
  const weeks = posting.weeks.filter(({ weekStart }) => isWithin(days, weekStart));
  if (term.from <= term.to) {
    all.push(agreedRate(posting, term.from), agreedRate(posting, term.to));
    // A job's first day is worked, even at a weekend.
    const unsent = daysWithNoStatement(posting, term).filter(
      (day) => isWeekday(day) || day === firstDay,
    );
    ofWeeks.push(...unsent.map((day) => agreedRate(posting, day)));
  }

  const stated: Day[] = [];
  for (const week of weeks) {
    for (const day of week.days) {
      if (day.minutes > 0 || day.holidayMinutes) stated.push(day.date);
      if (day.date <= days.to) all.push(rateOf(week, day));
    }
  }
  for (const date of posting.terms.holidays) {
    if (!isWithin(term, date) || stated.includes(date) || !isWeekday(date)) continue;
    const week = weeks.find(({ weekStart }) => weekStart === mondayOf(date));
    ofHolidays.push(week ? rateOf(week, { date, minutes: 0 }) : agreedRate(posting, date));
  }
}

function daysWithNoStatement({ weeks }: Posting, term: DayRange): Day[] {
  const days: Day[] = [];
  for (let monday = mondayOf(term.from); monday <= term.to; monday = shiftDay(monday, 7)) {
    if (weeks.some(({ weekStart }) => weekStart === monday)) continue;
    days.push(...daysFromTo(monday, shiftDay(monday, 6)));
  }
  return days.filter((day) => isWithin(term, day));
}

function agreedRate({ terms, hourlyRateCents }: Posting, day: Day): number {
  return rateOn(terms.rates, day) ?? hourlyRateCents;
}

export function mayBeHolidays({ ofHolidays }: PlainRates, minutes: number): boolean {
  return minutes >= DAY_OFF_MINUTES / 2 && minutes <= ofHolidays.length * maxDayMinutes;
}

/** Whether the days that no statement shows, and a weekend, can hold that much time. */
export function hasRoomFor({ ofWeeks, ofHolidays }: PlainRates, minutes: number): boolean {
  return minutes <= (ofHolidays.length + (ofWeeks.length && ofWeeks.length + 2)) * maxDayMinutes;
}

export function mayBeWeeksNotSent(rates: PlainRates, minutes: number): boolean {
  const days = rates.ofWeeks.length;
  return days > 0 && minutes >= (days * DAY_OFF_MINUTES) / 2 && hasRoomFor(rates, minutes);
}

function isAtPlainRate({ paid, rates }: RatedRun, { minutes, cents }: Hours): boolean {
  const fits = (rate: number): boolean =>
    isNear(priceOf(minutes, rate), cents, roundingCents(paid.minutes));
  return rates.all.some(fits) || rates.late.some(fits);
}

/**
 * What to set aside for hours that no statement shows, given all that the run pays beyond its due.
 * If that is a fair price for them, it is theirs. If it is less, they take the salary's average rate,
 * so that they hide nothing, but no more than their own: overtime lifts the average above it.
 */
export function worthOfUnstated(run: RatedRun, { minutes, cents }: Hours): number {
  const { paid, rates } = run;
  if (run.isToppedUp && cents > 0) return cents;
  const at = (rate: number): number => priceOf(minutes, rate);
  const tolerance = roundingCents(paid.minutes);
  const likely = mayBeHolidays(rates, minutes)
    ? [...rates.ofHolidays, ...rates.ofWeeks]
    : rates.all;
  const least = at(Math.min(...likely));
  if (cents >= least) return cents <= at(Math.max(...likely)) + tolerance ? cents : least;
  if (isAtPlainRate(run, { minutes, cents })) return Math.max(0, cents);
  return Math.max(cents, Math.min(least, at((60 * paid.grossCents) / paid.minutes)));
}
