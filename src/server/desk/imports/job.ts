import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Domain } from '../../identity/access/domain';
import { streamFileContent } from '../../identity/files/contents';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { importersIn, isUnderWay, recordFailure, runImport, type Run } from './running';
import { deskImports, type ImportRow } from './tables';

const TIMEOUT_SECONDS = 2 * 3600;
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
  const folder = await mkdtemp(join(tmpdir(), 'jalon-import-'));
  try {
    for (const { fileName, storageKey } of dropped.files) {
      await writeFile(join(folder, fileName), streamFileContent(ctx, storageKey));
    }
    return await work(join(folder, dropped.fileName));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
