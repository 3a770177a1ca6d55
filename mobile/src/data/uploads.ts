import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { refusalBodySchema, type Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { formatFor } from '@shared/format';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { slotSchema } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { leaveInputSchema } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import type { FileContent, FileService } from '../services/files';
import { asRefusal, call, isTransient } from './api';
import { refreshPersonalData } from './cache';
import { useProfile, useSession } from './session';
import { uploadKept } from './transfers';
import { isKeptForUnsent, unsentStore } from './unsent';

const targetSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('cv') }),
  z.object({ purpose: z.literal('document'), slot: slotSchema }),
  z.object({
    purpose: z.literal('leave'),
    absence: leaveInputSchema.omit({ attachmentKey: true }),
  }),
]);
export type UploadTarget = z.infer<typeof targetSchema>;

const uploadSchema = targetSchema.and(
  z.object({
    id: z.string(),
    profileId: z.string(),
    fileName: z.string(),
    mime: z.string(),
    idempotencyKey: z.string(),
    /** Set once the server has the bytes. */
    storageKey: z.string().nullable().catch(null),
    refusal: refusalBodySchema.extend({ status: z.int() }).nullable().catch(null),
  }),
);
export type Upload = z.infer<typeof uploadSchema>;

interface Line {
  token: string;
  signal: AbortSignal;
}

/** By id, in the order in which they were queued. */
const useQueue = unsentStore('uploads', uploadSchema, {
  willBeLost: 'uploads.willBeLost',
  wasLost: 'uploads.wasLost',
  earlierLayout: z
    .object({ uploads: z.array(z.unknown()) })
    .transform(({ uploads }) =>
      Object.fromEntries(
        uploads.map((upload, at) => [(upload as Upload | null)?.id ?? at, upload]),
      ),
    ),
});

/** How the upload in hand is doing. Each new `attempt` sends it again. */
export const useSending = create<{
  id: string | null;
  progress: number;
  failed: boolean;
  attempt: number;
}>(() => ({ id: null, progress: 0, failed: false, attempt: 0 }));

/** The signed-in user's unfinished uploads, oldest first. Signing out would lose them. */
export function useUploads<Purpose extends Upload['purpose']>(
  purpose?: Purpose,
): Extract<Upload, { purpose: Purpose }>[] {
  const profileId = useProfile()?.id;
  const wanted = (upload: Upload): upload is Extract<Upload, { purpose: Purpose }> =>
    upload.profileId === profileId && upload.purpose === (purpose ?? upload.purpose);
  return useQueue(useShallow((uploads) => Object.values(uploads).filter(wanted)));
}

export async function queueUpload(
  files: FileService,
  target: UploadTarget,
  { bytes, ...label }: FileContent,
): Promise<void> {
  const profileId = useSession.getState().profile?.id;
  if (!profileId) throw commonRefusals.unauthenticated();
  const id = randomUUID();
  await files.keep(id, bytes);
  const upload = {
    ...target,
    ...label,
    id,
    profileId,
    idempotencyKey: id,
    storageKey: null,
    refusal: null,
  };
  await useQueue.put(id, upload);
}

export async function dropUpload(files: FileService, id: string): Promise<void> {
  await useQueue.remove(id);
  await files.forget(id);
}

export function retryUpload({ id, refusal }: Upload): void {
  if (refusal) void amend(id, { refusal: null });
  else useSending.setState(({ attempt }) => ({ attempt: attempt + 1 }));
}

/** At start-up: bytes that were kept for an upload which the app did not live to list or to clear. */
export async function forgetStrayFiles(files: FileService): Promise<void> {
  for (const id of await files.keptIds()) if (!isKeptForUnsent(id)) await files.forget(id);
}

/** Makes one attempt. Gives the upload back once it is done or refused, and null until then. */
export async function sendUpload(
  files: FileService,
  id: string,
  line: Line,
): Promise<Upload | null> {
  const upload = find(id);
  if (!upload) return null;
  useSending.setState({ id, progress: upload.storageKey ? 1 : 0, failed: false });
  try {
    await attach(upload, upload.storageKey ?? (await sendBytes(files, upload, line)), line);
  } catch (error) {
    if (!line.signal.aborted) await heed(files, id, asRefusal(error));
    const left = find(id);
    return left?.refusal ? left : null;
  }
  await refreshPersonalData();
  await dropUpload(files, id);
  return upload;
}

async function sendBytes(files: FileService, upload: Upload, line: Line): Promise<string> {
  const { storageKey } = await uploadKept(files, upload.purpose, upload, {
    ...line,
    idempotencyKey: upload.idempotencyKey,
    onProgress: (progress) => useSending.setState({ progress }),
  });
  // The server makes one record of a key, however often it is asked. So the key is saved first.
  await amend(upload.id, { storageKey });
  return storageKey;
}

function attach(upload: Upload, storageKey: string, line: Line): Promise<unknown> {
  switch (upload.purpose) {
    case 'cv':
      return call(cvRoutes.create, { body: { storageKey } }, line);
    case 'document':
      return call(documentRoutes.create, { body: { ...upload.slot, storageKey } }, line);
    case 'leave':
      return call(
        leaveRoutes.request,
        { body: { ...upload.absence, attachmentKey: storageKey } },
        line,
      );
  }
}

async function heed(files: FileService, id: string, refusal: Refusal): Promise<void> {
  const { code, status, field } = refusal;
  // An earlier attempt went through unheard, and its record has been deleted since.
  if (code === 'file_removed') return dropUpload(files, id);

  const keyUnknown = code === 'not_found' && (field === 'storageKey' || field === 'attachmentKey');
  if (keyUnknown) await amend(id, { storageKey: null, idempotencyKey: randomUUID() });

  const mayPass = ['unauthenticated', 'too_many_requests'].includes(code) || isTransient(refusal);
  if (keyUnknown || mayPass) useSending.setState({ failed: true });
  else await amend(id, { refusal: { ...refusal.body(formatFor('en')), status } });
}

function find(id: string): Upload | undefined {
  return useQueue.getState()[id];
}

async function amend(
  id: string,
  changes: Partial<Pick<Upload, 'idempotencyKey' | 'storageKey' | 'refusal'>>,
): Promise<void> {
  const upload = find(id);
  if (upload) await useQueue.put(id, { ...upload, ...changes });
}
