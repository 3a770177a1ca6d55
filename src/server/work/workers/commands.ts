import type { Command } from 'commander';
import type { Language, Translated } from '@shared/language';
import { transact, type RunCommand } from '../../platform/context';
import { failIn, languageOption } from '../../platform/imports/languageOption';
import { deleteWorker } from './deletion';
import { inviteWorkers, type InvitationCounts, type InviteOptions } from './invitations';

const DRY_RUN = { fr: 'Essai : aucun e-mail n’est parti.', en: 'Dry run: nobody was mailed.' };
const NO_STORES = {
  fr: 'Renseignez APP_STORE_URL et PLAY_STORE_URL, pour que le lien mène aussi aux magasins d’applications.',
  en: 'Set APP_STORE_URL and PLAY_STORE_URL, so that the link also leads to the stores.',
};

export function addWorkerCommands(program: Command, run: RunCommand): void {
  const workers = program.command('workers').description('Import, invite or delete workers');
  workers
    .command('invite')
    .description('Mail each unlinked worker who has an address, once')
    .option('--dry-run', 'count them, but mail nobody')
    .option('--again', 'also mail those whose invitation has expired or was used')
    .option('--json', 'print the counts as one line of JSON')
    .addOption(languageOption())
    .action(
      ({ json, language, ...options }: InviteOptions & { json?: boolean; language: Language }) =>
        run(async (ctx) => {
          const counts = await inviteWorkers(ctx, options);
          if (options.dryRun) console.error(DRY_RUN[language]);
          if (!ctx.settings.APP_STORE_URL && !ctx.settings.PLAY_STORE_URL) {
            console.error(NO_STORES[language]);
          }
          console.log(json ? JSON.stringify(counts) : describeCounts(counts)[language]);
        }),
    );
  workers
    .command('delete <workerRef>')
    .description('Delete a worker made by mistake, who has no records')
    .addOption(languageOption())
    .action((workerRef: string, { language }: { language: Language }) =>
      run(async (ctx) => {
        await transact(ctx, (tx) => deleteWorker(tx, workerRef)).catch(failIn(language));
        console.log({ fr: `${workerRef} est supprimé.`, en: `Deleted ${workerRef}.` }[language]);
      }),
    );
}

function describeCounts({ invited, alreadyInvited, withoutAddress }: InvitationCounts): Translated {
  return {
    fr: `Invités : ${invited}, déjà invités : ${alreadyInvited}, sans adresse : ${withoutAddress}`,
    en: `${invited} invited, ${alreadyInvited} invited before, ${withoutAddress} with no address`,
  };
}
