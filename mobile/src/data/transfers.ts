import type { AxiosProgressEvent } from 'axios';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { fileRoutes } from '@shared/identity/files/routes';
import type { StoredFile, UploadPurpose } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { FileLabel, FileService } from '../services/files';
import { call, TIMEOUT_MS, type CallOptions } from './api';
import { reportReach } from './connection';
import { networkRefusals } from './failures';

interface TransferOptions extends CallOptions {
  signal?: AbortSignal;
  /** From 0 to 1. It is not called for an answer whose length is unknown. */
  onProgress?(fraction: number): void;
}

/** Calls any route that answers with a file. */
export async function download<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: TransferOptions = {},
): Promise<Uint8Array> {
  const answer: unknown = await transfer(route, input, {
    ...options,
    responseType: 'arraybuffer',
  });
  return new Uint8Array(answer as ArrayBuffer);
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
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  function advance({ progress }: AxiosProgressEvent): void {
    // axios throttles these events, so one can come after the end.
    if (controller.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(abort, TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  }

  try {
    const watch = route.upload ? { onUploadProgress: advance } : { onDownloadProgress: advance };
    return await call(route, input, {
      ...options,
      ...watch,
      timeout: 0,
      signal: controller.signal,
    });
  } catch (error) {
    const stalled = controller.signal.aborted && !signal?.aborted;
    if (!stalled) throw error;
    reportReach('silent');
    throw networkRefusals.offline();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    abort();
  }
}
