import type { AxiosProgressEvent } from 'axios';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { fileRoutes } from '@shared/identity/files/routes';
import type { StoredFile, UploadPurpose } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { FileLabel, FileService } from '../services/files';
import { call, networkRefusals, TIMEOUT_MS, type CallOptions } from './api';
import { reportReach } from './connection';
import { onWipe } from './session';

interface TransferOptions extends CallOptions {
  signal?: AbortSignal;
  /** From 0 to 1. It is not called for an answer whose length is unknown. */
  onProgress?(fraction: number): void;
}

onWipe(async ({ files }) => {
  await files.clearCopies([]);
  for (const id of await files.keptIds()) await files.forget(id);
});

export interface Downloaded {
  bytes: Uint8Array;
  etag: string | undefined;
}

/** Calls any route that answers with a file. */
export async function download<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: TransferOptions = {},
): Promise<Downloaded> {
  const answer: unknown = await transfer(route, input, {
    ...options,
    responseType: 'arraybuffer',
    transformResponse: (data: ArrayBuffer, { etag }) => ({ bytes: new Uint8Array(data), etag }),
  });
  return answer as Downloaded;
}

export async function uploadKept(
  files: FileService,
  purpose: UploadPurpose,
  kept: FileLabel & { id: string },
  options: TransferOptions,
): Promise<StoredFile> {
  const part = await files.formPart(kept.id, kept);
  if (!part) throw fileRefusals.file_damaged();
  const data = new FormData();
  data.append('file', part);
  return transfer(fileRoutes.upload, { query: { purpose } }, { ...options, data });
}

/** A call that may take any time, as long as it never stands still for as long as a timeout. */
async function transfer<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { signal, onProgress, ...options }: TransferOptions,
): Promise<RouteOutput<R>> {
  const line = new AbortController();
  const hangUp = (): void => line.abort();
  let timer = setTimeout(hangUp, TIMEOUT_MS);
  signal?.addEventListener('abort', hangUp);
  if (signal?.aborted) hangUp();

  function advance({ progress }: AxiosProgressEvent): void {
    // axios throttles these events, so one can come after the end.
    if (line.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(hangUp, TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  }

  try {
    const watch = route.upload ? { onUploadProgress: advance } : { onDownloadProgress: advance };
    return await call(route, input, { ...options, ...watch, timeout: 0, signal: line.signal });
  } catch (error) {
    const stalled = line.signal.aborted && !signal?.aborted;
    if (!stalled) throw error;
    reportReach(false);
    throw networkRefusals.offline();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', hangUp);
    hangUp();
  }
}
