import { z } from 'zod';
import { line } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { workerRecordRoutes } from '../../work/workers/recordRoutes';
import { movementInputSchema, movementSchema } from './movement';

const recordRoutes = workerRecordRoutes(
  'time-savings-movements',
  movementInputSchema,
  movementSchema,
);

export const agencySavingsRoutes = defineRoutes({
  ...recordRoutes,
  reverse: {
    ...recordRoutes.read,
    method: 'POST',
    path: `${recordRoutes.read.path}/reversal`,
    summary: 'Reverse a movement; the answer is the opposite movement that this adds',
    body: z.object({ reason: line() }),
  },
});
