import { stat } from 'node:fs/promises';
import { rootError } from '../config/log';
import type { Context } from '../context';
import { findHeader, readCsv } from './csv';
import { hasDateInFigures, refuseMonthFirst } from './dateOrder';
import { isJson, readJson } from './json';
import type { ImportKind } from './kind';
import { collectorFor, keyText, type FirstRows } from './records';
import { acceptedIn, type ImportReport } from './report';
import type { SourceRow } from './rows';
import { openText } from './text';
import { writerFor } from './writer';

const MAX_ROWS = 1_000_000;
const MAX_MEGABYTES = 4096;
/** Records of several rows are held in memory until the end of the file. */
const MAX_HELD_MEGABYTES = 20;

export interface ImportOptions {
  dryRun?: boolean;
  onProgress?(rowsRead: number): void;
}

export interface ImportResult<Kind> {
  report: ImportReport;
  kind: Kind;
  /** Whether a row, even a rejected one, has this key. For kinds with one row per record. */
  mentions(...key: unknown[]): boolean;
  /** A row past which the file cannot be taken to be whole. */
  damagedRow: number | null;
}

/**
 * Streams a CSV or JSON file into the database, as whichever of `kinds` its headers fit best. A bad
 * row is rejected and the rest kept. A file that cannot be read to its end throws, and may by then
 * have had its first records written.
 */
export async function importFile<Kind extends ImportKind>(
  ctx: Context,
  kinds: Kind[],
  file: string,
  { dryRun = false, onProgress }: ImportOptions = {},
): Promise<ImportResult<Kind>> {
  const { kind, rows } = await openRows(kinds, file);
  const report: ImportReport = { created: 0, updated: 0, unchanged: 0, rejected: [] };
  const firstRows: FirstRows = new Map();
  const collector = collectorFor(kind, firstRows);
  const writer = writerFor({ ...ctx, dryRun, file }, kind, report);
  let damagedRow: number | null = null;
  let rowsRead = 0;

  try {
    for await (const row of rows) {
      rowsRead += 1;
      if (rowsRead > MAX_ROWS) throw new Error('The file has over a million rows. Split it.');
      for (const entry of collector.add(row)) {
        if ('reason' in entry && (row.damage || row.unended)) damagedRow ??= row.number;
        await writer.add(entry);
      }
      onProgress?.(rowsRead);
    }
    for (const entry of collector.end()) await writer.add(entry);
  } catch (error) {
    await writer.end();
    const kept = dryRun ? 0 : acceptedIn(report);
    throw new Error(
      `${rootError(error).message} Rows read before that: ${rowsRead}. Records kept: ${kept}.`,
    );
  }
  await writer.end();
  report.rejected.sort((a, b) => a.row - b.row);
  return { report, kind, damagedRow, mentions: (...key) => firstRows.has(keyText(key)) };
}

async function openRows<Kind extends ImportKind>(
  kinds: Kind[],
  file: string,
): Promise<{ kind: Kind; rows: AsyncIterable<SourceRow> }> {
  await checkSize(
    file,
    kinds.some((kind) => 'fromRows' in kind) ? MAX_HELD_MEGABYTES : MAX_MEGABYTES,
  );
  const text = await openText(file);
  if (text.start.trim() === '') throw new Error(`${file} is empty.`);

  function kindFor(headers: string[]): Kind {
    return kinds.reduce((best, kind) =>
      kind.layout.countKnown(headers) > best.layout.countKnown(headers) ? kind : best,
    );
  }

  if (isJson(text)) {
    for await (const { headers } of readJson(text))
      return { kind: kindFor(headers), rows: readJson(text) };
    throw new Error(`${file} holds no record. It should be a list, or have one under "resultats".`);
  }
  const header = findHeader(text, (headers) => kindFor(headers).layout.countKnown(headers));
  const kind = kindFor(header.headers);
  const missing = kind.layout.missing(header.headers).join(', ');
  if (kind.layout.countKnown(header.headers) === 0) {
    throw new Error(
      `${file} is neither JSON nor CSV with a header row. It needs these columns: ${missing}.`,
    );
  }
  if (missing) throw new Error(`${file} lacks these columns: ${missing}.`);
  if (hasDateInFigures(text.start)) await refuseMonthFirst(readCsv(text, header));
  return { kind, rows: readCsv(text, header) };
}

async function checkSize(file: string, megabytes: number): Promise<void> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new Error(`There is no file at ${file}.`);
  if (stats.size > megabytes * 1024 ** 2)
    throw new Error(`${file} is over ${megabytes} MB. Split it.`);
}
