import { FileError } from '../sheets/faults';
import { surveyOf } from '../sheets/survey';
import { blameIn } from './blame';
import { columnQuestions, ignoredColumns } from './columnQuestions';
import type { Values } from './columns';
import { answersFollowed } from './followed';
import { byOwner } from './gather';
import { severalRowsEach } from './groups';
import { requireColumns, requireKnownChoices } from './headers';
import type { Importer } from './importer';
import { keyText } from './keys';
import type { ImportContext, ImportKind } from './kind';
import { linesOf, type Lines } from './lines';
import { interviewWith, type Answers } from './questions';
import { chooseSheet, fitter, SHEET } from './recognise';
import { oneRowEach, type Trail } from './records';
import { acceptedIn, type Tally } from './report';
import { answersFor, filesLike, saveAnswers } from './savedAnswers';
import { writeEntries } from './writer';

/** Settles how a table is to be read, then imports it, unless a question is left open. */
export async function importSheet(
  ctx: ImportContext,
  importer: Importer,
  given: Answers,
  tally: Tally,
): Promise<void> {
  const { report } = tally;
  const justGiven = interviewWith(given);
  const { sheet, others } = await chooseSheet(ctx.file, importer.kinds, justGiven);
  if (!sheet) return tally.ask(justGiven.open());
  if (others.length > 0) report.ignoredSheets = others;

  const likeFiles = filesLike(importer.name, sheet.headers);
  const { forgetAnswers } = ctx.options;
  const answers = forgetAnswers ? { ...given } : await answersFor(ctx, likeFiles, given);
  delete answers[SHEET];
  if (Object.keys(answers).length > 0) report.answers = answers;
  const interview = interviewWith(answers);
  const { kind, headings } = fitter(importer.kinds, interview)(sheet.headers);
  requireKnownChoices(kind.columns, justGiven, sheet.headers);
  if (!sheet.headersVary) requireColumns(kind.columns, headings, sheet.headers);

  const survey = await surveyOf(sheet);
  report.ignoredColumns = ignoredColumns(survey, headings);
  columnQuestions(kind.columns, headings, sheet, survey).forEach(interview.ask);
  const lines = await linesOf(ctx, { kind, sheet, headings, interview });
  const facts = await kind.study?.({
    ctx,
    interview,
    rows: valuesIn(lines),
    headerOf: (name) =>
      [...survey.columns.keys()].find((header) => headings.nameOf(header) === name),
  });
  if ((report.answers || forgetAnswers) && !ctx.dryRun) await saveAnswers(ctx, likeFiles, answers);
  if (interview.open().length > 0) return tally.ask(interview.open());

  tally.expect(survey.rowCount, blameIn({ kind, headings }, sheet, survey));
  await importRows(ctx, kind, lines, facts, tally);
  const followed = answersFollowed(kind.columns, headings, [...survey.columns.keys()], interview);
  if (followed.length > 0) report.followed = followed;
  if (lines.totalRows.size > 0) report.totalRows = [...lines.totalRows];
}

async function* valuesIn(lines: Lines): AsyncGenerator<Values> {
  for await (const { values } of lines.read()) yield values;
}

async function importRows(
  ctx: ImportContext,
  kind: ImportKind,
  lines: Lines,
  facts: unknown,
  tally: Tally,
): Promise<void> {
  const { report, language } = tally;
  const trail: Trail = { firstRows: new Map(), damagedRow: null };
  const entries =
    'fromRow' in kind
      ? oneRowEach(
          kind,
          ctx.dryRun && kind.review ? byOwner(lines) : lines.read(),
          (row) => kind.fromRow(row, facts),
          trail,
        )
      : severalRowsEach(kind, lines, (rows) => kind.fromRows(rows, facts));
  await writeEntries(ctx, kind, entries, tally);
  try {
    const withdrawn = await kind.finish?.(ctx, {
      accepted: acceptedIn(report),
      damagedRow: trail.damagedRow,
      mentions: (...key) => trail.firstRows.has(keyText(key)),
    });
    if (withdrawn !== undefined) report.withdrawn = withdrawn;
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    report.notWithdrawn = error.text[language];
  }
}
