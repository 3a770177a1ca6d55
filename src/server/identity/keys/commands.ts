import type { Command } from 'commander';
import type { RunCommand } from '../../platform/context';
import { createAgencyKey, listAgencyKeys, revokeAgencyKey } from './keys';

export function addKeyCommands(program: Command, run: RunCommand): void {
  const keys = program.command('keys').description('Manage the keys of the agency API');
  keys
    .command('create <name>')
    .description('Create a key and print it, this once')
    .action((name: string) => run(async (ctx) => console.log(await createAgencyKey(ctx, name))));
  keys
    .command('list')
    .description('List the keys, without their secrets')
    .action(() =>
      run(async (ctx) => {
        for (const { id, name, createdAt, revokedAt } of await listAgencyKeys(ctx)) {
          console.log(
            [id, name, createdAt, revokedAt ? `revoked ${revokedAt}` : 'in use'].join('\t'),
          );
        }
      }),
    );
  keys
    .command('revoke <name-or-id>')
    .description('Stop a key, and the link codes that it made, from working at once')
    .action((nameOrId: string) =>
      run(async (ctx) => {
        await revokeAgencyKey(ctx, nameOrId);
        console.log('Revoked.');
      }),
    );
}
