import { InvalidArgumentError, type Command } from 'commander';
import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import type { RunCommand } from '../context';
import { describeReport } from './describe';
import type { Importer, ImportRequest } from './importer';
import { importFile } from './importFile';
import { failIn, languageOption } from './languageOption';
import type { Answers } from './questions';
import { acceptedIn, type ImportReport } from './report';

const PROGRESS_EVERY_MS = 1000;

const DRY_RUN = { fr: 'Essai : rien n’a été modifié.', en: 'Dry run: nothing was changed.' };

interface Flags {
  dryRun?: boolean;
  json?: boolean;
  language: Language;
  answer?: Answers;
}

/** Adds `<name> import <file>`, beside whatever commands the domain has under that name. */
export function addImportCommand(program: Command, run: RunCommand, importer: Importer): void {
  const parent =
    program.commands.find((command) => command.name() === importer.name) ??
    program.command(importer.name).description(importer.title.en);
  const command = parent
    .command('import <file>')
    .description(
      'Import a workbook, a CSV or a JSON file. Bad rows are listed, and the others kept.',
    )
    .option('--dry-run', 'check the file and report, but change nothing')
    .option('--json', 'print the report as one line of JSON')
    .option(
      '--answer <id=choice>',
      'answer a question, or map a header to a column or to "ignore"',
      addAnswer,
    )
    .addOption(languageOption());
  for (const { name, value, text } of importer.options ?? []) {
    command.option(value ? `--${name} <${value}>` : `--${name}`, text.en);
  }
  command.action((file: string, flags: Flags) =>
    run(async (ctx) => {
      const { dryRun, json, language, answer: answers, ...options } = flags;
      const request = { dryRun, language, answers, options, onProgress: progressIn(language) };
      const report = await importFile(ctx, importer, file, request).catch(failIn(language));
      if (dryRun) console.error(DRY_RUN[language]);
      if (report.notWithdrawn) console.error(report.notWithdrawn);
      if (json && report.questions) console.error(describeReport(importer, report, language));
      console.log(json ? JSON.stringify(report) : describeReport(importer, report, language));
      if (hasFailed(report)) process.exitCode = 1;
    }),
  );
}

function addAnswer(typed: string, answers: Answers = {}): Answers {
  const [, id, value] = /^(.+)=(.+)$/s.exec(typed) ?? [];
  if (!id || !value) throw new InvalidArgumentError('Write it as id=choice.');
  return { ...answers, [id]: value };
}

function progressIn(language: Language): ImportRequest['onProgress'] {
  const format = formatFor(language);
  let shownAt = performance.now();
  return (done, total) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    console.error(`${format.number(done)} / ${format.number(total)}`);
  };
}

/** A few bad rows are usual, but a file with no good one fails the command. */
function hasFailed(report: ImportReport): boolean {
  const nothingKept = report.rejected.length > 0 && acceptedIn(report) === 0;
  return nothingKept || Boolean(report.questions ?? report.notWithdrawn);
}
