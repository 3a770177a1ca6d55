import { CronExpressionParser } from 'cron-parser';
import type { Services } from '../context';
import { only } from '../db/rows';
import type { Job } from './job';

/** Several times a minute, so that one slow or failed look misses nothing. */
const LOOK_EVERY_MS = 15_000;

export function startSchedule(services: Services, jobs: Job<never>[]): { stop(): void } {
  const look = (): Promise<void> =>
    queueDueJobs(services, jobs).catch((err) =>
      services.log.warn({ err }, 'the scheduled jobs could not be queued'),
    );
  const timer = setInterval(look, LOOK_EVERY_MS);
  void look();
  return { stop: () => clearInterval(timer) };
}

/** Queues the jobs whose minute it is on the database's clock, once across all instances. */
export async function queueDueJobs({ db, queue }: Services, jobs: Job<never>[]): Promise<void> {
  const { rows } = await db.$client.query<{ minute: Date }>(
    "select date_trunc('minute', now()) as minute",
  );
  for (const { name, cron } of jobs) {
    if (cron && CronExpressionParser.parse(cron, { tz: 'UTC' }).includesDate(only(rows).minute)) {
      await queue.sendThrottled(name, {}, {}, 60);
    }
  }
}
