import type { Command } from 'commander';
import { transact, type RunCommand } from '../../platform/context';
import { deleteWorker } from './deletion';
import { inviteWorkers, type InviteOptions } from './invitations';

export function addWorkerCommands(program: Command, run: RunCommand): void {
  const workers = program.command('workers').description('Import, invite or delete workers');
  workers
    .command('invite')
    .description('Mail each unlinked worker who has an address, once')
    .option('--dry-run', 'count them, but mail nobody')
    .option('--again', 'also mail those whose invitation has expired or was used')
    .option('--json', 'print the counts as one line of JSON')
    .action((flags: InviteOptions & { json?: boolean }) =>
      run(async (ctx) => {
        const counts = await inviteWorkers(ctx, flags);
        if (flags.dryRun) console.error('Dry run: nobody was mailed.');
        if (!ctx.settings.APP_STORE_URL && !ctx.settings.PLAY_STORE_URL) {
          console.error(
            'Set APP_STORE_URL and PLAY_STORE_URL, so that the link also leads to the stores.',
          );
        }
        const sentence = `${counts.invited} invited, ${counts.alreadyInvited} invited before, ${counts.withoutAddress} with no address`;
        console.log(flags.json ? JSON.stringify(counts) : sentence);
      }),
    );
  workers
    .command('delete <workerRef>')
    .description('Delete a worker made by mistake, who has no records')
    .action((workerRef: string) =>
      run(async (ctx) => {
        await transact(ctx, (tx) => deleteWorker(tx, workerRef));
        console.log(`Deleted ${workerRef}.`);
      }),
    );
}
