import type { z } from 'zod';
import type { AgencyRoute } from '../../api/agencyRoutes';
import { workerRecordParams } from './record';

/** A route of its own, and final, so that putting the record again cannot bring it back. */
export function cancellationRoute<Item extends z.ZodType>(
  kind: string,
  item: Item,
): AgencyRoute<{ params: typeof workerRecordParams; output: Item }> {
  return {
    method: 'POST',
    path: `/agency/v1/workers/:workerRef/${kind}/:ref/cancellation`,
    access: 'agency',
    summary: `Cancel one of a worker's ${kind} for good, and tell the worker`,
    params: workerRecordParams,
    output: item,
  };
}
