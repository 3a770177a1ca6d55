import { DAY_MS, HOUR_MS, type Instant } from '@shared/time';

// An entry's keys are the stems of its offer, and these. No stem starts with a sign.

/** The function `search_query` writes these too. */
export function titleKey(stem: string): string {
  return `^${stem}`;
}

export function cellKey(cell: number): string {
  return `@${cell}`;
}

/** Days start at midnight in a French summer, so today's keys take in little of yesterday. */
function dayOf(instant: Instant): number {
  return Math.floor((Date.parse(instant) + 2 * HOUR_MS) / DAY_MS);
}

export function dayKey(instant: Instant): string {
  return `#${dayOf(instant)}`;
}

/** The keys of every day that a span touches. */
export function dayKeys(from: Instant, until: Instant): string[] {
  const first = dayOf(from);
  return Array.from({ length: dayOf(until) - first + 1 }, (_, days) => `#${first + days}`);
}
