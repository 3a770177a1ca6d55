import { LRUCache } from 'lru-cache';

const MAX_RESULTS = 2000;

/** A pure function that keeps its results for the latest texts. Callers share them, and change none. */
export function remembered<Result extends NonNullable<unknown>>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new LRUCache<string, Result>({
    max: MAX_RESULTS,
    memoMethod: (text) => compute(text),
  });
  return (text) => results.memo(text);
}
