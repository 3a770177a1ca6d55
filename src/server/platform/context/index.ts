import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Instant } from '@shared/time';
import { inTransaction, type Database } from '../db/client';
import type { Lanes } from '../lanes/lanes';
import type { Pace } from '../lanes/pace';
import type { Keyring } from '../secrets/keyring';
import type { Adapters } from './adapters';

/** The adapters, and what the server builds on them for as long as it runs. */
export interface Services extends Adapters {
  clock: () => Date;
  db: Database;
  /** Connections on which a statement may take minutes. Commands and scheduled jobs get them as `db`. */
  patientDb: Database;
  lanes: Lanes;
  noticePace: Pace;
  queue: PgBoss;
  keyring: Keyring;
  log: Logger;
}

/** What one request, job or command works with. In a write, `db` is its transaction. */
export interface Context extends Services {
  now: Instant;
}

export function contextOf(services: Services): Context {
  // A spread that adds a field gives each copy a hidden class of its own, which slows all who read it.
  return Object.assign({}, services, { now: services.clock().toISOString() });
}

/** Runs `work` in a transaction, or in the one that `ctx` is already in. */
export function transact<Ctx extends Pick<Context, 'db'>, T>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<T>,
): Promise<T> {
  return inTransaction(ctx.db, (db) => work({ ...ctx, db }));
}

/** Opens the services, runs one command of the operator's tool, and closes them. */
export type RunCommand = (work: (ctx: Context) => Promise<void>) => Promise<void>;
