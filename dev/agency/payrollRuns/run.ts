import { randomBytes } from 'node:crypto';
import type { Context } from '@server/platform/context';
import { formatFor } from '@shared/format';
import { fullName } from '@shared/identity/accounts/profile';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import type { Worker } from '@shared/work/workers/worker';
import { everyItem, type Client } from '../../client';

export interface RunTools {
  /** The real agency API, with a key. */
  agency: Client;
  /** What `npm run agency` works with: the time, and the way to the importers. */
  ctx(): Context;
}

export interface RunRow {
  id: string;
  label: string;
  /** One button each. An answer that is a string is shown. */
  actions: Record<string, () => Promise<unknown>>;
}

/** One thing that the pretend payroll software sends, on the dev console. */
export interface Run {
  title: string;
  rows(tools: RunTools): Promise<RunRow[]>;
}

export const format = formatFor('en');

export function newRef(prefix: string): string {
  return `${prefix}-${randomBytes(3).toString('hex').toUpperCase()}`;
}

/** A run that goes through the workers, and puts each one's name on their rows. */
export function workerRun(
  title: string,
  rowsFor: (tools: RunTools, worker: Worker) => Promise<RunRow[]>,
): Run {
  return {
    title,
    async rows(tools) {
      const workers = await everyItem(tools.agency, agencyWorkerRoutes.list);
      workers.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
      const rows = workers.map(async (worker) =>
        (await rowsFor(tools, worker)).map(({ id, label, actions }) => ({
          id: `${worker.workerRef}/${id}`,
          label: `${fullName(worker)} · ${label}`,
          actions,
        })),
      );
      return (await Promise.all(rows)).flat();
    },
  };
}
