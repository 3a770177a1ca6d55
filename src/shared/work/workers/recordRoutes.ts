import type { z } from 'zod';
import { changesRoute, type AgencyRoute, type ChangesRoute } from '../../api/agencyRoutes';
import { workerParams, workerRecordParams } from './record';

export type WorkerRecordRoutes<Body extends z.ZodType, Item extends z.ZodType> = {
  put: AgencyRoute<{ params: typeof workerRecordParams; body: Body; output: Item }>;
  read: AgencyRoute<{ params: typeof workerRecordParams; output: Item }>;
  listForWorker: ChangesRoute<Item> & { params: typeof workerParams };
  list: ChangesRoute<Item>;
};

/** The agency's routes for a kind of record that it keeps for a worker under its own reference. */
export function workerRecordRoutes<Body extends z.ZodType, Item extends z.ZodType>(
  kind: string,
  body: Body,
  item: Item,
): WorkerRecordRoutes<Body, Item> {
  const path = `/agency/v1/workers/:workerRef/${kind}`;
  const one = {
    access: 'agency',
    path: `${path}/:ref`,
    params: workerRecordParams,
    output: item,
  } as const;
  return {
    put: { ...one, method: 'PUT', summary: `Create or update one of a worker's ${kind}`, body },
    read: { ...one, method: 'GET', summary: `Read one of a worker's ${kind}` },
    listForWorker: {
      ...changesRoute(kind, item),
      path,
      summary: `List a worker's ${kind}, least recently changed first`,
      params: workerParams,
    },
    list: changesRoute(kind, item),
  };
}
