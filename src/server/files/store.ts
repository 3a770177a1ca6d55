import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Where bytes are kept. They arrive encrypted, and a key is only ever written once. */
export interface FileStore {
  write(storageKey: string, sealed: Buffer): Promise<void>;
  read(storageKey: string): Promise<Buffer>;
  remove(storageKey: string): Promise<void>;
}

export function diskStore(root: string): FileStore {
  const pathOf = (storageKey: string): string => join(root, storageKey.slice(0, 2), storageKey);
  return {
    async write(storageKey, sealed) {
      const path = pathOf(storageKey);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      // The file and its folder entry reach the disk before the row that names them is committed.
      await writeFile(path, sealed, { mode: 0o600, flag: 'wx', flush: true });
      const folder = await open(dirname(path));
      await folder.sync().finally(() => folder.close());
    },
    read: (storageKey) => readFile(pathOf(storageKey)),
    remove: (storageKey) => rm(pathOf(storageKey), { force: true }),
  };
}
