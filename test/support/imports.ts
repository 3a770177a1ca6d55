import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile, type Importer } from '@server/platform/imports';
import type { ImportRequest } from '@server/platform/imports/importer';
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
  importer: Importer,
  content: string | Buffer,
  request: ImportRequest = {},
) {
  return withFile(content, (file) => importFile(server.ctx(), importer, file, request));
}
