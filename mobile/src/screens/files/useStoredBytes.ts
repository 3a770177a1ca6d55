import { useEffect, useState } from 'react';
import type { Refusal } from '@shared/api/refusal';
import { fileRoutes } from '@shared/files/routes';
import { asRefusal } from '../../data/api';
import { useOnline } from '../../data/connection';
import { download } from '../../data/transfers';

type Download = { progress: number } | { bytes: Uint8Array } | { error: Refusal };

/** Downloads a file into memory only, and starts again when the network comes back. */
export function useStoredBytes(storageKey: string): Download {
  const online = useOnline();
  const [state, setState] = useState<Download>({ progress: 0 });
  const arrived = 'bytes' in state;

  useEffect(() => {
    if (arrived) return;
    const line = new AbortController();
    const options = {
      signal: line.signal,
      onProgress: (progress: number) => setState({ progress }),
    };
    download(fileRoutes.download, { params: { storageKey } }, options).then(
      (bytes) => setState({ bytes }),
      (error) => line.signal.aborted || setState({ error: asRefusal(error) }),
    );
    return () => line.abort();
  }, [storageKey, online, arrived]);

  return state;
}
