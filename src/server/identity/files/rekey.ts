import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { transact, type Context } from '../../platform/context';
import { rekeyOutbox } from '../../platform/mail/outbox';
import { isAnotherKeyInUse, retireOldKeys } from '../../platform/secrets/fingerprint';
import { everyFile, requireFilesDir, type LostFile } from './check';
import { faultOf, markLost, type FileFault } from './contents';
import { files } from './tables';

interface Rekeying {
  rekeyed: number;
  unchanged: number;
  lost: LostFile[];
}

/** Moves everything to `DATA_KEY`. Each file names its own key, so a run that was cut can start again. */
export async function rekeyFiles(ctx: Context): Promise<Rekeying> {
  await requireFilesDir(ctx);
  if (await isAnotherKeyInUse(ctx.db, ctx.keyring)) {
    throw new Error('A server still runs with another DATA_KEY. Restart it with this one first.');
  }

  const report: Rekeying = { rekeyed: 0, unchanged: 0, lost: [] };
  for await (const file of everyFile(ctx)) {
    const outcome = await transact(ctx, (tx) => rekeyFile(tx, file.storageKey));
    if (outcome === 'rekeyed' || outcome === 'unchanged') report[outcome] += 1;
    else report.lost.push({ ...file, fault: outcome });
  }
  await rekeyOutbox(ctx);
  await retireOldKeys(ctx.db, ctx.keyring);
  return report;
}

async function rekeyFile(
  ctx: Context,
  storageKey: string,
): Promise<'rekeyed' | 'unchanged' | FileFault> {
  const { db, keyring, files: store } = ctx;
  // The lock makes a deletion wait, so bytes that were just erased are never written back.
  const [file] = await db
    .select()
    .from(files)
    .where(eq(files.storageKey, storageKey))
    .for('no key update');
  if (!file) return 'unchanged';

  const fault = await faultOf(ctx, storageKey);
  if (fault) {
    await markLost(ctx, storageKey, true);
    return fault;
  }
  const sealed = await buffer(await store.read(storageKey));
  if (keyring.isCurrent(sealed)) return 'unchanged';
  await store.replace(storageKey, keyring.seal(keyring.open(sealed, storageKey), storageKey));
  return 'rekeyed';
}
