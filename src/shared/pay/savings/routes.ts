import { z } from 'zod';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { monthBalanceSchema, movementSchema, savingsBalanceSchema } from './movement';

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
