import { rootError } from '../config/log';
import { contextOf, type Services } from '../context';
import type { Job } from './job';

const OPTIONS = { batchSize: 4, pollingIntervalSeconds: 2 };

export interface Workers {
  /** Spares a queue the wait until its next poll. */
  wake(name: string): void;
}

export async function startWorkers(services: Services, jobs: Job<never>[]): Promise<Workers> {
  const { queue, log } = services;
  const workerIds = new Map<string, string>();

  function wake(name: string): void {
    const workerId = workerIds.get(name);
    if (workerId) queue.notifyWorker(workerId);
  }

  async function runOne(job: Job<never>, id: string, data: never): Promise<void> {
    try {
      await job.run(contextOf(services), data);
    } catch (err) {
      log.error({ err, job: job.name }, 'a job failed');
      const { name, code } = rootError(err);
      // Throwing would fail the rest of the batch too.
      await queue.fail(job.name, id, { name, code });
    }
  }

  for (const job of jobs) {
    const workerId = await queue.work<never>(job.name, OPTIONS, async (batch) => {
      await Promise.all(batch.map(({ id, data }) => runOne(job, id, data)));
      wake(job.name);
    });
    workerIds.set(job.name, workerId);
  }
  return { wake };
}
