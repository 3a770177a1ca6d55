import { DAY_MS, dayIn, instantAt, shiftDay, shiftInstant, type Instant } from '@shared/time';
import { dayKeys } from './keys';

export interface Today {
  todayFrom: Instant;
  /** Tomorrow's first moment. */
  todayUntil: Instant;
  /** A tsquery that all of today's offers match, and a few others. */
  todayKeys: string;
  /** The same, with yesterday's. */
  recentKeys: string;
}

// Working out a zone's midnight costs more than a search does.
const days = new Map<string, Today>();

export function todayIn(timeZone: string, now: Instant): Today {
  const zone = timeZone.toLowerCase();
  const known = days.get(zone);
  if (known && known.todayFrom <= now && now < known.todayUntil) return known;

  const day = dayIn(zone, now);
  const todayFrom = instantAt(zone, day);
  const todayUntil = instantAt(zone, shiftDay(day, 1));
  const keysSince = (from: Instant): string => dayKeys(from, todayUntil).join('|');
  const today = {
    todayFrom,
    todayUntil,
    todayKeys: keysSince(todayFrom),
    recentKeys: keysSince(shiftInstant(todayFrom, -DAY_MS)),
  };
  days.set(zone, today);
  return today;
}
