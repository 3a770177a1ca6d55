import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children once what is around them has been drawn. They load no sooner. */
export function Deferred({ children }: { children(): ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children();
}
