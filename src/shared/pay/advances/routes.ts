import { z } from 'zod';
import { centsField, idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { advanceBalanceSchema, advanceSchema } from './advance';

export const advanceRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/advances',
    access: 'worker',
    summary: 'List my advances, with what is still available',
    query: pageQuery,
    output: pageOf(advanceSchema).extend({ balance: advanceBalanceSchema }),
  },
  request: {
    method: 'POST',
    path: '/v1/advances',
    access: 'worker',
    summary: 'Ask for an advance',
    body: z.object({ amountCents: centsField }),
    output: advanceSchema,
  },
  cancel: {
    method: 'POST',
    path: '/v1/advances/:id/cancellation',
    access: 'worker',
    summary: 'Cancel an advance that the agency has not answered',
    params: idParams,
    output: advanceSchema,
  },
});
