import { fork } from 'node:child_process';
import { once } from 'node:events';
import { lstatSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Domain } from '../../identity/access/domain';
import { streamFileContent } from '../../identity/files/contents';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { importersIn, isUnderWay, recordFailure, runImport, type Run } from './running';
import { deskImports, type ImportRow } from './tables';

const TIMEOUT_SECONDS = 2 * 3600;
const FOLDER_PREFIX = 'jalon-import-';
/** The same as `npm run agency`, whose imports have the same limits. */
const NODE_FLAGS = ['--enable-source-maps', '--max-old-space-size=512'];

export function importJob(domains: Domain[]): Job<Run> {
  return {
    name: 'import-dropped-file',
    timeoutSeconds: TIMEOUT_SECONDS,
    atOnce: () => 2,
    async run(ctx, run) {
      const [dropped] = await ctx.db.select().from(deskImports).where(isUnderWay(run));
      if (!dropped) return;
      await withFilesOnDisk(ctx, dropped, (file) =>
        ctx.importProgram
          ? runApart(ctx.importProgram, run, file)
          : runImport(ctx, importersIn(domains), run, file),
      ).catch((error: unknown) => recordFailure(ctx, run, error));
    },
  };
}

/** A server that is killed during an import leaves its folder behind, with the files in the clear. */
export const sweepImportFoldersJob: Job = {
  name: 'sweep-import-folders',
  cron: '*/10 * * * *',
  async run() {
    // The disk dates a folder by the machine's clock, not by `ctx.now`.
    const oldestRunning = Date.now() - TIMEOUT_SECONDS * 1000;
    const names = (await readdir(tmpdir())).filter((name) => name.startsWith(FOLDER_PREFIX));
    for (const name of names) {
      const folder = join(tmpdir(), name);
      const stats = lstatSync(folder, { throwIfNoEntry: false });
      const isOwn = stats && stats.uid === (process.getuid?.() ?? stats.uid);
      if (isOwn && stats.mtimeMs < oldestRunning)
        await rm(folder, { recursive: true, force: true });
    }
  },
};

/** Parsing a workbook or splitting a PDF takes a thread for seconds, and hundreds of megabytes. */
async function runApart(program: URL, { id, run }: Run, file: string): Promise<void> {
  const child = fork(program, [id, String(run), file], {
    execArgv: NODE_FLAGS,
    timeout: TIMEOUT_SECONDS * 1000,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw Object.assign(new Error('The import’s process failed.'), { code: signal ?? exitCode });
  }
}

/** The folder holds what was dropped and nothing else, so a row can name no other file. */
async function withFilesOnDisk<T>(
  ctx: Context,
  dropped: ImportRow,
  work: (file: string) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), FOLDER_PREFIX));
  try {
    for (const { fileName, storageKey } of dropped.files) {
      await writeFile(join(folder, fileName), streamFileContent(ctx, storageKey));
    }
    return await work(join(folder, dropped.fileName));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
