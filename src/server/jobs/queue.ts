import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Job, JobQueue } from './job';

/** From a second to about a day between tries, and two or three days in all. */
const RETRIES = { retryLimit: 17, retryDelay: 1, retryBackoff: true, expireInSeconds: 300 };

export function createQueue(pool: pg.Pool, log: Logger): JobQueue {
  const queue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: 30,
    deleteAfterDays: 7,
  });
  queue.on('error', (err) => log.warn({ err }, 'the job queue could not reach the database'));
  return queue;
}

export async function declareQueues(queue: JobQueue, jobs: Job<never>[]): Promise<void> {
  await queue.start();
  for (const { name, cron } of jobs) {
    await queue.createQueue(name, { name, ...RETRIES });
    if (cron) await queue.schedule(name, cron);
  }
}
