import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** How long a queue may make no progress before it is a fault. */
const PATIENCE = sql`interval '5 minutes'`;

export type QueueHealth = {
  name: string;
  waiting: number;
  /** Jobs are due, and none has been started for minutes. */
  stalled: boolean;
  /** Their last try failed, and they will be tried again. */
  failing: number;
  failed: number;
  /** The code of the latest failure. */
  error: string | null;
  /** Mail that was refused for good, among the jobs of the last 12 hours. */
  refused: number;
};

export async function healthOfQueues({ db }: Context): Promise<QueueHealth[]> {
  const { rows } = await db.execute<QueueHealth>(sql`
    select name,
      count(*) filter (where state < 'completed')::int as waiting,
      bool_or(state < 'active' and start_after < now() - ${PATIENCE})
        and not coalesce(max(started_on) > now() - ${PATIENCE}, false) as stalled,
      count(*) filter (where state < 'completed' and output is not null)::int as failing,
      count(*) filter (where state = 'failed')::int as failed,
      (array_agg(coalesce(output->>'responseCode', output->>'code', output->>'name', 'timeout')
        order by started_on desc) filter (where state <> 'completed' and output is not null))[1] as error,
      count(output->'refused')::int as refused
    from pgboss.job where name not like '%pgboss%' group by name order by name`);
  return rows;
}

/** A running server queues some job every minute. A new database has had none yet. */
export async function hasScheduleStopped({ db }: Context): Promise<boolean> {
  const { rows } = await db.execute(
    sql`select from (select singleton_on from pgboss.job union all select singleton_on from pgboss.archive) runs
      having max(singleton_on) < now() - ${PATIENCE}`,
  );
  return rows.length > 0;
}

/** Makes every job that has failed, for good or not, due at once. Gives how many. */
export async function retryJobsNow({ db, queue }: Context): Promise<number> {
  const failed = await db.execute<{ name: string; ids: string[] }>(
    sql`select name, array_agg(id) as ids from pgboss.job where state = 'failed' group by name`,
  );
  for (const { name, ids } of failed.rows) await queue.retry(name, ids);
  const { rowCount } = await db.execute(
    sql`update pgboss.job set start_after = now(), completed_on = null,
      keep_until = greatest(keep_until, now() + interval '1 day') where state = 'retry'`,
  );
  return rowCount ?? 0;
}
