import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../../../data/session';
import { useOnBackground } from '../../../hooks';
import { useDestinations } from '../../../navigation/destinations';
import { useServices } from '../../../services';

/** Deletes the copies of the vault's files as it locks, and of those whose record has gone. */
export function CopySweeper(): null {
  const { files } = useServices();
  const { features } = useDestinations();
  const workerRef = useProfile()?.workerRef;

  function sweep(): void {
    void files.clearCopies(features.flatMap((feature) => feature.lastingFiles?.() ?? []));
  }

  useOnBackground(sweep);
  // On unlinking, and at the start, since the app may have been killed while the vault was open.
  const sweepNow = useEffectEvent(sweep);
  useEffect(() => sweepNow(), [workerRef]);
  return null;
}
