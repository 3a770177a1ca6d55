import { Option, type Command } from 'commander';
import { emailField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { STAFF_ROLES, type StaffRole } from '@shared/identity/staff/role';
import type { RunCommand } from '../../platform/context';
import { addStaff, colleagueSchema, listStaff, removeStaff } from './staff';

export function addStaffCommands(program: Command, run: RunCommand): void {
  const staff = program.command('staff').description('Manage who may use the desk');
  staff
    .command('add <email>')
    .description('Let someone sign in to the desk, or change their role')
    .addOption(
      new Option('--role <role>', 'what they may do').choices(STAFF_ROLES).makeOptionMandatory(),
    )
    .action((email: string, { role }: { role: StaffRole }) =>
      run(async (ctx) => {
        await addStaff(ctx, parseOrRefuse(colleagueSchema, { email, role }));
        console.log(`${email} can sign in at ${ctx.settings.PUBLIC_URL}/desk`);
      }),
    );
  staff
    .command('list')
    .description('List the staff and their roles')
    .action(() =>
      run(async (ctx) => {
        for (const { email, role } of await listStaff(ctx)) console.log(`${email}\t${role}`);
      }),
    );
  staff
    .command('remove <email>')
    .description('End their access at once')
    .action((email: string) =>
      run(async (ctx) => {
        const removed = await removeStaff(ctx, parseOrRefuse(emailField, email));
        if (!removed) throw new Error(`No member of staff has the address ${email}.`);
        console.log('Removed.');
      }),
    );
}
