import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dayField, idField } from '@shared/api/fields';
import { refusalBodySchema } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { slotSchema } from '@shared/hiring/documents/document';
import { messageInputSchema } from '@shared/messages/message';
import { leaveInputSchema } from '@shared/work/leave/leave';
import type { FileContent, FileService } from '../services/files';
import { useProfile, useSession } from './session';
import { mayBeStored } from './storage';
import { unsentStore } from './unsent';

const targetSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('cv') }),
  z.object({ purpose: z.literal('document'), slot: slotSchema, expiresOn: dayField.nullish() }),
  z.object({
    purpose: z.literal('leave'),
    absence: leaveInputSchema.omit({ attachmentKey: true }),
  }),
  z.object({ purpose: z.literal('accident'), incidentId: idField }),
  z.object({
    purpose: z.literal('message'),
    message: messageInputSchema.omit({ attachmentKey: true }),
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
    /** The user gave it up at a point where the server may already have made its record. */
    cancelled: z.boolean().catch(false),
    refusal: refusalBodySchema.extend({ status: z.int() }).nullable().catch(null),
  }),
);
export type Upload = z.infer<typeof uploadSchema>;

/** By id, in the order in which they were queued. */
export const useQueue = unsentStore('uploads', uploadSchema, {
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
    cancelled: false,
    refusal: null,
  };
  await useQueue.put(id, upload);
}

export async function dropUpload(files: FileService, id: string): Promise<void> {
  await useQueue.remove(id);
  await files.forget(id);
}

/** One that may have arrived stays listed until the server has said whether it did. */
export function cancelUpload(files: FileService, id: string): Promise<void> {
  const upload = findUpload(id);
  const mayHaveArrived = upload?.storageKey && !upload.refusal;
  return mayHaveArrived ? amendUpload(id, { cancelled: true }) : dropUpload(files, id);
}

export function retryUpload({ id, refusal }: Upload): void {
  if (refusal) void amendUpload(id, { refusal: null });
  else useSending.setState(({ attempt }) => ({ attempt: attempt + 1 }));
}

/** At start-up: bytes that were kept for an upload which the app did not live to list or to clear. */
export async function forgetStrayFiles(files: FileService): Promise<void> {
  for (const id of await files.keptIds()) if (!mayBeStored(id)) await files.forget(id);
}

export function findUpload(id: string): Upload | undefined {
  return useQueue.getState()[id];
}

export async function amendUpload(
  id: string,
  changes: Partial<Pick<Upload, 'idempotencyKey' | 'storageKey' | 'cancelled' | 'refusal'>>,
): Promise<void> {
  const upload = findUpload(id);
  if (upload) await useQueue.put(id, { ...upload, ...changes });
}
