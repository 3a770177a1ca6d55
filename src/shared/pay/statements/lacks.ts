import { groupBy, sumOf } from '../../lists';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { WageLine, WorkedWeek } from '../../work/wages/lines';
import { contractLinesOf, extrasFor } from '../../work/wages/premiumLines';
import { minutesOfShift, type PlannedShift } from '../../work/wages/shifts';
import { roundingCents } from '../account/rounding';
import type { Lack } from './statement';

/**
 * The premiums that the contract gives and a statement lacks. `wholeWeek` has its assignment's
 * statements for that week. `shifts`, planned or noted, tell which hours were at night.
 */
export function premiumsLacking(
  statement: WorkedWeek,
  wholeWeek: readonly WorkedWeek[],
  shifts: readonly PlannedShift[],
): Lack[] {
  const rounding = roundingCents(minutesOf(statement.days));
  const byContract = contractLinesOf(wholeWeek);
  const withNights = contractLinesOf(
    wholeWeek.map((week) => (week === statement ? atNight(week, shifts) : week)),
  );
  const isOwn = ({ date }: WageLine): boolean =>
    statement.days.some((day) => day.date === date && day.minutes > 0);

  return [...groupBy(withNights, ({ source }) => source)].flatMap(([premium, lines]): Lack[] => {
    if (!premium || !lines.some(isOwn)) return [];
    const listed = extrasFor(premium, statement, wholeWeek);
    const counted =
      listed.length > 0 ? listed : byContract.filter(({ source }) => source === premium);
    const ownCents = centsOf(lines.filter(isOwn));
    // What the rest of the week lacks is for its own statement to flag.
    const cents = Math.min(
      centsOf(lines) - centsOf(counted),
      ownCents - centsOf(extrasFor(premium, statement, [statement])),
    );
    const about = { label: premium.label, date: null };
    if (cents > rounding)
      return [{ ...about, kind: listed.length > 0 ? 'premium' : 'nightHours', cents }];
    return listed.length > 0 ? [] : [{ ...about, kind: 'unlisted', cents: ownCents }];
  });
}

/** Only days that state no night hours at all: an agreement may set the night's bounds otherwise. */
function atNight(week: WorkedWeek, shifts: readonly PlannedShift[]): WorkedWeek {
  const days = week.days.map((day) => {
    const worked = shifts.filter(({ date }) => date === day.date);
    if (worked.length === 0 || day.nightMinutes) return day;
    const nightMinutes = sumOf(worked, (shift) => minutesOfShift(shift).nightMinutes);
    return { ...day, nightMinutes: Math.min(day.minutes, nightMinutes) };
  });
  return { ...week, days };
}
