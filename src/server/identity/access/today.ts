import { dayIn, type Day } from '@shared/time';
import type { AccountContext } from './callers';

/** The day that it is where the caller lives. */
export function todayOf({ profile, now }: AccountContext): Day {
  return dayIn(profile.timeZone, now);
}
