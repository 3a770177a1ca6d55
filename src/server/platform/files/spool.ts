import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

const CIPHER = 'aes-256-ctr';

/** Keeps an upload on the disk while it arrives and waits its turn, which can take minutes. */
export interface Spool {
  append(chunk: Buffer): Promise<void>;
  readAll(): Promise<Buffer>;
  close(): Promise<void>;
}

/** Its file has no name and its key is kept nowhere, so a crash leaves nothing to read or sweep. */
export async function openSpool(filesDir: string): Promise<Spool> {
  const folder = join(filesDir, 'arriving');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await rm(path);

  const [key, counter] = [randomBytes(32), randomBytes(16)];
  const cipher = createCipheriv(CIPHER, key, counter);
  return {
    append: (chunk) => file.appendFile(cipher.update(chunk)),
    async readAll() {
      const decipher = createDecipheriv(CIPHER, key, counter);
      const content = Buffer.alloc((await file.stat()).size);
      let filled = 0;
      for await (const chunk of file.createReadStream({ start: 0 })) {
        filled += decipher.update(chunk).copy(content, filled);
      }
      return content;
    },
    close: () => file.close(),
  };
}
