import type { Command } from 'commander';
import { parseOrRefuse } from '@shared/api/refusals';
import { parseEuros } from '@shared/money';
import { WAGE_ZONES } from '@shared/work/wages/minimumWage';
import { datedRateSchema, hourlyRateField } from '@shared/work/wages/rates';
import type { RunCommand } from '../../platform/context';
import { readMinimumWages, setMinimumWage } from './minimumWages';

/** Bounded, so that a slipped comma cannot put a note on every salary. */
const wageSchema = datedRateSchema.extend({ hourlyRateCents: hourlyRateField.min(500).max(5000) });

export function addMinimumWageCommands(program: Command, run: RunCommand): void {
  const command = program
    .command('minimum-wage')
    .description('The Smic that pay is checked against');
  command
    .command('set <euros>')
    .description('Add or correct the gross minimum wage an hour, from 5 to 50 euros')
    .requiredOption('--from <YYYY-MM-DD>', 'its first day')
    .option('--mayotte', 'for Mayotte, which has its own')
    .action((euros: string, { from, mayotte }: { from: string; mayotte?: boolean }) =>
      run(async (ctx) => {
        const wage = parseOrRefuse(wageSchema, {
          from,
          hourlyRateCents: parseEuros(euros) ?? euros,
        });
        await setMinimumWage(ctx, { ...wage, zone: mayotte ? 'mayotte' : 'france' });
        console.log('Set.');
      }),
    );
  command
    .command('list')
    .description('List the figures, with the day from which each holds')
    .action(() =>
      run(async (ctx) => {
        const wages = await readMinimumWages(ctx);
        const lines = WAGE_ZONES.flatMap((zone) =>
          wages[zone].map((wage) =>
            [zone, wage.from, (wage.hourlyRateCents / 100).toFixed(2)].join('\t'),
          ),
        );
        console.log(lines.sort().join('\n'));
      }),
    );
}
