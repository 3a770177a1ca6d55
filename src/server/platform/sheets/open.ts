import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { csvSheet } from './csv';
import { FileError, tooLarge } from './faults';
import { isJson, jsonSheet } from './json';
import type { CountKnown, Sheet } from './rows';
import { EMPTY, openText } from './text';

/** A workbook whose parts come in an unusual order is only known as a ZIP file. */
const WORKBOOKS = ['xlsx', 'xlsm', 'zip'];

const OLD_OR_LOCKED = {
  fr: 'Ce fichier est un ancien classeur (.xls), ou il a un mot de passe. Enregistrez-le en .xlsx, sans mot de passe.',
  en: 'This file is an old workbook (.xls), or has a password. Save it as .xlsx, with no password.',
};

export async function checkFile(path: string, maxMegabytes: number): Promise<void> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) {
    throw new FileError({
      fr: `Il n’y a pas de fichier ${path}.`,
      en: `There is no file at ${path}.`,
    });
  }
  if (stats.size > maxMegabytes * 1024 ** 2) throw tooLarge(maxMegabytes);
}

/** By its content, whatever its name. Text has none. */
export async function extensionOf(path: string): Promise<string> {
  return (await fileTypeFromFile(path).catch(() => undefined))?.ext ?? '';
}

/** The sheets of a workbook, or the one table of a CSV or JSON file. */
export async function openSheets(path: string, countKnown: CountKnown): Promise<Sheet[]> {
  const extension = await extensionOf(path);
  if (extension === 'cfb') throw new FileError(OLD_OR_LOCKED);
  if (WORKBOOKS.includes(extension)) {
    // Its library is slow to load, and most commands read no workbook.
    const { workbookSheets } = await import('./workbook');
    const sheets = await workbookSheets(path, countKnown);
    if (sheets.length === 0) throw new FileError(EMPTY);
    return sheets;
  }
  const text = await openText(path);
  return [isJson(text) ? await jsonSheet(text) : csvSheet(text, countKnown)];
}
