import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Refusal } from '@shared/api/refusal';
import type { Route } from '@shared/api/route';
import { fileRoutes } from '@shared/identity/files/routes';
import { asRefusal } from '../../../data/api';
import { useOnline } from '../../../data/connection';
import { download } from '../../../data/transfers';
import { useServices } from '../../../services';

/** A route that takes no input, for a file that the server makes and does not store. */
export type FileMaker = Omit<Route, 'params' | 'query' | 'body'>;

type Download = { progress: number } | { bytes: Uint8Array } | { error: Refusal };

/**
 * A key's bytes never change, so the phone's copy serves unless `afresh`. A download starts again
 * when the network comes back.
 */
export function useStoredBytes(storageKey: string, afresh: boolean, madeBy?: FileMaker): Download {
  const { files } = useServices();
  const online = useOnline();
  const [state, setState] = useState<Download>({ progress: 0 });
  const arrived = 'bytes' in state;

  useEffect(() => {
    if (arrived) return;
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (progress: number) => setState({ progress }),
    };

    // A disk that is full or has been cleared costs only the copy.
    async function obtain(): Promise<Uint8Array> {
      const copy = !afresh && (await files.readCopy(storageKey).catch(noop));
      if (copy) return copy;
      const bytes = madeBy
        ? await download(madeBy, {}, options)
        : await download(fileRoutes.download, { params: { storageKey } }, options);
      if (!controller.signal.aborted) files.writeCopy(storageKey, bytes).catch(noop);
      return bytes;
    }

    obtain().then(
      (bytes) => setState({ bytes }),
      (error) => controller.signal.aborted || setState({ error: asRefusal(error) }),
    );
    return () => controller.abort();
  }, [files, storageKey, madeBy, afresh, online, arrived]);

  return state;
}
