import { isPublicHoliday } from '@server/work/wages/holidays';
import { daysOfWeek } from '@shared/pay/statements/rules';
import type { StatedDay } from '@shared/pay/statements/statement';
import { daysBetween, isWithin, mondayOf, shiftDay, type Day, type DayRange } from '@shared/time';
import { BUNDLED_MINIMUM_WAGES, minimumWageOn } from '@shared/work/wages/minimumWage';
import { NIGHT, SITES, type Site } from '../sites';

const WEEKS_LONG = [9, 6, 12, 7, 10];
const WEEKS_BETWEEN = [0, 1, 0, 3, 1];
const YEARLY_RISE = 1.02;

/** The assignment of this rank renews the one before it. */
export const RENEWAL_RANK = 2;

/** Hours from Monday, for this week, last week, and so on back. */
const WEEKS = [
  [7, 7, 7.5, 7, 7],
  [8, 8, 8, 8, 7],
  [7, 7, 7, 7, 7],
  [7.5, 8, 7, 7.5, 7],
  [7, 7, 7, 7, 7],
  [9, 9, 9, 9, 8],
  [7, 8, 7, 7, 6.5],
];

export interface Posting extends DayRange {
  /** 0 is today's assignment, 1 the one before, and -1 the next. */
  rank: number;
  site: Site;
  hourlyRateCents: number;
  sickLeave: DayRange | null;
  renews?: Posting;
}

/** Assignments from Monday to Friday. Today's is in its fourth week, and ends next week. */
export function careerOf(today: Day, years: number): Posting[] {
  function posting(rank: number, from: Day, weeks: number): Posting {
    const site = SITES.at((rank > RENEWAL_RANK ? rank - 1 : rank) % SITES.length)!;
    const to = shiftDay(from, 7 * weeks - 3);
    const minimum = minimumWageOn(BUNDLED_MINIMUM_WAGES, to, { contractType: 'INTERIM' });
    const age = Math.trunc(daysBetween(from, today) / 365);
    return {
      rank,
      site,
      from,
      to,
      hourlyRateCents: Math.max(minimum, Math.round(site.hourlyRateCents / YEARLY_RISE ** age)),
      sickLeave: rank % 5 === 3 ? { from: shiftDay(from, 22), to: shiftDay(from, 24) } : null,
    };
  }

  let from = shiftDay(mondayOf(today), -21);
  const career = [posting(0, from, 5), posting(-1, shiftDay(from, 35), 4)];
  for (let rank = 1; daysBetween(from, today) < 365 * years + 7; rank += 1) {
    const turn = (rank - 1) % WEEKS_LONG.length;
    from = shiftDay(from, -7 * (WEEKS_LONG[turn]! + WEEKS_BETWEEN[turn]!));
    career.unshift(posting(rank, from, WEEKS_LONG[turn]!));
  }
  return career.map((one, index) =>
    one.rank === RENEWAL_RANK ? { ...one, renews: career[index - 1] } : one,
  );
}

/** A week's days, with its public holidays paid and not worked. */
export function workedIn({ sickLeave, site }: Posting, weekStart: Day, today: Day): StatedDay[] {
  const hours = WEEKS[(daysBetween(weekStart, mondayOf(today)) / 7) % WEEKS.length]!;
  return daysOfWeek(weekStart)
    .map((date, index) => ({ date, minutes: 60 * (hours[index] ?? 0) }))
    .filter(({ date, minutes }) => minutes > 0 && (!sickLeave || !isWithin(sickLeave, date)))
    .map(({ date, minutes }) => {
      if (isPublicHoliday(null, date)) return { date, minutes: 0, holidayMinutes: 7 * 60 };
      return { date, minutes, ...(site.hours === NIGHT && { nightMinutes: minutes }) };
    });
}
