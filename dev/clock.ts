import type { Instant } from '@shared/time';

export interface MovableClock {
  now(): Date;
  set(instant: Instant): void;
  advance(ms: number): void;
  reset(): void;
}

/** It keeps running from wherever it is put. */
export function movableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
    advance: (ms) => void (offset += ms),
    reset: () => void (offset = 0),
  };
}
