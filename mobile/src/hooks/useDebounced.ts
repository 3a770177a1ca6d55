import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** What was typed, as of the last pause in the typing. */
export function useDebounced(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
