import { readFile } from 'node:fs/promises';
import { read, type CellObject, type WorkBook } from '@e965/xlsx';
import { FileError } from './faults';
import {
  headersFrom,
  holdsData,
  likeliestHeader,
  MAX_TITLE_ROWS,
  type CountKnown,
  type Sheet,
} from './rows';
import { unpacksPast } from './unpackedSize';
import { cellText } from './workbookCells';

/** A workbook is held whole, in about seven times as much memory. */
const MAX_UNPACKED_MEGABYTES = 20;

const TOO_LARGE = {
  fr: `Décompressé, le classeur dépasse ${MAX_UNPACKED_MEGABYTES} Mo. Scindez-le, ou enregistrez-le en CSV.`,
  en: `The workbook unpacks to over ${MAX_UNPACKED_MEGABYTES} MB. Split it, or save it as CSV.`,
};
const UNREADABLE = {
  fr: 'Le classeur est abîmé. Enregistrez-le de nouveau en .xlsx.',
  en: 'The workbook is damaged. Save it again as .xlsx.',
};

type Grid = ((CellObject | undefined)[] | undefined)[];

/** The sheets that are neither hidden nor empty. */
export async function workbookSheets(path: string, countKnown: CountKnown): Promise<Sheet[]> {
  const { SheetNames, Sheets, Workbook } = await readWorkbook(path);
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.flatMap((name, index) => {
    const grid: Grid = Sheets[name]?.['!data'] ?? [];
    if (Workbook?.Sheets?.[index]?.Hidden || grid.length === 0) return [];
    return sheetFrom(name, grid, (cell) => cellText(cell, date1904), countKnown);
  });
}

async function readWorkbook(path: string): Promise<WorkBook> {
  try {
    if (await unpacksPast(path, MAX_UNPACKED_MEGABYTES * 1024 ** 2)) throw new FileError(TOO_LARGE);
    const options = {
      dense: true,
      cellNF: true,
      sheetStubs: true,
      cellText: false,
      cellHTML: false,
    };
    const workbook = read(await readFile(path), options);
    // The library leaves out a sheet that it cannot read.
    if (workbook.SheetNames.some((name) => !workbook.Sheets[name])) throw new FileError(UNREADABLE);
    return workbook;
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(UNREADABLE);
  }
}

function sheetFrom(
  name: string,
  grid: Grid,
  textOf: (cell: CellObject | undefined) => string,
  countKnown: CountKnown,
): Sheet {
  const rowAt = (number: number): { number: number; cells: string[] } => ({
    number,
    cells: Array.from(grid[number - 1] ?? [], textOf),
  });
  const firstRows = Array.from({ length: MAX_TITLE_ROWS + 1 }, (_, index) => rowAt(index + 1));
  const header = likeliestHeader(firstRows, countKnown);
  const width = grid.reduce((widest, row) => Math.max(widest, row?.length ?? 0), 0);
  const headers = headersFrom(Array.from({ length: width }, (_, at) => header.cells[at] ?? ''));
  return {
    name,
    headers,
    async *rows() {
      for (let number = header.number + 1; number <= grid.length; number++) {
        const { cells } = rowAt(number);
        if (holdsData(cells, header.cells)) yield { number, headers, cells, damage: null };
      }
    },
  };
}
