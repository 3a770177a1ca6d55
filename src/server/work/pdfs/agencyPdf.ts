import { agencyPdfHash, storeAgencyPdf } from '../../identity/files/agencyPdf';
import { readFileContent } from '../../identity/files/files';
import type { Context } from '../../platform/context';
import { sha256 } from '../../platform/secrets/hash';

/** A PDF that the agency sends to a worker. */
export interface AgencyPdf {
  sha256: string;
  read(): Promise<Uint8Array>;
  /** Gives its storage key. It is called for a new record only, so a repeated import writes no file. */
  store(): Promise<string>;
}

export async function uploadedPdf(
  ctx: Context,
  storageKey: string,
  field: string,
): Promise<AgencyPdf> {
  return {
    sha256: await agencyPdfHash(ctx, storageKey, field),
    read: () => readFileContent(ctx, storageKey),
    store: async () => storageKey,
  };
}

export function importedPdf(ctx: Context, fileName: string, content: Uint8Array): AgencyPdf {
  return {
    sha256: sha256(content),
    read: async () => content,
    store: async () => (await storeAgencyPdf(ctx, fileName, content)).storageKey,
  };
}
