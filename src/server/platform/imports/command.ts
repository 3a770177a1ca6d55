import type { Command } from 'commander';
import type { RunCommand } from '../context';
import { importFile, type ImportOptions } from './importFile';
import type { ImportKind } from './kind';
import { acceptedIn, describeReport, type ImportReport } from './report';

const PROGRESS_EVERY_MS = 1000;

export interface ImportFlags {
  dryRun?: boolean;
  json?: boolean;
}

/**
 * Adds `import <file>` under `parent`. Where the kind depends on options, add them to the command
 * that this returns, and give a function that reads them.
 */
export function addImportCommand<Flags>(
  parent: Command,
  run: RunCommand,
  kind: ImportKind | ((flags: Flags) => ImportKind),
): Command {
  return declareImportCommand(parent).action((file: string, flags: Flags & ImportFlags) =>
    run(async (ctx) => {
      const kinds = [typeof kind === 'function' ? kind(flags) : kind];
      const { report } = await importFile(ctx, kinds, file, optionsFor(flags));
      printReport(report, flags);
    }),
  );
}

export function declareImportCommand(parent: Command): Command {
  return parent
    .command('import <file>')
    .description('Import a CSV or JSON file. Bad rows are listed, and the others kept.')
    .option('--dry-run', 'check the file and report, but change nothing')
    .option('--json', 'print the report as one line of JSON');
}

export function optionsFor({ dryRun }: ImportFlags): ImportOptions {
  let shownAt = performance.now();
  return {
    dryRun,
    onProgress(rowsRead) {
      if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = performance.now();
      console.error(`${rowsRead.toLocaleString('en')} rows read`);
    },
  };
}

/** A few bad rows are usual, but a file with no good one fails the command. */
export function printReport(report: ImportReport, { dryRun, json }: ImportFlags): void {
  if (dryRun) console.error('Dry run: nothing was changed.');
  console.log(json ? JSON.stringify(report) : describeReport(report));
  if (report.rejected.length > 0 && acceptedIn(report) === 0) process.exitCode = 1;
}
