import type { FileContent, FileService } from '@jalon/mobile/src/services/files';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const outbox = createStore('jalon', 'uploads');
const copies = createStore('jalon-copies', 'copies');

function blobOf(bytes: Uint8Array, fileName: string, type: string): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], fileName, { type });
}

function download({ fileName, mime, bytes }: FileContent): void {
  const href = URL.createObjectURL(blobOf(bytes, fileName, mime));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Sharing, opening and saving are all a download, and files are kept in IndexedDB. */
export const browserFiles: FileService = {
  share: async (file) => download(file),
  open: async (file) => download(file),
  async save(file) {
    download(file);
    return true;
  },
  coversApp: () => false,

  writeCopy: (storageKey, bytes) => set(storageKey, bytes, copies),
  readCopy: (storageKey) => get<Uint8Array>(storageKey, copies),
  async clearCopies(sparedKeys) {
    const unwanted = (await keys<string>(copies)).filter((key) => !sparedKeys.includes(key));
    await delMany(unwanted, copies);
  },

  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: async (uri) => URL.revokeObjectURL(uri),
  // An object URL ends with its page.
  discardAll: async () => undefined,

  keep: (id, bytes) => set(id, bytes, outbox),
  readKept: (id) => get<Uint8Array>(id, outbox),
  keptIds: () => keys<string>(outbox),
  async formPart(id, { fileName, mime }) {
    const bytes = await get<Uint8Array>(id, outbox);
    return bytes ? blobOf(bytes, fileName, mime) : null;
  },
  forget: (id) => del(id, outbox),
};
