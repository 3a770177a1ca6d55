import { groupBy } from '../../lists';
import { isWeekday, isWithin, mondayOf, shiftDay, type Day } from '../../time';
import { centsOf } from '../../work/wages/calculation';
import { priceOf, rateOf, type WageLine } from '../../work/wages/lines';
import { timeLinesOf } from '../../work/wages/timeLines';
import { doubtOf, usualMinutesOf, type Doubt } from './doubt';
import type { Engagement } from './engagements';

type Weeks = Map<Day, [WageLine, ...WageLine[]]>;

const WEEKS_AROUND = [-14, -7, 7, 14];

/** Public holidays that the statements omit, and those that they show as worked. */
export function holidayDoubtsOf(engagement: Engagement): Doubt[] {
  const holidays = new Set<Day>();
  for (const { terms } of engagement.postings) {
    for (const day of terms.holidays) if (isWithin(engagement, day)) holidays.add(day);
  }
  if (holidays.size === 0) return [];
  const weeks = groupBy(engagement.lines, ({ week }) => week.weekStart);

  return [...groupBy([...holidays], mondayOf)].flatMap(([monday, days]) => {
    const lines = weeks.get(monday);
    if (!lines) return [];
    const isWorked = lines.some(({ kind, date }) => kind === 'hours' && days.includes(date));
    return [
      ...days.flatMap((day) =>
        hasTime(lines, day)
          ? labourDay(engagement, lines, day)
          : omitted(engagement, weeks, lines, day),
      ),
      ...(isWorked ? overtimeFromHolidays(engagement, lines) : []),
    ];
  });
}

/** It is paid if the client's own staff are paid for it (L1251-18). */
function omitted(
  engagement: Engagement,
  weeks: Weeks,
  lines: [WageLine, ...WageLine[]],
  date: Day,
): Doubt[] {
  if (!isUsuallyWorked(engagement, weeks, date)) return [];
  const [{ week }] = lines;
  const around = WEEKS_AROUND.flatMap((days) => weeks.get(shiftDay(week.weekStart, days)) ?? []);
  const minutes = usualMinutesOf([...lines, ...around], week.terms.rules);
  const cents = priceOf(minutes, rateOf(week, { date, minutes }));
  return doubtOf(engagement, 'holiday_unpaid', date, { cents, minutes });
}

/** By the same day of the weeks around. With none to go by, Monday to Friday. */
function isUsuallyWorked(engagement: Engagement, weeks: Weeks, day: Day): boolean {
  const worked = WEEKS_AROUND.flatMap((days) => {
    const other = shiftDay(day, days);
    const lines = weeks.get(mondayOf(other));
    const tells = lines && isWithin(engagement, other) && !lines[0].week.terms.holidays.has(other);
    return tells ? hasTime(lines, other) : [];
  });
  if (worked.length === 0) return isWeekday(day);
  return isWeekday(day) ? worked.includes(true) : !worked.includes(false);
}

/** 1 May worked is paid twice (L3133-6), which a contract's holiday premium may already do. */
function labourDay(engagement: Engagement, lines: readonly WageLine[], day: Day): Doubt[] {
  if (!day.endsWith('-05-01')) return [];
  const ofDay = lines.filter(({ date }) => date === day);
  const hours = ofDay.filter(({ kind }) => kind === 'hours');
  const premiums = ofDay.filter(
    ({ source }) => source && 'per' in source && source.per === 'holidayHour',
  );
  if (centsOf(premiums) >= centsOf(hours) - 1) return [];
  return hours.flatMap((line) => doubtOf(engagement, 'holiday_worked', day, line));
}

function overtimeFromHolidays(engagement: Engagement, lines: readonly WageLine[]): Doubt[] {
  const ifWorked = timeLinesOf([...new Set(lines.map(({ week }) => week))], true);
  const last = ifWorked.filter(({ overtimePercent }) => overtimePercent > 0).at(-1);
  const cents = centsOf(ifWorked) - centsOf(lines.filter(({ source }) => !source));
  return last ? doubtOf(engagement, 'holiday_worked', last.date, { cents }) : [];
}

function hasTime(lines: readonly WageLine[], day: Day): boolean {
  return lines.some(({ date, minutes }) => date === day && minutes > 0);
}
