import { z } from 'zod';
import { idField } from '../api/fields';

export const UPLOAD_PURPOSES = ['cv', 'document', 'leave'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** `agency` is what the back office sends or the server makes for a worker: a contract, a payslip. */
export type FilePurpose = UploadPurpose | 'agency';

export const storageKeyField = idField;

export const storedFileSchema = z.object({
  storageKey: storageKeyField,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
