import { groupBy, sumOf } from '../../lists';
import {
  daysBetween,
  daysFromTo,
  isWeekday,
  latestOf,
  mondayOf,
  monthOf,
  monthRange,
  monthsAfter,
  shiftDay,
  shiftMonth,
  type Day,
} from '../../time';
import { centsOf } from '../../work/wages/calculation';
import { priceOf, type WorkedWeek } from '../../work/wages/lines';
import { minimumWageOn, type MinimumWages } from '../../work/wages/minimumWage';
import { timeLinesOf } from '../../work/wages/timeLines';
import { doubtOf, usualMinutesOf, type Doubt } from './doubt';
import { workingDayAfter, type Engagement } from './engagements';
import { holidayDoubtsOf } from './holidayDoubts';
import type { Posting } from './records';
import { isNear, roundingCents } from './rounding';
import type { PayRun } from './runs';

/** What a CDI intérimaire is paid each month at least, at the minimum wage (L1251-58-3). */
const GUARANTEED_HOURS = 151.67;

/** The working days within which an agency that ends an assignment must offer another (L1251-26). */
const DAYS_TO_REPLACE = 3;

/** The longest that an assignment may last, which bounds one that was sent with no real end. */
const MAX_DAYS = 18 * 31;

/** Those that salaries up to `paidTo` can raise. */
export function doubtsOf(
  engagements: readonly Engagement[],
  wages: MinimumWages,
  paidTo: Day,
): Doubt[] {
  return [
    ...engagements.flatMap(holidayDoubtsOf),
    ...overtimeAcross(engagements),
    ...engagements.flatMap((one) => belowMinimumWage(one, wages)),
    ...belowGuarantee(engagements, wages, paidTo),
    ...engagements.flatMap((one) => endedEarly(one, engagements)),
  ];
}

/** The agency is the one employer, so its clients' hours probably add up within a week. */
function overtimeAcross(engagements: readonly Engagement[]): Doubt[] {
  const stated = [];
  for (const engagement of engagements) {
    for (const { weeks } of engagement.postings)
      stated.push(...weeks.map((week) => ({ engagement, week })));
  }
  return [...groupBy(stated, ({ week }) => week.weekStart).values()]
    .filter((same) => same.some(({ engagement }) => engagement !== same[0].engagement))
    .flatMap(sharedWeek);
}

function sharedWeek(same: readonly { engagement: Engagement; week: WorkedWeek }[]): Doubt[] {
  const all = same.map(({ week }) => week);
  const apart = [...groupBy(same, ({ engagement }) => engagement).values()].map((own) =>
    own.map(({ week }) => week),
  );
  const gain = (holidaysCount: boolean): number =>
    centsOf(timeLinesOf(all, holidaysCount)) -
    sumOf(apart, (weeks) => centsOf(timeLinesOf(weeks, holidaysCount)));

  const last = timeLinesOf(all).findLast(({ kind }) => kind === 'hours');
  const owner = same.find(({ week }) => week === last?.week);
  if (!last || !owner) return [];
  const doubt = (code: Doubt['code'], cents: number): Doubt[] =>
    cents > roundingCents(0) ? doubtOf(owner.engagement, code, last.date, { cents }) : [];
  const cents = gain(false);
  return [...doubt('overtime_across', cents), ...doubt('holiday_worked', gain(true) - cents)];
}

function belowMinimumWage(engagement: Engagement, wages: MinimumWages): Doubt[] {
  const { lines, postings, to } = engagement;
  const atTheEnd = minimumWageOn(wages, to, postings[0]);
  return lines
    .filter(({ minutes, hourlyRateCents }) => minutes > 0 && hourlyRateCents < atTheEnd)
    .flatMap(({ date, minutes, hourlyRateCents, overtimePercent }) => {
      const gap = minimumWageOn(wages, date, postings[0]) - hourlyRateCents;
      const cents = priceOf(minutes, gap, overtimePercent);
      return doubtOf(engagement, 'below_minimum_wage', date, { cents });
    });
}

/** Every month from the first assignment of a CDI intérimaire to its last, idle ones too. */
function belowGuarantee(
  engagements: readonly Engagement[],
  wages: MinimumWages,
  paidTo: Day,
): Doubt[] {
  const guaranteed = engagements.filter(
    ({ postings, lines }) => postings[0].contractType === 'CDI_INT' && lines.length > 0,
  );
  const [first] = guaranteed;
  if (!first) return [];
  const lastDay = latestOf(guaranteed.map(({ to }) => to));
  const lastMonth = monthOf(lastDay < paidTo ? lastDay : paidTo);
  const earned = groupBy(
    engagements.flatMap(({ lines }) => lines.filter(({ kind }) => kind !== 'expense')),
    ({ date }) => monthOf(date),
  );

  const doubts: Doubt[] = [];
  for (let month = monthOf(first.from); month <= lastMonth; month = shiftMonth(month, 1)) {
    const { from, to } = monthRange(month);
    const cents = guaranteeOn(from, first, wages) - centsOf(earned.get(month) ?? []);
    // A day that the month's salary covers even if its period stops on the last Sunday.
    doubts.push(...doubtOf(first, 'below_guarantee', shiftDay(to, -6), { cents }));
  }
  return doubts;
}

function guaranteeOn(day: Day, { postings }: Engagement, wages: MinimumWages): number {
  return Math.round(GUARANTEED_HOURS * minimumWageOn(wages, day, postings[0]));
}

/** A salary of just the guarantee was topped up to it, whichever days it pays. */
export function isToppedUp(
  { paid, from, to }: PayRun,
  engagements: readonly Engagement[],
  wages: MinimumWages,
): boolean {
  const contract = engagements.find(
    (one) => one.postings[0].contractType === 'CDI_INT' && one.to >= mondayOf(from),
  );
  if (!contract || to < contract.from) return false;
  const tolerance = roundingCents(60 * GUARANTEED_HOURS);
  return isNear(paid.grossCents + paid.premiumsCents, guaranteeOn(to, contract, wages), tolerance);
}

function endedEarly(engagement: Engagement, all: readonly Engagement[]): Doubt[] {
  const { postings, lines, to } = engagement;
  const cut = postings
    .filter(({ cancellation }) => cancellation?.by === 'agency' || cancellation?.by === 'client')
    .at(-1);
  if (!cut || cut.endAt <= to || cut.contractType === 'CDI' || cut.contractType === 'CDI_INT')
    return [];

  const hours = lines
    .filter(({ kind }) => kind === 'hours')
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  if (new Set(hours.map(({ date }) => date)).size <= trialDaysOf(postings[0])) return [];
  const deadline = workingDayAfter(to, DAYS_TO_REPLACE, cut.terms.holidays);
  if (all.some((next) => to < next.from && next.from <= deadline && next.from <= next.to))
    return [];

  const term = shiftDay(to, Math.min(MAX_DAYS, daysBetween(to, cut.endAt)));
  const daysLeft = daysFromTo(shiftDay(to, 1), term).filter(isWeekday).length;
  const minutes = daysLeft * usualMinutesOf(lines, cut.terms.rules);
  const cents = priceOf(minutes, hours.at(-1)!.hourlyRateCents);
  return doubtOf(engagement, 'ended_early', to, { cents, minutes });
}

/** L1251-14: two days for a contract of up to a month, three up to two months, then five. */
function trialDaysOf({ startsOn, endAt }: Posting): number {
  if (endAt < monthsAfter(startsOn, 1)) return 2;
  return endAt < monthsAfter(startsOn, 2) ? 3 : 5;
}
