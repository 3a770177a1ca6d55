import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import { rootError } from '../../platform/config/log';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import { sha256 } from '../../platform/secrets/hash';
import { BrokenSeal } from '../../platform/secrets/keyring';
import { files } from './tables';

// Nothing here checks a right: the caller has.

export type FileFault = 'missing' | 'damaged';

/** Decrypts as it is read. A damaged file only fails at its end, so ask `faultOf` first. */
export function streamFileContent(
  { files: store, keyring }: Context,
  storageKey: string,
): Readable {
  async function* pieces(): AsyncGenerator<Buffer> {
    yield* keyring.openStream(await store.read(storageKey), storageKey);
  }
  return Readable.from(pieces(), { objectMode: false });
}

/** Reads a file through and keeps none of it. Any other failure, such as the disk's, is thrown. */
export async function faultOf(ctx: Context, storageKey: string): Promise<FileFault | null> {
  try {
    await finished(streamFileContent(ctx, storageKey).resume());
    return null;
  } catch (error) {
    if (error instanceof BrokenSeal) return 'damaged';
    if (rootError(error).code === 'ENOENT') return 'missing';
    throw error;
  }
}

/** Whether a file that `who` asks for is lost. If so, the log and `agency health` say it too. */
export async function reportIfLost(
  ctx: Context,
  storageKey: string,
  who: string,
): Promise<boolean> {
  const fault = await ctx.lanes.fileChecks.run(who, () => faultOf(ctx, storageKey));
  if (!fault) return false;
  ctx.log.error({ storageKey, fault }, 'a stored file cannot be read');
  await markLost(ctx, storageKey, true);
  return true;
}

export async function markLost({ db }: Context, storageKey: string, lost: boolean): Promise<void> {
  await db.update(files).set({ lost }).where(eq(files.storageKey, storageKey));
}

/** Puts back a lost file's bytes when the same are sent again. Says whether it had to. */
export async function mendFile(
  ctx: Context,
  storageKey: string,
  sentAgain: () => Uint8Array | Promise<Uint8Array>,
): Promise<boolean> {
  if (!(await faultOf(ctx, storageKey))) return false;
  const content = await sentAgain();
  const row = eq(files.storageKey, storageKey);
  // The row stays locked, so neither its deletion nor a rekeying can cross this write.
  const file = only(await ctx.db.update(files).set({ lost: false }).where(row).returning());
  if (sha256(content) !== file.sha256) throw new Error('These are not the bytes that were lost.');
  await ctx.files.replace(storageKey, ctx.keyring.seal(content, storageKey));
  return true;
}
