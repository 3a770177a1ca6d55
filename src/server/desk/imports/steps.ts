import { and, eq, gt } from 'drizzle-orm';
import { line, monthField } from '@shared/api/fields';
import { commonRefusals } from '@shared/api/refusals';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import { storeFile } from '../../identity/files/files';
import { transact } from '../../platform/context';
import { takeTurn } from '../../platform/db/client';
import { changeRow, found, only } from '../../platform/db/rows';
import type { Importer } from '../../platform/imports';
import type { ImportOption } from '../../platform/imports/importer';
import { enqueue } from '../../platform/jobs/job';
import { logAct } from '../kit/log';
import { deskRefusals } from '../kit/refusals';
import { path, type DeskContext, type DroppedFile, type Redirect } from '../kit/route';
import { valueIn } from '../kit/typed';
import { importJob } from './job';
import { importersIn, mayImport } from './running';
import { deskImports, type ImportRow } from './tables';

/** A name that stays inside its folder, and that a disk accepts. */
const PLAIN_FILE_NAME = /^(?!\.\.?$)[^/\\\p{Cc}]+$/u;
const MAX_NAME_BYTES = 255;

export function importPath({ id }: { id: string }): string {
  return path`/desk/imports/${id}`;
}

export function isPdf(fileName: string): boolean {
  return /\.pdf$/i.test(fileName);
}

function importerNamed(
  { domains, staff }: DeskContext,
  wanted: string | null | undefined,
): Importer | undefined {
  if (!wanted) return undefined;
  const importer = found(
    importersIn(domains).filter(({ name }) => name === wanted),
    'importer',
  );
  if (!mayImport(staff, importer)) throw deskRefusals.role_too_low();
  return importer;
}

/** A `path` is on the server's disk, so no form may set it. */
export function settableOptions(importer: Importer | undefined): ImportOption[] {
  return importer?.options?.filter(({ value }) => value !== 'path') ?? [];
}

/** Only whoever dropped a file sees it, and only while their role allows its kind. */
export async function ownImport(
  ctx: DeskContext,
): Promise<{ dropped: ImportRow; importer: Importer | undefined }> {
  const isOwn = and(
    eq(deskImports.id, ctx.params.id!),
    eq(deskImports.staffId, ctx.staff.id),
    gt(deskImports.expiresAt, ctx.now),
  );
  const dropped = found(await ctx.db.select().from(deskImports).where(isOwn));
  return { dropped, importer: importerNamed(ctx, dropped.importer) };
}

/** A run records its progress every second. One that has stopped doing so went down with its instance. */
export function hasStalled({ updatedAt }: ImportRow, { now }: DeskContext): boolean {
  return updatedAt < shiftInstant(now, -2 * MINUTE_MS);
}

export async function drop(ctx: DeskContext): Promise<Redirect> {
  const { now, language } = ctx;
  const importer = importerNamed(ctx, ctx.typed.importer)?.name;
  const main = mainFileOf(ctx.dropped);
  const files: ImportRow['files'] = [];
  for (const { name: fileName, content } of ctx.dropped) {
    // It is attached to nothing, so it is swept within a day.
    const { storageKey } = await storeFile(
      ctx,
      { purpose: 'agency', fileName, mime: 'application/octet-stream', profileId: null },
      content,
    );
    files.push({ fileName, storageKey });
  }

  return transact(ctx, async (tx) => {
    const dates = { createdAt: now, updatedAt: now, expiresAt: shiftInstant(now, DAY_MS) };
    const { id, run } = only(
      await tx.db
        .insert(deskImports)
        .values({
          ...dates,
          staffId: ctx.staff.id,
          fileName: main.name,
          files,
          importer,
          language,
          options: {},
          answers: {},
          stage: 'trying',
          run: 1,
        })
        .returning(),
    );
    await enqueue(tx, importJob(ctx.domains), { id, run });
    return { to: importPath({ id }) };
  });
}

function mainFileOf(dropped: DroppedFile[]): DroppedFile {
  if (dropped.length === 0) throw commonRefusals.required().at('file');
  for (const { name } of dropped) {
    if (!PLAIN_FILE_NAME.test(name) || Buffer.byteLength(name) > MAX_NAME_BYTES)
      throw deskRefusals.bad_file_name({ name });
  }
  const [main, another] =
    dropped.length === 1 ? dropped : dropped.filter(({ name }) => !isPdf(name));
  const hasNamesakes = new Set(dropped.map(({ name }) => name)).size < dropped.length;
  if (!main || another || hasNamesakes) throw deskRefusals.one_list_at_a_time();
  return main;
}

/** Tries the file again, with the kind, the options and the answers that were just given. */
export async function tryAgain(ctx: DeskContext): Promise<Redirect> {
  const { typed } = ctx;
  const { dropped } = await shownImport(ctx);
  const importer = importerNamed(ctx, typed.importer);
  if (importer?.name !== dropped.importer) {
    return startRun(ctx, dropped, {
      stage: 'trying',
      importer: importer?.name ?? null,
      options: {},
      answers: {},
    });
  }

  const options = settableOptions(importer).map(({ name, value }) => [
    name,
    value
      ? valueIn(typed, name, (value === 'month' ? monthField : line(100)).optional())
      : Boolean(typed[name]),
  ]);
  const forgetAnswers = Boolean(typed.askAgain ?? dropped.options.forgetAnswers);
  return startRun(ctx, dropped, {
    stage: 'trying',
    options: { ...Object.fromEntries(options), forgetAnswers },
    answers: typed.askAgain ? {} : answersIn(ctx, dropped),
  });
}

function answersIn({ typed }: DeskContext, { answers, report }: ImportRow): ImportRow['answers'] {
  const given = (report?.questions ?? []).map(({ id }, index) => [
    id,
    valueIn(typed, `answer${index}`, line(1000)),
  ]);
  return { ...answers, ...Object.fromEntries(given) };
}

export async function confirm(ctx: DeskContext): Promise<Redirect> {
  const { dropped, importer } = await shownImport(ctx);
  if (!importer || !dropped.report || dropped.report.questions)
    throw commonRefusals.already_decided();
  const { fr, en } = importer.title;
  // The log is kept for good, and a file's name may hold a worker's.
  await logAct(ctx, { fr: `A importé un fichier : ${fr}`, en: `Imported a file: ${en}` });
  return startRun(ctx, dropped, { stage: 'importing' });
}

/** The import, if it is at rest and still as its form showed it. */
async function shownImport(ctx: DeskContext): ReturnType<typeof ownImport> {
  await takeTurn(ctx.db, `desk imports of ${ctx.staff.id}`);
  const own = await ownImport(ctx);
  const { stage, run } = own.dropped;
  const isAtRest = stage === 'tried' || (stage !== 'imported' && hasStalled(own.dropped, ctx));
  if (!isAtRest || ctx.typed.run !== String(run)) throw commonRefusals.already_decided();
  return own;
}

async function startRun(
  ctx: DeskContext,
  { id, run: last }: ImportRow,
  changes: Partial<ImportRow>,
): Promise<Redirect> {
  const run = last + 1;
  await changeRow(ctx, deskImports, id, {
    ...changes,
    run,
    language: ctx.language,
    report: null,
    fault: null,
    rowsDone: 0,
    rowCount: 0,
  });
  await enqueue(ctx, importJob(ctx.domains), { id, run });
  return { to: importPath({ id }) };
}
