import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';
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

/** A cell is a value, or `[number, format]`. */
export function workbookOf(sheets: Record<string, unknown[][]>, properties = {}): Buffer {
  const book = { ...utils.book_new(), Workbook: { WBProps: properties } };
  for (const [name, rows] of Object.entries(sheets)) {
    const cells = rows.map((row) =>
      row.map((cell) => (Array.isArray(cell) ? { t: 'n', v: cell[0], z: cell[1] } : cell)),
    );
    utils.book_append_sheet(book, utils.aoa_to_sheet(cells), name);
  }
  return write(book, { type: 'buffer', bookSST: true, compression: true });
}
