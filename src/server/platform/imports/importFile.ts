import { sumOf } from '@shared/lists';
import type { Context } from '../context';
import { FileError } from '../sheets/faults';
import { checkFile, extensionOf } from '../sheets/open';
import { rejectionFor } from './entry';
import type { Importer, ImportRequest } from './importer';
import { importSheet } from './importSheet';
import type { ImportContext } from './kind';
import { tallyIn, type ImportReport } from './report';
import { writeEntries } from './writer';

const MAX_MEGABYTES = 4096;
/** Gathering a record's or a worker's rows has the file read many times over. */
const MAX_GROUPED_MEGABYTES = 20;

/**
 * Imports a workbook, a CSV or a JSON file, or a PDF where the importer takes one. A bad row is
 * rejected and the rest kept. A file that is unreadable or past a limit throws a `FileError`, and one
 * that is unclear gives `questions`: in both cases, nothing has been written.
 */
export async function importFile(
  services: Context,
  importer: Importer,
  file: string,
  request: ImportRequest = {},
): Promise<ImportReport> {
  const { dryRun = false, language = 'en', options = {} } = request;
  const skip = async (): Promise<void> => undefined;
  const files = dryRun ? { ...services.files, write: skip, replace: skip } : services.files;
  const ctx: ImportContext = { ...services, files, dryRun, file, options };
  const tally = tallyIn(language, request.onProgress);
  const grouped = importer.kinds.some((kind) => 'fromRows' in kind || kind.review);
  await checkFile(file, grouped ? MAX_GROUPED_MEGABYTES : MAX_MEGABYTES);

  if (importer.pdf && (await extensionOf(file)) === 'pdf') {
    const entries = await importer.pdf.read(ctx).catch(refuseWholeFile);
    tally.report.byPage = true;
    tally.expect(sumOf(entries, ({ rows }) => rows.length));
    await writeEntries(ctx, importer.pdf, entries, tally);
  } else {
    await importSheet(ctx, importer, request.answers ?? {}, tally);
  }
  tally.report.rejected.sort((a, b) => a.row - b.row);
  tally.report.warnings?.sort((a, b) => a.row - b.row);
  return tally.report;
}

function refuseWholeFile(error: unknown): never {
  throw error instanceof FileError ? error : new FileError(rejectionFor(error).reason);
}
