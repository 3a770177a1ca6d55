import type { Command } from 'commander';
import type { RunCommand } from '../../platform/context';
import { checkFiles, everyFile, type LostFile } from './check';
import { rekeyFiles } from './rekey';

export function addFileCommands(program: Command, run: RunCommand): void {
  const files = program.command('files').description('Look after the stored files');

  files
    .command('check')
    .description('Read every file, and list those that are missing or damaged')
    .action(() =>
      run(async (ctx) => {
        const { checked, lost } = await checkFiles(ctx, everyFile(ctx));
        report(`${checked} checked`, lost);
      }),
    );

  files
    .command('rekey')
    .description('Encrypt with DATA_KEY whatever is still under one of OLD_DATA_KEYS')
    .action(() =>
      run(async (ctx) => {
        const { rekeyed, unchanged, lost } = await rekeyFiles(ctx);
        report(`${rekeyed} rekeyed, ${unchanged} unchanged`, lost);
        console.log('The server now starts without OLD_DATA_KEYS.');
      }),
    );
}

function report(counts: string, lost: LostFile[]): void {
  for (const { fault, storageKey, workerRef, profileId, fileName } of lost) {
    const owner = workerRef ? `worker ${workerRef}` : profileId ? `account ${profileId}` : 'agency';
    console.log([fault, storageKey, owner, JSON.stringify(fileName)].join('\t'));
  }
  console.log(`${counts}, ${lost.length} lost.`);
  if (lost.length > 0) process.exitCode = 1;
}
