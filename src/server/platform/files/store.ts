import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../context/adapters';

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
