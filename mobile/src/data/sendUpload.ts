import { randomUUID } from 'expo-crypto';
import { defineRefusals, type Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { messageRoutes } from '@shared/messages/routes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import type { FileService } from '../services/files';
import { asRefusal, call, isTransient } from './api';
import { refreshPersonalData } from './cache';
import { uploadKept } from './transfers';
import { amendUpload, dropUpload, findUpload, useSending, type Upload } from './uploads';

/** Signed out, and too many requests: neither is a verdict on the file. */
const PASSING_STATUSES = [401, 429];

export const uploadRefusals = defineRefusals({
  too_late_to_cancel: {
    status: 409,
    text: {
      fr: 'Trop tard pour annuler\u00a0: cet envoi était déjà arrivé. Vous le trouverez dans la liste.',
      en: 'Too late to cancel: it had already arrived. You will find it in the list.',
    },
  },
});

interface Line {
  token: string;
  signal: AbortSignal;
}

/** Makes one attempt. Gives the upload back once it is done or refused, and null until then. */
export async function sendUpload(
  files: FileService,
  id: string,
  line: Line,
): Promise<Upload | null> {
  const upload = findUpload(id);
  if (!upload) return null;
  useSending.setState({ id, progress: upload.storageKey ? 1 : 0, failed: false });
  try {
    const storageKey = upload.storageKey ?? (await sendBytes(files, upload, line));
    if (!upload.cancelled) await attach(upload, storageKey, line);
    else if (!(await attachedKeys(upload, line)).includes(storageKey)) {
      await dropUpload(files, id);
      return null;
    }
  } catch (error) {
    if (!line.signal.aborted) await heed(files, id, asRefusal(error));
    const left = findUpload(id);
    return left?.refusal ? left : null;
  }
  await refreshPersonalData();
  if (findUpload(id)?.cancelled) {
    await markRefused(id, uploadRefusals.too_late_to_cancel());
    return findUpload(id) ?? null;
  }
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
  await amendUpload(upload.id, { storageKey });
  return storageKey;
}

function attach(upload: Upload, storageKey: string, line: Line): Promise<unknown> {
  switch (upload.purpose) {
    case 'cv':
      return call(cvRoutes.create, { body: { storageKey } }, line);
    case 'document':
      return call(
        documentRoutes.create,
        { body: { ...upload.slot, storageKey, expiresOn: upload.expiresOn } },
        line,
      );
    case 'leave':
      return call(
        leaveRoutes.request,
        { body: { ...upload.absence, attachmentKey: storageKey } },
        line,
      );
    case 'accident':
      return call(
        incidentRoutes.addPhoto,
        { params: { id: upload.incidentId }, body: { storageKey } },
        line,
      );
    case 'message':
      return call(
        messageRoutes.send,
        { body: { ...upload.message, attachmentKey: storageKey } },
        line,
      );
  }
}

/** The files of the records that the server holds for this purpose. */
async function attachedKeys({ purpose }: Upload, line: Line): Promise<(string | null)[]> {
  if (purpose === 'accident') {
    return (await call(incidentRoutes.list, {}, line)).items.map(({ photoKey }) => photoKey);
  }
  if (purpose === 'leave' || purpose === 'message') {
    const list = purpose === 'leave' ? leaveRoutes.list : messageRoutes.list;
    return (await call(list, {}, line)).items.map(({ attachmentKey }) => attachmentKey);
  }
  const { items } = await call(purpose === 'cv' ? cvRoutes.list : documentRoutes.list, {}, line);
  return items.map(({ storageKey }) => storageKey);
}

async function heed(files: FileService, id: string, refusal: Refusal): Promise<void> {
  const { code, field } = refusal;
  const mayPass = PASSING_STATUSES.includes(refusal.status) || isTransient(refusal);
  if (mayPass) return useSending.setState({ failed: true });

  // A file is removed when an earlier attempt went through unheard, and its record was then deleted.
  if (code === 'file_removed' || findUpload(id)?.cancelled) return dropUpload(files, id);

  const keyUnknown = code === 'not_found' && (field === 'storageKey' || field === 'attachmentKey');
  if (!keyUnknown) return markRefused(id, refusal);
  await amendUpload(id, { storageKey: null, idempotencyKey: randomUUID() });
  useSending.setState({ failed: true });
}

function markRefused(id: string, refusal: Refusal): Promise<void> {
  return amendUpload(id, { refusal: { ...refusal.body(formatFor('en')), status: refusal.status } });
}
