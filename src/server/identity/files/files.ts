import { randomUUID } from 'node:crypto';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import { enqueue, type Job } from '../../platform/jobs/job';
import { sha256 } from '../../platform/secrets/hash';
import { streamFileContent } from './contents';
import { files, type FileRow } from './tables';

type NewFile = Pick<FileRow, 'purpose' | 'fileName' | 'mime' | 'profileId'>;

/** Encrypts and stores a file, attached to nothing yet. */
export async function storeFile(
  ctx: Context,
  file: NewFile,
  content: Uint8Array,
): Promise<FileRow> {
  const storageKey = randomUUID();
  await ctx.files.write(storageKey, ctx.keyring.seal(content, storageKey), ctx.now);
  const facts = {
    storageKey,
    sizeBytes: content.length,
    sha256: sha256(content),
    createdAt: ctx.now,
  };
  const agencyMayRead = file.purpose === 'agency';
  return only(
    await ctx.db
      .insert(files)
      .values({ ...file, ...facts, agencyMayRead })
      .returning(),
  );
}

/** Checks no right: the caller has. */
export async function readFileContent(ctx: Context, storageKey: string): Promise<Buffer> {
  return Buffer.concat(await streamFileContent(ctx, storageKey).toArray());
}

export const eraseJob: Job<{ storageKeys: string[] }> = {
  name: 'erase-files',
  async run(ctx, { storageKeys }) {
    for (const storageKey of storageKeys) await ctx.files.remove(storageKey);
  },
};

/** Forgets the files now, and erases their bytes only once that is committed. */
export async function discardFiles(ctx: Context, where: SQL): Promise<void> {
  const gone = await ctx.db.delete(files).where(where).returning({ storageKey: files.storageKey });
  if (gone.length > 0)
    await enqueue(ctx, eraseJob, { storageKeys: gone.map((file) => file.storageKey) });
}
