import { setImmediate, setTimeout } from 'node:timers/promises';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Job } from './job';

/** From a second to about a day between tries, and two or three days in all. */
const RETRIES = { retryLimit: 17, retryDelay: 1, retryBackoff: true };
const RECONNECT_TRIES = 20;
const RECONNECT_MS = 1000;
/** PostgreSQL's codes for a server that is stopping, has crashed or is starting. */
const UNAVAILABLE = /^57P0[123]$/;

interface QueueControls {
  queue: PgBoss;
  start(): Promise<void>;
  /** Once it resolves, the queue has no more use for the pool. */
  stop(): Promise<void>;
}

export function createQueue(pool: pg.Pool, log: Logger, jobs: Job<never>[]): QueueControls {
  const underWay = new Set<Promise<unknown>>();
  let stopping = false;
  const queue = new PgBoss({
    db: { executeSql },
    maintenanceIntervalSeconds: 10,
    deleteAfterDays: 7,
  });
  queue.on('error', (err) => log.warn({ err }, 'the job queue could not reach the database'));

  function executeSql(text: string, values: unknown[]): Promise<pg.QueryResult> {
    const statement = queryPatiently(text, values);
    underWay.add(statement);
    return statement.finally(() => underWay.delete(statement));
  }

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

  /** Waits for the statements under way, and for those that their results lead to. */
  async function statementsEnded(): Promise<void> {
    do {
      await Promise.allSettled(underWay);
      await setImmediate();
    } while (underWay.size > 0);
  }

  return {
    queue,

    async start() {
      await queue.start();
      for (const { name, cron, timeoutSeconds = 300 } of jobs) {
        await queue.createQueue(name, { name, ...RETRIES, expireInSeconds: timeoutSeconds });
        if (cron) await queue.schedule(name, cron);
      }
    },

    // pg-boss waits for running jobs, but neither for a fetch under way, which may bring more,
    // nor for the statement that records their end.
    async stop() {
      stopping = true;
      for (const { name } of jobs) await queue.offWork(name);
      await statementsEnded();
      await queue.stop();
      await statementsEnded();
    },
  };
}
