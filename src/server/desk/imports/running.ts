import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { and, eq, inArray } from 'drizzle-orm';
import { actsAs } from '@shared/identity/staff/role';
import type { Domain } from '../../identity/access/domain';
import { streamFileContent } from '../../identity/files/contents';
import { discardFiles } from '../../identity/files/files';
import { files } from '../../identity/files/tables';
import { staff, type StaffRow } from '../../identity/staff/tables';
import type { Context } from '../../platform/context';
import { FileError, importFile, type Importer } from '../../platform/imports';
import type { ImportRequest } from '../../platform/imports/importer';
import { importersFor } from '../../platform/imports/recognise';
import type { Job } from '../../platform/jobs/job';
import { extensionOf } from '../../platform/sheets/open';
import { deskImports, type ImportRow } from './tables';

const PROGRESS_EVERY_MS = 1000;

const FOR_PAYROLL = {
  fr: 'Ce fichier relève de la paie : votre rôle ne permet pas de l’importer.',
  en: 'This file is payroll’s business: your role cannot import it.',
};
const BROKE_DOWN = {
  fr: 'La lecture s’est arrêtée sur une erreur de notre côté. Recommencez : rien ne sera compté deux fois.',
  en: 'Reading stopped on an error on our side. Try again: nothing will be counted twice.',
};

export function importersIn(domains: Domain[]): Importer[] {
  return domains.flatMap(({ imports = [] }) => imports);
}

export function mayImport(colleague: StaffRow, { job }: Importer): boolean {
  return job === 'recruiting' || actsAs(colleague, 'payroll');
}

/** Tries or imports a dropped file. Its row holds the progress, so any instance can show it. */
export function importJob(domains: Domain[]): Job<Pick<ImportRow, 'id' | 'run'>> {
  return {
    name: 'import-dropped-file',
    timeoutSeconds: 2 * 3600,
    atOnce: () => 2,
    async run(ctx, { id, run }) {
      const { db, clock, log } = ctx;
      const isThisRun = and(
        eq(deskImports.id, id),
        eq(deskImports.run, run),
        inArray(deskImports.stage, ['trying', 'importing']),
      );
      const [found] = await db
        .select({ dropped: deskImports, staff })
        .from(deskImports)
        .innerJoin(staff, eq(staff.id, deskImports.staffId))
        .where(isThisRun);
      if (!found) return;

      let progress = { rowsDone: 0, rowCount: 0 };
      const record = (changes: Partial<ImportRow>): Promise<unknown> =>
        db
          .update(deskImports)
          .set({ ...changes, updatedAt: clock().toISOString() })
          .where(isThisRun);
      const ticking = setInterval(
        () =>
          void record(progress).catch((err) =>
            log.warn({ err }, 'an import’s progress went unrecorded'),
          ),
        PROGRESS_EVERY_MS,
      );
      const outcome = await withFilesOnDisk(ctx, found.dropped, (file) =>
        read(
          ctx,
          file,
          { ...found, importers: importersIn(domains) },
          (rowsDone, rowCount) => (progress = { rowsDone, rowCount }),
        ),
      ).catch((err: unknown): Partial<ImportRow> => {
        if (!(err instanceof FileError)) log.error({ err }, 'an import failed');
        return { fault: err instanceof FileError ? err.text : BROKE_DOWN };
      });
      clearInterval(ticking);

      await record({ stage: 'tried', ...outcome });
      const keys = found.dropped.files.map(({ storageKey }) => storageKey);
      if (outcome.stage === 'imported') await discardFiles(ctx, inArray(files.storageKey, keys));
    },
  };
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

async function read(
  ctx: Context,
  file: string,
  {
    dropped,
    staff: colleague,
    importers,
  }: { dropped: ImportRow; staff: StaffRow; importers: Importer[] },
  onProgress: ImportRequest['onProgress'],
): Promise<Partial<ImportRow>> {
  const importer =
    importers.find(({ name }) => name === dropped.importer) ??
    (await importersFor(file, importers))[0];
  if (!importer) return {};
  if (!mayImport(colleague, importer)) return { fault: FOR_PAYROLL };
  await ctx.db
    .update(deskImports)
    .set({ importer: importer.name })
    .where(eq(deskImports.id, dropped.id));

  const { language, answers, stage } = dropped;
  const lacksMonth = importer.options?.some(
    ({ name, value }) => value === 'month' && !dropped.options[name],
  );
  if (lacksMonth && (await extensionOf(file)) === 'pdf') return {};

  const options = { ...dropped.options, keepAddresses: !actsAs(colleague, 'admin') };
  const request = { dryRun: stage === 'trying', language, answers, options, onProgress };
  const report = await importFile({ ...ctx, db: ctx.patientDb }, importer, file, request);
  return { report, stage: request.dryRun || report.questions ? 'tried' : 'imported' };
}
