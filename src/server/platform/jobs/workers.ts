import type { Services } from '../context';
import type { Job } from './job';
import { startSchedule } from './schedule';
import { startWorker } from './worker';

export interface Workers {
  wake(name: string): void;
  /** This instance runs no more jobs of that name. They wait in the queue. */
  stop(name: string): Promise<void>;
  stopAll(): Promise<void>;
}

export function startWorkers(services: Services, jobs: Job<never>[]): Workers {
  const workers = new Map(jobs.map((job) => [job.name, startWorker(services, job)]));
  const schedule = startSchedule(
    services,
    jobs.filter(({ name }) => !services.unscheduled?.includes(name)),
  );
  const stop = async (name: string): Promise<void> => workers.get(name)?.stop();

  return {
    stop,
    wake: (name) => workers.get(name)?.wake(),
    async stopAll() {
      schedule.stop();
      await Promise.all([...workers.keys()].map(stop));
    },
  };
}
