import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { enforce } from '@shared/api/refusal';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import { checkFileSize } from '@shared/platform/files/rules';
import { inspect } from '../../platform/files/inspect';
import { cells } from '../../platform/imports';

/** Reads a PDF that a manifest names. Neither `..` nor a symbolic link leads out of the folder. */
export async function readPdfIn(folder: string, name: string): Promise<Buffer> {
  const root = await realpath(folder).catch(() => {
    throw new Error(`There is no folder at ${folder}.`);
  });
  // macOS and Windows spell an accent differently.
  const spellings = ['NFC', 'NFD'].map((form) => realpath(resolve(root, name.normalize(form))));
  const path = await Promise.any(spellings).catch(() => null);
  const stats = path && isInside(root, path) && (await stat(path));
  if (!stats || !stats.isFile())
    return cells.reject(name, 'is not a file inside the folder of PDFs');

  enforce(checkFileSize('agency', stats.size));
  const content = await readFile(path).catch(() => cells.reject(name, 'cannot be read'));
  if ((await fileTypeFromBuffer(content))?.mime !== MIMES.pdf)
    throw fileRefusals.pdf_required().at('file');
  return (await inspect(content, 'agency')).content;
}

function isInside(root: string, path: string): boolean {
  const way = relative(root, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}
