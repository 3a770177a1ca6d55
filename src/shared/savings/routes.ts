import { z } from 'zod';
import { line } from '../api/fields';
import { pageOf, pageQuery } from '../api/list';
import { defineRoutes } from '../api/route';
import { workerRecordRoutes } from '../workers/recordRoutes';
import {
  monthBalanceSchema,
  movementInputSchema,
  movementSchema,
  savingsBalanceSchema,
} from './movement';

export const savingsRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/time-savings-movements',
    access: 'worker',
    summary:
      'List my time-savings movements, with the balance now and at the end of the last 12 months',
    query: pageQuery,
    output: pageOf(movementSchema).extend({
      balance: savingsBalanceSchema,
      history: z.array(monthBalanceSchema),
    }),
  },
});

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
