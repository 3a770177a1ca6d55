import { z } from 'zod';
import { idField } from '../../api/fields';

export const UPLOAD_PURPOSES = ['cv', 'document', 'leave', 'accident', 'message'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** `agency` is what the back office sends or the server makes for a worker: a contract, a payslip. */
export type FilePurpose = UploadPurpose | 'agency';

/** By usual extension. */
export const MIMES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  heif: 'image/heif',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;

/** PostgreSQL ignores a UUID's case, and a disk does not. */
export const storageKeyField = idField.toLowerCase();

export const storedFileSchema = z.object({
  storageKey: storageKeyField,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
