import type { Refusal } from '../../api/refusal';
import { daysFromTo, mondayOf, shiftDay, type Day } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import { statementRefusals } from './refusals';
import type { Difference, Lack, ReviewedStatement, Statement, WorkedDay } from './statement';

type Week = Pick<Statement, 'weekStart' | 'days'>;

export function daysOfWeek(weekStart: Day): Day[] {
  return daysFromTo(weekStart, shiftDay(weekStart, 6));
}

export function minutesOn(days: readonly WorkedDay[], date: Day): number {
  return minutesOf(days.filter((day) => day.date === date));
}

export function checkWeek({ weekStart, days }: Week): Refusal | null {
  if (mondayOf(weekStart) !== weekStart) return statementRefusals.week_not_monday();
  const dates = days.map(({ date }) => date);
  const outside = dates.find((date) => mondayOf(date) !== weekStart);
  if (outside) return statementRefusals.day_outside_week({ date: outside });
  const overlong = days.find(({ minutes, nightMinutes }) => (nightMinutes ?? 0) > minutes);
  if (overlong) return statementRefusals.night_exceeds_day({ date: overlong.date });
  const repeated = dates.find((date, index) => dates.indexOf(date) < index);
  return repeated ? statementRefusals.day_repeated({ date: repeated }) : null;
}

/** Those of the claimed days on which the statement says otherwise. */
export function disputedDays({ days }: Week, claimed: readonly WorkedDay[]): WorkedDay[] {
  return claimed.filter(({ date, minutes }) => minutes !== minutesOn(days, date));
}

export function shortDays({ differences }: ReviewedStatement): Difference[] {
  return differences.filter(({ notedMinutes, statedMinutes }) => notedMinutes > statedMinutes);
}

/** The lacks that would cost the worker money if they signed. */
export function costlyLacks({ lacks }: ReviewedStatement): Lack[] {
  return lacks.filter(({ kind }) => kind !== 'unlisted');
}

/** Whether a statement can be disputed though all of its hours are right. */
function fallsShortOfTerms({
  lacks,
  hourlyRateCents,
  assignmentRateCents,
}: ReviewedStatement): boolean {
  return lacks.length > 0 || hourlyRateCents < assignmentRateCents;
}

export function checkDispute(statement: ReviewedStatement, claimed: WorkedDay[]): Refusal | null {
  if (disputedDays(statement, claimed).length === 0 && !fallsShortOfTerms(statement))
    return statementRefusals.nothing_disputed();
  return checkWeek({ weekStart: statement.weekStart, days: claimed });
}

interface Surroundings {
  /** The days on the worker's other statements for that week. */
  statedElsewhere: readonly WorkedDay[];
  /** Whether a day that the statement leaves empty could only belong on it. */
  answersFor(date: Day): boolean;
}

/** The days on which the diary and a statement disagree. A day that was not noted is not one. */
export function differencesWith(
  noted: readonly WorkedDay[],
  { days }: Week,
  { statedElsewhere, answersFor }: Surroundings,
): Difference[] {
  return noted.flatMap(({ date, minutes }) => {
    const statedMinutes = minutesOn(days, date);
    const elsewhere = minutesOn(statedElsewhere, date);
    if (statedMinutes === 0 && (elsewhere > 0 || !answersFor(date))) return [];
    // On a day with two assignments, the diary may hold either shift, or both.
    if ([statedMinutes, elsewhere, statedMinutes + elsewhere].includes(minutes)) return [];
    return {
      date,
      statedMinutes,
      notedMinutes: minutes > elsewhere ? minutes - elsewhere : minutes,
    };
  });
}
