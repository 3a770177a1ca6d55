import type { Command } from 'commander';
import type { RunCommand } from '../../platform/context';
import {
  declareImportCommand,
  optionsFor,
  printReport,
  type ImportFlags,
} from '../../platform/imports/command';
import { tidyIndex } from '../search/indexing';
import { importOffers, MAX_WITHDRAWN_PERCENT, withdrawAbsent } from './importOffers';

interface Flags extends ImportFlags {
  source?: string;
  replace?: boolean;
  force?: boolean;
}

export function addOfferCommands(program: Command, run: RunCommand): void {
  declareImportCommand(program.command('offers').description('Import job offers'))
    .option(
      '--source <name>',
      'the feed that the file comes from (default: "france-travail" or "agency", by its columns)',
    )
    .option('--replace', "withdraw the source's offers that are not in the file")
    .option('--force', `let --replace withdraw over ${MAX_WITHDRAWN_PERCENT}% of them`)
    .action((file: string, flags: Flags) =>
      run(async (ctx) => {
        const imported = await importOffers(ctx, file, {
          ...optionsFor(flags),
          source: flags.source,
        });
        try {
          if (flags.replace) imported.report.withdrawn = await withdrawAbsent(ctx, imported, flags);
        } finally {
          printReport(imported.report, flags);
        }
        await tidyIndex(ctx.db);
      }),
    );
}
