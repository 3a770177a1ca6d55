import { z } from 'zod';
import { centsField, idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { withdrawalSchema } from './withdrawal';

export const withdrawalRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/savings-withdrawals',
    access: 'worker',
    summary: 'List my withdrawals from savings, with what I can still ask for',
    query: pageQuery,
    output: pageOf(withdrawalSchema).extend({ openCents: z.int(), availableCents: z.int() }),
  },
  request: {
    method: 'POST',
    path: '/v1/savings-withdrawals',
    access: 'worker',
    summary: 'Ask for money out of my time savings',
    body: z.object({ amountCents: centsField }),
    output: withdrawalSchema,
  },
  cancel: {
    method: 'POST',
    path: '/v1/savings-withdrawals/:id/cancellation',
    access: 'worker',
    summary: 'Cancel a withdrawal that the agency has not answered',
    params: idParams,
    output: withdrawalSchema,
  },
});
