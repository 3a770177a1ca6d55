import { sql } from 'drizzle-orm';
import type { Context, Services } from '../context';

export const JOB_CHANNEL = 'jalon_jobs';

/** Among jobs of one name, the later in this list go first. */
const PRIORITIES = ['lowest', 'low', 'normal', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

/**
 * Work done after the request, and tried again until it succeeds, so it must be safe to repeat.
 * Its data is stored: it holds ids and nothing personal. `ctx` is in no transaction.
 */
export interface Job<Data extends object = object> {
  name: string;
  /** Also runs on this schedule (UTC), once across all instances. Its statements may take minutes. */
  cron?: string;
  /** A try that has not ended by then, as after a crash, is given up for another. */
  timeoutSeconds?: number;
  /** How many one instance may run at this moment. Four by default. */
  atOnce?(services: Services): number | Promise<number>;
  /** What it gives is recorded with the job. */
  run(ctx: Context, data: Data): Promise<object | void>;
}

export function timeoutSecondsOf({ timeoutSeconds = 300 }: Job<never>): number {
  return timeoutSeconds;
}

/** The job exists if, and only if, the transaction of `ctx` commits. */
export async function enqueue<Data extends object>(
  { db, queue }: Pick<Context, 'db' | 'queue'>,
  job: Job<Data>,
  data: Data,
  priority: Priority = 'normal',
): Promise<void> {
  await queue.send(job.name, data, {
    priority: PRIORITIES.indexOf(priority),
    // Named, so that PostgreSQL plans it once: planning costs more than the insert.
    db: { executeSql: (text, values) => db.$client.query({ name: 'enqueue', text, values }) },
  });
  await db.execute(sql`select pg_notify(${JOB_CHANNEL}, ${job.name})`);
}
