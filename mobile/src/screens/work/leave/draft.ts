import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { Day } from '@shared/time';
import { LEAVE_TYPES, type Absence } from '@shared/work/leave/leave';
import { unsentStore } from '../../../data/unsent';
import { dropUpload, queueUpload, type Upload } from '../../../data/uploads';
import type { FileContent, FileService } from '../../../services/files';

const draftSchema = z.object({
  /** A day that has not been chosen is empty. */
  absence: z.object({ type: z.enum(LEAVE_TYPES), from: z.string(), to: z.string() }),
  attachment: z.object({ id: z.string(), fileName: z.string(), mime: z.string() }).nullable(),
});
type LeaveDraft = z.infer<typeof draftSchema>;

export const BLANK_DRAFT: LeaveDraft = {
  absence: { type: 'paid', from: '', to: '' },
  attachment: null,
};

/** There is one draft at a time. */
const KEY = 'request';

export const useDrafts = unsentStore('leaveDraft', draftSchema, {
  willBeLost: 'leave.draft.willBeLost',
  wasLost: 'leave.draft.wasLost',
});

/** The request that is being filled in. It survives a restart, with its attachment. */
export function useLeaveDraft(): LeaveDraft | undefined {
  return useDrafts((drafts) => drafts[KEY]);
}

export async function changeDraft(files: FileService, changes: Partial<LeaveDraft>): Promise<void> {
  const before = useDrafts.getState()[KEY] ?? BLANK_DRAFT;
  const draft = { ...before, ...changes };
  const { absence, attachment } = draft;
  await (absence.from || absence.to || attachment || absence.type !== BLANK_DRAFT.absence.type
    ? useDrafts.put(KEY, draft)
    : useDrafts.remove(KEY));
  if (before.attachment && before.attachment !== attachment) {
    await files.forget(before.attachment.id);
  }
}

/** Starts a sick leave on that day, unless a request is already being filled in. */
export async function beginSickLeave(files: FileService, from: Day): Promise<void> {
  if (!useDrafts.getState()[KEY])
    await changeDraft(files, { absence: { type: 'sick', from, to: '' } });
}

export async function attachToDraft(
  files: FileService,
  { bytes, fileName, mime }: FileContent,
): Promise<void> {
  const id = randomUUID();
  await files.keep(id, bytes);
  await changeDraft(files, { attachment: { id, fileName, mime } });
}

export function discardDraft(files: FileService): Promise<void> {
  return changeDraft(files, BLANK_DRAFT);
}

/** With a file, the whole request joins the upload queue, which outlasts a lost signal. */
export async function queueDraft(files: FileService, absence: Absence): Promise<void> {
  const attachment = useDrafts.getState()[KEY]?.attachment;
  const bytes = attachment && (await files.readKept(attachment.id));
  if (!bytes) throw fileRefusals.file_damaged();
  const { fileName, mime } = attachment;
  await queueUpload(files, { purpose: 'leave', absence }, { fileName, mime, bytes });
  await discardDraft(files);
}

/** Makes a draft of a request that was refused. Its file comes too, unless it was the cause. */
export async function reopenAsDraft(
  files: FileService,
  upload: Upload & { absence: Absence },
): Promise<void> {
  await changeDraft(files, { absence: upload.absence, attachment: null });
  const bytes = upload.refusal?.field !== 'file' && (await files.readKept(upload.id));
  if (bytes) await attachToDraft(files, { ...upload, bytes });
  await dropUpload(files, upload.id);
}
