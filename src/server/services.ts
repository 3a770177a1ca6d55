import { JOBS } from './domains';
import { createLog } from './platform/config/log';
import type { Services } from './platform/context';
import type { Adapters } from './platform/context/adapters';
import { databaseOn, openPool } from './platform/db/client';
import { migrateUnderLock } from './platform/db/migrate';
import { createQueue } from './platform/jobs/queue';
import { checkKeyFingerprint } from './platform/secrets/fingerprint';
import { createKeyring } from './platform/secrets/keyring';

export interface OpenServices extends Services {
  close(): Promise<void>;
}

/** Connects, migrates and checks the key: what the server and the operator's tool both need. */
export async function openServices(adapters: Adapters): Promise<OpenServices> {
  const { settings } = adapters;
  const log = createLog(settings.LOG_LEVEL);
  const pool = openPool(settings, log);
  const db = databaseOn(pool);
  const keyring = createKeyring(settings.DATA_KEY);
  const jobs = createQueue(pool, log, JOBS);

  async function close(): Promise<void> {
    await jobs.stop();
    await pool.end();
  }

  try {
    await migrateUnderLock(pool, async () => {
      await checkKeyFingerprint(db, keyring);
      await jobs.start();
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { ...adapters, db, queue: jobs.queue, keyring, log, close };
}
