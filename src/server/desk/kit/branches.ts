import { eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Field } from '../../platform/pages/field';
import { workers } from '../../work/workers/tables';
import type { Visit } from './route';
import { WORDS } from './words';

/** Stands for candidates, and for workers who have no branch. */
const NO_BRANCH = '-';

export function inChosenBranch({ query: { branch } }: Visit): SQL | undefined {
  if (!branch) return undefined;
  return branch === NO_BRANCH ? isNull(workers.branchName) : eq(workers.branchName, branch);
}

export async function branchField({ db }: Visit): Promise<Field> {
  // It steps through the index from one name to the next, where `distinct` would read every worker.
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive branches(name) as (
      select min(branch_name) from workers
      union all
      select (select min(branch_name) from workers where branch_name > name) from branches where name is not null
    ) select name from branches where name is not null`);
  return {
    name: 'branch',
    label: WORDS.branch,
    options: [
      ['', { fr: 'Toutes', en: 'All' }],
      ...rows.map(({ name }): [string, string] => [name, name]),
      [NO_BRANCH, { fr: 'Sans agence', en: 'No branch' }],
    ],
  };
}
