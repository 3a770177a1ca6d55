import { sumOf } from '@shared/lists';
import { isWithin, mondayOf, monthRange, shiftDay, shiftMonth } from '@shared/time';
import { weekOf, type Week } from '../../dev/fixtures/week';

export interface Posting {
  endAt: string;
  weeks: Week[];
}

/** Back-to-back assignments from 4 January 2027, each given as the hours of its weeks. */
export function postingsOf(assignments: number[][][], rateOf: (week: number) => number): Posting[] {
  let week = 0;
  return assignments.map((hours) => ({
    weeks: hours.map((days) => weekOf(shiftDay('2027-01-04', 7 * week), days, rateOf(week++))),
    endAt: shiftDay('2027-01-04', 7 * week - 2),
  }));
}

export const HABITS = ['byDay', 'extraWithSunday', 'overtimeWithSunday', 'wholeWeeks'] as const;

/**
 * A correct payroll for 2027, which shares no code with the check. It works in fractions of a
 * cent and rounds once a month, and counts premiums towards IFM and ICCP.
 */
export function runPayroll(
  postings: Posting[],
  habit: (typeof HABITS)[number] = 'byDay',
  dailyPremiumCents = 450,
) {
  const items = postings.flatMap(({ weeks, endAt }) => {
    const earned = weeks.flatMap(({ weekStart, days, hourlyRateCents }) => {
      const sunday = [shiftDay(weekStart, 6), endAt].sort()[0]!;
      const perMinute = hourlyRateCents / 60;
      let total = 0;
      return days.flatMap(({ date, minutes }) => {
        total += minutes;
        const past = (hours: number) => Math.min(minutes, Math.max(0, total - hours * 60));
        const overtimeOn = habit === 'overtimeWithSunday' ? sunday : date;
        const extraOn = habit === 'extraWithSunday' ? sunday : overtimeOn;
        return [
          {
            on: date,
            minutes: minutes - past(35),
            gross: (minutes - past(35)) * perMinute,
            premiums: dailyPremiumCents,
          },
          { on: overtimeOn, minutes: past(35), gross: past(35) * perMinute, premiums: 0 },
          { on: extraOn, minutes: 0, gross: (past(35) + past(43)) * 0.25 * perMinute, premiums: 0 },
        ].map((item) => ({ ...item, base: 0 }));
      });
    });
    const base = sumOf(earned, (item) => item.gross + item.premiums);
    return [...earned, { on: endAt, minutes: 0, gross: 0, premiums: 0, base }];
  });

  return Array.from({ length: 12 }, (_, index) => {
    const period = shiftMonth('2027-01', index);
    const month = monthRange(period);
    const weeks = { from: mondayOf(month.from), to: shiftDay(mondayOf(shiftDay(month.to, 1)), -1) };
    const range = habit === 'wholeWeeks' ? weeks : month;
    const due = items.filter(({ on }) => isWithin(range, on));
    return {
      period,
      periodFrom: range.from,
      periodTo: range.to,
      paidOn: shiftDay(month.to, 12),
      minutes: sumOf(due, (item) => item.minutes),
      grossCents: Math.round(sumOf(due, (item) => item.gross)),
      premiumsCents: sumOf(due, (item) => item.premiums),
      ifmCents: Math.round(sumOf(due, (item) => item.base * 0.1)),
      iccpCents: Math.round(sumOf(due, (item) => item.base * 0.11)),
    };
  });
}
