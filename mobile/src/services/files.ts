import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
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
  /** Offers a copy to the apps that can show it. */
  open(file: FileContent): Promise<void>;
  /** Writes it where the user chooses. False if they choose nowhere. */
  save(file: FileContent): Promise<boolean>;
  /** Whether one of these three covers Jalon with another screen, as they do on Android. */
  coversApp(): boolean;

  /** Keeps a download where the system may clear it, and no backup takes it. */
  writeCopy(storageKey: string, bytes: Uint8Array): Promise<void>;
  readCopy(storageKey: string): Promise<Uint8Array | undefined>;
  /** Deletes every copy but these, and one that is still being handed over. */
  clearCopies(sparedKeys: string[]): Promise<void>;

  /** These two take what the picker or the camera has left in the cache. */
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): Promise<void>;
  /** Discards all that they have left, which is only there if the app was killed meanwhile. */
  discardAll(): Promise<void>;

  /** Keeps bytes that wait to be uploaded, where the system will not clear them. */
  keep(id: string, bytes: Uint8Array): Promise<void>;
  readKept(id: string): Promise<Uint8Array | undefined>;
  keptIds(): Promise<string[]>;
  /** Kept bytes as `FormData` takes them, or null if they are gone. */
  formPart(id: string, label: FileLabel): Promise<Blob | null>;
  forget(id: string): Promise<void>;
}

/** Where Expo's libraries write in the cache, on both systems. None of them cleans up. */
const LIBRARY_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator'];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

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

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// On Android, Jalon goes to the background before the other app has read the copy.
const handedOver = new Set<string>();

async function handOver<T>(file: FileContent, give: (copy: File) => Promise<T>): Promise<T> {
  const folder = folderIn(copies(), randomUUID());
  // Given apart, a name keeps its brackets in the address, which Android then cannot parse.
  const copy = new File(`${folder.uri}/${encodeURIComponent(file.fileName)}`);
  copy.write(file.bytes);
  handedOver.add(folder.name);
  try {
    return await give(copy);
  } finally {
    handedOver.delete(folder.name);
  }
}

function share(file: FileContent): Promise<void> {
  return handOver(file, ({ uri }) => shareAsync(uri, { mimeType: file.mime }));
}

async function openOnAndroid(file: FileContent): Promise<void> {
  await handOver(file, ({ contentUri }) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
  );
}

/** It asks for a file, not a folder: from Android 11, no app is given the Downloads folder. */
async function save(file: FileContent): Promise<boolean> {
  const { fileName, mime: mimeType } = file;
  try {
    const [{ error }] = await handOver(file, ({ uri }) =>
      saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
    );
    if (error) throw new Error(error);
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
    throw error;
  }
}

export const deviceFiles: FileService = {
  share,
  // iOS lists its readers in the share sheet. An Android phone with no reader can still mail it.
  open: (file) =>
    Platform.OS === 'android' ? openOnAndroid(file).catch(() => share(file)) : share(file),
  save,
  coversApp: () => Platform.OS === 'android' && handedOver.size > 0,

  async writeCopy(storageKey, bytes) {
    // It gets its name once it is whole, so that a full disk leaves no half of a file to read.
    const draft = new File(copies(), randomUUID());
    draft.write(bytes);
    remove(new File(copies(), storageKey));
    draft.rename(storageKey);
  },
  readCopy: async (storageKey) => bytesOf(new File(copies(), storageKey)),
  async clearCopies(sparedKeys) {
    const spared = new Set([...sparedKeys, ...handedOver]);
    for (const entry of copies().list()) if (!spared.has(entry.name)) entry.delete();
  },

  read: (uri) => new File(uri).bytes(),
  discard: async (uri) => remove(new File(uri)),
  async discardAll() {
    for (const name of LIBRARY_FOLDERS) remove(new Directory(Paths.cache, name));
  },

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
