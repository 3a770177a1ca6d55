import type { Database } from '../db/client';
import type { Keyring } from './keyring';
import { dataKeys } from './tables';

/** Starting with the wrong key would leave files under two keys, half of them unreadable. */
export async function checkKeyFingerprint(db: Database, { keyId }: Keyring): Promise<void> {
  const [known] = await db.select().from(dataKeys);
  if (!known) await db.insert(dataKeys).values({ keyId });
  else if (known.keyId !== keyId) {
    throw new Error(`DATA_KEY: this database belongs to the key ${known.keyId}, not to ${keyId}`);
  }
}
