import { mkdir, open, readdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../context/adapters';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = { mode: 0o600, flush: true };
/** A file is in the folder named after the first two digits of its key. */
const KEY_FOLDER = /^[\da-f]{2}$/;

export function diskStore(root: string): FileStore {
  const marks = join(root, 'unconfirmed');
  const pathOf = (storageKey: string): string => join(root, storageKey.slice(0, 2), storageKey);
  const draftOf = (storageKey: string): string => `${pathOf(storageKey)}.new`;
  const unmark = (storageKey: string): Promise<void> =>
    rm(join(marks, storageKey), { recursive: true, force: true });

  return {
    async write(storageKey, sealed, now) {
      const [path, mark] = [pathOf(storageKey), join(marks, storageKey)];
      // A mark is an empty folder, so every file under the root is a stored one.
      await Promise.all([mkdir(mark, PRIVATE_FOLDER), mkdir(dirname(path), PRIVATE_FOLDER)]);
      // The sweep goes by the database's clock, which this machine's may be far from.
      await utimes(mark, new Date(now), new Date(now));
      // The file and its folder entry reach the disk before the row that names them is committed.
      await writeFile(path, sealed, { ...PRIVATE_FILE, flag: 'wx' });
      await flushFolderOf(path);
    },
    async replace(storageKey, sealed) {
      const path = pathOf(storageKey);
      await mkdir(dirname(path), PRIVATE_FOLDER);
      await writeFile(draftOf(storageKey), sealed, PRIVATE_FILE);
      await rename(draftOf(storageKey), path);
      await flushFolderOf(path);
    },
    read: async (storageKey) => (await open(pathOf(storageKey))).createReadStream(),
    async remove(storageKey) {
      await rm(pathOf(storageKey), { force: true });
      await rm(draftOf(storageKey), { force: true });
      await unmark(storageKey);
    },
    async isEmpty() {
      await mkdir(root, PRIVATE_FOLDER);
      return !(await readdir(root)).some((name) => KEY_FOLDER.test(name));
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

async function flushFolderOf(path: string): Promise<void> {
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}
