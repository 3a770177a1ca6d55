import type { ContractType } from '../../hiring/offers/offer';
import { daysBetween, daysFromTo, mondayOf, shiftDay, type Day } from '../../time';
import { earningsOf, type Earnings } from './calculation';
import { payRulesOf } from './rules';

const WORKING_DAYS = 5;

interface Terms {
  startDate: Day;
  endDate: Day | null;
  hourlyRateCents: number;
  /** The legal week if null. */
  weeklyMinutes: number | null;
  contractType: ContractType;
}

/**
 * What work that is only planned would earn, with its hours spread from Monday to Friday, or over
 * a weekend that is all there is. With no end date, it is what one full week earns.
 */
export function worthOf(terms: Terms): Earnings {
  const { startDate, endDate, hourlyRateCents } = terms;
  const rules = payRulesOf(terms);
  const weeklyMinutes = terms.weeklyMinutes ?? rules.normalMinutes;
  const monday = mondayOf(startDate);
  const dates = endDate ? daysFromTo(startDate, endDate) : daysFromTo(monday, shiftDay(monday, 6));
  const days = dates.map((date) => {
    const weekStart = mondayOf(date);
    return { date, weekStart, rank: daysBetween(weekStart, date) };
  });
  const weekdays = days.filter(({ rank }) => rank < WORKING_DAYS);
  const weeks = (weekdays.length > 0 ? weekdays : days).map(({ date, weekStart, rank }) => {
    const minutes = Math.floor((weeklyMinutes + (rank % WORKING_DAYS)) / WORKING_DAYS);
    return { weekStart, hourlyRateCents, days: [{ date, minutes }] };
  });
  return earningsOf(weeks, rules);
}
