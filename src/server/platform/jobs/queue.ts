import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { DAY_MS } from '@shared/time';
import { timeoutSecondsOf, type Job } from './job';

/** From a second to about a day between tries, and two or three days in all. */
const RETRIES = { retryLimit: 17, retryDelay: 1, retryBackoff: true };
/** A job that has failed for good stays in sight for this long. */
const FAILED_KEPT_MS = 30 * DAY_MS;
const RECONNECT_TRIES = 20;
const RECONNECT_MS = 1000;
/** PostgreSQL's codes for a server that is stopping, has crashed or is starting. */
const UNAVAILABLE = /^57P0[123]$/;

interface QueueControls {
  queue: PgBoss;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createQueue(pool: pg.Pool, log: Logger, jobs: Job<never>[]): QueueControls {
  let stopping = false;
  const queue = new PgBoss({
    db: { executeSql: queryPatiently },
    // Its scheduler mixes this machine's clock with the database's. Ours is in schedule.ts.
    schedule: false,
    maintenanceIntervalSeconds: 10,
    archiveFailedAfterSeconds: FAILED_KEPT_MS / 1000,
    deleteAfterDays: 7,
  });
  queue.on('error', (err) => log.warn({ err }, 'the job queue could not reach the database'));

  /** Outlasts a restart of the database: a job whose end went unrecorded would run again. */
  async function queryPatiently(text: string, values: unknown[]): Promise<pg.QueryResult> {
    for (let tries = 1; ; tries += 1) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        const cut = !(error instanceof pg.DatabaseError) || UNAVAILABLE.test(error.code ?? '');
        if (!cut || stopping || tries === RECONNECT_TRIES) throw error;
        await setTimeout(RECONNECT_MS);
      }
    }
  }

  return {
    queue,
    async start() {
      await queue.start();
      for (const job of jobs) {
        const { name } = job;
        await queue.createQueue(name, { name, ...RETRIES, expireInSeconds: timeoutSecondsOf(job) });
      }
    },
    async stop() {
      stopping = true;
      await queue.stop();
    },
  };
}
