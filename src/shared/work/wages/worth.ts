import type { ContractType } from '../../hiring/offers/offer';
import { groupBy, sumOf } from '../../lists';
import { daysBetween, daysFromTo, mondayOf, shiftDay, type Day } from '../../time';
import { earningsOf, minutesOf, wageLinesOf, type Earnings } from './calculation';
import type { PricedDay } from './lines';
import type { Premium } from './premiums';
import { payRulesOf, type PayRules } from './rules';
import { minutesOfShift, type PlannedShift } from './shifts';

const WORKING_DAYS = 5;

interface Plan {
  startDate: Day;
  endDate: Day | null;
  hourlyRateCents: number;
  weeklyMinutes: number;
  contractType: ContractType;
  payRules: Partial<PayRules>;
  premiums: Premium[];
  shifts: PlannedShift[];
}

/** What work that is only planned would earn, and on how many days. With no end, in its first week. */
export function worthOf(plan: Plan): Earnings & { days: number } {
  const { hourlyRateCents, premiums } = plan;
  const terms = { rules: payRulesOf(plan), rates: [], premiums, holidays: new Set<Day>() };
  const planned = plannedDays(plan);
  const days = planned.length > 0 ? planned : assumedDays(plan);
  const weeks = [...groupBy(days, ({ date }) => mondayOf(date))].map(([weekStart, inWeek]) => ({
    terms,
    weekStart,
    hourlyRateCents,
    baseRateCents: null,
    days: inWeek,
    extras: [],
  }));
  return { ...earningsOf(wageLinesOf(weeks), terms.rules), days: days.length };
}

function plannedDays({ shifts, startDate, endDate }: Plan): PricedDay[] {
  const counted = shifts.filter(({ date }) => endDate || daysBetween(startDate, date) < 7);
  return [...groupBy(counted, ({ date }) => date)].map(([date, ofDay]) => {
    const times = ofDay.map(minutesOfShift);
    return {
      date,
      minutes: minutesOf(times),
      nightMinutes: sumOf(times, (one) => one.nightMinutes),
    };
  });
}

/**
 * A fifth of the week's hours a day, five days a week at most: Monday to Friday, and a weekend on
 * which the work starts or ends.
 */
function assumedDays({ startDate, endDate, weeklyMinutes }: Plan): PricedDay[] {
  const from = endDate ? startDate : mondayOf(startDate);
  const to = endDate ?? shiftDay(from, WORKING_DAYS - 1);
  return [...groupBy(daysFromTo(from, to), mondayOf)].flatMap(([monday, dates]) => {
    const weekend = dates.filter((date) => daysBetween(monday, date) >= WORKING_DAYS);
    const worksWeekend = weekend.includes(from) || weekend.includes(to);
    return dates
      .filter((date) => worksWeekend || !weekend.includes(date))
      .slice(0, WORKING_DAYS)
      .map((date, rank) => ({ date, minutes: Math.floor((weeklyMinutes + rank) / WORKING_DAYS) }));
  });
}
