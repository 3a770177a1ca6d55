import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { randomSecret, sha256 } from '../../platform/secrets/hash';
import { agencyKeys } from './tables';

/** The key is shown this once: only its hash is kept. */
export async function createAgencyKey({ db, now }: Context, name: string): Promise<string> {
  const key = randomSecret('jak');
  await db.insert(agencyKeys).values({ name, keyHash: sha256(key), createdAt: now });
  return key;
}

const keyInUse = prepared(['keyHash'], (db, { keyHash }) =>
  db
    .select({ id: agencyKeys.id })
    .from(agencyKeys)
    .where(and(eq(agencyKeys.keyHash, keyHash), isNull(agencyKeys.revokedAt))),
);

export async function findAgencyKey({ db }: Context, key: string): Promise<string | null> {
  const [row] = await keyInUse(db, { keyHash: sha256(key) });
  return row?.id ?? null;
}

export function listAgencyKeys({ db }: Context): Promise<(typeof agencyKeys.$inferSelect)[]> {
  return db.select().from(agencyKeys).orderBy(agencyKeys.createdAt);
}

export async function revokeAgencyKey({ db, now }: Context, nameOrId: string): Promise<void> {
  const named = or(eq(agencyKeys.name, nameOrId), eq(sql`${agencyKeys.id}::text`, nameOrId));
  const [key, namesake] = await db
    .select()
    .from(agencyKeys)
    .where(and(named, isNull(agencyKeys.revokedAt)));
  if (!key) throw new Error(`No key in use is called "${nameOrId}".`);
  if (namesake) throw new Error(`Several keys are called "${nameOrId}". Give the id of one.`);
  await db.update(agencyKeys).set({ revokedAt: now }).where(eq(agencyKeys.id, key.id));
}
