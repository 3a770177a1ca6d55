import {
  daysInOrder,
  priceOf,
  rateOf,
  type PricedDay,
  type WageLine,
  type WorkedWeek,
} from './lines';

/**
 * Prices the time of one week, given its statements. A week's overtime is its last hours.
 *
 * Hours on a public holiday make no overtime unless `holidaysCount`: agencies put a paid day off in
 * the same column as a day worked, so they prove nothing.
 */
export function timeLinesOf(statements: readonly WorkedWeek[], holidaysCount = false): WageLine[] {
  const lines: WageLine[] = [];

  function add(
    week: WorkedWeek,
    day: PricedDay,
    kind: 'hours' | 'holiday',
    minutes: number,
    overtimePercent = 0,
  ): void {
    if (minutes <= 0) return;
    const hourlyRateCents = rateOf(week, day);
    // It is the week's total at each price that is rounded, so a day takes what it adds to that.
    let before = 0;
    for (const line of lines) {
      const samePrice =
        line.hourlyRateCents === hourlyRateCents && line.overtimePercent === overtimePercent;
      if (samePrice && line.kind === kind) before += line.minutes;
    }
    const cents =
      priceOf(before + minutes, hourlyRateCents, overtimePercent) -
      priceOf(before, hourlyRateCents, overtimePercent);
    lines.push({
      week,
      date: day.date,
      kind,
      source: null,
      minutes,
      hourlyRateCents,
      overtimePercent,
      cents,
    });
  }

  let worked = 0;
  for (const { day, week } of daysInOrder(statements)) {
    const { rules, holidays } = week.terms;
    const counted = holidaysCount || !holidays.has(day.date) ? day.minutes : 0;
    worked += counted;
    const overtime = Math.min(counted, Math.max(0, worked - rules.normalMinutes));
    const secondBand = Math.min(
      counted,
      Math.max(0, worked - rules.normalMinutes - rules.firstBandMinutes),
    );
    add(week, day, 'hours', day.minutes - overtime);
    add(week, day, 'hours', overtime - secondBand, rules.firstBandPercent);
    add(week, day, 'hours', secondBand, rules.secondBandPercent);
    add(week, day, 'holiday', day.holidayMinutes ?? 0);
  }
  return lines;
}
