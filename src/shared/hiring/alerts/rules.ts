import type { Refusal } from '../../api/refusal';
import { dayIn, instantAt, MINUTE_MS, shiftDay, shiftInstant, type Instant } from '../../time';
import { hasPlace, type Criteria } from '../search/criteria';
import { MAX_ACTIVE_ALERTS, MAX_ALERTS, type Alert } from './alert';
import { alertRefusals } from './refusals';

const INSTANT_GAP_MS = 5 * MINUTE_MS;
const DAILY_TIME = '08:00';

export function checkCriteria(criteria: Criteria): Refusal | null {
  const isNarrowed = criteria.keywords !== '' || criteria.trades.length > 0 || hasPlace(criteria);
  return isNarrowed ? null : alertRefusals.alert_too_broad();
}

/** Whether an alert fits beside the user's other ones. */
export function checkRoom(
  { active }: Pick<Alert, 'active'>,
  others: Pick<Alert, 'active'>[],
): Refusal | null {
  if (active && others.filter((other) => other.active).length >= MAX_ACTIVE_ALERTS) {
    return alertRefusals.alert_limit();
  }
  return others.length >= MAX_ALERTS ? alertRefusals.alert_list_full() : null;
}

/**
 * From when an alert may announce what arrived at `foundAt`. A morning missed during a stop is
 * made up for later that day, but never in the night before the next one.
 */
export function sendingTime(
  { frequency, lastSentAt }: Pick<Alert, 'frequency' | 'lastSentAt'>,
  { timeZone, foundAt, now }: { timeZone: string; foundAt: Instant; now: Instant },
): Instant {
  if (frequency === 'instant') return lastSentAt ? shiftInstant(lastSentAt, INSTANT_GAP_MS) : now;
  const today = dayIn(timeZone, now);
  const morning = instantAt(timeZone, today, DAILY_TIME);
  const tooLate = foundAt > morning || (lastSentAt !== null && lastSentAt >= morning);
  return tooLate ? instantAt(timeZone, shiftDay(today, 1), DAILY_TIME) : morning;
}
