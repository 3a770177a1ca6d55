import type pg from 'pg';
import type { Logger } from 'pino';
import { only } from './rows';

const ADJUST_EVERY_MS = 10_000;

export interface DatabaseClock {
  now(): Date;
  /** Sets the clock, and keeps it set until `stop`. */
  start(): Promise<void>;
  stop(): void;
}

/**
 * PostgreSQL's time, which every instance and the job queue share. Between two readings it runs on
 * the process's own stopwatch, so a machine whose clock is wrong, or jumps, changes nothing.
 */
export function databaseClock(pool: pg.Pool, log: Logger): DatabaseClock {
  let origin = performance.timeOrigin;
  let timer: NodeJS.Timeout | undefined;

  async function adjust(): Promise<void> {
    const asked = performance.now();
    const { rows } = await pool.query<{ ms: number }>(
      'select extract(epoch from clock_timestamp())::float8 * 1000 as ms',
    );
    const answered = performance.now();
    // PostgreSQL read its clock at some moment between the two. Moving no more than that requires
    // keeps a slow answer from setting the time back.
    const { ms } = only(rows);
    origin = Math.min(Math.max(origin, ms - answered), ms - asked);
  }

  return {
    now: () => new Date(origin + performance.now()),
    async start() {
      await adjust();
      timer = setInterval(
        () => adjust().catch((err) => log.warn({ err }, 'the database did not give its time')),
        ADJUST_EVERY_MS,
      );
    },
    stop: () => clearInterval(timer),
  };
}
