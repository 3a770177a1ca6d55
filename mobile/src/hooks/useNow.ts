import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayIn, type Day, type Instant } from '@shared/time';
import { useFormat } from './useFormat';

/** The time, kept fresh, for a deadline or a countdown. */
export function useNow(everyMs = 30_000): Instant {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const tick = (): void => setNow(new Date().toISOString());
    const timer = setInterval(tick, everyMs);
    // Timers stop in the background, where the app may have spent the night.
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [everyMs]);
  return now;
}

export function useToday(): Day {
  return dayIn(useFormat().timeZone, useNow());
}
