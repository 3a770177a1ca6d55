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
    mayBeOvertime = false,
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
      mayBeOvertime,
      cents,
    });
  }

  let [listed, worked] = [0, 0];
  for (const { day, week } of daysInOrder(statements)) {
    const { rules, holidays } = week.terms;
    const counted = holidaysCount || !holidays.has(day.date) ? day.minutes : 0;
    listed += day.minutes;
    worked += counted;
    const overtime = partOf(counted, worked - rules.normalMinutes);
    const secondBand = partOf(counted, worked - rules.normalMinutes - rules.firstBandMinutes);
    const pastNormal = partOf(day.minutes, listed - rules.normalMinutes);
    add(week, day, 'hours', day.minutes - pastNormal);
    add(week, day, 'hours', pastNormal - overtime, 0, true);
    add(week, day, 'hours', overtime - secondBand, rules.firstBandPercent);
    add(week, day, 'hours', secondBand, rules.secondBandPercent);
    add(week, day, 'holiday', day.holidayMinutes ?? 0);
  }
  return lines;
}

/** What a day has of the time by which its week has passed a threshold. */
function partOf(dayMinutes: number, pastMinutes: number): number {
  return Math.min(dayMinutes, Math.max(0, pastMinutes));
}
