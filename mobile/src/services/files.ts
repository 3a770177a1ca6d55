import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface FileLabel {
  fileName: string;
  mime: string;
}

export interface FileContent extends FileLabel {
  bytes: Uint8Array;
}

export interface FileService {
  /** Opens the system's share sheet, on a copy. */
  share(file: FileContent): Promise<void>;
  /** Writes it in a folder that the user chooses. False if they choose none. */
  save(file: FileContent): Promise<boolean>;

  /** Keeps a download where the system may clear it, and no backup takes it. */
  writeCopy(storageKey: string, bytes: Uint8Array): Promise<void>;
  readCopy(storageKey: string): Promise<Uint8Array | undefined>;
  /** Deletes every copy but these, and one that is still being shared. */
  clearCopies(sparedKeys: string[]): Promise<void>;

  /** These two take what the picker or the camera has left in the cache. */
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): Promise<void>;

  /** Keeps bytes that wait to be uploaded, where the system will not clear them. */
  keep(id: string, bytes: Uint8Array): Promise<void>;
  readKept(id: string): Promise<Uint8Array | undefined>;
  keptIds(): Promise<string[]>;
  /** Kept bytes as `FormData` takes them, or null if they are gone. */
  formPart(id: string, label: FileLabel): Promise<Blob | null>;
  forget(id: string): Promise<void>;
}

/** Android's code, then iOS's. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function folderIn(parent: Directory, name: string): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

const outbox = (): Directory => folderIn(Paths.document, 'uploads');
const copies = (): Directory => folderIn(Paths.cache, 'copies');

async function bytesOf(file: File): Promise<Uint8Array | undefined> {
  return file.exists ? file.bytes() : undefined;
}

function remove(file: File): void {
  if (file.exists) file.delete();
}

/** Android numbers a second copy by itself, where iOS refuses it. */
function freeName(folder: Directory, fileName: string): string {
  let name = fileName;
  for (let copy = 2; Platform.OS === 'ios' && new File(folder, name).exists; copy++) {
    name = fileName.replace(/(\.\w+)?$/, ` (${copy})$1`);
  }
  return name;
}

// On Android, sharing sends Jalon to the background before the other app has read the copy.
const beingShared = new Set<string>();

export const deviceFiles: FileService = {
  async share({ fileName, mime, bytes }) {
    const folder = folderIn(copies(), randomUUID());
    const copy = new File(folder, fileName);
    copy.write(bytes);
    beingShared.add(folder.name);
    await shareAsync(copy.uri, { mimeType: mime }).finally(() => beingShared.delete(folder.name));
  },

  async save({ fileName, mime, bytes }) {
    try {
      const folder = await Directory.pickDirectoryAsync();
      folder.createFile(freeName(folder, fileName), mime).write(bytes);
      return true;
    } catch (error) {
      if (CANCELLED.includes((error as { code: string }).code)) return false;
      throw error;
    }
  },

  async writeCopy(storageKey, bytes) {
    // It gets its name once it is whole, so that a full disk leaves no half of a file to read.
    const draft = new File(copies(), randomUUID());
    draft.write(bytes);
    remove(new File(copies(), storageKey));
    draft.rename(storageKey);
  },
  readCopy: async (storageKey) => bytesOf(new File(copies(), storageKey)),
  async clearCopies(sparedKeys) {
    const spared = new Set([...sparedKeys, ...beingShared]);
    for (const entry of copies().list()) if (!spared.has(entry.name)) entry.delete();
  },

  read: (uri) => new File(uri).bytes(),
  discard: async (uri) => remove(new File(uri)),

  keep: async (id, bytes) => new File(outbox(), id).write(bytes),
  readKept: async (id) => bytesOf(new File(outbox(), id)),
  keptIds: async () =>
    outbox()
      .list()
      .map((entry) => entry.name),
  async formPart(id, { fileName, mime }) {
    const { exists, uri } = new File(outbox(), id);
    // React Native streams a part of this shape from the disk.
    return exists ? ({ uri, name: fileName, type: mime } as unknown as Blob) : null;
  },
  forget: async (id) => remove(new File(outbox(), id)),
};
