import { HOUR_MS, shiftInstant, type Instant } from '../../time';
import { isStanding, type Schedule } from './schedule';

/** From this long before its start, a worker is on their way to an assignment. */
const SETTING_OFF_MS = 3 * HOUR_MS;

/** The assignment that the home leads to: the latest to have begun or to be about to, else the next. */
export function assignmentAtHand<Item extends Schedule>(
  assignments: readonly Item[],
  timeZone: string,
  now: Instant,
): Item | null {
  const standing = assignments
    .filter((one) => isStanding(one, timeZone, now))
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  const soon = shiftInstant(now, SETTING_OFF_MS);
  return standing.filter(({ startAt }) => startAt <= soon).at(-1) ?? standing[0] ?? null;
}
