import type { Logger } from 'pino';
import type { Instant } from '@shared/time';
import { inTransaction, type Database } from './db/client';
import type { FileStore } from './files/store';
import type { JobQueue } from './jobs/job';
import type { MailSender } from './mail/sender';
import type { Keyring } from './secrets/keyring';
import type { Settings } from './settings';
import type { SmsSender } from './sms/sender';

/** What an entry point hands in. */
export interface Adapters {
  settings: Settings;
  clock: () => Date;
  mail: MailSender;
  /** Null where no SMS gateway is plugged in. */
  sms: SmsSender | null;
  files: FileStore;
}

/** The adapters, and what the server builds on them for as long as it runs. */
export interface Services extends Adapters {
  db: Database;
  queue: JobQueue;
  keyring: Keyring;
  log: Logger;
}

/** What one request, job or command works with. In a write, `db` is its transaction. */
export interface Context extends Services {
  now: Instant;
}

export function contextOf(services: Services): Context {
  return { ...services, now: services.clock().toISOString() };
}

/** Runs `work` in a transaction, or in the one that `ctx` is already in. */
export function transact<Ctx extends Pick<Context, 'db'>, T>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<T>,
): Promise<T> {
  return inTransaction(ctx.db, (db) => work({ ...ctx, db }));
}
