import { BUNDLED_MINIMUM_WAGES, type MinimumWages } from '@shared/work/wages/minimumWage';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { minimumWages } from './tables';

const addedWages = prepared([], (db) => db.select().from(minimumWages));

/** The bundled figures and the operator's. On one date, the operator's wins. */
export async function readMinimumWages({ db }: Pick<Context, 'db'>): Promise<MinimumWages> {
  const wages = { ...BUNDLED_MINIMUM_WAGES };
  for (const { zone, ...rate } of await addedWages(db, {})) {
    wages[zone] = [...wages[zone].filter(({ from }) => from !== rate.from), rate];
  }
  return wages;
}

export async function setMinimumWage(
  { db }: Pick<Context, 'db'>,
  wage: typeof minimumWages.$inferInsert,
): Promise<void> {
  await db
    .insert(minimumWages)
    .values(wage)
    .onConflictDoUpdate({ target: [minimumWages.zone, minimumWages.from], set: wage });
}
