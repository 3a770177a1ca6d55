import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile, type ImportKind } from '@server/platform/imports';
import type { TestServer } from '../../dev/testServer';

export async function withFile<T>(content: string | Buffer, use: (file: string) => Promise<T>) {
  const folder = await mkdtemp(join(tmpdir(), 'jalon-import-'));
  try {
    await writeFile(join(folder, 'rows'), content);
    return await use(join(folder, 'rows'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Imports `content` as a file, and gives the report. */
export function importText(
  server: Pick<TestServer, 'ctx'>,
  kind: ImportKind,
  content: string | Buffer,
  options: { dryRun?: boolean } = {},
) {
  return withFile(
    content,
    async (file) => (await importFile(server.ctx(), [kind], file, options)).report,
  );
}
