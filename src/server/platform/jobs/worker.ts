import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import type PgBoss from 'pg-boss';
import { rootError } from '../config/log';
import { contextOf, type Services } from '../context';
import { timeoutSecondsOf, type Job } from './job';

const AT_ONCE = 4;
const POLL_MS = 2000;
const MAX_REST_MS = 100;

export interface Worker {
  /** Spares it the wait until its next poll. */
  wake(): void;
  /** Takes no more jobs, and waits until those under way are recorded as ended. */
  stop(): Promise<void>;
}

/**
 * Runs the jobs of one name, and takes another as soon as one ends. pg-boss's own `work` waits for
 * a whole batch, so one job that hangs would hold up all the others.
 */
export function startWorker(services: Services, job: Job<never>): Worker {
  const { db, queue, log } = services;
  const own = job.cron ? { ...services, db: services.patientDb } : services;
  const tries = new PQueue({ timeout: timeoutSecondsOf(job) * 1000 });
  const underWay = new Set<Promise<void>>();
  let alarm = new AbortController();
  let stopping = false;

  const wake = (): void => alarm.abort();
  const warn = (err: unknown): void =>
    log.warn({ err, job: job.name }, 'the job queue could not reach the database');

  async function runOne({ id, data }: PgBoss.Job<never>): Promise<void> {
    try {
      const outcome = await tries.add(() => job.run(contextOf(own), data));
      await queue.complete(job.name, id, outcome ?? {});
    } catch (err) {
      log.error({ err, job: job.name }, 'a job failed');
      const { name, code, responseCode } = rootError(err);
      await queue.fail(job.name, id, { name, code, responseCode });
      // Being the oldest, jobs that keep failing would otherwise keep going first.
      await db.execute(
        sql`update pgboss.job set priority = priority - 1 where name = ${job.name} and id = ${id}`,
      );
    }
  }

  async function takeJobs(): Promise<void> {
    const batchSize = ((await job.atOnce?.(services)) ?? AT_ONCE) - underWay.size;
    if (batchSize <= 0) return;
    for (const taken of await queue.fetch<never>(job.name, { batchSize })) {
      const ended = runOne(taken).catch(warn);
      underWay.add(ended);
      void ended.then(() => underWay.delete(ended)).then(wake);
    }
  }

  async function keepTaking(): Promise<void> {
    while (!stopping) {
      alarm = new AbortController();
      const start = performance.now();
      await takeJobs().catch(warn);
      // A fetch sorts the whole backlog. A rest as long as it took makes the next one take more.
      await setTimeout(Math.min(performance.now() - start, MAX_REST_MS));
      await setTimeout(POLL_MS, undefined, { signal: alarm.signal }).catch(() => undefined);
    }
  }

  const taking = keepTaking();
  return {
    wake,
    async stop() {
      stopping = true;
      wake();
      await taking;
      await Promise.all(underWay);
    },
  };
}
