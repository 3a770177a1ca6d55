import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Refusal } from '@shared/api/refusal';
import { fileRoutes } from '@shared/identity/files/routes';
import { asRefusal } from '../../../data/api';
import { useOnline } from '../../../data/connection';
import { download } from '../../../data/transfers';
import { useServices } from '../../../services';
import type { HeadStart } from './useHeadStart';

type Download = { progress: number } | { bytes: Uint8Array } | { error: Refusal };

/**
 * A key's bytes never change, so the phone's copy serves unless `afresh`. A download starts again
 * when the network comes back.
 */
export function useStoredBytes(
  storageKey: string,
  headStart: HeadStart,
  afresh: boolean,
): Download {
  const { files } = useServices();
  const online = useOnline();
  const [state, setState] = useState<Download>({ progress: 0 });
  const arrived = 'bytes' in state;
  const awaited = headStart !== null && 'progress' in headStart;
  // A proxy may have made the ETag weak.
  const brought = !awaited && headStart?.etag?.includes(storageKey) ? headStart : null;

  useEffect(() => {
    if (arrived || awaited) return;
    const line = new AbortController();
    const options = {
      signal: line.signal,
      onProgress: (progress: number) => setState({ progress }),
    };

    // A disk that is full or has been cleared costs only the copy.
    async function obtain(): Promise<Uint8Array> {
      const copy = !afresh && (await files.readCopy(storageKey).catch(noop));
      if (copy) return copy;
      const { bytes } =
        brought ?? (await download(fileRoutes.download, { params: { storageKey } }, options));
      if (!line.signal.aborted) files.writeCopy(storageKey, bytes).catch(noop);
      return bytes;
    }

    obtain().then(
      (bytes) => setState({ bytes }),
      (error) => line.signal.aborted || setState({ error: asRefusal(error) }),
    );
    return () => line.abort();
  }, [files, storageKey, afresh, online, arrived, awaited, brought]);

  return awaited ? headStart : state;
}
