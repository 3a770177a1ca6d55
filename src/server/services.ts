import { JOBS } from './domains';
import { refreshIndex } from './hiring/search/reindex';
import { createLog } from './platform/config/log';
import type { Services } from './platform/context';
import type { Adapters } from './platform/context/adapters';
import { databaseOn } from './platform/db/client';
import { databaseClock } from './platform/db/clock';
import { migrateUnderLock } from './platform/db/migrate';
import { openPatientPool, openPool } from './platform/db/pools';
import { createQueue } from './platform/jobs/queue';
import { createLanes } from './platform/lanes/lanes';
import { createNoticePace } from './platform/mail/sending';
import { checkKeyFingerprint } from './platform/secrets/fingerprint';
import { createKeyring } from './platform/secrets/keyring';

export interface OpenServices extends Services {
  close(): Promise<void>;
}

/** Connects, and brings the database up to date: what the server and the operator's tool both need. */
export async function openServices(adapters: Adapters): Promise<OpenServices> {
  const { settings } = adapters;
  const log = createLog(settings.LOG_LEVEL);
  const pool = openPool(settings, log);
  const patientPool = openPatientPool(settings, log);
  const db = databaseOn(pool);
  const patientDb = databaseOn(patientPool);
  const clock = databaseClock(pool, log);
  const now = adapters.clock ?? clock.now;
  const keyring = createKeyring(settings.DATA_KEY, settings.OLD_DATA_KEYS);
  const jobs = createQueue(pool, log, JOBS);

  async function close(): Promise<void> {
    clock.stop();
    adapters.mail.close();
    await jobs.stop();
    await Promise.all([pool.end(), patientPool.end()]);
  }

  try {
    await migrateUnderLock(patientPool, async () => {
      await checkKeyFingerprint(db, keyring);
      await jobs.start();
      await clock.start();
      await refreshIndex({ db: patientDb, now: now().toISOString(), log });
    });
  } catch (error) {
    await close();
    throw error;
  }
  return {
    ...adapters,
    clock: now,
    db,
    patientDb,
    lanes: createLanes(settings),
    noticePace: createNoticePace(settings),
    queue: jobs.queue,
    keyring,
    log,
    close,
  };
}
