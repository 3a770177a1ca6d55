import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services';

let mounted = 0;

/** Keeps the screen out of the phone's app switcher, until the last component that asks has gone. */
export function useHiddenInSwitcher(): void {
  const { hideInSwitcher } = useServices();
  useEffect(() => {
    // Android refuses these once it has taken the app's window away, when nothing is on show.
    if (++mounted === 1) hideInSwitcher(true).catch(noop);
    return () => {
      if (--mounted === 0) hideInSwitcher(false).catch(noop);
    };
  }, [hideInSwitcher]);
}
