import type { Refusal } from '../../api/refusal';
import { MIMES, type FilePurpose } from './file';
import { fileRefusals } from './refusals';

export const MEGABYTE = 1024 ** 2;

/** Room for five CVs and every document at their largest. */
export const QUOTA_BYTES = 300 * MEGABYTE;

export function maxBytesFor(purpose: FilePurpose): number {
  return (purpose === 'cv' ? 5 : 10) * MEGABYTE;
}

export function mimesFor(purpose: FilePurpose): string[] {
  const { doc, docx, ...common } = MIMES;
  return [...Object.values(common), ...(purpose === 'cv' ? [doc, docx] : [])];
}

export function checkFileSize(purpose: FilePurpose, sizeBytes: number): Refusal | null {
  if (sizeBytes === 0) return fileRefusals.file_empty();
  const max = maxBytesFor(purpose);
  return sizeBytes > max ? fileRefusals.file_too_large({ megabytes: max / MEGABYTE }) : null;
}

export function checkQuota(totalBytes: number): Refusal | null {
  return totalBytes > QUOTA_BYTES
    ? fileRefusals.storage_full({ megabytes: QUOTA_BYTES / MEGABYTE })
    : null;
}
