import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Instant } from '@shared/time';

/** Where bytes are kept. They arrive encrypted, and a key is only ever written once. */
export interface FileStore {
  write(storageKey: string, sealed: Buffer): Promise<void>;
  read(storageKey: string): Promise<Buffer>;
  remove(storageKey: string): Promise<void>;
  /**
   * The keys written before that moment and not confirmed since. A sweep looks at no others, so a
   * server started on the wrong database cannot empty the store.
   */
  unconfirmed(before: Instant): Promise<string[]>;
  confirm(storageKey: string): Promise<void>;
}

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export function diskStore(root: string): FileStore {
  const marks = join(root, 'unconfirmed');
  const pathOf = (storageKey: string): string => join(root, storageKey.slice(0, 2), storageKey);
  const unmark = (storageKey: string): Promise<void> =>
    rm(join(marks, storageKey), { recursive: true, force: true });

  return {
    async write(storageKey, sealed) {
      const path = pathOf(storageKey);
      // A mark is an empty folder, so every file under the root is a stored one.
      await mkdir(join(marks, storageKey), PRIVATE_FOLDER);
      await mkdir(dirname(path), PRIVATE_FOLDER);
      // The file and its folder entry reach the disk before the row that names them is committed.
      await writeFile(path, sealed, { mode: 0o600, flag: 'wx', flush: true });
      const folder = await open(dirname(path));
      await folder.sync().finally(() => folder.close());
    },
    read: (storageKey) => readFile(pathOf(storageKey)),
    async remove(storageKey) {
      await rm(pathOf(storageKey), { force: true });
      await unmark(storageKey);
    },
    async unconfirmed(before) {
      await mkdir(marks, PRIVATE_FOLDER);
      const keys: string[] = [];
      for (const key of await readdir(marks)) {
        // Its file may have been removed since the folder was listed.
        const mark = await stat(join(marks, key)).catch(() => null);
        if (mark?.isDirectory() && mark.mtimeMs < Date.parse(before)) keys.push(key);
      }
      return keys;
    },
    confirm: unmark,
  };
}
