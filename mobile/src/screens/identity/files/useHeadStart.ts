import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Route, RouteInput } from '@shared/api/route';
import { useOnline } from '../../../data/connection';
import { download, type Downloaded } from '../../../data/transfers';

/** Null if it was not needed or has failed: the viewer then fetches the file by its key. */
export type HeadStart = { progress: number } | Downloaded | null;

/**
 * Downloads a file while its `record` is being read, so that a screen that opens with neither
 * waits for one round trip. The viewer shows and keeps it only if that record names it.
 */
export function useHeadStart<R extends Route>(
  route: R,
  input: RouteInput<R>,
  record: object | undefined,
): HeadStart {
  const restoring = useIsRestoring();
  const online = useOnline();
  const [state, setState] = useState<HeadStart>(null);

  const begin = useEffectEvent((signal: AbortSignal) => {
    if (record) return;
    const onProgress = (progress: number): void => setState({ progress });
    onProgress(0);
    download(route, input, { signal, onProgress }).then(
      setState,
      () => signal.aborted || setState(null),
    );
  });

  useEffect(() => {
    if (restoring || !online) return;
    const line = new AbortController();
    begin(line.signal);
    return () => {
      line.abort();
      setState(null);
    };
  }, [restoring, online]);

  return state;
}
