import { readFile, realpath, stat } from 'node:fs/promises';
import { dirname, isAbsolute, posix, relative, resolve, sep } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { enforce } from '@shared/api/refusal';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import { checkFileSize } from '@shared/platform/files/rules';
import type { Adapters } from '../../platform/context/adapters';
import { inspect } from '../../platform/files/inspect';
import { cells, FileError, required, RowError, type ImportContext } from '../../platform/imports';
import type { ImportOption } from '../../platform/imports/importer';

export const FILE_COLUMN = required(
  (cell) => posix.normalize(cell.normalize().replaceAll('\\', '/')),
  'fichier',
  'nom du fichier',
  'file name',
  'path',
  'pdf',
);

export const FOLDER_OPTION: ImportOption = {
  name: 'folder',
  value: 'path',
  text: {
    fr: 'Le dossier des PDF (par défaut, celui du fichier importé)',
    en: 'Where the PDFs are (by default, beside the imported file)',
  },
};

export interface FoundFile {
  /** The same for every way of naming it. */
  path: string;
  size: number;
}

/** Finds a file that a row names. Neither `..` nor a symbolic link leads out of the folder. */
export async function findInFolder(ctx: ImportContext, name: string): Promise<FoundFile | null> {
  const folder = String(ctx.options.folder ?? dirname(ctx.file));
  const root = await realpath(folder).catch(() => {
    throw new FileError({
      fr: `Il n’y a pas de dossier ${folder}.`,
      en: `There is no folder at ${folder}.`,
    });
  });
  // macOS and Windows spell an accent differently, and a word processor a space or an apostrophe.
  const names = [name, name.replace(/\p{Zs}/gu, ' ').replaceAll('’', "'")];
  const spellings = new Set(
    ['NFC', 'NFD'].flatMap((form) => names.map((one) => resolve(root, one.normalize(form)))),
  );
  const path = await Promise.any([...spellings].map((one) => realpath(one))).catch(() => null);
  const stats = path && isInside(root, path) && (await stat(path));
  return stats && stats.isFile() ? { path, size: stats.size } : null;
}

export function rejectMissing(name: string): never {
  return cells.reject(name, {
    fr: 'n’est pas un fichier du dossier des PDF',
    en: 'is not a file inside the folder of PDFs',
  });
}

/** Reads a PDF that goes whole to one worker, under the rules of an upload. */
export async function readWholePdf({ path, size }: FoundFile): Promise<Buffer> {
  enforce(checkFileSize('agency', size));
  const content = await readFile(path).catch(() => {
    throw new RowError({ fr: 'Le PDF ne peut pas être lu.', en: 'The PDF cannot be read.' });
  });
  return checkedPdf(content);
}

export async function checkedPdf(content: Buffer, tools?: Adapters): Promise<Buffer> {
  if ((await fileTypeFromBuffer(content))?.mime !== MIMES.pdf)
    throw fileRefusals.pdf_required().at('file');
  return (await inspect(content, 'agency', tools)).content;
}

function isInside(root: string, path: string): boolean {
  const way = relative(root, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}
