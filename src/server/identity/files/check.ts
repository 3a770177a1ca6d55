import { desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { faultOf, markLost, type FileFault } from './contents';
import { files, type FileRow } from './tables';

const PAGE_SIZE = 1000;
const SAMPLE_SIZE = 200;

export type LostFile = FileRow & { fault: FileFault };

export async function* everyFile({ db }: Context): AsyncGenerator<FileRow> {
  let page: FileRow[] = [];
  do {
    const last = page.at(-1);
    const after = last && gt(files.storageKey, last.storageKey);
    page = await db.select().from(files).where(after).orderBy(files.storageKey).limit(PAGE_SIZE);
    yield* page;
  } while (page.length === PAGE_SIZE);
}

/** Those known to be lost, and the newest of the others. */
export async function* sampleOfFiles({ db }: Context): AsyncGenerator<FileRow> {
  const others = eq(files.lost, false);
  const newest = await db
    .select()
    .from(files)
    .where(others)
    .orderBy(desc(files.createdAt))
    .limit(SAMPLE_SIZE);
  yield* await db.select().from(files).where(eq(files.lost, true));
  yield* newest;
}

/** Reads each file through, and records which are lost and which are back. */
export async function checkFiles(
  ctx: Context,
  chosen: AsyncIterable<FileRow>,
): Promise<{ checked: number; lost: LostFile[] }> {
  const lost: LostFile[] = [];
  let checked = 0;
  for await (const file of chosen) {
    const { storageKey } = file;
    const fault = await faultOf(ctx, storageKey);
    // Its owner may have deleted it since it was listed.
    if (fault && (await ctx.db.$count(files, eq(files.storageKey, storageKey))) === 0) continue;
    if (file.lost !== Boolean(fault)) await markLost(ctx, storageKey, Boolean(fault));
    if (fault) lost.push({ ...file, fault });
    checked += 1;
  }
  return { checked, lost };
}

/** Without its volume, a server would refuse every download, and write new files where they get lost. */
export async function requireFilesDir({
  db,
  files: store,
}: Pick<Context, 'db' | 'files'>): Promise<void> {
  const [expected] = await db.select().from(files).limit(1);
  if (expected && (await store.isEmpty())) {
    throw new Error(
      'FILES_DIR: the folder is empty, but the database expects files. Is its volume mounted?',
    );
  }
}
