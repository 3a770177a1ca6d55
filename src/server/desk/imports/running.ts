import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { actsAs } from '@shared/identity/staff/role';
import type { Domain } from '../../identity/access/domain';
import { discardFiles } from '../../identity/files/files';
import { files } from '../../identity/files/tables';
import { staff, type StaffRow } from '../../identity/staff/tables';
import type { Context } from '../../platform/context';
import { FileError, importFile, type Importer } from '../../platform/imports';
import type { ImportRequest } from '../../platform/imports/importer';
import { importersFor } from '../../platform/imports/recognise';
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

/** One try at a dropped file, or its import. */
export type Run = Pick<ImportRow, 'id' | 'run'>;

/** True of a run's row until the run ends, or another replaces it. */
export function isUnderWay({ id, run }: Run): SQL | undefined {
  return and(
    eq(deskImports.id, id),
    eq(deskImports.run, run),
    inArray(deskImports.stage, ['trying', 'importing']),
  );
}

async function record(
  { db, clock }: Context,
  run: Run,
  changes: Partial<ImportRow>,
): Promise<void> {
  await db
    .update(deskImports)
    .set({ ...changes, updatedAt: clock().toISOString() })
    .where(isUnderWay(run));
}

export async function recordFailure(ctx: Context, run: Run, err: unknown): Promise<void> {
  if (!(err instanceof FileError)) ctx.log.error({ err }, 'an import failed');
  await record(ctx, run, {
    stage: 'tried',
    fault: err instanceof FileError ? err.text : BROKE_DOWN,
  });
}

/** Tries or imports `file`. The run's row holds the progress, so any instance can show it. */
export async function runImport(
  ctx: Context,
  importers: Importer[],
  run: Run,
  file: string,
): Promise<void> {
  const [found] = await ctx.db
    .select({ dropped: deskImports, staff })
    .from(deskImports)
    .innerJoin(staff, eq(staff.id, deskImports.staffId))
    .where(isUnderWay(run));
  if (!found) return;

  let progress = { rowsDone: 0, rowCount: 0 };
  const ticking = setInterval(
    () =>
      void record(ctx, run, progress).catch((err) =>
        ctx.log.warn({ err }, 'an import’s progress went unrecorded'),
      ),
    PROGRESS_EVERY_MS,
  );
  try {
    const outcome = await read(
      ctx,
      file,
      { ...found, importers },
      (rowsDone, rowCount) => (progress = { rowsDone, rowCount }),
    );
    await record(ctx, run, { stage: 'tried', ...outcome });
    const keys = found.dropped.files.map(({ storageKey }) => storageKey);
    if (outcome.stage === 'imported') await discardFiles(ctx, inArray(files.storageKey, keys));
  } catch (error) {
    await recordFailure(ctx, run, error);
  } finally {
    clearInterval(ticking);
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
