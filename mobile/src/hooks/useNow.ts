import { useEffect, useState } from 'react';
import { dayIn, type Day, type Instant } from '@shared/time';
import { useFormat } from './useFormat';

/** The time, kept fresh, for a deadline or a countdown. */
export function useNow(everyMs = 30_000): Instant {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

export function useToday(): Day {
  return dayIn(useFormat().timeZone, useNow());
}
