import { useEffect, useState } from 'react';

/** False until the first frame unless `atOnce`, for what can wait behind the first screen. */
export function useDrawn(atOnce = false): boolean {
  const [drawn, setDrawn] = useState(atOnce);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
