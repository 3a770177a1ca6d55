import { z } from 'zod';
import { idField, instantField, refField } from '../../api/fields';

export const workerParams = z.object({ workerRef: refField });
export const workerRecordParams = workerParams.extend({ ref: refField });
export type WorkerRecordKey = z.infer<typeof workerRecordParams>;

/** What every record that the agency keeps for a worker starts with. */
export const workerRecordSchema = workerRecordParams.extend({
  id: idField,
  createdAt: instantField,
  updatedAt: instantField,
});
