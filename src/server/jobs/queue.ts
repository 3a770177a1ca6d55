import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Job, JobQueue } from './job';

/** From a second to about a day between tries, and two or three days in all. */
const RETRIES = { retryLimit: 17, retryDelay: 1, retryBackoff: true };
const RECONNECT_TRIES = 20;
const RECONNECT_MS = 1000;
/** PostgreSQL's codes for a server that is stopping, has crashed or is starting. */
const UNAVAILABLE = /^57P0[123]$/;

export function createQueue(pool: pg.Pool, log: Logger): JobQueue {
  const queue = new PgBoss({
    db: { executeSql: (text, values) => queryPatiently(pool, text, values) },
    maintenanceIntervalSeconds: 10,
    deleteAfterDays: 7,
  });
  queue.on('error', (err) => log.warn({ err }, 'the job queue could not reach the database'));
  return queue;
}

/** Outlasts a restart of the database: a job whose end went unrecorded would run a second time. */
async function queryPatiently(
  pool: pg.Pool,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await pool.query(text, values);
    } catch (error) {
      const cut = !(error instanceof pg.DatabaseError) || UNAVAILABLE.test(error.code ?? '');
      if (!cut || pool.ending || tries === RECONNECT_TRIES) throw error;
      await setTimeout(RECONNECT_MS);
    }
  }
}

export async function declareQueues(queue: JobQueue, jobs: Job<never>[]): Promise<void> {
  await queue.start();
  for (const { name, cron, timeoutSeconds = 300 } of jobs) {
    await queue.createQueue(name, { name, ...RETRIES, expireInSeconds: timeoutSeconds });
    if (cron) await queue.schedule(name, cron);
  }
}
