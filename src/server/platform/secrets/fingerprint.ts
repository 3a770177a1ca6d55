import { ne, sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import type { Keyring } from './keyring';
import { dataKeys } from './tables';

const LISTENER = 'jalon listener';

/** The database lists the keys that its data is under. Starting without one would lose that part. */
export async function checkKeyFingerprint(db: Database, { keyId, keyIds }: Keyring): Promise<void> {
  const needed = await db.select().from(dataKeys);
  const lacking = needed.find((key) => !keyIds.includes(key.keyId));
  if (lacking) {
    throw new Error(
      `DATA_KEY: this database needs the key ${lacking.keyId}, which is neither DATA_KEY (${keyId}) nor in OLD_DATA_KEYS`,
    );
  }
  await db.insert(dataKeys).values({ keyId }).onConflictDoNothing();
}

/** Once nothing is left under the old keys, the server may start without them. */
export async function retireOldKeys(db: Database, { keyId }: Keyring): Promise<void> {
  await db.delete(dataKeys).where(ne(dataKeys.keyId, keyId));
}

/** A running server shows which key it writes with, in the name of its listening connection. */
export function listenerName({ keyId }: Keyring): string {
  return `${LISTENER} ${keyId}`;
}

export async function isAnotherKeyInUse(db: Database, keyring: Keyring): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from pg_stat_activity where datname = current_database()
      and starts_with(application_name, ${LISTENER}) and application_name <> ${listenerName(keyring)}`);
  return rows.length > 0;
}
